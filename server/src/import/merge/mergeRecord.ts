import { formatDate, getIndiaDate, ipoSchema, type Ipo } from '@lotbook/core';

import type { ImportRecord } from '../ImportEntry';
import { BLANK_IPO_FIELDS, type IpoFields } from '../IpoFields';
import { applyTimestamps } from './applyTimestamps';
import { findMatches, getIdentity, type Identity } from './findMatches';
import { listConsistencyErrors, type FieldError } from './ipoConsistency';
import type { IpoIndex } from './IpoIndex';
import { mergeFields } from './mergeFields';
import { reconcileUpdate } from './reconcileUpdate';

type MergeResult =
  { kind: 'merged'; ipo: Ipo; notes: string[] } | { kind: 'rejected'; errors: FieldError[] };

interface MergeContext {
  index: IpoIndex;
  /** The IDs that the record's file states. */
  fileIds: ReadonlySet<string>;
  asOfMs: number;
}

const REQUIRED_PATHS = ['name', 'board'];

function rejectRecord(message: string): MergeResult {
  return { kind: 'rejected', errors: [{ path: '', message }] };
}

function buildBlankFields(identity: Identity, context: MergeContext): IpoFields {
  const { name = '', openDate, listingDate } = identity;
  const year = formatDate(openDate ?? listingDate ?? getIndiaDate(context.asOfMs), 'year');
  return { ...BLANK_IPO_FIELDS, id: context.index.generateId(name, year) };
}

function describeMissingField({ id, symbol, name }: Identity, path: string): string {
  const label = name ?? symbol ?? id;
  if (label === undefined) return `${path} is missing, and there is no ID or symbol to match`;
  return `"${label}" matches no stored issue, and a new issue needs a ${path}`;
}

function isOlderThan({ openDate }: Identity, ipo: Ipo): boolean {
  return openDate !== undefined && ipo.openDate !== null && openDate < ipo.openDate;
}

/** Matches `record` to an issue in the index, or to none, and returns the validated result. */
export function mergeRecord(record: ImportRecord, context: MergeContext): MergeResult {
  const { fields, isFillOnly = false } = record;
  const identity = getIdentity(fields);
  const matches = findMatches(identity, context.index, context.fileIds);
  if (matches.length > 1) {
    const ids = matches.map(({ id }) => id).join(', ');
    return rejectRecord(`the match is ambiguous (${ids}); add the ID or the open date`);
  }
  const storedIpo = matches[0] ?? null;
  if (isFillOnly && storedIpo !== null && isOlderThan(identity, storedIpo)) {
    return rejectRecord(`older than its match ${storedIpo.id}`);
  }

  const mergedFields =
    storedIpo === null
      ? mergeFields(buildBlankFields(identity, context), fields, false)
      : mergeFields(storedIpo, fields, isFillOnly);
  const { data: parsedIpo, error: schemaError } = ipoSchema.safeParse(mergedFields);
  if (schemaError !== undefined) {
    const errors = schemaError.issues.map((issue) => {
      const path = issue.path.join('.');
      const isMissing = REQUIRED_PATHS.includes(path) && mergedFields[path] === undefined;
      return { path, message: isMissing ? describeMissingField(identity, path) : issue.message };
    });
    return { kind: 'rejected', errors };
  }

  const { ipo: mergedIpo, notes } =
    storedIpo === null
      ? { ipo: parsedIpo, notes: [] }
      : reconcileUpdate(storedIpo, parsedIpo, fields);
  const errors = listConsistencyErrors(mergedIpo, fields);
  if (errors.length > 0) return { kind: 'rejected', errors };

  const asOfMs = record.asOfMs ?? context.asOfMs;
  return { kind: 'merged', ipo: applyTimestamps({ storedIpo, mergedIpo, fields, asOfMs }), notes };
}
