import {
  calculateTradeResult,
  calculateValuePaise,
  formatPnl,
  formatRupeesAndPaise,
  UNKNOWN_FIGURE,
  type TradeFigures,
  type TradeResult,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getSignColor } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Badge } from '../Badge';
import { Stat } from '../Stat';
import { ResultStats } from './ResultStats';
import { ResultSummary } from './ResultSummary';

interface OutcomeProps {
  /** Null while the form's numbers are incomplete. */
  trade: TradeFigures | null;
  result: TradeResult | null;
}

interface TradeFormFooterProps extends Pick<OutcomeProps, 'trade'> {
  primaryButton: ReactNode;
  secondaryButton?: ReactNode;
}

function HeadlineStat({ trade, result }: OutcomeProps): ReactNode {
  if (trade === null) return <Stat label="Net P&L" value={UNKNOWN_FIGURE} color="textMuted" />;
  if (result === null) {
    const investedPaise = calculateValuePaise(trade.buyPrice, trade.qty);
    return <Stat label="Invested" value={formatRupeesAndPaise(investedPaise)} />;
  }
  const { netPaise } = result;
  return <Stat label="Net P&L" value={formatPnl(netPaise)} color={getSignColor(netPaise)} />;
}

function Outcome({ trade, result }: OutcomeProps): ReactNode {
  if (trade === null) return <ResultStats result={null} />;
  if (result !== null) return <ResultSummary trade={trade} result={result} />;
  return (
    <View style={styles.row}>
      <HeadlineStat trade={trade} result={result} />
      <Badge label="Open position" tone="primary" />
    </View>
  );
}

/** The live result and the buttons of a trade form. It shrinks to one row above the keyboard. */
export function TradeFormFooter({
  trade,
  primaryButton,
  secondaryButton,
}: TradeFormFooterProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const result = trade === null ? null : calculateTradeResult(trade);
  return (
    <View style={styles.footer}>
      {!isKeyboardVisible && <Outcome trade={trade} result={result} />}
      <View style={styles.row}>
        {isKeyboardVisible ? (
          <View style={styles.cell}>
            <HeadlineStat trade={trade} result={result} />
          </View>
        ) : (
          secondaryButton
        )}
        <View style={styles.cell}>{primaryButton}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  cell: { flex: 1 },
});
