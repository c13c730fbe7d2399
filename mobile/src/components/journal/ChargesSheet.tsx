import {
  formatPnl,
  formatRupeesAndPaise,
  listChargeItems,
  type TradeFigures,
  type TradeResult,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { getSignColor } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ChargesSheetProps {
  trade: TradeFigures;
  result: TradeResult;
  isOpen: boolean;
  onClose: () => void;
}

interface AmountRowProps {
  label: string;
  caption?: string;
  children: ReactNode;
}

function AmountRow({ label, caption, children }: AmountRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.titles}>
        <Text variant="bodyMedium">{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function ChargesSheet({ trade, result, isOpen, onClose }: ChargesSheetProps): ReactNode {
  const navigation = useAppNavigation();

  function openChargeSettings(): void {
    onClose();
    navigation.navigate('ChargeSettings');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Estimated charges"
      subtitle="Your contract note has the exact figures."
    >
      <AmountRow label="Gross P&L">
        <Text variant="figure">{formatPnl(result.grossPaise)}</Text>
      </AmountRow>
      <Card variant="inset" style={styles.items}>
        {listChargeItems(trade, result.breakdownPaise).map(({ label, basis, amountPaise }) => (
          <AmountRow key={label} label={label} caption={basis}>
            <Text variant="figureLabel" color="textSecondary">
              {formatRupeesAndPaise(amountPaise)}
            </Text>
          </AmountRow>
        ))}
        <Divider />
        <AmountRow label="Total charges">
          <Text variant="figure">{formatRupeesAndPaise(result.chargesPaise)}</Text>
        </AmountRow>
      </Card>
      <AmountRow label="Net P&L" caption="Before income tax">
        <Text variant="figureMedium" color={getSignColor(result.netPaise)}>
          {formatPnl(result.netPaise)}
        </Text>
      </AmountRow>
      <Button
        label="Charge settings"
        icon="options-outline"
        variant="secondary"
        onPress={openChargeSettings}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
