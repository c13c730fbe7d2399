import { buildTrade, buildTradeWithNet } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import {
  doublePress,
  fillFields,
  pressByRole,
  renderApp,
  runAction,
} from '../../../test/appDriver';
import { loadStoredTrades } from '../../../test/loadStoredTrades';
import { openJournal } from '../../../test/openJournal';
import { openNewTrade, openTrade, SWING_TRADE_FIELDS } from '../../../test/tradeFormDriver';

describe('a filled form', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await openNewTrade();
    await fillFields(SWING_TRADE_FIELDS);
  });

  it('writes one trade once on a double tap', async () => {
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await doublePress('Save');

    expect(multiSet).toHaveBeenCalledTimes(1);
    expect(await loadStoredTrades(services)).toHaveLength(1);
  });

  it('shows an error and keeps its text after a failed write', async () => {
    services.storage.remainingWriteCount = 0;

    await pressByRole('button', 'Save');

    expect(screen.getByText(/^Could not save\./)).toBeOnTheScreen();
    for (const [label, text] of Object.entries(SWING_TRADE_FIELDS)) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    }
  });

  it('stores one trade when a rejected write that reached the disk is retried', async () => {
    const { multiSet } = services.storage;
    jest.spyOn(services.storage, 'multiSet').mockImplementationOnce(async (entries) => {
      await multiSet(entries);
      throw new Error('Injected failure after the write');
    });
    await pressByRole('button', 'Save');

    await pressByRole('button', 'Save');

    expect(await loadStoredTrades(services)).toHaveLength(1);
  });

  it('closes without a confirmation after Save', async () => {
    await pressByRole('button', 'Save');

    expect(screen.queryByText('New trade')).toBeNull();
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it('stays open while its write is pending', async () => {
    jest.spyOn(services.storage, 'multiSet').mockReturnValue(new Promise(() => undefined));
    await pressByRole('button', 'Save');

    await pressByRole('button', 'Close');

    expect(screen.getByText('New trade')).toBeOnTheScreen();
  });

  it('closes when its write ends under a screen that a notification opened', async () => {
    let finishWrite;
    const pendingWrite = new Promise((resolve) => (finishWrite = resolve));
    jest.spyOn(services.storage, 'multiSet').mockReturnValue(pendingWrite);
    await pressByRole('button', 'Save');
    await runAction(() => services.notifier.tapNotification('kaveri-grid-2027:close'));

    await runAction(finishWrite);
    await pressByRole('button', 'Back');

    expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
  });

  it('stays open when discarding is declined', async () => {
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressByRole('button', 'Close');

    expect(screen.getByLabelText('Symbol or name')).toHaveDisplayValue('TATAPOWER');
  });

  it('closes unsaved when discarding is confirmed', async () => {
    await pressByRole('button', 'Close');

    expect(screen.getByText('Log your first trade')).toBeOnTheScreen();
  });
});

it('closes an unedited trade without a confirmation', async () => {
  const services = await openJournal([buildTrade({ buyPrice: 99.5, brokerage: 12.5 })]);
  await openTrade();

  await pressByRole('button', 'Close');

  expect(screen.queryByText('Edit trade')).toBeNull();
  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

describe('Delete', () => {
  const trade = buildTradeWithNet(100);
  let services;

  beforeEach(async () => {
    services = await openJournal([
      trade,
      buildTradeWithNet(-40, { id: 'trade-2', symbol: 'SBIN' }),
    ]);
    await openTrade();
  });

  it('acceptance check 11: the summary and calendar update immediately', async () => {
    await pressByRole('button', 'Delete trade');

    expect(screen.getByLabelText(/^Net P&L.*−₹40\.00$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wed, 13 Jan 2027, −₹40.00, 1 trade')).toBeOnTheScreen();
  });

  it('restores the same record on Undo', async () => {
    await pressByRole('button', 'Delete trade');

    await pressByRole('button', 'Undo');

    expect(await loadStoredTrades(services)).toContainEqual(trade);
  });

  it('offers a retry when Undo fails', async () => {
    await pressByRole('button', 'Delete trade');
    services.storage.remainingWriteCount = 0;
    await pressByRole('button', 'Undo');
    services.storage.remainingWriteCount = Infinity;

    await pressByRole('button', 'Try again');

    expect(await loadStoredTrades(services)).toContainEqual(trade);
  });

  it('keeps the editor open when the write fails', async () => {
    services.storage.remainingWriteCount = 0;

    await pressByRole('button', 'Delete trade');

    expect(screen.getByText('Edit trade')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).toBeNull();
  });
});
