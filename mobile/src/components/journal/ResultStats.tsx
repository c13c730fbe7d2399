import { formatNullable, formatPnl, formatRupeesAndPaise, type TradeResult } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSignColor } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { Icon } from '../Icon';
import { Stat, StatRow } from '../Stat';
import { Text } from '../Text';

/** Gross, charges and net in one row, with placeholders while `result` is null. */
export function ResultStats({ result }: { result: TradeResult | null }): ReactNode {
  // The footer does not scroll, so large text leaves the gross to the charges sheet.
  const hasLargeText = useHasLargeText();
  const figureColor = result === null ? 'textMuted' : 'textPrimary';
  return (
    <StatRow>
      {!hasLargeText && (
        <Stat
          label="Gross"
          value={formatNullable(result?.grossPaise ?? null, formatPnl)}
          color={figureColor}
          style={styles.stat}
        />
      )}
      <View style={[styles.charges, !hasLargeText && styles.centered]}>
        <View style={styles.chargesLabel}>
          <Text variant="caption" color={result === null ? 'textMuted' : 'primary'}>
            Est. charges
          </Text>
          {result !== null && <Icon name="chevron-forward" size={12} color="primary" />}
        </View>
        <Text variant="figure" color={figureColor}>
          {formatNullable(result?.chargesPaise ?? null, formatRupeesAndPaise)}
        </Text>
      </View>
      <Stat
        label="Net P&L"
        value={formatNullable(result?.netPaise ?? null, formatPnl)}
        color={result === null ? figureColor : getSignColor(result.netPaise)}
        align="right"
        style={styles.stat}
      />
    </StatRow>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  charges: { gap: SPACING.xxs },
  centered: { alignItems: 'center' },
  chargesLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
