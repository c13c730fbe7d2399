import { buildIpo } from '@lotbook/core/test/buildIpo';

import { planFile, planJson } from '../../../test/planFile';

const ipo = buildIpo({ gmp: 12, subscription: { total: 5.1 } });

it.each([
  ['a served feed', { etag: 'a', ipos: [{ ...ipo, status: 'ONGOING' }] }],
  ['an array', [ipo]],
  ['a single record', ipo],
])('imports %s without altering the record', async (_name, json) => {
  expect(await planJson(json)).toMatchObject({ ipos: [ipo], notes: [] });
});

it('dates the figures of a partial record by its updatedAt', async () => {
  const record = { id: ipo.id, gmp: 15, updatedAt: '2027-01-11T04:30:00Z' };

  const { ipos } = await planJson([record], { storedIpos: [ipo] });

  expect(ipos[0].gmpHistory).toEqual([{ at: '2027-01-11T04:30:00.000Z', gmp: 15 }]);
});

it('names the file, record and field of each error', async () => {
  const { errors } = await planJson([{ ...ipo, subscription: { total: 'high' } }, 7]);

  expect(errors).toEqual([
    'ipos.json, record 1 (kaveri-grid-2027), field subscription.total: Invalid input: expected number, received string',
    'ipos.json, record 2: expected an object',
  ]);
});

it('lists unknown fields', async () => {
  const { notes } = await planJson([{ ...ipo, subscription: { hni: 2 }, lotsize: 30 }]);

  expect(notes).toEqual(['ipos.json: unknown fields are ignored: subscription.hni, lotsize']);
});

it.each([
  ['<html>', 'not valid JSON'],
  ['{"ipos": 3}', 'expected {"ipos": [...]}'],
])('refuses %s', async (text, cause) => {
  expect((await planFile('ipos.json', text)).errors).toEqual([expect.stringContaining(cause)]);
});
