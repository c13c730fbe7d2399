import type { TradeKind, TradeSide, TradeType } from './tradeSchema';

export const TRADE_KIND_LABELS: Record<TradeKind, string> = {
  STOCK: 'Stock',
  IPO: 'IPO allotment',
};

export const TRADE_TYPE_LABELS: Record<TradeType, string> = {
  INTRADAY: 'Intraday',
  SWING: 'Swing',
  POSITIONAL: 'Positional',
};

export const TRADE_SIDE_LABELS: Record<TradeSide, string> = { LONG: 'Long', SHORT: 'Short' };
