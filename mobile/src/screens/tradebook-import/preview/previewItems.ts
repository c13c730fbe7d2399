import {
  formatNumber,
  type EtfTrade,
  type ImportPlan,
  type ImportSummary,
  type Trade,
  type UnmatchedSale,
} from '@lotbook/core';

/** A row that asks the user for a decision. */
export type ChoiceItem =
  { type: 'sale'; sale: UnmatchedSale } | { type: 'etf'; etfTrade: EtfTrade };
type RowItem = ChoiceItem | { type: 'trade'; trade: Trade };

export type PreviewItem =
  | { type: 'heading'; title: string; hint?: string }
  | { type: 'row'; row: RowItem; isFirst: boolean; isLast: boolean };

function buildSection(title: string, rows: readonly RowItem[], hint?: string): PreviewItem[] {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', title: `${title} · ${formatNumber(rows.length)}`, hint },
    ...rows.map((row, index): PreviewItem => ({
      type: 'row',
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

export function buildPreviewItems(plan: ImportPlan, summary: ImportSummary): PreviewItem[] {
  return [
    ...buildSection(
      'Sales without a purchase',
      plan.unmatchedSales.map((sale) => ({ type: 'sale', sale })),
      'These shares were allotted, or bought before this file starts. Tap a sale to give it a cost, or import the older file first.',
    ),
    ...buildSection(
      'ETF trades',
      plan.etfTrades.map((etfTrade) => ({ type: 'etf', etfTrade })),
      'ETFs pay less STT than shares, so an estimate would be too high. Tap a trade to enter its taxes.',
    ),
    ...buildSection(
      'Open positions',
      summary.openPositions.map((trade) => ({ type: 'trade', trade })),
    ),
    ...buildSection(
      'Closed trades',
      summary.closedTrades.map((trade) => ({ type: 'trade', trade })),
    ),
  ];
}
