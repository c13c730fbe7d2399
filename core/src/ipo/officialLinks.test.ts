import { buildIpo } from '../../test/buildIpo';
import { getOfficialUrl, listOfficialLinks } from './officialLinks';

it.each([null, '', 'http://example.com', 'upi://pay', 'example.com/?next=https://a', 'https://'])(
  'refuses the link %j',
  (rhp) => {
    expect(getOfficialUrl(buildIpo({ links: { rhp } }), 'rhp')).toBeNull();
  },
);

it('lists the https links, prospectus first', () => {
  const links = { registrar: 'https://example.com/status', rhp: ' https://example.com/rhp.pdf ' };

  expect(listOfficialLinks(buildIpo({ links }))).toEqual([
    { linkType: 'rhp', url: 'https://example.com/rhp.pdf' },
    { linkType: 'registrar', url: 'https://example.com/status' },
  ]);
});
