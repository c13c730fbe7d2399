import { buildIpo } from '../../test/buildIpo';
import { listGmpQuotes } from './gmpQuotes';

it('orders quotes by instant across UTC offsets', () => {
  const gmpHistory = [
    { at: '2027-01-12T08:00:00Z', gmp: 20 },
    { at: '2027-01-12T11:00:00+05:30', gmp: 10 },
  ];

  expect(listGmpQuotes(buildIpo({ gmpHistory })).map(({ gmp }) => gmp)).toEqual([10, 20]);
});
