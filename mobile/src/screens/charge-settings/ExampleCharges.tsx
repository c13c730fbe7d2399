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
      <Text variant="bodyMedium">
        Estimated cost to buy and sell {formatPrice(EXAMPLE_LEG_RUPEES)}
      </Text>
      <StatRow>
        <Stat label="Delivery" value={formatCharges('SWING')} />
        <Stat label="Intraday" value={formatCharges('INTRADAY')} align="right" />
      </StatRow>
    </Card>
  );
}
