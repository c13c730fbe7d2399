// PostgreSQL allows 65,535 parameters in one statement.
const BATCH_ROW_COUNT = 1000;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    batches.push(rows.slice(startIndex, startIndex + BATCH_ROW_COUNT));
  }
  return batches;
}
