import { buildDayNote } from '@lotbook/core/test/buildDayNote';
import { buildOpenTrade, buildTrade, buildTradeWithNet } from '@lotbook/core/test/buildTrade';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressByRole, runAction, setIndiaTime } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';
import { openJournal } from '../../../test/openJournal';
import { pressCalendarDate } from '../../../test/pickDate';
import { COLORS } from '../../theme/colors';

function buildSale(sellDate, netRupees) {
  return buildTradeWithNet(netRupees, {
    id: `${sellDate}:${netRupees}`,
    buyDate: sellDate,
    sellDate,
  });
}

const SALES = [
  buildSale('2027-01-13', 1),
  buildSale('2027-01-11', 20),
  buildSale('2027-01-10', -300),
  buildSale('2026-12-31', 4000),
  buildSale('2026-03-31', 50_000),
];

describe('ranges', () => {
  it.each([
    ['Today', 'Net P&L · Today, +₹1.00'],
    ['Week', 'Net P&L · 11–17 Jan, +₹21.00'],
    ['Month', 'Net P&L · January, −₹279.00'],
  ])('%s shows "%s"', async (segment, expected) => {
    await openJournal(SALES);

    await pressByRole('radio', segment);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['This FY', 'Net P&L · FY 2026-27, +₹3,721.00'],
    ['Last FY', 'Net P&L · FY 2025-26, +₹50,000.00'],
    ['All time', 'Net P&L · All time, +₹53,721.00'],
  ])('the preset %s shows "%s"', async (preset, expected) => {
    await openJournal(SALES);

    await pressByRole('radio', 'Custom');
    await pressByRole('radio', preset);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('accepts a custom range whose last day is pressed first', async () => {
    await openJournal(SALES);

    await pressByRole('radio', 'Custom');
    await pressCalendarDate('2027-01-10');
    await pressCalendarDate('2026-12-31');
    await pressByRole('button', 'Use 31 Dec 2026 – 10 Jan 2027');

    expect(screen.getByLabelText(/^Net P&L.*\+₹3,700\.00$/)).toBeOnTheScreen();
  });

  it('moves the Month range with the grid', async () => {
    await openJournal(SALES);

    await pressByRole('button', 'Previous month');

    expect(screen.getByLabelText('Net P&L · December 2026, +₹4,000.00')).toBeOnTheScreen();
  });

  it('starts a new Today at midnight in India', async () => {
    const services = await openJournal(SALES);
    await pressByRole('radio', 'Today');

    await setIndiaTime(services, '2027-01-14 00:00');

    expect(screen.getByLabelText('Net P&L · Today, ₹0.00')).toBeOnTheScreen();
  });

  it('offers all time from a range without sales', async () => {
    await openJournal([buildSale('2026-03-31', 500)]);

    await pressByRole('button', 'Show all time');

    expect(screen.getByLabelText('Net P&L · All time, +₹500.00')).toBeOnTheScreen();
  });

  it('keeps a sale dated 2026-04-01 on that day and in FY 2026-27 while Los Angeles is on 31 March', async () => {
    const services = createTestServices({ indiaTime: '2026-04-01 09:30' });
    await openJournal([buildSale('2026-04-01', 75), buildSale('2026-03-31', 500)], [], services);

    await pressByRole('radio', 'Custom');
    await pressByRole('radio', 'This FY');

    expect(screen.getByLabelText('Net P&L · FY 2026-27, +₹75.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wed, 1 Apr 2026, +₹75.00, 1 trade')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it('counts net results of +100, −40 and 0 as three trades and a win rate of one in three', async () => {
    await openJournal([100, -40, 0].map((netRupees) => buildSale('2027-01-13', netRupees)));

    expect(screen.getByLabelText('Trades, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Win rate, 33.3%')).toBeOnTheScreen();
  });

  it('shows gross and charges', async () => {
    await openJournal([buildTrade({ brokerage: 20, taxOverride: 5 })]);

    expect(screen.getByText('+₹100.00')).toBeOnTheScreen();
    expect(screen.getByText('₹25.00')).toBeOnTheScreen();
  });

  it('shows the best and the worst day of the range only', async () => {
    await openJournal(SALES);

    expect(screen.getByLabelText('Best day · 11 Jan, +₹20.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Worst day · 10 Jan, −₹300.00')).toBeOnTheScreen();
  });

  it('shows a dash for the win rate when every position is open', async () => {
    await openJournal([buildOpenTrade()]);

    expect(screen.getByLabelText('Win rate, —')).toBeOnTheScreen();
  });

  it('shows the running total at the day selected in the chart', async () => {
    await openJournal(SALES);
    const chart = screen.getByRole('adjustable');

    await runAction(() =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );

    expect(screen.getByLabelText('Net P&L · Up to Mon, 11 Jan 2027, −₹280.00')).toBeOnTheScreen();
  });

  it('counts a corrupt record and totals the others', async () => {
    const services = createTestServices();
    services.storage.values.set('trade/truncated', '{"version":1,"val');

    await openJournal([buildSale('2027-01-13', 75)], [], services);

    expect(screen.getByText(/^1 record could not be read/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Net P&L · January, +₹75.00')).toBeOnTheScreen();
  });
});

describe('month grid', () => {
  it.each([
    [1240, '+1.2k', 'positive'],
    [-860, '−860', 'negative'],
    [0, '0', 'textSecondary'],
  ])('shows a net of %d as %s in the %s colour', async (netRupees, expectedText, colorToken) => {
    await openJournal([buildSale('2027-01-12', netRupees)]);

    const amount = within(screen.getByLabelText(/^Tue, 12 Jan 2027/)).getByText(expectedText);

    expect(amount).toHaveStyle({ color: COLORS.light[colorToken] });
  });
});

describe('without trades', () => {
  it('shows "Log your first trade"', async () => {
    await openJournal([]);

    expect(screen.getByText('Log your first trade')).toBeOnTheScreen();
  });

  it('marks a day note in the grid and lists it', async () => {
    await openJournal([], [buildDayNote()]);

    expect(screen.getByLabelText('Tue, 12 Jan 2027, has a note')).toBeOnTheScreen();
    expect(screen.getByText('No setup, stayed out.')).toBeOnTheScreen();
  });
});
