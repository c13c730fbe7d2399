import { getIssuePrice, getMinLots, type Ipo } from '../ipo';
import { formatNumericField, formatRupeeField, parseNumericField } from '../money';
import type { IsoDate } from '../time';
import { createEmptyTradeForm, type TradeFormValues } from './tradeForm';
import { MAX_SYMBOL_LENGTH, MAX_TRADE_QTY } from './tradeSchema';

const PREFILLED_FIELD_NAMES = ['symbol', 'qty', 'buyPrice', 'buyDate'] as const;

export interface LotSteps {
  /** Fractional if the quantity is not a whole number of lots, and null if it is invalid. */
  lotCount: number | null;
  /** The quantity text of the next whole lot in each direction, or null beyond a limit. */
  previousQty: string | null;
  nextQty: string | null;
}

/** Returns the form for the minimum allotment of `ipo`. An unknown figure leaves its field empty. */
export function createIpoTradeForm(ipo: Ipo, today: IsoDate): TradeFormValues {
  return {
    ...createEmptyTradeForm(ipo.listingDate ?? today),
    kind: 'IPO',
    symbol: ipo.name.slice(0, MAX_SYMBOL_LENGTH).trim(),
    ipoId: ipo.id,
    qty: formatNumericField(ipo.lotSize === null ? null : getMinLots(ipo) * ipo.lotSize),
    buyPrice: formatRupeeField(getIssuePrice(ipo)),
  };
}

/**
 * Returns the fields that linking an IPO may fill without losing input: those that are blank or
 * still hold `previousPrefill`, which is null for a saved trade.
 */
export function listPrefillableFields(
  form: TradeFormValues,
  previousPrefill: TradeFormValues | null,
): (typeof PREFILLED_FIELD_NAMES)[number][] {
  return PREFILLED_FIELD_NAMES.filter(
    (name) => form[name].trim() === '' || form[name] === previousPrefill?.[name],
  );
}

export function getLotSteps(qtyText: string, lotSize: number): LotSteps {
  const qty = parseNumericField(qtyText);
  const lotCount = qty === null || qty > MAX_TRADE_QTY ? null : qty / lotSize;

  function formatLotQty(wholeLotCount: number): string | null {
    const lotQty = wholeLotCount * lotSize;
    return lotQty > 0 && lotQty <= MAX_TRADE_QTY ? formatNumericField(lotQty) : null;
  }

  return {
    lotCount,
    previousQty: formatLotQty(Math.ceil(lotCount ?? 0) - 1),
    nextQty: formatLotQty(Math.floor(lotCount ?? 0) + 1),
  };
}
