import { formatNumber, type ImportPlan, type ImportSummary, type Tradebook } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/journal/FigureRow';
import { SPACING } from '../../../theme/metrics';

interface CountsCardProps {
  tradebook: Tradebook;
  plan: ImportPlan;
  summary: ImportSummary;
}

function CountRow({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}, ${formatNumber(count)}`}>
      <FigureRow
        label={label}
        value={formatNumber(count)}
        color={count === 0 ? 'textMuted' : 'textPrimary'}
      />
    </View>
  );
}

export function CountsCard({ tradebook, plan, summary }: CountsCardProps): ReactNode {
  const { NOT_EQUITY: nonEquityCount, NOT_EXECUTED: unexecutedCount } = tradebook.skippedRowCounts;
  return (
    <Card style={styles.card}>
      <CountRow label="New closed trades" count={summary.closedTrades.length} />
      <CountRow label="Open positions" count={summary.openPositions.length} />
      <CountRow label="Sales without a purchase" count={summary.leftOutSaleCount} />
      <CountRow label="Rows already imported" count={plan.alreadyImportedFillCount} />
      {plan.linkedTradeCount > 0 && (
        <CountRow label="Trades you logged by hand" count={plan.linkedTradeCount} />
      )}
      <CountRow label="F&O and other rows skipped" count={nonEquityCount} />
      {unexecutedCount > 0 && (
        <CountRow label="Unexecuted orders skipped" count={unexecutedCount} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
