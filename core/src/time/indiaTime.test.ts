import fc from 'fast-check';

import { getIndiaInstantMs, getIndiaTime } from './indiaTime';

describe('getIndiaTime', () => {
  it.each([
    ['2027-01-12T18:29:59Z', '2027-01-12', '23:59'],
    ['2027-01-12T18:30:00Z', '2027-01-13', '00:00'],
    // 02:30 does not exist on these dates in Los Angeles and Auckland respectively.
    ['2027-03-13T21:00:00Z', '2027-03-14', '02:30'],
    ['2027-09-25T21:00:00Z', '2027-09-26', '02:30'],
  ])('converts %s to %s %s', (timestamp, date, time) => {
    expect(getIndiaTime(Date.parse(timestamp))).toEqual({ date, time });
  });
});

describe('getIndiaInstantMs', () => {
  it.each([
    ['2027-01-13', '09:00', '2027-01-13T03:30:00Z'],
    ['2027-03-14', '02:30', '2027-03-13T21:00:00Z'],
  ])('converts %s %s to %s', (date, time, expected) => {
    expect(getIndiaInstantMs(date, time)).toBe(Date.parse(expected));
  });

  it('is the inverse of getIndiaTime for whole minutes', () => {
    const property = fc.property(
      fc.integer({ min: 25_000_000, max: 35_000_000 }),
      (epochMinute) => {
        const { date, time } = getIndiaTime(epochMinute * 60_000);

        expect(getIndiaInstantMs(date, time)).toBe(epochMinute * 60_000);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
