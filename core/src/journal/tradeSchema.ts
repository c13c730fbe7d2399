import { z } from 'zod';

import { CRORE, hasMaxDecimals, LAKH, MAX_PRICE_DECIMALS } from '../money';
import type { IsoDate } from '../time';
import { chargeRatesSchema, type ChargeRates } from './chargeSettings';
import { noteTextSchema } from './dayNoteSchema';

export const MAX_TRADE_COUNT = 50_000;
export const MAX_SYMBOL_LENGTH = 60;
export const MAX_TRADE_QTY = CRORE;
export const MAX_TRADE_PRICE_RUPEES = 10 * LAKH;
export const MAX_LEG_RUPEES = 100 * CRORE;

export const TRADE_KINDS = ['STOCK', 'IPO'] as const;
export const TRADE_TYPES = ['INTRADAY', 'SWING', 'POSITIONAL'] as const;
export const TRADE_SIDES = ['LONG', 'SHORT'] as const;

const price = z
  .number('Enter a price')
  .positive('Price must be more than 0')
  .max(MAX_TRADE_PRICE_RUPEES, 'Price can be at most ₹10 lakh')
  .refine(
    (value) => hasMaxDecimals(value, MAX_PRICE_DECIMALS),
    `Use at most ${MAX_PRICE_DECIMALS} decimals`,
  );

const charge = z
  .number('Enter an amount')
  .min(0, 'An amount can’t be negative')
  .max(MAX_LEG_RUPEES, 'An amount can be at most ₹100 crore')
  .refine((value) => hasMaxDecimals(value, 2), 'Use at most 2 decimals');

/** The fields that the user edits, each with its own rules. Prices and charges are in rupees. */
export const tradeFieldsSchema = z.object({
  kind: z.enum(TRADE_KINDS),
  tradeType: z.enum(TRADE_TYPES),
  side: z.enum(TRADE_SIDES),
  symbol: z
    .string()
    .trim()
    .min(1, 'Enter a symbol or name')
    .max(MAX_SYMBOL_LENGTH, `Use at most ${MAX_SYMBOL_LENGTH} characters`),
  ipoId: z.string().nullable(),
  qty: z
    .number('Enter a quantity')
    .positive('Quantity must be more than 0')
    .max(MAX_TRADE_QTY, 'Quantity can be at most 1 crore')
    .refine(Number.isInteger, 'Enter a whole number of shares'),
  buyPrice: price,
  buyDate: z.iso.date('Choose the buy date'),
  sellPrice: price.nullable(),
  sellDate: z.iso.date('Choose the sell date').nullable(),
  /** The total for both legs, before GST. */
  brokerage: charge,
  /** Replaces every charge except `brokerage`. 0 differs from null. */
  taxOverride: charge.nullable(),
  note: noteTextSchema,
});

export type TradeFields = z.infer<typeof tradeFieldsSchema>;
export type TradeLegs = Pick<TradeFields, 'kind' | 'tradeType' | 'qty' | 'buyPrice' | 'sellPrice'>;

interface CrossFieldRule {
  /** Receives `message`. */
  field: keyof TradeFields;
  /** Another field that must be valid for the rule to apply. */
  operandField?: keyof TradeFields;
  message: string;
  isSatisfied: (trade: TradeFields) => boolean;
}

function exceedsLegLimit(priceRupees: number | null, qty: number): boolean {
  return priceRupees !== null && priceRupees * qty > MAX_LEG_RUPEES;
}

export function hasOversizedLeg({ qty, buyPrice, sellPrice }: TradeLegs): boolean {
  return exceedsLegLimit(buyPrice, qty) || exceedsLegLimit(sellPrice, qty);
}

const CROSS_FIELD_RULES: CrossFieldRule[] = [
  {
    field: 'sellPrice',
    message: 'Enter the sell price, or clear the sell date',
    isSatisfied: ({ sellPrice, sellDate }) => sellPrice !== null || sellDate === null,
  },
  {
    field: 'sellDate',
    message: 'Choose the sell date',
    isSatisfied: ({ sellPrice, sellDate }) => sellDate !== null || sellPrice === null,
  },
  {
    field: 'sellDate',
    message: 'An intraday trade must be sold on its buy date',
    isSatisfied: ({ tradeType, buyDate, sellDate }) =>
      tradeType !== 'INTRADAY' || sellDate === buyDate,
  },
  {
    field: 'sellDate',
    operandField: 'buyDate',
    message: 'Sell date can’t be before the buy date',
    isSatisfied: ({ buyDate, sellDate }) => sellDate === null || sellDate >= buyDate,
  },
  {
    field: 'side',
    message: 'Only an intraday stock trade can be short',
    isSatisfied: ({ side, kind, tradeType }) =>
      side === 'LONG' || (kind === 'STOCK' && tradeType === 'INTRADAY'),
  },
  {
    field: 'buyPrice',
    operandField: 'qty',
    message: 'Buy value can be at most ₹100 crore',
    isSatisfied: ({ buyPrice, qty }) => !exceedsLegLimit(buyPrice, qty),
  },
  {
    field: 'sellPrice',
    operandField: 'qty',
    message: 'Sell value can be at most ₹100 crore',
    isSatisfied: ({ sellPrice, qty }) => !exceedsLegLimit(sellPrice, qty),
  },
];

/** For forms, which report every problem at once. By default one invalid field skips all refinements. */
export const CROSS_FIELD_FORM_CHECKS = CROSS_FIELD_RULES.map(
  ({ field, operandField = field, message, isSatisfied }) =>
    z.refine<TradeFields>(isSatisfied, {
      path: [field],
      error: message,
      when: ({ issues }) =>
        issues.every(
          ({ path }) => path !== undefined && path[0] !== field && path[0] !== operandField,
        ),
    }),
);

const CROSS_FIELD_CHECKS = CROSS_FIELD_RULES.map(({ field, message, isSatisfied }) =>
  z.refine<TradeFields>(isSatisfied, { path: [field], error: message }),
);

/** `qty` shares of the tradebook fill that `key` identifies. One fill can span several trades. */
const fillReferenceSchema = z.object({ key: z.string(), qty: z.int().positive() });

/** Compiled, because launch validates every stored trade. */
export const tradeSchema = z.compile(
  tradeFieldsSchema
    .extend({
      id: z.string().min(1),
      /** The rates in force when the trade closed. Null while it is open. */
      chargeSettings: chargeRatesSchema.nullable(),
      /** Purchases in time order, then sales. Empty unless the trade came from a tradebook. */
      fills: z.array(fillReferenceSchema),
      /** The ID of the open position of which this trade is a sold part. */
      splitFromId: z.string().optional(),
      createdAt: z.iso.datetime(),
      updatedAt: z.iso.datetime(),
    })
    .check(...CROSS_FIELD_CHECKS)
    .refine(({ sellDate, chargeSettings }) => sellDate === null || chargeSettings !== null, {
      path: ['chargeSettings'],
      error: 'chargeSettings must not be null when sellDate is set',
    }),
);

export type Trade = z.infer<typeof tradeSchema>;
export type TradeKind = Trade['kind'];
export type TradeType = Trade['tradeType'];
export type TradeSide = Trade['side'];
export type FillReference = z.infer<typeof fillReferenceSchema>;

export interface ClosedTrade extends Trade {
  sellPrice: number;
  sellDate: IsoDate;
  chargeSettings: ChargeRates;
}

export function isClosedTrade(trade: Trade): trade is ClosedTrade {
  return trade.sellPrice !== null && trade.sellDate !== null && trade.chargeSettings !== null;
}
