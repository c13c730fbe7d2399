import { countDaysBetween, type IsoDate } from '../../../time';
import type { TradeType } from '../../tradeSchema';

const MAX_SWING_DAYS = 30;

/** A tradebook does not record intent, so the holding period decides. */
export function inferDeliveryType(buyDate: IsoDate, sellDate: IsoDate | null): TradeType {
  const isHeldLong = sellDate !== null && countDaysBetween(buyDate, sellDate) > MAX_SWING_DAYS;
  return isHeldLong ? 'POSITIONAL' : 'SWING';
}
