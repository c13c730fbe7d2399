export const ZERODHA_HEADER =
  'symbol,isin,trade_date,exchange,segment,series,trade_type,auction,quantity,price,trade_id,order_id,order_execution_time';
export const DHAN_HEADER =
  'Date,Time,Name,Buy/Sell,Order,Exchange,Segment,Quantity/Lot,Trade Price,Trade Value,Status';
const GROWW_HEADER =
  'Stock name,Symbol,ISIN,Type,Quantity,Value,Exchange,Exchange Order Id,Execution date and time,Order status';

function buildFillRow(side, qty, price, day, overrides) {
  return {
    symbol: 'INFY',
    isin: 'INE009A01021',
    segment: 'EQ',
    date: `2026-12-${String(day).padStart(2, '0')}`,
    time: side === 'buy' ? '09:30:00' : '14:00:00',
    side,
    qty,
    price,
    ...overrides,
  };
}

/** Builds a purchase of INFY at 09:30 on `day` of December 2026. */
export function buildBuy(qty, price, day, overrides = {}) {
  return buildFillRow('buy', qty, price, day, overrides);
}

/** Builds a sale of INFY at 14:00 on `day` of December 2026. */
export function buildSell(qty, price, day, overrides = {}) {
  return buildFillRow('sell', qty, price, day, overrides);
}

/** Each of `rows` is an order of its own unless it has an `orderId`. */
export function buildZerodhaCsv(rows) {
  const lines = rows.map(
    ({ symbol, isin, date, segment, side, qty, price, time, orderId }, index) =>
      `${symbol},${isin},${date},NSE,${segment},EQ,${side},false,${qty},${price},${index},${orderId ?? index},${date}T${time}`,
  );
  return [ZERODHA_HEADER, ...lines].join('\n');
}

export function buildDhanCsv(lines) {
  return [DHAN_HEADER, ...lines].join('\n');
}

export function buildGrowwCsv(lines) {
  const preamble = [
    'Name,Account Holder',
    'Unique Client Code,0123456789',
    '',
    'Order history',
    '',
  ];
  return [...preamble, GROWW_HEADER, ...lines].join('\r\n');
}
