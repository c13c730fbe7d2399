export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0 into 0, so that the result survives a JSON round trip.
  return Math.round(value * scale) / scale + 0;
}
