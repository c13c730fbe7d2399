import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { getIndiaTime, getIpoStatusAt, type Ipo } from '@lotbook/core';

/** The body of `GET /v1/ipos`, serialised once and shared by every request. */
export interface Snapshot {
  etag: string;
  jsonBody: Buffer;
  gzipBody: Buffer;
}

interface SnapshotOptions {
  nowMs: number;
  isGmpIncluded: boolean;
  /** Returned as is when the content is unchanged, which saves the compression. */
  previousSnapshot: Snapshot | null;
}

const WITHHELD_GMP: Pick<Ipo, 'gmp' | 'gmpHistory'> = { gmp: null, gmpHistory: [] };

export function buildSnapshot(
  ipos: readonly Ipo[],
  { nowMs, isGmpIncluded, previousSnapshot }: SnapshotOptions,
): Snapshot {
  const now = getIndiaTime(nowMs);
  const content = {
    isGmpIncluded,
    ipos: ipos.map((ipo) => ({
      ...ipo,
      ...(isGmpIncluded ? {} : WITHHELD_GMP),
      status: getIpoStatusAt(ipo, now),
    })),
  };
  const digest = createHash('sha256').update(JSON.stringify(content)).digest('base64url');
  // Weak, because the gzip and identity representations share it.
  const etag = `W/"${digest}"`;
  if (previousSnapshot?.etag === etag) return previousSnapshot;

  const jsonBody = Buffer.from(JSON.stringify({ etag, ...content }));
  return { etag, jsonBody, gzipBody: gzipSync(jsonBody) };
}
