import { toIsoTimestamp, type Ipo } from '@lotbook/core';

import { getUpdateStartMs } from '../updateSchedule';
import type { ImportEntry, ImportNotice, ImportRecord } from './ImportEntry';
import { getIdentity } from './merge/findMatches';
import type { FieldError } from './merge/ipoConsistency';
import { IpoIndex } from './merge/IpoIndex';
import { isJsonEqual } from './merge/isJsonEqual';
import { mergeRecord } from './merge/mergeRecord';

export interface IpoOutcome {
  kind: 'added' | 'changed' | 'unchanged';
  ipoId: string;
  previousIpo: Ipo | null;
  nextIpo: Ipo;
}

export interface ImportPlan {
  /** One for each issue that the files mention. */
  outcomes: IpoOutcome[];
  notices: ImportNotice[];
}

interface FileResult {
  ipos: Ipo[];
  notices: ImportNotice[];
}

function buildRejectionNotices(record: ImportRecord, errors: FieldError[]): ImportNotice[] {
  const { location, headersByPath, isFillOnly } = record;
  if (isFillOnly) {
    return [
      { kind: 'skipped', location, message: errors.map(({ message }) => message).join('; ') },
    ];
  }
  return errors.map(({ path, message }) => {
    const header = headersByPath?.get(path);
    const position = header === undefined ? `field ${path}` : `column ${JSON.stringify(header)}`;
    return {
      kind: 'error',
      location: path === '' ? location : `${location}, ${position}`,
      message,
    };
  });
}

function buildDuplicateNotice(record: ImportRecord, firstRecord: ImportRecord): ImportNotice {
  const { location } = record;
  if (isJsonEqual(record.fields, firstRecord.fields)) {
    return { kind: 'skipped', location, message: `repeats ${firstRecord.location}` };
  }
  const message = `duplicate of ${firstRecord.location} with other values; keep one of the two`;
  return { kind: 'error', location, message };
}

/** Merges the records of one file into `index`. */
function mergeFile(entries: readonly ImportEntry[], index: IpoIndex, asOfMs: number): FileResult {
  const records = entries.filter((entry) => entry.kind === 'record');
  const fileIds = new Set(records.flatMap(({ fields }) => getIdentity(fields).id ?? []));
  const recordsByIpoId = new Map<string, ImportRecord>();
  const ipos: Ipo[] = [];

  function applyRecord(record: ImportRecord): ImportNotice[] {
    const result = mergeRecord(record, { index, fileIds, asOfMs });
    if (result.kind === 'rejected') return buildRejectionNotices(record, result.errors);
    const firstRecord = recordsByIpoId.get(result.ipo.id);
    if (firstRecord !== undefined && !record.isFillOnly) {
      return [buildDuplicateNotice(record, firstRecord)];
    }
    recordsByIpoId.set(result.ipo.id, record);
    index.setIpo(result.ipo);
    ipos.push(result.ipo);
    return result.notes.map((message) => ({ kind: 'note', location: record.location, message }));
  }

  const notices = entries.flatMap((entry) =>
    entry.kind === 'record' ? applyRecord(entry) : entry,
  );
  return { ipos, notices };
}

/** True if the files changed the issue and changed it back, within the update that stored it. */
function hasOnlyTimestampChange(previousIpo: Ipo, nextIpo: Ipo, asOfMs: number): boolean {
  const { updatedAt } = previousIpo;
  if (updatedAt === null || Date.parse(updatedAt) < getUpdateStartMs(asOfMs)) return false;
  return isJsonEqual({ ...previousIpo, updatedAt: toIsoTimestamp(asOfMs) }, nextIpo);
}

function buildOutcome(previousIpo: Ipo | null, nextIpo: Ipo, asOfMs: number): IpoOutcome {
  const change = { ipoId: nextIpo.id, previousIpo, nextIpo };
  if (previousIpo === null) return { ...change, kind: 'added' };
  const isUnchanged =
    isJsonEqual(previousIpo, nextIpo) || hasOnlyTimestampChange(previousIpo, nextIpo, asOfMs);
  return { ...change, kind: isUnchanged ? 'unchanged' : 'changed' };
}

/** Returns the effect of importing `files`, in order, on top of `storedIpos`. Writes nothing. */
export function planImport(
  storedIpos: readonly Ipo[],
  files: readonly ImportEntry[][],
  asOfMs: number,
): ImportPlan {
  const index = new IpoIndex(storedIpos);
  const results = files.map((entries) => mergeFile(entries, index, asOfMs));

  const storedIposById = new Map(storedIpos.map((ipo) => [ipo.id, ipo]));
  const nextIposById = new Map(results.flatMap(({ ipos }) => ipos).map((ipo) => [ipo.id, ipo]));
  return {
    outcomes: [...nextIposById].map(([id, ipo]) =>
      buildOutcome(storedIposById.get(id) ?? null, ipo, asOfMs),
    ),
    notices: results.flatMap(({ notices }) => notices),
  };
}
