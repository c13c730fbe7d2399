import {
  createManualPurchaseForm,
  createManualPurchaseSchema,
  formatDate,
  formatNumber,
  formatPrice,
  type SaleResolution,
  type Trade,
  type UnmatchedSale,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { StatGroup } from '../../../components/StatGroup';
import { Text } from '../../../components/Text';
import { ChoiceFormFrame, type ChoiceFormProps } from './ChoiceFormFrame';
import { PurchaseFields } from './PurchaseFields';
import { RadioRow } from './RadioRow';

interface SaleFormProps extends ChoiceFormProps {
  sale: UnmatchedSale;
}

function describePosition({ kind, qty, buyPrice, buyDate }: Trade): string {
  const action = kind === 'IPO' ? 'allotted' : 'bought';
  return `${formatNumber(qty)} ${action} at ${formatPrice(buyPrice)} · ${formatDate(buyDate, 'dayMonthYear')}`;
}

/** Returns null to select the price and date fields. */
function getInitialPositionId(sale: UnmatchedSale, resolution?: SaleResolution): string | null {
  if (resolution === undefined) return sale.suggestedPositionId;
  if (resolution.type === 'MANUAL') return null;
  return sale.candidatePositions.find(({ id }) => id === resolution.tradeId)?.id ?? null;
}

export function SaleForm({ sale, choices, onSubmit, onClose }: SaleFormProps): ReactNode {
  const resolution = choices.saleResolutions[sale.id];
  const [positionId, setPositionId] = useState(getInitialPositionId(sale, resolution));
  const { control, handleSubmit, formState } = useSchemaForm(
    createManualPurchaseSchema(sale),
    createManualPurchaseForm(resolution),
  );
  const selectedPosition = sale.candidatePositions.find(({ id }) => id === positionId);

  function submitResolution(nextResolution: SaleResolution | undefined): void {
    onSubmit({
      ...choices,
      saleResolutions: { ...choices.saleResolutions, [sale.id]: nextResolution },
    });
  }

  function includeSale(): void {
    if (positionId !== null) submitResolution({ type: 'POSITION', tradeId: positionId });
    else void handleSubmit((purchase) => submitResolution({ type: 'MANUAL', ...purchase }))();
  }

  return (
    <ChoiceFormFrame
      isDirty={formState.isDirty}
      onInclude={includeSale}
      onLeaveOut={() => submitResolution(undefined)}
      onClose={onClose}
    >
      <Card>
        <Text role="heading" variant="heading">
          {sale.symbol}
        </Text>
        <StatGroup
          stats={[
            { label: 'Shares', value: formatNumber(sale.qty) },
            {
              label: 'Sell price',
              value: formatPrice(sale.sellPrice, { minDecimals: 2, maxDecimals: 2 }),
            },
            { label: 'Sold on', value: formatDate(sale.sellDate, 'dayMonthYear'), align: 'right' },
          ]}
        />
      </Card>
      <Section title="What did these shares cost?">
        {sale.candidatePositions.length > 0 && (
          <View role="radiogroup" aria-label="Purchase">
            <RowGroup>
              {sale.candidatePositions.map((position) => (
                <RadioRow
                  key={position.id}
                  title={position.symbol}
                  subtitle={describePosition(position)}
                  isSelected={position.id === positionId}
                  onPress={() => setPositionId(position.id)}
                />
              ))}
              <RadioRow
                title="Enter a price and date"
                isSelected={positionId === null}
                onPress={() => setPositionId(null)}
              />
            </RowGroup>
          </View>
        )}
        {positionId === null && <PurchaseFields control={control} sellDate={sale.sellDate} />}
        {selectedPosition !== undefined && selectedPosition.qty < sale.qty && (
          <Banner
            icon="alert-circle-outline"
            tone="warning"
            message={`This covers ${formatNumber(selectedPosition.qty)} of the ${formatNumber(sale.qty)} shares. Import the file again afterwards to add the rest.`}
          />
        )}
        <Text variant="caption" color="textMuted">
          Already logged this sale? Leave it out.
        </Text>
      </Section>
    </ChoiceFormFrame>
  );
}
