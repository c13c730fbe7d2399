import { buildIpo } from '@lotbook/core/test/buildIpo';

import { createTemporaryDirectory } from '../../server/test/createTemporaryDirectory';
import { createSampleIpos } from '../samples/createSampleIpos';
import { openFeedSource } from './openFeedSource';

const { directory, writeFile } = createTemporaryDirectory();
const config = { historyDayCount: 180 };

function openFeedFile(text) {
  return openFeedSource({ INIT_CWD: directory, FEED_FILE: writeFile('feed.json', text) }, config);
}

it('supplies samples dated from the current time when no variable is set', async () => {
  const feedSource = await openFeedSource({}, config);
  const laterMs = Date.parse('2040-03-01T00:00:00+05:30');

  expect(feedSource.getIpos(laterMs)).toEqual(createSampleIpos(laterMs));
});

it('supplies FEED_FILE whole, whatever the age of its issues', async () => {
  const ipos = [buildIpo({ openDate: '2020-01-06', closeDate: '2020-01-08' })];

  const feedSource = await openFeedFile(JSON.stringify({ ipos }));

  expect(feedSource.getIpos(Date.now())).toEqual(ipos);
});

it.each([
  ['<html>', 'Cannot read FEED_FILE'],
  ['{"ipos": [{"id": "acme", "name": "Acme"}]}', 'ipos.0.board'],
])('refuses the FEED_FILE %s', async (text, cause) => {
  await expect(openFeedFile(text)).rejects.toThrow(cause);
});
