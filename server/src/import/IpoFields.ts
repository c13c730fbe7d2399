import { ipoSchema } from '@lotbook/core';

/** Unvalidated values under the field names of `Ipo`. */
export type IpoFields = Record<string, unknown>;

/** Every key of `Ipo` with its default. The required keys are undefined. */
export const BLANK_IPO_FIELDS: IpoFields = {
  id: undefined,
  name: undefined,
  board: undefined,
  ...ipoSchema.omit({ id: true, name: true, board: true }).parse({}),
};

export function isIpoFields(value: unknown): value is IpoFields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
