import {
  calculateTradeResult,
  formatCount,
  formatDateRange,
  formatPnl,
  formatPrice,
  type Trade,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { getSignColor } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';

export function PlannedTradeRow({ trade }: { trade: Trade }): ReactNode {
  const { symbol, qty, buyPrice, buyDate, sellDate } = trade;
  const result = calculateTradeResult(trade);
  return (
    <View accessible style={styles.row}>
      <View style={styles.headline}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.symbol}>
          {symbol}
        </Text>
        <Text variant="figure" color={getSignColor(result?.netPaise ?? 0)} isCompact>
          {result === null
            ? `at ${formatPrice(buyPrice, { minDecimals: 2, maxDecimals: 2 })}`
            : formatPnl(result.netPaise)}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {formatCount(qty, 'share')} ·{' '}
        {formatDateRange({ startDate: buyDate, endDate: sellDate ?? buyDate })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.md },
  headline: { flexDirection: 'row', gap: SPACING.sm },
  symbol: { flex: 1 },
});
