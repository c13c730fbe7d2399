export const BROKERS = ['Zerodha', 'Dhan', 'Groww'] as const;
export type Broker = (typeof BROKERS)[number];

type RequiredField = 'symbol' | 'side' | 'date' | 'time' | 'qty';
type OptionalField = 'price' | 'value' | 'isin' | 'segment' | 'status' | 'orderId';
export type Field = RequiredField | OptionalField;

interface BrokerLayout {
  broker: Broker;
  /** Header names by field. Without `orderId`, each row is a whole order. */
  columns: Record<RequiredField, string> & Partial<Record<OptionalField, string>>;
  /** True if the broker itself writes the day before the month. */
  isDayFirst: boolean;
}

const BROKER_LAYOUTS: BrokerLayout[] = [
  {
    broker: 'Zerodha',
    isDayFirst: false,
    columns: {
      symbol: 'symbol',
      isin: 'isin',
      date: 'trade_date',
      time: 'order_execution_time',
      segment: 'segment',
      side: 'trade_type',
      qty: 'quantity',
      price: 'price',
      orderId: 'order_id',
    },
  },
  {
    broker: 'Dhan',
    isDayFirst: false,
    columns: {
      symbol: 'Name',
      date: 'Date',
      time: 'Time',
      segment: 'Segment',
      side: 'Buy/Sell',
      qty: 'Quantity/Lot',
      value: 'Trade Value',
      status: 'Status',
    },
  },
  {
    broker: 'Groww',
    isDayFirst: true,
    columns: {
      symbol: 'Symbol',
      isin: 'ISIN',
      date: 'Execution date and time',
      time: 'Execution date and time',
      side: 'Type',
      qty: 'Quantity',
      value: 'Value',
      status: 'Order status',
    },
  },
];

export interface HeaderMatch {
  layout: BrokerLayout;
  columnIndexes: Partial<Record<Field, number>>;
  missingColumns: string[];
}

/** Zerodha writes "trade_date" in its CSV and "Trade Date" in its workbook. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

/** Compares `cells` with the header of every broker. */
export function matchHeader(cells: readonly string[]): HeaderMatch[] {
  const names = cells.map(normalizeColumnName);
  const findColumn = (name: string): number => names.indexOf(normalizeColumnName(name));
  return BROKER_LAYOUTS.map((layout) => ({
    layout,
    columnIndexes: Object.fromEntries(
      Object.entries(layout.columns).map(([field, name]) => [field, findColumn(name)]),
    ),
    missingColumns: [...new Set(Object.values(layout.columns))].filter(
      (name) => findColumn(name) === -1,
    ),
  }));
}
