import { buildIpo } from '@lotbook/core/test/buildIpo';

import { planCsv } from '../../../test/planFile';

/** Imports one sheet for each `[asOf, gmp, total]`, and returns the resulting issue. */
async function importUpdates(updates, initialIpo = buildIpo()) {
  let ipo = initialIpo;
  for (const [asOf, gmp, total] of updates) {
    const lines = ['Company,GMP,Total', `Kaveri Grid Systems Ltd,${gmp},${total}`];
    [ipo] = (await planCsv(lines, { storedIpos: [ipo], asOf })).ipos;
  }
  return ipo;
}

it('treats Company, GMP and Total as a complete update', async () => {
  expect(await importUpdates([['2027-01-12 11:30', 40, 1.35]])).toEqual(
    buildIpo({
      gmp: 40,
      gmpHistory: [{ at: '2027-01-12T06:00:00.000Z', gmp: 40 }],
      subscription: { total: 1.35 },
      subscriptionDays: [{ date: '2027-01-12', total: 1.35 }],
      updatedAt: '2027-01-12T06:00:00.000Z',
    }),
  );
});

it('changes nothing when the same sheet is imported minutes later', async () => {
  const ipo = await importUpdates([['2027-01-12 11:30', 40, 1.35]]);

  expect(await importUpdates([['2027-01-12 11:35', 40, 1.35]], ipo)).toEqual(ipo);
});

it('adds a point for a steady GMP at the next update', async () => {
  const ipo = await importUpdates([
    ['2027-01-12 11:30', 40, '-'],
    ['2027-01-12 19:30', 40, '-'],
  ]);

  expect(ipo.gmpHistory).toHaveLength(2);
});

it('adds no point for a steady GMP after the listing', async () => {
  const ipo = await importUpdates([
    ['2027-01-15 11:30', 40, '-'],
    ['2027-01-20 11:30', 40, '-'],
  ]);

  expect(ipo.gmpHistory).toHaveLength(1);
});

it('replaces the GMP point at the same instant', async () => {
  const ipo = await importUpdates([
    ['2027-01-12 11:30', 400, '-'],
    ['2027-01-12 11:30', 40, '-'],
  ]);

  expect(ipo.gmpHistory).toEqual([{ at: '2027-01-12T06:00:00.000Z', gmp: 40 }]);
});

it('counts an unchanged total as the next update', async () => {
  const ipo = await importUpdates([
    ['2027-01-12 11:30', '-', 2],
    ['2027-01-12 19:30', '-', 2],
  ]);

  expect(ipo.updatedAt).toBe('2027-01-12T14:00:00.000Z');
});

it('keeps the last total of each bidding day', async () => {
  const ipo = await importUpdates([
    ['2027-01-11 11:30', '-', 1],
    ['2027-01-11 19:30', '-', 2],
    ['2027-01-12 11:30', '-', 3],
  ]);

  expect(ipo.subscriptionDays).toEqual([
    { date: '2027-01-11', total: 2 },
    { date: '2027-01-12', total: 3 },
  ]);
});

it('puts backdated figures into the history and keeps the current ones', async () => {
  expect(
    await importUpdates([
      ['2027-01-12 11:30', 40, 3],
      ['2027-01-11 19:30', 35, 2],
    ]),
  ).toMatchObject({
    gmp: 40,
    gmpHistory: [{ gmp: 35 }, { gmp: 40 }],
    subscription: { total: 3 },
    subscriptionDays: [{ total: 2 }, { total: 3 }],
    updatedAt: '2027-01-12T06:00:00.000Z',
  });
});

it.each([
  ['before the opening', '2027-01-07 19:00', []],
  ['on a weekend', '2027-01-10 10:00', ['2027-01-08']],
  ['after the close', '2027-01-14 10:00', ['2027-01-13']],
])('assigns a total imported %s (%s) to %j', async (_name, asOf, expectedDates) => {
  const ipo = await importUpdates([[asOf, '-', 2]], buildIpo({ openDate: '2027-01-08' }));

  expect(ipo.subscriptionDays.map(({ date }) => date)).toEqual(expectedDates);
});
