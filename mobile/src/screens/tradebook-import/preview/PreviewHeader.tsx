import type { ImportPlan, ImportSummary, Tradebook } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { useAppNavigation } from '../../../navigation/routes';
import { useChargeSettingsStore } from '../../../stores/storeHooks';
import { SPACING } from '../../../theme/metrics';
import { PnlCard } from '../PnlCard';
import { CountsCard } from './CountsCard';

interface PreviewHeaderProps {
  tradebook: Tradebook;
  plan: ImportPlan;
  summary: ImportSummary;
}

export function PreviewHeader({ tradebook, plan, summary }: PreviewHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const hasBrokerFees = useChargeSettingsStore(
    ({ value }) =>
      value.deliveryBrokeragePct > 0 || value.intradayBrokeragePct > 0 || value.dpCharge > 0,
  );
  const isAlreadyImported = plan.alreadyImportedFillCount === tradebook.fills.length;
  return (
    <View style={styles.header}>
      <PnlCard tradebook={tradebook} plan={plan} />
      {isAlreadyImported && (
        <Banner
          icon="checkmark-circle-outline"
          tone="primary"
          message="Every trade in this file is already in your journal."
        />
      )}
      <CountsCard tradebook={tradebook} plan={plan} summary={summary} />
      {!isAlreadyImported && (
        <RowGroup>
          <LinkRow
            icon="receipt-outline"
            title="Your broker’s fees"
            subtitle={hasBrokerFees ? 'Included in the charges' : 'Not set, so counted as ₹0'}
            onPress={() => navigation.navigate('ChargeSettings')}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.sm },
});
