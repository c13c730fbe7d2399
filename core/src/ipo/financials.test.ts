import { buildIpo } from '../../test/buildIpo';
import { buildFinancialsTable } from './financials';

function buildTable(financials) {
  return buildFinancialsTable(buildIpo({ financials }));
}

it('orders short year labels newest first', () => {
  const table = buildTable([{ fy: 'FY2024' }, { fy: 'FY2026' }, { fy: 'FY25' }]);

  expect(table.years).toEqual(['FY26', 'FY25', 'FY24']);
});

it('keeps a fourth year', () => {
  const table = buildTable([23, 24, 25, 26].map((year) => ({ fy: `FY${year}`, revenueCr: year })));

  expect(table.rows[0].cells).toEqual(['26.00', '25.00', '24.00', '23.00']);
});

it('omits a metric that no year has', () => {
  const table = buildTable([{ fy: 'FY26', revenueCr: 88.4, assetsCr: 0 }]);

  expect(table.rows.map(({ label }) => label)).toEqual(['Revenue', 'Assets']);
});

it('shows a dash for a year that lacks the metric', () => {
  const table = buildTable([{ fy: 'FY26', patCr: -0.04 }, { fy: 'FY25' }]);

  expect(table.rows[0].cells).toEqual(['−0.04', '—']);
});

it.each([
  [553.38, ['553.38', '−11.84']],
  [1553.38, ['1,553.4', '−11.8']],
  [615594.2, ['6,15,594', '−12']],
])('sets the decimals of every cell by a largest amount of %d', (revenueCr, expected) => {
  const table = buildTable([{ fy: 'FY26', revenueCr, patCr: -11.84 }]);

  expect(table.rows.flatMap(({ cells }) => cells)).toEqual(expected);
});
