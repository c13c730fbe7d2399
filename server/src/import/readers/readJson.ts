import { ipoSchema } from '@lotbook/core';

import type { ImportEntry } from '../ImportEntry';
import { BLANK_IPO_FIELDS, isIpoFields, type IpoFields } from '../IpoFields';
import { isNseIssueDetail, readNseIssueDetail } from './readNseIssueDetail';

/** Has every key of a served record. `status` is derived, so it is ignored without a note. */
const KNOWN_FIELDS: IpoFields = { ...BLANK_IPO_FIELDS, status: null };

function listUnknownPaths(fields: unknown, knownFields: unknown): string[] {
  if (!isIpoFields(fields) || !isIpoFields(knownFields)) return [];
  return Object.keys(fields).flatMap((key) =>
    Object.hasOwn(knownFields, key)
      ? listUnknownPaths(fields[key], knownFields[key]).map((path) => `${key}.${path}`)
      : [key],
  );
}

function findRecords(json: unknown): unknown[] | null {
  const records = isIpoFields(json) ? json.ipos : json;
  if (Array.isArray(records)) return Array.from<unknown>(records);
  const isSingleRecord = isIpoFields(json) && ('id' in json || 'symbol' in json || 'name' in json);
  return isSingleRecord ? [json] : null;
}

function readRecord(fields: unknown, location: string): ImportEntry {
  if (!isIpoFields(fields)) return { kind: 'error', location, message: 'expected an object' };
  const label = fields.id ?? fields.name ?? fields.symbol;
  const updatedAt = ipoSchema.shape.updatedAt.safeParse(fields.updatedAt).data;
  return {
    kind: 'record',
    location: typeof label === 'string' ? `${location} (${label})` : location,
    fields,
    asOfMs: updatedAt ? Date.parse(updatedAt) : undefined,
  };
}

/** Reads NSE's issue detail, or whole or partial records in the feed's shape. */
export function readJson(text: string, location: string): ImportEntry[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    return [{ kind: 'error', location, message: `not valid JSON (${String(error)})` }];
  }
  if (isNseIssueDetail(json)) return readNseIssueDetail(json, location);

  const records = findRecords(json);
  if (records === null) {
    const message = `expected {"ipos": [...]}, an array of records or NSE's issue detail`;
    return [{ kind: 'error', location, message }];
  }
  const entries = records.map((fields, index) =>
    readRecord(fields, `${location}, record ${index + 1}`),
  );
  const unknownPaths = new Set(records.flatMap((fields) => listUnknownPaths(fields, KNOWN_FIELDS)));
  if (unknownPaths.size === 0) return entries;
  const message = `unknown fields are ignored: ${[...unknownPaths].join(', ')}`;
  return [{ kind: 'note', location, message }, ...entries];
}
