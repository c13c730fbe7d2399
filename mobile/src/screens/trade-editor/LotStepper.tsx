import { formatNullable, formatNumber, getLotSteps } from '@lotbook/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/metrics';
import type { TradeForm } from './TradeForm';

/** Changes the form's quantity in whole lots. */
export function LotStepper({ form, lotSize }: { form: TradeForm; lotSize: number }): ReactNode {
  const { haptics } = useServices();
  const qty = useWatch({ control: form.control, name: 'qty' });
  const { lotCount, previousQty, nextQty } = getLotSteps(qty, lotSize);

  function setQty(steppedQty: string | null): void {
    if (steppedQty === null) return;
    haptics.playSelection();
    form.setValue('qty', steppedQty, { shouldDirty: true });
  }

  return (
    <FieldFrame label={`Lots of ${formatNumber(lotSize)}`}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Remove a lot"
          variant="plain"
          isDisabled={previousQty === null}
          onPress={() => setQty(previousQty)}
        />
        <Text
          aria-live="polite"
          variant="figure"
          align="center"
          numberOfLines={1}
          isCompact
          style={styles.count}
        >
          {formatNullable(lotCount, (count) => formatNumber(count, { maxDecimals: 2 }))}
        </Text>
        <IconButton
          icon="add"
          label="Add a lot"
          variant="plain"
          isDisabled={nextQty === null}
          onPress={() => setQty(nextQty)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
  count: { flex: 1 },
});
