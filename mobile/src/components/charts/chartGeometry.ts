export interface Point {
  x: number;
  y: number;
}

type Interval = readonly [start: number, end: number];

const TICK_STEP_MULTIPLIERS = [1, 2, 5];
const MAX_TICK_INTERVAL_COUNT = 3;

export function getExtent(values: readonly number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle of the range. */
export function createScale(domain: Interval, range: Interval): (value: number) => number {
  const [domainStart, domainEnd] = domain;
  const [rangeStart, rangeEnd] = range;
  return (value) => {
    const fraction =
      domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

/** Returns ascending round values that include 0 and span `values`, at least `minStep` apart. */
export function getAxisTicks(values: readonly number[], minStep: number): number[] {
  const [minValue, maxValue] = getExtent([0, ...values]);
  const roughStep = Math.max((maxValue - minValue) / MAX_TICK_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const multiplier = TICK_STEP_MULTIPLIERS.find((factor) => factor * magnitude >= roughStep) ?? 10;
  const step = multiplier * magnitude;
  const firstIndex = Math.floor(minValue / step);
  const lastIndex = Math.max(Math.ceil(maxValue / step), firstIndex + 1);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => (firstIndex + offset) * step,
  );
}

export function buildLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

export function findNearestIndex(points: readonly Point[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
