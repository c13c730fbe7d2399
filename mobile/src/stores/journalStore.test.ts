import { buildOpenTrade, buildTrade } from '@lotbook/core/test/buildTrade';

import { createTestServices } from '../../test/createTestServices';
import { launchStores } from '../../test/launchStores';
import { seedJournal } from '../../test/seedJournal';

function buildTrades(tradeCount) {
  const trade = buildTrade();
  return Array.from({ length: tradeCount }, (_, index) => ({ ...trade, id: `trade-${index}` }));
}

async function createSeededServices(trades) {
  const services = createTestServices();
  await seedJournal(services, trades);
  return services;
}

async function launchJournal(services) {
  return (await launchStores(services)).journal.getState();
}

it('keeps 15,000 trades across a relaunch', async () => {
  const services = createTestServices();
  const journal = await launchJournal(services);

  await journal.applyTradeBatch({ savedTrades: buildTrades(15_000), deletedTradeIds: [] });

  expect((await launchJournal(services)).tradesById.size).toBe(15_000);
});

it('refuses a batch that exceeds 50,000 trades', async () => {
  const { journal, toast } = await launchStores(createTestServices());

  await journal
    .getState()
    .applyTradeBatch({ savedTrades: buildTrades(50_001), deletedTradeIds: [] });

  expect(toast.getState().toast.message).toContain('at most 50,000 trades');
});

it('removes a day note whose text is blank', async () => {
  const services = createTestServices();
  const journal = await launchJournal(services);
  await journal.saveDayNote('2027-01-13', 'Waited.');

  await journal.saveDayNote('2027-01-13', ' ');

  expect((await launchJournal(services)).dayNotesByDate.size).toBe(0);
});

describe('with one corrupt record', () => {
  async function createCorruptedServices() {
    const services = await createSeededServices(buildTrades(3));
    services.storage.values.set('trade/trade-1', '{"version":1,"va');
    return services;
  }

  it('loads the others and counts it', async () => {
    const journal = await launchJournal(await createCorruptedServices());

    expect([...journal.tradesById.keys()]).toEqual(['trade-0', 'trade-2']);
    expect(journal.corruptCount).toBe(1);
  });

  it('copies its text before a valid version replaces it', async () => {
    const services = await createCorruptedServices();
    const journal = await launchJournal(services);

    await journal.saveTrade(buildTrade({ id: 'trade-1' }));

    expect(services.storage.values.get('corrupt/trade/trade-1')).toBe('{"version":1,"va');
  });

  it('stops counting it once a valid version replaces it', async () => {
    const { journal } = await launchStores(await createCorruptedServices());

    await journal.getState().saveTrade(buildTrade({ id: 'trade-1' }));

    expect(journal.getState().corruptCount).toBe(0);
  });
});

it.each([
  ['a failed read', (storage) => (storage.shouldFailReads = true)],
  [
    'a record of a newer version',
    (storage) => storage.values.set('trade/new', '{"version":2,"value":{}}'),
  ],
])('overwrites nothing after %s', async (_, injectFault) => {
  const services = await createSeededServices([buildTrade()]);
  injectFault(services.storage);
  const journal = await launchJournal(services);
  const storedValues = new Map(services.storage.values);

  await journal.saveTrade(buildTrade({ qty: 99 }));

  expect(services.storage.values).toEqual(storedValues);
});

describe('a batch on storage that fails', () => {
  const position = buildOpenTrade({ id: 'position', qty: 100 });
  const split = {
    savedTrades: [{ ...position, qty: 60 }, buildTrade({ id: 'sale', qty: 40 })],
    deletedTradeIds: [],
  };

  async function applySplit(writeCount) {
    const services = await createSeededServices([position]);
    const journal = await launchJournal(services);
    services.storage.remainingWriteCount = writeCount;
    const isSaved = await journal.applyTradeBatch(split);
    return { services, journal, isSaved };
  }

  async function listQuantitiesAfterRelaunch(services) {
    const { tradesById } = await launchJournal(services);
    return [...tradesById.values()].map((trade) => trade.qty);
  }

  it.each([
    [0, false, [100]],
    [1, false, [100]],
    [2, true, [60, 40]],
    [3, true, [60, 40]],
    [4, true, [60, 40]],
    [5, true, [60, 40]],
  ])(
    'after %i writes resolves to %s and leaves the quantities %j',
    async (writeCount, expectedIsSaved, expected) => {
      const { services, isSaved } = await applySplit(writeCount);

      expect(isSaved).toBe(expectedIsSaved);
      expect(await listQuantitiesAfterRelaunch(services)).toEqual(expected);
    },
  );

  it('is not replayed over a later edit', async () => {
    const { services, journal } = await applySplit(3);
    services.storage.remainingWriteCount = Infinity;

    await journal.saveTrade({ ...position, qty: 70 });

    expect(await listQuantitiesAfterRelaunch(services)).toEqual([70, 40]);
  });
});
