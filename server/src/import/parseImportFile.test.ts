import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseIpo } from '@lotbook/core';
import { buildIpo } from '@lotbook/core/test/buildIpo';
import fc from 'fast-check';
import Papa from 'papaparse';

import { buildWorkbook } from '../../test/buildWorkbook';
import { buildIssueDetail, buildPastIssueRow, PAST_ISSUES_HEADER } from '../../test/nseFiles';
import { planFile } from '../../test/planFile';

const templateCsv = readFileSync(join(__dirname, '../../import-template.csv'), 'utf8').trim();
const pastIssuesCsv = [PAST_ISSUES_HEADER, buildPastIssueRow()].join('\n');
const templateRows = Papa.parse(templateCsv).data;
const pastIssuesRows = Papa.parse(pastIssuesCsv).data;
const feed = {
  ipos: [
    buildIpo(),
    { name: 'Acme', board: 'SME', gmp: 4, subscription: { total: 2 }, updatedAt: null },
  ],
};

const cellText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0129,.-/ ()₹%xe', 'Rs.', ' to ', 'Jan', '2027') }),
  fc.double().map(String),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '__proto__',
    '9'.repeat(400),
  ),
);
const jsonValue = fc.oneof(cellText, fc.jsonValue({ maxDepth: 2 }));

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...listPaths(value[key]).map((path) => [key, ...path]),
  ]);
}

/** Generates copies of `original` in which the value at one of `paths` is replaced. */
function mutateValue(original, replacement, paths = listPaths(original)) {
  return fc.tuple(fc.constantFrom(...paths), replacement).map(([path, value]) => {
    const copy = JSON.parse(JSON.stringify(original));
    const parent = path.slice(0, -1).reduce((node, key) => node[key], copy);
    parent[path.at(-1)] = value;
    return copy;
  });
}

function mutateCell(rows, replacement) {
  return mutateValue(
    rows,
    replacement,
    listPaths(rows).filter((path) => path.length === 2),
  );
}

function mutateJson(json) {
  return mutateValue(json, jsonValue).map((value) => JSON.stringify(value));
}

/** Generates copies of `content` in which a short run of bytes is replaced. */
function mutateBytes(content) {
  const bytes = [...Buffer.from(content)];
  return fc
    .tuple(fc.nat(bytes.length), fc.nat(3), fc.uint8Array({ max: 130, maxLength: 3 }))
    .map(([startIndex, deleteCount, newBytes]) =>
      bytes.toSpliced(startIndex, deleteCount, ...newBytes),
    );
}

it.each([
  ['random bytes', 'ipos.csv', fc.uint8Array()],
  ['random bytes', 'ipos.xlsx', fc.uint8Array()],
  ['random JSON', 'ipos.json', fc.json()],
  ['a feed with a mutated value', 'ipos.json', mutateJson(feed)],
  ['a feed with mutated bytes', 'ipos.json', mutateBytes(JSON.stringify(feed))],
  ['an issue detail with a mutated value', 'ipos.json', mutateJson(buildIssueDetail())],
  [
    'an issue detail with mutated bytes',
    'ipos.json',
    mutateBytes(JSON.stringify(buildIssueDetail())),
  ],
  [
    'the template with a mutated cell',
    'ipos.csv',
    mutateCell(templateRows, cellText).map(Papa.unparse),
  ],
  ['the template with mutated bytes', 'ipos.csv', mutateBytes(templateCsv)],
  [
    'Past Issues with a mutated cell',
    'ipos.csv',
    mutateCell(pastIssuesRows, cellText).map(Papa.unparse),
  ],
  ['Past Issues with mutated bytes', 'ipos.csv', mutateBytes(pastIssuesCsv)],
  [
    'the template with a mutated cell',
    'ipos.xlsx',
    mutateCell(templateRows, fc.oneof(cellText, fc.double(), fc.date())).map((rows) =>
      buildWorkbook({ IPOs: rows }),
    ),
  ],
  [
    'the template with mutated bytes',
    'ipos.xlsx',
    mutateBytes(buildWorkbook({ IPOs: templateRows })),
  ],
])('gives valid issues or a located error for %s in %s', async (_name, fileName, contents) => {
  const property = fc.asyncProperty(contents, async (content) => {
    const { ipos, errors, skipped } = await planFile(fileName, content, {
      storedIpos: [buildIpo()],
    });

    expect(ipos.map(parseIpo)).toEqual(ipos);
    for (const message of [...errors, ...skipped]) expect(message).toMatch(/^ipos\.\w+.*: \S/s);
  });

  await fc.assert(property, { seed: 1, numRuns: 150 });
});
