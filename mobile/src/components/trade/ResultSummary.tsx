import {
  formatPnl,
  formatRupeesAndPaise,
  type TradeFigures,
  type TradeResult,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSignColor } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Stat, StatRow } from '../Stat';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ChargesSheet } from './ChargesSheet';

interface ResultSummaryProps {
  trade: TradeFigures;
  result: TradeResult;
}

/** The gross, charges and net of `trade`, as one button that opens the itemised charges. */
export function ResultSummary({ trade, result }: ResultSummaryProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const gross = formatPnl(result.grossPaise);
  const charges = formatRupeesAndPaise(result.chargesPaise);
  const net = formatPnl(result.netPaise);
  return (
    <View>
      <Touchable
        aria-label={`Gross ${gross}, estimated charges ${charges}, net ${net}. Show charges`}
        hitSlop={SPACING.sm}
        onPress={() => setIsSheetOpen(true)}
      >
        <StatRow>
          <Stat label="Gross" value={gross} style={styles.stat} />
          <View style={styles.charges}>
            <View style={styles.chargesLabel}>
              <Text variant="caption" color="primary">
                Est. charges
              </Text>
              <Icon name="chevron-forward" size={12} color="primary" />
            </View>
            <Text variant="figure">{charges}</Text>
          </View>
          <Stat
            label="Net P&L"
            value={net}
            color={getSignColor(result.netPaise)}
            align="right"
            style={styles.stat}
          />
        </StatRow>
      </Touchable>
      <ChargesSheet
        trade={trade}
        result={result}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  charges: { flexGrow: 1, gap: SPACING.xxs },
  chargesLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
