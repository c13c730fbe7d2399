import { convertPaiseToRupees, convertRupeesToPaise } from '../money';
import { toIsoTimestamp, type IsoDate } from '../time';
import { getChargeRates } from './chargeSettings';
import { splitPosition } from './splitPosition';
import type { TradeContext } from './tradeForm';
import type { ClosedTrade, Trade } from './tradeSchema';

export interface Sale {
  qty: number;
  sellPrice: number;
  sellDate: IsoDate;
  /** The fee for this sale alone, on top of the sold part's share of the position's brokerage. */
  brokerage?: number;
}

export interface SellPartResult {
  closedTrade: ClosedTrade;
  /** Null if the sale took every share. */
  openTrade: Trade | null;
}

/** Returns the part of `position` that `sale` takes, with `sale.brokerage` added, and the rest. */
export function splitForSale(
  position: Trade,
  sale: Pick<Sale, 'qty' | 'brokerage'>,
): [soldPart: Trade, openPart: Trade | null] {
  const [soldPart, openPart] =
    sale.qty === position.qty ? [position, null] : splitPosition(position, sale.qty);
  const brokeragePaise =
    convertRupeesToPaise(soldPart.brokerage) + convertRupeesToPaise(sale.brokerage ?? 0);
  return [{ ...soldPart, brokerage: convertPaiseToRupees(brokeragePaise) }, openPart];
}

/** Sells `sale.qty` shares of `position`. The open part keeps the ID, which restore relies on. */
export function sellPart(
  position: Trade,
  sale: Sale,
  { chargeSettings, nowMs, createId }: TradeContext,
): SellPartResult {
  const updatedAt = toIsoTimestamp(nowMs);
  const [soldPart, openPart] = splitForSale(position, sale);
  const closedTrade = {
    ...soldPart,
    sellPrice: sale.sellPrice,
    sellDate: sale.sellDate,
    chargeSettings: getChargeRates(chargeSettings),
    updatedAt,
  };
  if (openPart === null) return { closedTrade, openTrade: null };
  return {
    closedTrade: { ...closedTrade, id: createId(), splitFromId: position.id, createdAt: updatedAt },
    openTrade: { ...openPart, updatedAt },
  };
}
