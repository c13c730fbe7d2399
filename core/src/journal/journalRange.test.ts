import { buildOpenTrade, buildTrade } from '../../test/buildTrade';
import { buildDayIndex, EMPTY_DAY_INDEX } from './dayIndex';
import { formatFinancialYear, formatRangeName, getPresetRange } from './journalRange';

it.each([
  ['TODAY', '2027-01-13', '2027-01-13', '2027-01-13'],
  ['WEEK', '2027-01-17', '2027-01-11', '2027-01-17'],
  ['MONTH', '2027-02-01', '2027-02-01', '2027-02-28'],
  ['THIS_FINANCIAL_YEAR', '2026-04-01', '2026-04-01', '2027-03-31'],
  ['THIS_FINANCIAL_YEAR', '2026-03-31', '2025-04-01', '2026-03-31'],
  ['LAST_FINANCIAL_YEAR', '2027-01-13', '2025-04-01', '2026-03-31'],
  ['ALL_TIME', '2027-01-13', '2027-01-13', '2027-01-13'],
])('%s on %s spans %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today, EMPTY_DAY_INDEX)).toEqual({ startDate, endDate });
});

it('ALL_TIME spans the first sale and an allotment that lists after today', () => {
  const index = buildDayIndex([
    buildTrade(),
    buildOpenTrade({ id: 'open', buyDate: '2027-01-18' }),
  ]);

  const range = getPresetRange('ALL_TIME', '2027-01-15', index);

  expect(range).toEqual({ startDate: '2027-01-13', endDate: '2027-01-18' });
});

it('puts 1 April 2026 in FY 2026-27', () => {
  expect(formatFinancialYear('2026-04-01')).toBe('FY 2026-27');
});

it.each([
  ['2027-01-13', '2027-01-13', 'Today'],
  ['2027-01-01', '2027-01-31', 'January'],
  ['2026-01-01', '2026-01-31', 'January 2026'],
  ['2025-04-01', '2026-03-31', 'FY 2025-26'],
  ['2027-01-11', '2027-01-17', '11–17 Jan'],
])('names the range from %s to %s "%s"', (startDate, endDate, expected) => {
  expect(formatRangeName({ startDate, endDate }, '2027-01-13')).toBe(expected);
});
