import { buildDayNote } from '@lotbook/core/test/buildDayNote';
import { buildOpenTrade, buildTrade, buildTradeWithNet } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  enterText,
  pressByRole,
  relaunchApp,
  runAction,
} from '../../../test/appDriver';
import { openJournal } from '../../../test/openJournal';

const AUTOSAVE_DELAY_MS = 500;
const NOTE_TEXT = 'Wait for the retest.';

async function openToday(trades = [], dayNotes = []) {
  const services = await openJournal(trades, dayNotes);
  await pressByRole('button', /^Wed, 13 Jan 2027/);
  return services;
}

async function relaunchToJournal(services) {
  await relaunchApp(services);
  await pressByRole('tab', 'Journal');
}

describe('trades', () => {
  it('totals only the trades sold on the day', async () => {
    await openToday([
      buildTradeWithNet(100, { id: 'gain' }),
      buildTradeWithNet(-40, { id: 'loss' }),
      buildTradeWithNet(7, { id: 'earlier', sellDate: '2027-01-12' }),
    ]);

    expect(screen.getByLabelText('Net P&L, +₹60.00')).toBeOnTheScreen();
    expect(screen.getByText('Trades · 2')).toBeOnTheScreen();
  });

  it('lists a position bought on the day without a P&L', async () => {
    await openToday([buildOpenTrade({ buyDate: '2027-01-13' })]);

    expect(screen.getByText('Bought, still open · 1')).toBeOnTheScreen();
    expect(screen.queryByText('Net P&L')).toBeNull();
  });

  it('prefills a new trade with the day', async () => {
    await openJournal([]);
    await pressByRole('button', 'Tue, 5 Jan 2027');

    await pressByRole('button', 'Add trade');

    expect(screen.getByLabelText('Buy date, 5 Jan 2027')).toBeOnTheScreen();
  });

  it('shows the trades beyond the first 20 on request', async () => {
    await openToday(Array.from({ length: 25 }, (_, index) => buildTrade({ id: `trade-${index}` })));

    await pressByRole('button', 'Show more');

    expect(screen.getAllByText('TATAPOWER')).toHaveLength(25);
  });
});

describe('note', () => {
  it.each([
    ['after a pause in typing', () => advanceTimers(AUTOSAVE_DELAY_MS)],
    ['on going back', () => pressByRole('button', 'Back')],
    [
      'when the app enters the background',
      (services) => runAction(services.appLifecycle.enterBackground),
    ],
  ])('is saved %s', async (_, triggerSave) => {
    const services = await openToday();
    await enterText('Day note', NOTE_TEXT);

    await triggerSave(services);
    await relaunchToJournal(services);

    expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  });

  it('is removed from the grid when its text is blank', async () => {
    await openToday([], [buildDayNote({ date: '2027-01-13' })]);

    await enterText('Day note', ' ');
    await pressByRole('button', 'Back');

    expect(screen.getByLabelText('Wed, 13 Jan 2027')).toBeOnTheScreen();
  });
});

describe('note after a failed write', () => {
  async function failNoteWrite() {
    const services = await openToday();
    services.storage.remainingWriteCount = 0;
    await enterText('Day note', NOTE_TEXT);
    await advanceTimers(AUTOSAVE_DELAY_MS);
    return services;
  }

  it('keeps the text and says that it is not saved', async () => {
    await failNoteWrite();

    expect(screen.getByLabelText('Day note')).toHaveDisplayValue(NOTE_TEXT);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('is saved by "Try again"', async () => {
    const services = await failNoteWrite();
    services.storage.remainingWriteCount = Infinity;

    await pressByRole('button', 'Try again');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('stays on the screen if the user declines to discard it', async () => {
    const services = await failNoteWrite();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressByRole('button', 'Back');

    expect(screen.getByLabelText('Day note')).toHaveDisplayValue(NOTE_TEXT);
  });

  it('leaves the screen if the user agrees to discard it', async () => {
    await failNoteWrite();

    await pressByRole('button', 'Back');

    expect(screen.getByText('Log your first trade')).toBeOnTheScreen();
  });
});
