import {
  calculateTradeResult,
  calculateValuePaise,
  formatNumber,
  formatPnl,
  formatPrice,
  formatRupeesAndPaise,
  isClosedTrade,
  TRADE_KIND_LABELS,
  TRADE_SIDE_LABELS,
  TRADE_TYPE_LABELS,
  type Trade,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { getSignColor, type ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface TradeRowProps {
  trade: Trade;
  /** Follows the trade's category, such as its date or its quantity. */
  detail: string;
  /** For a trade that is not stored yet, which the editor cannot open. */
  isReadOnly?: boolean;
}

interface RowFigures {
  amountText: string;
  amountColor: ColorToken;
  pricesText: string;
}

function formatRowPrice(rupees: number): string {
  return formatPrice(rupees, { minDecimals: 2, maxDecimals: 2 });
}

function getCategoryLabel({ kind, side, tradeType }: Trade, isAbbreviated: boolean): string {
  if (kind === 'IPO') return isAbbreviated ? 'IPO' : TRADE_KIND_LABELS.IPO;
  return side === 'SHORT' ? TRADE_SIDE_LABELS.SHORT : TRADE_TYPE_LABELS[tradeType];
}

/** Returns the cost of an open position, or the net P&L and the entry and exit of a closed trade. */
function getRowFigures(trade: Trade): RowFigures {
  if (!isClosedTrade(trade)) {
    return {
      amountText: formatRupeesAndPaise(calculateValuePaise(trade.buyPrice, trade.qty)),
      amountColor: 'textPrimary',
      pricesText: `${formatNumber(trade.qty)} × ${formatRowPrice(trade.buyPrice)}`,
    };
  }
  const { side, buyPrice, sellPrice } = trade;
  const { netPaise } = calculateTradeResult(trade);
  const prices = side === 'SHORT' ? [sellPrice, buyPrice] : [buyPrice, sellPrice];
  return {
    amountText: formatPnl(netPaise),
    amountColor: getSignColor(netPaise),
    pricesText: prices.map(formatRowPrice).join(' → '),
  };
}

export function TradeRow({ trade, detail, isReadOnly = false }: TradeRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const { amountText, amountColor, pricesText } = getRowFigures(trade);
  const description = `${getCategoryLabel(trade, isNarrowScreen)} · ${detail}`;
  const label = [trade.symbol, amountText, description, pricesText].join(', ');

  const lines = (
    <>
      <View style={[styles.line, hasLargeText && styles.wrapping]}>
        <View style={styles.title}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.symbol}>
            {trade.symbol}
          </Text>
          {trade.note !== '' && <Icon name="document-text-outline" size={13} color="textMuted" />}
        </View>
        <Text variant="figure" color={amountColor} style={styles.amount}>
          {amountText}
        </Text>
      </View>
      <View style={[styles.line, styles.wrapping]}>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
        <Text variant="caption" color="textMuted">
          {pricesText}
        </Text>
      </View>
    </>
  );
  return isReadOnly ? (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {lines}
    </View>
  ) : (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('TradeEditor', { tradeId: trade.id })}
      style={styles.row}
    >
      {lines}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  symbol: { flexShrink: 1, minWidth: 0 },
  amount: { flexShrink: 0 },
});
