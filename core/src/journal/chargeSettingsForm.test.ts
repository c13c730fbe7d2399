import { DEFAULT_CHARGE_SETTINGS } from './chargeSettings';
import {
  calculateExampleChargesPaise,
  chargeSettingsFormSchema,
  convertChargeSettingsToForm,
} from './chargeSettingsForm';

it('round-trips every setting through the form', () => {
  const names = Object.keys(DEFAULT_CHARGE_SETTINGS);
  const settings = Object.fromEntries(names.map((name, index) => [name, index + 0.5]));

  expect(chargeSettingsFormSchema.parse(convertChargeSettingsToForm(settings))).toEqual(settings);
});

it.each([
  ['gstPct', '', 'Enter a rate, or 0'],
  ['gstPct', '101', 'A rate can be at most 100%'],
  ['exchangePct', '0.0000001', 'Use at most 6 decimals'],
  ['dpCharge', '-1', 'Enter a number, like 1,500 or 99.50'],
  ['dpCharge', '10,001', 'An amount can be at most ₹10,000'],
])('rejects %s "%s"', (name, text, message) => {
  const form = { ...convertChargeSettingsToForm(DEFAULT_CHARGE_SETTINGS), [name]: text };

  const { error } = chargeSettingsFormSchema.safeParse(form);

  expect(error.issues).toMatchObject([{ path: [name], message }]);
});

it.each([
  ['SWING', 22_225],
  ['INTRADAY', 3525],
])('charges the %s example %d paise at the default rates', (tradeType, expected) => {
  expect(calculateExampleChargesPaise(tradeType, DEFAULT_CHARGE_SETTINGS)).toBe(expected);
});
