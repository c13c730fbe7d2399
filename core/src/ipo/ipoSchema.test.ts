import { ipoSchema, parseIpo } from './ipoSchema';

const REQUIRED_FIELDS = { id: 'acme-2025', name: 'Acme Ltd', board: 'SME' };

it('fills in the absent fields of an abridged record', () => {
  const ipo = parseIpo({
    ...REQUIRED_FIELDS,
    priceLow: 90,
    priceHigh: 95,
    lotSize: 1200,
    issueSizeCr: 42.5,
    openDate: '2025-03-10',
    closeDate: '2025-03-12',
    bidStartTime: '10:00',
    bidEndTime: '17:00',
    subscription: { retail: 3.2, total: 5.1 },
    gmp: 12,
    links: { rhp: null },
    updatedAt: '2025-03-10T04:30:00Z',
  });

  expect(ipo).toMatchObject({
    issueState: 'ACTIVE',
    listingDate: null,
    subscription: { qib: null, retail: 3.2, total: 5.1 },
    gmpHistory: [],
    ratios: { roe: null },
    links: { rhp: null, registrar: null },
  });
});

it('reads null as absent in every optional field', () => {
  const nullFields = Object.fromEntries(Object.keys(ipoSchema.shape).map((key) => [key, null]));

  expect(parseIpo({ ...nullFields, ...REQUIRED_FIELDS })).toEqual(parseIpo(REQUIRED_FIELDS));
});

it('defaults the bid times to 10:00 and 17:00', () => {
  expect(parseIpo(REQUIRED_FIELDS)).toMatchObject({ bidStartTime: '10:00', bidEndTime: '17:00' });
});

it('drops unknown fields', () => {
  expect(parseIpo({ ...REQUIRED_FIELDS, status: 'LISTED' })).not.toHaveProperty('status');
});

it.each([
  ['name', ' '],
  ['board', 'NSE'],
  ['priceHigh', 0],
  ['lotSize', 1.5],
  ['openDate', '2027-02-30'],
  ['bidEndTime', '5 PM'],
  ['updatedAt', '2027-01-13'],
])('rejects %s of %j', (field, value) => {
  const result = ipoSchema.safeParse({ ...REQUIRED_FIELDS, [field]: value });

  expect(result.error.issues[0].path).toEqual([field]);
});
