import { convertFormToTrade } from '../src';
import { buildTradeContext } from './buildTrade';

/** Returns `trade` as the editor saves it after its sell price and date are cleared. */
export function reopenTrade(trade) {
  const fields = { ...trade, sellPrice: null, sellDate: null };
  return convertFormToTrade(fields, trade, buildTradeContext());
}
