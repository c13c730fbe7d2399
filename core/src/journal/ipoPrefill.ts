import { getIssuePrice, getMinLots, type Ipo } from '../ipo';
import type { IsoDate } from '../time';
import { formatNumericField } from './numericField';
import { createEmptyTradeForm, type TradeFormValues } from './tradeForm';
import { MAX_SYMBOL_LENGTH } from './tradeSchema';

/** Returns the form for the minimum allotment of `ipo`. An unknown figure leaves its field empty. */
export function createIpoTradeForm(ipo: Ipo, today: IsoDate): TradeFormValues {
  return {
    ...createEmptyTradeForm(ipo.listingDate ?? today),
    kind: 'IPO',
    symbol: ipo.name.slice(0, MAX_SYMBOL_LENGTH).trim(),
    ipoId: ipo.id,
    qty: formatNumericField(ipo.lotSize === null ? null : getMinLots(ipo) * ipo.lotSize),
    buyPrice: formatNumericField(getIssuePrice(ipo)),
  };
}
