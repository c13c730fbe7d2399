import { buildOpenTrade, buildTrade } from '../../test/buildTrade';
import { applyChargeRates } from './applyChargeRates';
import { DEFAULT_CHARGE_SETTINGS } from './chargeSettings';

const NOW = '2027-01-15T06:00:00.000Z';

it('returns closed trades with the new rates, and no open position', () => {
  const settings = { ...DEFAULT_CHARGE_SETTINGS, gstPct: 20 };
  const trades = [buildTrade({ id: 'closed' }), buildOpenTrade()];

  const updatedTrades = applyChargeRates(trades, settings, Date.parse(NOW));

  expect(updatedTrades).toMatchObject([
    { id: 'closed', chargeSettings: { gstPct: 20 }, updatedAt: NOW },
  ]);
});

it('returns no trade when only a broker fee changes', () => {
  const settings = { ...DEFAULT_CHARGE_SETTINGS, dpCharge: 13 };

  expect(applyChargeRates([buildTrade()], settings, Date.parse(NOW))).toEqual([]);
});
