import {
  TRADE_KIND_LABELS,
  TRADE_KINDS,
  TRADE_SIDE_LABELS,
  TRADE_SIDES,
  TRADE_TYPE_LABELS,
  TRADE_TYPES,
} from '@lotbook/core';

export const KIND_OPTIONS = TRADE_KINDS.map((value) => ({
  value,
  label: TRADE_KIND_LABELS[value],
}));
export const TYPE_OPTIONS = TRADE_TYPES.map((value) => ({
  value,
  label: TRADE_TYPE_LABELS[value],
}));
export const SIDE_OPTIONS = TRADE_SIDES.map((value) => ({
  value,
  label: TRADE_SIDE_LABELS[value],
}));
