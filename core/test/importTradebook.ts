import { EMPTY_IMPORT_CHOICES, parseTradebook, planImport } from '../src';
import { buildTradeContext } from './buildTrade';
import { buildZerodhaCsv } from './tradebookFiles';

let idCount = 0;

function runToCompletion(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export function parseCsv(text) {
  return runToCompletion(parseTradebook(text, '2027-01-15'));
}

export function planCsv(text, trades = [], { choices = {}, ...contextOverrides } = {}) {
  const createId = () => `imported-${(idCount += 1)}`;
  const context = buildTradeContext({ createId, ...contextOverrides });
  const allChoices = { ...EMPTY_IMPORT_CHOICES, ...choices };
  return runToCompletion(planImport(parseCsv(text), trades, allChoices, context));
}

export function planRows(rows, trades = [], options = {}) {
  return planCsv(buildZerodhaCsv(rows), trades, options);
}

export function applyChanges(trades, { savedTrades, deletedTradeIds }) {
  const tradesById = new Map([...trades, ...savedTrades].map((trade) => [trade.id, trade]));
  for (const id of deletedTradeIds) tradesById.delete(id);
  return [...tradesById.values()];
}

/** Returns the journal `trades` after importing `rows` as a Zerodha file. */
export function importRows(rows, trades = [], options = {}) {
  return rows.length === 0 ? trades : applyChanges(trades, planRows(rows, trades, options).changes);
}
