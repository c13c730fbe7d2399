import {
  createEtfTaxForm,
  etfTaxFormSchema,
  formatCount,
  formatDateRange,
  formatNumber,
  formatPnl,
  type EtfTrade,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { FormRupeeField } from '../../../components/form/FormRupeeField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Stat, StatRow } from '../../../components/Stat';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { getSignColor } from '../../../theme/colors';
import { ChoiceFormFrame, type ChoiceFormProps } from './ChoiceFormFrame';

interface EtfTaxFormProps extends ChoiceFormProps {
  etfTrade: EtfTrade;
  allEtfTrades: readonly EtfTrade[];
}

export function EtfTaxForm({
  etfTrade,
  allEtfTrades,
  choices,
  onSubmit,
  onClose,
}: EtfTaxFormProps): ReactNode {
  const { id, symbol, qty, buyDate, sellDate, grossPaise } = etfTrade;
  const otherLeftOutTrades = allEtfTrades.filter(
    (trade) => trade.id !== id && trade.taxOverride === null,
  );
  const [shouldApplyToOthers, setShouldApplyToOthers] = useState(false);
  const { control, handleSubmit, formState } = useSchemaForm(
    etfTaxFormSchema,
    createEtfTaxForm(etfTrade),
  );

  function submitOverride(trades: readonly EtfTrade[], taxOverride: number | undefined): void {
    const overrides = Object.fromEntries(trades.map((trade) => [trade.id, taxOverride]));
    onSubmit({ ...choices, etfTaxOverrides: { ...choices.etfTaxOverrides, ...overrides } });
  }

  const includeTrades = handleSubmit(({ taxOverride }) =>
    submitOverride(
      shouldApplyToOthers ? [etfTrade, ...otherLeftOutTrades] : [etfTrade],
      taxOverride,
    ),
  );

  return (
    <ChoiceFormFrame
      isDirty={formState.isDirty}
      onInclude={() => void includeTrades()}
      onLeaveOut={() => submitOverride([etfTrade], undefined)}
      onClose={onClose}
    >
      <Card>
        <View>
          <Text role="heading" variant="heading">
            {symbol}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateRange({ startDate: buyDate, endDate: sellDate ?? buyDate })}
          </Text>
        </View>
        <StatRow>
          <Stat label={sellDate === null ? 'Units held' : 'Units sold'} value={formatNumber(qty)} />
          {grossPaise !== null && (
            <Stat
              label="Gross"
              value={formatPnl(grossPaise)}
              color={getSignColor(grossPaise)}
              align="right"
            />
          )}
        </StatRow>
      </Card>
      <Section title="What taxes did you pay?">
        <Card>
          <FormRupeeField
            control={control}
            name="taxOverride"
            label="Tax override"
            hint="Every charge on your contract notes except brokerage. Enter 0 to count none."
          />
        </Card>
        {otherLeftOutTrades.length > 0 && (
          <RowGroup>
            <SwitchRow
              title={`Use for ${formatCount(otherLeftOutTrades.length, 'other ETF trade')}`}
              subtitle="Each gets this amount."
              isOn={shouldApplyToOthers}
              onChange={setShouldApplyToOthers}
            />
          </RowGroup>
        )}
      </Section>
    </ChoiceFormFrame>
  );
}
