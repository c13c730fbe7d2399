import { buildOpenTrade, buildTrade, buildTradeContext } from '../../test/buildTrade';
import { DEFAULT_CHARGE_SETTINGS } from './chargeSettings';
import {
  convertFormToTrade,
  convertTradeToForm,
  createEmptyTradeForm,
  createTradeFormSchema,
} from './tradeForm';
import { tradeSchema } from './tradeSchema';

const formSchema = createTradeFormSchema('2027-01-15');
const NEW_SETTINGS = { ...DEFAULT_CHARGE_SETTINGS, sttDeliveryPct: 0.2 };

function buildForm(overrides = {}) {
  return { ...convertTradeToForm(buildTrade()), ...overrides };
}

function listMessages(form) {
  return formSchema.safeParse(form).error.issues.map(({ path, message }) => [path[0], message]);
}

describe('createTradeFormSchema', () => {
  it('converts typed text to numbers', () => {
    const fields = formSchema.parse(buildForm({ qty: '1,200', buyPrice: '₹ 95,5' }));

    expect(fields).toMatchObject({ qty: 1200, buyPrice: 95.5 });
  });

  it.each([
    ['brokerage', '', 0],
    ['taxOverride', '', null],
    ['taxOverride', '0', 0],
  ])('reads %s "%s" as %s', (field, text, expected) => {
    expect(formSchema.parse(buildForm({ [field]: text }))[field]).toBe(expected);
  });

  it.each([
    [{ qty: '0' }, 'qty', 'Quantity must be more than 0'],
    [{ qty: '1.5' }, 'qty', 'Enter a whole number of shares'],
    [{ sellPrice: 'abc' }, 'sellPrice', 'Enter a number, like 1,500 or 99.50'],
    [{ sellPrice: '' }, 'sellPrice', 'Enter the sell price, or clear the sell date'],
    [{ sellDate: null }, 'sellDate', 'Choose the sell date'],
    [{ sellDate: '2027-01-16' }, 'sellDate', 'Sell date can’t be in the future'],
    [{ tradeType: 'INTRADAY' }, 'sellDate', 'An intraday trade must be sold on its buy date'],
    [{ brokerage: '1.005' }, 'brokerage', 'Use at most 2 decimals'],
  ])('rejects %j on %s', (overrides, field, message) => {
    expect(listMessages(buildForm(overrides))).toEqual([[field, message]]);
  });

  it('reports field and cross-field errors in one pass', () => {
    const form = { ...createEmptyTradeForm('2027-01-15'), side: 'SHORT', sellPrice: '110' };

    const fieldNames = listMessages(form).map(([field]) => field);

    expect(fieldNames).toEqual(['symbol', 'qty', 'buyPrice', 'sellDate', 'side']);
  });
});

describe('convertFormToTrade', () => {
  const fields = formSchema.parse(buildForm());

  it('creates a valid trade with a new ID', () => {
    const trade = convertFormToTrade(fields, null, buildTradeContext());

    expect(tradeSchema.parse(trade)).toMatchObject({
      id: 'new-1',
      createdAt: '2027-01-15T06:00:00.000Z',
    });
  });

  it('changes only updatedAt when an unedited trade is saved under new rates', () => {
    const trade = buildTrade({ buyPrice: 333.333333, fills: [{ key: 'fill', qty: 10 }] });
    const context = buildTradeContext({ chargeSettings: NEW_SETTINGS });

    const saved = convertFormToTrade(formSchema.parse(convertTradeToForm(trade)), trade, context);

    expect(saved).toEqual({ ...trade, updatedAt: '2027-01-15T06:00:00.000Z' });
  });

  it('stores the current rates when a position closes', () => {
    const context = buildTradeContext({ chargeSettings: NEW_SETTINGS });

    const trade = convertFormToTrade(fields, buildOpenTrade(), context);

    expect(trade.chargeSettings.sttDeliveryPct).toBe(0.2);
  });

  it('drops the stored rates when a trade is reopened', () => {
    const openFields = { ...fields, sellPrice: null, sellDate: null };

    const trade = convertFormToTrade(openFields, buildTrade(), buildTradeContext());

    expect(trade.chargeSettings).toBeNull();
  });
});
