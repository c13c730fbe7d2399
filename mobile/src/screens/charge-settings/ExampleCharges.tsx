import {
  calculateExampleChargesPaise,
  chargeSettingsFormSchema,
  EXAMPLE_LEG_RUPEES,
  formatPrice,
  formatRupeesAndPaise,
  UNKNOWN_FIGURE,
  type ChargeSettings,
  type ChargeSettingsFormValues,
  type TradeType,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { useFormValues } from '../../components/form/useFormValues';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';

interface ExampleChargesProps {
  control: Control<ChargeSettingsFormValues, unknown, ChargeSettings>;
}

/** What the typed settings cost on one round trip, which makes a misplaced decimal point obvious. */
export function ExampleCharges({ control }: ExampleChargesProps): ReactNode {
  const settings = chargeSettingsFormSchema.safeParse(useFormValues(control)).data;

  function formatCharges(tradeType: TradeType): string {
    if (settings === undefined) return UNKNOWN_FIGURE;
    return formatRupeesAndPaise(calculateExampleChargesPaise(tradeType, settings));
  }

  return (
    <Card>
      <Text variant="label" color="textSecondary">
        Est. charges to buy and sell {formatPrice(EXAMPLE_LEG_RUPEES)}
      </Text>
      <StatRow>
        <Card variant="inset" style={styles.tile}>
          <Stat label="Delivery" value={formatCharges('SWING')} />
        </Card>
        <Card variant="inset" style={styles.tile}>
          <Stat label="Intraday" value={formatCharges('INTRADAY')} />
        </Card>
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '45%' },
});
