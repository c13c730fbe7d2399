import { buildOpenTrade, buildTrade } from '@lotbook/core/test/buildTrade';
import { screen, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { enterText, fillFields, pressByRole, renderApp } from '../../../test/appDriver';
import { pickDate } from '../../../test/pickDate';
import { loadStoredTrades } from '../../../test/loadStoredTrades';
import { openJournal } from '../../../test/openJournal';
import {
  openNewTrade,
  openPosition,
  openTrade,
  SWING_TRADE_FIELDS,
} from '../../../test/tradeFormDriver';
import { COLORS } from '../../theme/colors';

const INTRADAY_MESSAGE = 'An intraday trade must be sold on its buy date';

async function fillNewTrade(overrides = {}) {
  const services = await renderApp();
  await openNewTrade();
  await fillFields({ ...SWING_TRADE_FIELDS, ...overrides });
  return services;
}

it('acceptance check 7: a swing trade nets ₹75.00 and its day is green', async () => {
  await fillNewTrade();

  await pressByRole('button', 'Save');

  expect(screen.getByLabelText(/^Net P&L.*\+₹75\.00$/)).toBeOnTheScreen();
  const day = within(screen.getByRole('button', { name: /^Wed, 13 Jan 2027/ }));
  expect(day.getByText('+75')).toHaveStyle({ color: COLORS.light.positive });
});

describe('an intraday trade edited to a later sell date', () => {
  const trade = buildTrade({ tradeType: 'INTRADAY', sellDate: '2027-01-11' });

  async function saveLaterSellDate() {
    const services = await openJournal([trade]);
    await openTrade();
    await pickDate('Sell date', '2027-01-12');
    await pressByRole('button', 'Save');
    return services;
  }

  it('acceptance check 8: Save is blocked with a message', async () => {
    const services = await saveLaterSellDate();

    expect(screen.getByText(INTRADAY_MESSAGE)).toBeOnTheScreen();
    expect(await loadStoredTrades(services)).toEqual([trade]);
  });

  it('loses the message when another field resolves it', async () => {
    await saveLaterSellDate();

    await pressByRole('radio', 'Swing');

    expect(screen.queryByText(INTRADAY_MESSAGE)).toBeNull();
  });
});

it('shows the same net for a short in the editor, grid, summary and CSV', async () => {
  const services = await fillNewTrade({
    Quantity: '20',
    'Buy price': '500',
    'Sell price': '510',
    Brokerage: '6',
    'Tax override': '4',
  });
  await pressByRole('radio', 'Short');
  expect(screen.getByText('+₹190.00')).toBeOnTheScreen();

  await pressByRole('button', 'Save');
  expect(screen.getByLabelText('Wed, 13 Jan 2027, +₹190.00, 1 trade')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Net P&L.*\+₹190\.00$/)).toBeOnTheScreen();

  await pressByRole('button', 'Export');
  await pressByRole('button', 'Share CSV');
  const [{ text }] = services.fileSharer.shareFile.mock.lastCall;
  expect(text).toContain(',200.00,10.00,190.00,');
});

it.each(['Swing', 'IPO allotment'])('makes a short long when %s is selected', async (choice) => {
  const services = await fillNewTrade();
  await pressByRole('radio', 'Short');

  await pressByRole('radio', choice);
  await pressByRole('button', 'Save');

  expect(await loadStoredTrades(services)).toMatchObject([{ side: 'LONG' }]);
});

it('shows a message on each invalid field', async () => {
  await fillNewTrade({
    'Symbol or name': ' ',
    Quantity: '1.5',
    'Buy price': '1o0',
    Note: 'a'.repeat(2001),
  });

  await pressByRole('button', 'Save');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter a symbol or name',
    'Enter a whole number of shares',
    'Enter a number, like 1,500 or 99.50',
    'A note can have at most 2,000 characters',
  ]);
});

it('itemises the estimated charges', async () => {
  await fillNewTrade({ Quantity: '1,000', 'Tax override': '' });

  await pressByRole('button', /charges ₹256\.21, net \+₹9,743\.79/);

  expect(screen.getByText('0.1% of turnover')).toBeOnTheScreen();
  expect(screen.getByText('₹210.00')).toBeOnTheScreen();
  expect(screen.getByText('Before income tax')).toBeOnTheScreen();
});

it('saves an open position when a typed sell price is cleared again', async () => {
  const services = await fillNewTrade();

  await enterText('Sell price', '');
  await pressByRole('button', 'Save');

  expect(await loadStoredTrades(services)).toMatchObject([{ sellPrice: null, sellDate: null }]);
});

it('keeps a picked sell date while the sell price is retyped', async () => {
  await fillNewTrade();
  await pickDate('Sell date', '2027-01-12');

  await enterText('Sell price', '');
  await enterText('Sell price', '111');

  expect(screen.getByLabelText('Sell date, 12 Jan 2027')).toBeOnTheScreen();
});

it('closes an open position today once it has a sell price', async () => {
  const services = await openJournal([buildOpenTrade()]);
  await openPosition();

  await enterText('Sell price', '110');
  await pressByRole('button', 'Save');

  expect(await loadStoredTrades(services)).toMatchObject([
    { id: 'trade-1', sellPrice: 110, sellDate: '2027-01-13' },
  ]);
});

it('dates a trade added from the Day view on that day', async () => {
  const services = await renderApp();
  await pressByRole('tab', 'Journal');
  await pressByRole('button', /^Tue, 5 Jan 2027/);
  await pressByRole('button', 'Add trade');

  await fillFields(SWING_TRADE_FIELDS);
  await pressByRole('button', 'Save');

  expect(await loadStoredTrades(services)).toMatchObject([
    { buyDate: '2027-01-05', sellDate: '2027-01-05' },
  ]);
});

describe('with the keyboard open', () => {
  const selectClosedState = useKeyboardState.getMockImplementation();
  beforeEach(() =>
    useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 260 })),
  );
  afterEach(() => useKeyboardState.mockImplementation(selectClosedState));

  it('keeps only the net and Save in the footer', async () => {
    await fillNewTrade();

    expect(screen.getByText('+₹75.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.queryByText('Gross')).toBeNull();
  });
});
