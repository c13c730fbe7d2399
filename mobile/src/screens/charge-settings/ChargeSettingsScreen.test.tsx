import { buildOpenTrade, buildTrade } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import { enterText, fillFields, pressByRole, relaunchApp } from '../../../test/appDriver';
import { loadStoredTrades } from '../../../test/loadStoredTrades';
import { openJournal } from '../../../test/openJournal';
import { openNewTrade, openPosition, openTrade } from '../../../test/tradeFormDriver';
import { createStores } from '../../stores/createStores';

let services;

beforeEach(async () => {
  services = await openJournal([buildTrade(), buildOpenTrade({ id: 'trade-2', symbol: 'INFY' })]);
});

async function openChargeSettings() {
  await pressByRole('tab', 'More');
  await pressByRole('button', /Charge settings/);
}

async function saveSettings(textByLabel) {
  await openChargeSettings();
  await fillFields(textByLabel);
  await pressByRole('button', 'Save');
}

async function loadStoredSettings() {
  const { chargeSettings } = createStores(services);
  await chargeSettings.getState().loadValue();
  return chargeSettings.getState().value;
}

it('stores every rate and fee', async () => {
  await saveSettings({
    'Delivery brokerage': '1',
    'Delivery cap': '2',
    'Intraday brokerage': '3',
    'Intraday cap': '4',
    'DP charge': '5',
    'Delivery STT': '6',
    'Intraday STT': '7',
    'Delivery stamp duty': '8',
    'Intraday stamp duty': '9',
    'Exchange charges': '10',
    'SEBI fee': '11',
    GST: '12',
  });

  expect(await loadStoredSettings()).toEqual({
    deliveryBrokeragePct: 1,
    deliveryBrokerageCap: 2,
    intradayBrokeragePct: 3,
    intradayBrokerageCap: 4,
    dpCharge: 5,
    sttDeliveryPct: 6,
    sttIntradaySellPct: 7,
    stampDeliveryPct: 8,
    stampIntradayPct: 9,
    exchangePct: 10,
    sebiPerCr: 11,
    gstPct: 12,
  });
});

it('refuses an invalid rate with a message', async () => {
  await saveSettings({ GST: '180' });

  expect(screen.getByText('A rate can be at most 100%')).toBeOnTheScreen();
  expect(await loadStoredSettings()).toMatchObject({ gstPct: 18 });
});

it('prices the example with the typed rates', async () => {
  await openChargeSettings();

  await enterText('Delivery STT', '1');

  expect(screen.getByText('₹2,022.25')).toBeOnTheScreen();
});

it('resets to the defaults', async () => {
  await saveSettings({ GST: '20', 'DP charge': '13' });
  await openChargeSettings();

  await pressByRole('button', 'Reset to defaults');
  await pressByRole('button', 'Save');

  expect(await loadStoredSettings()).toMatchObject({ gstPct: 18, dpCharge: 0 });
});

it('asks before an unsaved reset is discarded', async () => {
  await saveSettings({ 'DP charge': '13' });
  await openChargeSettings();
  await pressByRole('button', 'Reset to defaults');

  await pressByRole('button', 'Back');

  expect(services.dialogs.requestConfirmation.mock.calls).toMatchObject([
    [{ title: 'Discard changes?' }],
  ]);
});

it('warns when the stored settings are corrupt', async () => {
  services.storage.values.set('chargeSettings', '{');
  await relaunchApp(services);

  await openChargeSettings();

  expect(screen.getByText(/^Your saved settings could not be read/)).toBeOnTheScreen();
});

it('shows an error and keeps the form after a failed write', async () => {
  services.storage.remainingWriteCount = 0;

  await saveSettings({ GST: '20' });

  expect(screen.getByText(/^Could not save\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('GST')).toHaveDisplayValue('20');
});

it.each([
  [true, 0.2],
  [false, 0.1],
])(
  'answering %s to the offer leaves a closed trade with an STT of %d',
  async (isAccepted, expected) => {
    services.dialogs.requestConfirmation.mockResolvedValue(isAccepted);

    await saveSettings({ 'Delivery STT': '0.2' });

    const [closedTrade] = await loadStoredTrades(services);
    expect(closedTrade.chargeSettings.sttDeliveryPct).toBe(expected);
  },
);

it('keeps rates that were applied while the trade was being edited', async () => {
  await openTrade();
  await pressByRole('button', /Show charges/);
  await pressByRole('button', 'Charge settings');
  await enterText('GST', '20');
  await pressByRole('button', 'Save');

  await enterText('Quantity', '20');
  await pressByRole('button', 'Save');

  const [closedTrade] = await loadStoredTrades(services);
  expect(closedTrade).toMatchObject({ qty: 20, chargeSettings: { gstPct: 20 } });
});

describe('the broker’s fees', () => {
  beforeEach(() => saveSettings({ 'Delivery brokerage': '0.5', 'DP charge': '13' }));

  it('prefill the brokerage of a new trade', async () => {
    await openNewTrade();

    await fillFields({ Quantity: '10', 'Buy price': '100', 'Sell price': '110' });

    expect(screen.getByLabelText('Brokerage')).toHaveDisplayValue('23.50');
  });

  it('omit the DP charge for a symbol that was already sold that day', async () => {
    await openNewTrade();

    await fillFields({
      'Symbol or name': 'TATAPOWER',
      Quantity: '10',
      'Buy price': '100',
      'Sell price': '110',
    });

    expect(screen.getByLabelText('Brokerage')).toHaveDisplayValue('10.50');
  });

  it('never replace a typed brokerage', async () => {
    await openNewTrade();

    await fillFields({ Quantity: '10', 'Buy price': '100', Brokerage: '7', 'Sell price': '110' });

    expect(screen.getByLabelText('Brokerage')).toHaveDisplayValue('7');
  });

  it('prefill the brokerage of a partial sale', async () => {
    await openPosition('INFY');
    await pressByRole('button', 'Sell part');

    await fillFields({ 'Quantity to sell': '4', 'Sell price': '110' });

    expect(screen.getByLabelText('Brokerage')).toHaveDisplayValue('15.20');
  });
});
