import type { Ipo } from './ipoSchema';

export type OfficialLinkType = keyof Ipo['links'];

const LINK_TYPES: OfficialLinkType[] = ['rhp', 'nse', 'bse', 'registrar'];
const HTTPS_URL = /^https:\/\/[^\s/]/i;

/** Returns the link's URL, or null unless it is an `https:` URL. */
export function getOfficialUrl(ipo: Ipo, linkType: OfficialLinkType): string | null {
  const url = ipo.links[linkType]?.trim() ?? '';
  return HTTPS_URL.test(url) ? url : null;
}

export function listOfficialLinks(ipo: Ipo): { linkType: OfficialLinkType; url: string }[] {
  return LINK_TYPES.flatMap((linkType) => {
    const url = getOfficialUrl(ipo, linkType);
    return url === null ? [] : [{ linkType, url }];
  });
}
