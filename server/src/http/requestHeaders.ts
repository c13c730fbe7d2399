const GZIP_CODING = /(?:^|,)\s*gzip\s*(?:;\s*q=(?<weight>[\d.]+))?\s*(?:,|$)/i;

/** Applies the weak comparison of RFC 9110: `W/` is ignored on both sides. */
export function hasMatchingEtag(ifNoneMatch: string | undefined, etag: string): boolean {
  if (ifNoneMatch === undefined) return false;
  const opaqueTag = etag.slice(etag.indexOf('"'));
  return ifNoneMatch === '*' || ifNoneMatch.includes(opaqueTag);
}

export function isGzipAccepted(acceptEncoding: string | undefined): boolean {
  const match = GZIP_CODING.exec(acceptEncoding ?? '');
  return match !== null && Number(match.groups?.weight ?? 1) > 0;
}
