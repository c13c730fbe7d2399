import { buildIpo } from '@lotbook/core/test/buildIpo';

import { planCsv, planJson } from '../../../test/planFile';

const storedIpo = buildIpo({
  gmp: 40,
  about: 'Makes transformers.',
  risks: ['One customer'],
  subscription: { qib: 2 },
  mandateDeadline: '2027-01-13',
  refundDate: '2027-01-15',
});

function planUpdate(fields) {
  return planJson([{ id: storedIpo.id, ...fields }], { storedIpos: [storedIpo] });
}

it('erases nothing for absent and empty values', async () => {
  const { ipos } = await planUpdate({ name: '', about: ' ', risks: [], subscription: {}, gmp: '' });

  expect(ipos).toEqual([storedIpo]);
});

it('erases a value for an explicit null', async () => {
  const { ipos } = await planUpdate({
    gmp: null,
    about: null,
    risks: null,
    subscription: { qib: null },
  });

  expect(ipos).toMatchObject([{ gmp: null, about: '', risks: [], subscription: { qib: null } }]);
});

it('merges a nested object by key', async () => {
  const { ipos } = await planUpdate({ subscription: { retail: 0 } });

  expect(ipos[0].subscription).toMatchObject({ qib: 2, retail: 0 });
});

it('renames an issue that is matched by ID', async () => {
  expect((await planUpdate({ name: 'Kaveri Power' })).ipos[0].name).toBe('Kaveri Power');
});

it('keeps the ID and name of an issue that is matched by name', async () => {
  const { ipos } = await planUpdate({ id: 'other', name: 'KAVERI GRID SYSTEMS LTD.' });

  expect(ipos).toEqual([storedIpo]);
});

it('gives a second attempt in the same year its own ID', async () => {
  const { ipos } = await planCsv([
    'Company,Board,Open Date',
    'Acme Ltd,SME,2027-02-01',
    'Acme Ltd,SME,2027-09-01',
  ]);

  expect(ipos.map(({ id }) => id)).toEqual(['acme-2027', 'acme-2027-2']);
});

it('refuses an ambiguous match', async () => {
  const storedIpos = [buildIpo({ id: 'first' }), buildIpo({ id: 'second' })];

  const { errors } = await planCsv(['Company,GMP', 'Kaveri Grid Systems,5'], { storedIpos });

  expect(errors).toEqual([
    'ipos.csv, row 2: the match is ambiguous (first, second); add the ID or the open date',
  ]);
});

it('refuses an update whose name matches nothing', async () => {
  const { errors } = await planCsv(['Company,GMP', 'Kaveri Gird,5'], { storedIpos: [storedIpo] });

  expect(errors).toEqual([expect.stringContaining('"Kaveri Gird" matches no stored issue')]);
});

it.each([
  [{ priceHigh: 400 }, 'field priceHigh: priceLow 475 must not exceed priceHigh 400'],
  [{ openDate: '2027-01-14' }, 'field openDate: closeDate 2027-01-13 must be on or after openDate'],
  [{ allotmentDate: '2027-01-13' }, 'allotmentDate 2027-01-13 must be after closeDate'],
  [{ creditDate: '2027-01-14' }, 'creditDate 2027-01-14 must be on or after refundDate'],
  [{ listingDate: '2027-01-14' }, 'listingDate 2027-01-14 must be on or after refundDate'],
  [{ closeDate: '2027-01-14', allotmentDate: '2027-01-14' }, 'must be after closeDate 2027-01-14'],
  [{ openDate: '0027-01-11' }, 'must be on or after 1990-01-01'],
  [{ id: 'a\u0000', name: 'Acme', board: 'SME' }, 'all printable'],
])('refuses %j', async (fields, cause) => {
  expect((await planUpdate(fields)).errors).toEqual([expect.stringContaining(cause)]);
});

it('clears only the dates that an extension overtakes', async () => {
  expect((await planUpdate({ closeDate: '2027-01-15' })).ipos).toMatchObject([
    {
      id: storedIpo.id,
      mandateDeadline: null,
      allotmentDate: null,
      refundDate: null,
      listingDate: '2027-01-18',
    },
  ]);
});

it("clears the dates that an extension's new allotment date overtakes", async () => {
  const { ipos } = await planUpdate({ closeDate: '2027-01-14', allotmentDate: '2027-01-19' });

  expect(ipos).toMatchObject([
    { allotmentDate: '2027-01-19', refundDate: null, listingDate: null },
  ]);
});

it('says which dates an extension cleared', async () => {
  expect((await planUpdate({ closeDate: '2027-01-14' })).notes).toEqual([
    expect.stringContaining('cleared mandateDeadline, which was 2027-01-13'),
    expect.stringContaining('cleared allotmentDate, which was 2027-01-14'),
  ]);
});

it('notes that new dates alone leave an issue postponed', async () => {
  const { notes } = await planCsv(
    ['Company,Open Date,Close Date', 'Kaveri Grid Systems,2027-06-01,2027-06-03'],
    {
      storedIpos: [buildIpo({ issueState: 'POSTPONED' })],
    },
  );

  expect(notes).toContainEqual(expect.stringContaining('kaveri-grid-2027 is still POSTPONED'));
});
