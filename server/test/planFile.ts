import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { parseImportFile } from '../src/import/parseImportFile';
import { planImport } from '../src/import/planImport';

/** Reads and merges one file without a database. `asOf` defaults to `buildIpo`'s second day. */
export async function planFile(
  fileName,
  content,
  { storedIpos = [], asOf = '2027-01-12 19:00' } = {},
) {
  const entries = await parseImportFile(Buffer.from(content), fileName);
  const plan = planImport(storedIpos, [entries], parseIndiaTime(asOf));
  const listNotices = (kind) =>
    plan.notices
      .filter((notice) => notice.kind === kind)
      .map(({ location, message }) => `${location}: ${message}`);
  return {
    plan,
    ipos: plan.outcomes.map(({ nextIpo }) => nextIpo),
    kinds: plan.outcomes.map(({ kind }) => kind),
    errors: listNotices('error'),
    skipped: listNotices('skipped'),
    notes: listNotices('note'),
  };
}

export function planCsv(lines, options) {
  return planFile('ipos.csv', lines.join('\n'), options);
}

export function planJson(json, options) {
  return planFile('ipos.json', JSON.stringify(json), options);
}
