import { z } from 'zod';

import { createNumericFieldSchema, formatRupeeField } from '../../../money';
import type { IsoDate } from '../../../time';
import { MAX_LEG_RUPEES, tradeFieldsSchema, type Trade, type TradeKind } from '../../tradeSchema';

const MIN_BUY_PRICE_RUPEES = 0.01;

/** The shares of one symbol sold on one date for which no purchase was found. */
export interface UnmatchedSale {
  id: string;
  symbol: string;
  sellDate: IsoDate;
  qty: number;
  sellPrice: number;
  /** The part of `qty` that the user's choice does not cover. */
  leftOutQty: number;
  /** The open positions that the shares may have come from, likeliest first. */
  candidatePositions: Trade[];
  /** The candidate whose name resembles `symbol`, if there is one. */
  suggestedPositionId: string | null;
}

export interface ManualPurchase {
  kind: TradeKind;
  buyPrice: number;
  buyDate: IsoDate;
}

export interface ManualPurchaseFormValues {
  kind: TradeKind;
  buyPrice: string;
  buyDate: IsoDate | null;
}

export type SaleResolution =
  { type: 'POSITION'; tradeId: string } | ({ type: 'MANUAL' } & ManualPurchase);

export interface EtfTrade {
  id: string;
  symbol: string;
  qty: number;
  buyDate: IsoDate;
  sellDate: IsoDate | null;
  grossPaise: number | null;
  /** Null until the user gives one, and until then the trade is left out. */
  taxOverride: number | null;
}

/** What the user decided in the preview. */
export interface ImportChoices {
  /** By `UnmatchedSale.id`. */
  saleResolutions: Partial<Record<string, SaleResolution>>;
  /** Rupees by `EtfTrade.id`. */
  etfTaxOverrides: Partial<Record<string, number>>;
}

export const EMPTY_IMPORT_CHOICES: ImportChoices = { saleResolutions: {}, etfTaxOverrides: {} };

const { shape } = tradeFieldsSchema;

export function createManualPurchaseSchema(
  sale: Pick<UnmatchedSale, 'qty' | 'sellDate'>,
): z.ZodType<ManualPurchase, ManualPurchaseFormValues> {
  const buyPrice = shape.buyPrice
    .min(MIN_BUY_PRICE_RUPEES, 'Price must be at least ₹0.01')
    .max(MAX_LEG_RUPEES / sale.qty, 'Buy value can be at most ₹100 crore');
  const buyDate = shape.buyDate.refine(
    (date) => date <= sale.sellDate,
    'Buy date can’t be after the sale',
  );
  return z.object({
    kind: shape.kind,
    buyPrice: createNumericFieldSchema(buyPrice),
    buyDate: z.string().nullable().pipe(buyDate),
  });
}

export function createManualPurchaseForm(resolution?: SaleResolution): ManualPurchaseFormValues {
  if (resolution?.type !== 'MANUAL') return { kind: 'STOCK', buyPrice: '', buyDate: null };
  const { kind, buyPrice, buyDate } = resolution;
  return { kind, buyPrice: formatRupeeField(buyPrice), buyDate };
}

export const etfTaxFormSchema = z.object({
  taxOverride: createNumericFieldSchema(shape.taxOverride.unwrap()),
});

export function createEtfTaxForm(etfTrade: EtfTrade): z.input<typeof etfTaxFormSchema> {
  return { taxOverride: formatRupeeField(etfTrade.taxOverride) };
}
