import { z } from 'zod';

const DEFAULT_BID_START_TIME = '10:00';
const DEFAULT_BID_END_TIME = '17:00';
const MAX_PRICE_RUPEES = 1_000_000;
const MAX_LOT_SIZE = 1_000_000;
export const MAX_LOT_COUNT = 9999;

/** Reads an absent value as null. */
function allowUnknown<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** Parses `defaultInput` in place of an absent or null value. */
function applyDefault<Schema extends z.ZodType>(
  schema: Schema,
  defaultInput: z.input<Schema>,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((input) => input ?? defaultInput, schema).prefault(defaultInput);
}

const requiredText = z.string().trim().min(1);
const timestamp = z.iso.datetime({ offset: true });
const clockTime = z.iso.time({ precision: -1 });
const gmp = z.number().min(-MAX_PRICE_RUPEES).max(MAX_PRICE_RUPEES);

const text = allowUnknown(z.string());
const textList = applyDefault(z.array(z.string()), []);
const date = allowUnknown(z.iso.date());
const figure = allowUnknown(z.number());
const price = allowUnknown(z.number().min(0.01).max(MAX_PRICE_RUPEES));
const multiple = allowUnknown(z.number().nonnegative());
const percent = allowUnknown(z.number().min(0).max(100));

/** One issue of the feed. Only `id`, `name` and `board` are required; unknown keys are dropped. */
export const ipoSchema = z.object({
  id: requiredText,
  name: requiredText,
  board: z.enum(['MAINBOARD', 'SME']),
  issueState: applyDefault(z.enum(['ACTIVE', 'POSTPONED', 'WITHDRAWN']), 'ACTIVE'),
  symbol: text,
  sector: text,
  registrarName: text,
  priceLow: price,
  priceHigh: price,
  issuePrice: price,
  listingPrice: price,
  lotSize: allowUnknown(z.int().min(1).max(MAX_LOT_SIZE)),
  minLots: allowUnknown(z.int().min(1).max(MAX_LOT_COUNT)),
  issueSizeCr: allowUnknown(z.number().positive()),
  openDate: date,
  closeDate: date,
  mandateDeadline: date,
  allotmentDate: date,
  refundDate: date,
  creditDate: date,
  listingDate: date,
  bidStartTime: applyDefault(clockTime, DEFAULT_BID_START_TIME),
  bidEndTime: applyDefault(clockTime, DEFAULT_BID_END_TIME),
  subscription: applyDefault(
    z.object({
      qib: multiple,
      nii: multiple,
      sNii: multiple,
      bNii: multiple,
      retail: multiple,
      employee: multiple,
      total: multiple,
    }),
    {},
  ),
  subscriptionDays: applyDefault(z.array(z.object({ date: z.iso.date(), total: multiple })), []),
  gmp: allowUnknown(gmp),
  gmpHistory: applyDefault(z.array(z.object({ at: timestamp, gmp })), []),
  about: applyDefault(z.string(), ''),
  strengths: textList,
  risks: textList,
  financials: applyDefault(
    z.array(
      z.object({
        fy: requiredText,
        revenueCr: figure,
        patCr: figure,
        netWorthCr: figure,
        assetsCr: figure,
      }),
    ),
    [],
  ),
  ratios: applyDefault(
    z.object({ roe: figure, debtEquity: figure, peIssue: figure, marketCapCr: figure }),
    {},
  ),
  promoters: textList,
  objects: textList,
  reservation: applyDefault(
    z.object({
      qibPct: percent,
      niiPct: percent,
      retailPct: percent,
      employeeShares: allowUnknown(z.int().nonnegative()),
    }),
    {},
  ),
  anchors: applyDefault(
    z.array(z.object({ name: requiredText, shares: allowUnknown(z.int().nonnegative()) })),
    [],
  ),
  links: applyDefault(z.object({ rhp: text, nse: text, bse: text, registrar: text }), {}),
  updatedAt: allowUnknown(timestamp),
});

export type Ipo = z.output<typeof ipoSchema>;
export type Board = Ipo['board'];

/** Returns the issue with every optional field filled in. Throws a `ZodError` if `json` is invalid. */
export function parseIpo(json: unknown): Ipo {
  return ipoSchema.parse(json);
}
