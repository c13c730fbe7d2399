import { buildIpo } from '../../test/buildIpo';
import { getReservationSplit } from './reservation';

it.each([null, 0])('omits a category whose share is %s', (qibPct) => {
  const ipo = buildIpo({ reservation: { qibPct, niiPct: 50, retailPct: 50 } });

  expect(getReservationSplit(ipo).portions).toEqual([
    { category: 'nii', percent: 50 },
    { category: 'retail', percent: 50 },
  ]);
});

it.each([
  [{ retailPct: 35 }, 65],
  [{ qibPct: 49.96, niiPct: 15.01, retailPct: 35.02 }, 0],
  [{ qibPct: 75, retailPct: 35 }, 0],
])('%j leaves %d percent unaccounted for', (reservation, expected) => {
  expect(getReservationSplit(buildIpo({ reservation })).remainingPercent).toBe(expected);
});
