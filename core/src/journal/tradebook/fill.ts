import type { IsoDate } from '../../time';

export type FillSide = 'BUY' | 'SELL';

/** One executed row of a tradebook. */
export interface Fill {
  /** Identifies the fill across files. Trades store it, so its format must stay stable. */
  key: string;
  broker: string;
  symbol: string;
  side: FillSide;
  date: IsoDate;
  /** 24-hour `HH:mm:ss`, or `HH:mm` when the fill is restored from its key. */
  time: string;
  qty: number;
  valuePaise: number;
  /** Equal for the fills of one order. Never stored. */
  orderId: string;
}

export type UnkeyedFill = Omit<Fill, 'key'>;

const SEPARATOR = '|';

/** Omits the seconds, because a spreadsheet drops them when it saves the file. */
function formatFillKey(fill: UnkeyedFill, occurrenceIndex: number): string {
  const { broker, side, date, time, qty, valuePaise } = fill;
  const symbol = fill.symbol.toUpperCase();
  const minute = time.slice(0, 'HH:mm'.length);
  return [broker, side, date, minute, qty, valuePaise, occurrenceIndex, symbol].join(SEPARATOR);
}

/** Returns a function that gives each fill of one file its key. Identical fills are numbered. */
export function createFillKeyGenerator(): (fill: UnkeyedFill) => string {
  const occurrenceCounts = new Map<string, number>();
  return (fill) => {
    const firstKey = formatFillKey(fill, 0);
    const occurrenceIndex = occurrenceCounts.get(firstKey) ?? 0;
    occurrenceCounts.set(firstKey, occurrenceIndex + 1);
    return occurrenceIndex === 0 ? firstKey : formatFillKey(fill, occurrenceIndex);
  };
}

export function parseFillKey(key: string): Fill {
  const [broker = '', , date = '', time = '', qty, valuePaise, , ...symbolParts] =
    key.split(SEPARATOR);
  return {
    key,
    broker,
    symbol: symbolParts.join(SEPARATOR),
    side: getFillKeySide(key),
    date,
    time,
    qty: Number(qty),
    valuePaise: Number(valuePaise),
    orderId: key,
  };
}

export function getFillKeySide(key: string): FillSide {
  return key.startsWith('SELL', key.indexOf(SEPARATOR) + 1) ? 'SELL' : 'BUY';
}

export function compareFillTimes(first: Fill, second: Fill): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.time !== second.time) return first.time < second.time ? -1 : 1;
  return 0;
}
