import {
  buildDayIndex,
  isClosedTrade,
  parseBackup,
  sellPart,
  serializeBackup,
  toIsoTimestamp,
} from '@lotbook/core';
import { buildBackup } from '@lotbook/core/test/buildBackup';
import { buildOpenTrade, buildTradeContext } from '@lotbook/core/test/buildTrade';
import { applyChanges, planRows } from '@lotbook/core/test/importTradebook';
import { buildBuy, buildSell } from '@lotbook/core/test/tradebookFiles';
import fc from 'fast-check';

import { createTestServices } from '../../test/createTestServices';
import { launchStores } from '../../test/launchStores';
import { collectBackup, restoreBackup } from './backupActions';

/** Every symbol is bought in this quantity in total, by hand or in the tradebook. */
const PURCHASED_QTY = 100;
const TRADEBOOK_ROWS = [
  buildBuy(60, 200, 1),
  buildSell(25, 210, 2),
  buildBuy(40, 205, 3),
  buildSell(50, 220, 4),
];

/** Applies `changes` to the store, and to the model if the store acknowledges them. */
async function commitChanges(system, changes, undoChanges = null) {
  if (!(await system.stores.journal.getState().applyTradeBatch(changes))) return;
  system.expectedTrades = applyChanges(system.expectedTrades, changes);
  system.undoChanges = undoChanges;
}

function buildSave(...savedTrades) {
  return { savedTrades, deletedTradeIds: [] };
}

const ACTIONS = {
  async saveTrade(system, { context }) {
    const id = context.createId();
    const updatedAt = toIsoTimestamp(context.nowMs);
    await commitChanges(
      system,
      buildSave(buildOpenTrade({ id, symbol: id, qty: PURCHASED_QTY, updatedAt })),
    );
  },
  async editTrade(system, { trade, context }) {
    const updatedAt = toIsoTimestamp(context.nowMs);
    if (trade) await commitChanges(system, buildSave({ ...trade, note: updatedAt, updatedAt }));
  },
  async deleteTrade(system, { trade }) {
    if (trade)
      await commitChanges(
        system,
        { savedTrades: [], deletedTradeIds: [trade.id] },
        buildSave(trade),
      );
  },
  async undoLastChange(system) {
    if (system.undoChanges) await commitChanges(system, system.undoChanges);
  },
  async sellPart(system, { trade, context }) {
    if (!trade || isClosedTrade(trade) || trade.qty <= 10) return;
    const sale = { qty: 10, sellPrice: 250, sellDate: '2027-01-13' };
    const { closedTrade, openTrade } = sellPart(trade, sale, context);
    await commitChanges(system, buildSave(closedTrade, openTrade));
  },
  async importTradebook(system, { choice, context }) {
    const rows = TRADEBOOK_ROWS.slice(0, 1 + (choice % TRADEBOOK_ROWS.length));
    const plan = planRows(rows, system.expectedTrades, context);
    await commitChanges(system, plan.changes, plan.undoChanges);
  },
  async createBackup(system, { context }) {
    const text = serializeBackup(await collectBackup(system.stores, context.nowMs));
    system.backup = parseBackup(text).backup;
  },
  async restoreBackup(system) {
    const previousTrades = system.expectedTrades;
    await restoreBackup(system.stores, system.backup, { shouldReplaceSettings: false });
    const { tradesById } = system.stores.journal.getState();
    expect(previousTrades.filter(({ id }) => !tradesById.has(id))).toEqual([]);
    system.expectedTrades = [...tradesById.values()];
    system.undoChanges = null;
  },
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  choice: fc.nat(11),
  writeLimit: fc.oneof(fc.constant(Infinity), fc.nat(8)),
  // A relaunch directly after a failed write simulates a process that stopped at that write.
  shouldRelaunch: fc.boolean(),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

async function runSteps(steps, assertInvariant) {
  const services = createTestServices();
  const system = {
    stores: await launchStores(services),
    expectedTrades: [],
    undoChanges: null,
    backup: buildBackup(),
  };
  const context = buildTradeContext();
  for (const { actionName, choice, writeLimit, shouldRelaunch } of steps) {
    context.nowMs += 1000;
    const trade = system.expectedTrades[choice % system.expectedTrades.length];
    services.storage.remainingWriteCount = writeLimit;
    await ACTIONS[actionName](system, { trade, choice, context });
    // The replay at launch can fail as well.
    services.storage.remainingWriteCount = writeLimit;
    if (shouldRelaunch) system.stores = await launchStores(services);
    assertInvariant(system.stores.journal.getState(), system.expectedTrades);
  }
}

function checkProperty(assertInvariant) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, assertInvariant)),
    { seed: 1, numRuns: 200 },
  );
}

it('holds exactly the acknowledged changes after any failure or relaunch', async () => {
  await checkProperty((journal, expectedTrades) => {
    expect(journal.tradesById).toEqual(new Map(expectedTrades.map((trade) => [trade.id, trade])));
    expect(journal.dayIndex).toEqual(buildDayIndex(expectedTrades));
  });
});

it('never holds more shares of a symbol than were bought', async () => {
  await checkProperty((journal) => {
    const qtyBySymbol = {};
    for (const { symbol, qty } of journal.tradesById.values())
      qtyBySymbol[symbol] = (qtyBySymbol[symbol] ?? 0) + qty;

    expect(Math.max(...Object.values(qtyBySymbol))).toBeLessThanOrEqual(PURCHASED_QTY);
  });
});
