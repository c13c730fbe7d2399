import fc from 'fast-check';

import { buildBackup } from '../../test/buildBackup';
import { buildOpenTrade, buildTrade } from '../../test/buildTrade';
import { parseBackup, serializeBackup } from './backupFile';

const backup = buildBackup({
  trades: [buildTrade({ note: '₹500 लाभ, "quoted"\nline' }), buildOpenTrade({ id: 'open' })],
  dayNotes: [{ date: '2027-01-13', text: '=1+1', updatedAt: '2027-01-13T05:00:00.000Z' }],
});
const text = serializeBackup(backup);

it.each([
  ['as written', text],
  ['with a byte order mark', `\uFEFF${text}`],
  [
    'indented with CRLF line ends',
    JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'),
  ],
])('reads a backup %s', (_, fileText) => {
  expect(parseBackup(fileText)).toEqual({ status: 'parsed', backup });
});

it.each([
  ['an empty file', '', 'notBackup'],
  ['a CSV file', 'date,symbol\r\n', 'notBackup'],
  ['other JSON', '{"ipos":[]}', 'notBackup'],
  ['a truncated file', text.slice(0, -1), 'truncated'],
  ['a newer version', '{"format":"lotbook-backup","version":2}', 'newerVersion'],
])('rejects %s', (_, fileText, expected) => {
  expect(parseBackup(fileText)).toEqual({ status: expected });
});

it('names the first invalid field', () => {
  const trades = [buildTrade(), buildTrade({ id: 'second', qty: 0 })];

  const result = parseBackup(serializeBackup(buildBackup({ trades })));

  expect(result).toEqual({ status: 'invalidField', fieldPath: 'trades[1].qty' });
});

it('rejects two trades with one ID', () => {
  const result = parseBackup(
    serializeBackup(buildBackup({ trades: [buildTrade(), buildTrade()] })),
  );

  expect(result).toEqual({ status: 'invalidField', fieldPath: 'trades' });
});

describe('mutated input', () => {
  const STATUSES = ['parsed', 'notBackup', 'truncated', 'newerVersion', 'invalidField'];

  it('gives a status after any text is spliced in', () => {
    const property = fc.property(
      fc.nat(text.length),
      fc.nat(20),
      fc.string(),
      (index, deleteCount, insertion) => {
        const mutatedText = text.slice(0, index) + insertion + text.slice(index + deleteCount);

        expect(STATUSES).toContain(parseBackup(mutatedText).status);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('gives a status for any value in any field of a trade', () => {
    const fields = fc.constantFrom(...Object.keys(buildTrade()));
    const values = fc.oneof(fc.jsonValue(), fc.constant({ toString: 1, valueOf: 1 }));
    const property = fc.property(fields, values, (field, value) => {
      const mutatedText = serializeBackup(
        buildBackup({ trades: [buildTrade({ [field]: value })] }),
      );

      expect(STATUSES).toContain(parseBackup(mutatedText).status);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
