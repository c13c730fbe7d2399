import { buildIpo } from '../../test/buildIpo';
import { parseFeed } from './feed';

const validIpo = buildIpo({ id: 'valid' });
const invalidRecord = { id: 'invalid', name: 'Invalid Ltd', board: 'SME', lotSize: 'many' };

it.each([['<html>Sign in to Wi-Fi</html>'], [null], [{ etag: 'a' }], [{ etag: 'a', ipos: [1] }]])(
  'returns null for the body %j',
  (body) => {
    expect(parseFeed(body, [])).toBeNull();
  },
);

it('accepts a feed with no issues', () => {
  expect(parseFeed({ etag: 'a', ipos: [] }, [])).toEqual({
    etag: 'a',
    isGmpIncluded: true,
    ipos: [],
  });
});

it('skips an invalid record that is not cached', () => {
  const feed = parseFeed({ etag: 'a', ipos: [invalidRecord, validIpo] }, []);

  expect(feed.ipos).toEqual([validIpo]);
});

it('keeps the cached version of an invalid record', () => {
  const cachedIpo = buildIpo({ id: 'invalid' });

  const feed = parseFeed({ etag: 'a', ipos: [invalidRecord, validIpo] }, [cachedIpo]);

  expect(feed.ipos).toEqual([cachedIpo, validIpo]);
});

it('keeps one record per ID', () => {
  expect(parseFeed({ etag: 'a', ipos: [validIpo, validIpo] }, []).ipos).toHaveLength(1);
});
