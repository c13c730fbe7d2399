import { createScale, findNearestIndex, getAxisTicks } from './chartGeometry';

it.each([
  [
    [40, 86],
    [0, 50, 100],
  ],
  [
    [-3, -1],
    [-3, -2, -1, 0],
  ],
  [
    [-8, 14],
    [-10, 0, 10, 20],
  ],
  [
    [0, 0],
    [0, 1],
  ],
])('getAxisTicks spans %j with %j', (values, expected) => {
  expect(getAxisTicks(values, 1)).toEqual(expected);
});

it('createScale maps a domain of one value to the middle of the range', () => {
  expect(createScale([5, 5], [0, 100])(5)).toBe(50);
});

it('findNearestIndex selects the point with the closest x', () => {
  const points = [0, 10, 40].map((x) => ({ x, y: 0 }));

  expect(findNearestIndex(points, 24)).toBe(1);
});
