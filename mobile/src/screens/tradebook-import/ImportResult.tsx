import { formatCount, summarizeImport, type ImportPlan, type Tradebook } from '@lotbook/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useJournalStore, useToastStore } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { describeLeftOut } from './describeLeftOut';
import { PnlCard } from './PnlCard';

interface ImportResultProps {
  tradebook: Tradebook;
  plan: ImportPlan;
  onUndone: () => void;
  onRestart: () => void;
}

export function ImportResult({
  tradebook,
  plan,
  onUndone,
  onRestart,
}: ImportResultProps): ReactNode {
  const navigation = useAppNavigation();
  const applyTradeBatch = useJournalStore((state) => state.applyTradeBatch);
  const showToast = useToastStore((state) => state.showToast);
  const [isUndoing, setIsUndoing] = useState(false);
  const leftOutText = useMemo(() => describeLeftOut(summarizeImport(plan)), [plan]);

  async function undoImport(): Promise<void> {
    setIsUndoing(true);
    const isUndone = await applyTradeBatch(plan.undoChanges);
    setIsUndoing(false);
    if (!isUndone) return;
    showToast({ message: 'Import undone' });
    onUndone();
  }

  return (
    <ScrollContent
      footer={
        <View style={styles.actions}>
          <Button
            label="Undo import"
            variant="secondary"
            isBusy={isUndoing}
            onPress={() => void undoImport()}
            style={styles.action}
          />
          <Button
            label="Done"
            isDisabled={isUndoing}
            onPress={() => navigation.goBack()}
            style={styles.action}
          />
        </View>
      }
    >
      <View style={styles.headline}>
        <IconTile icon="checkmark" tone="positive" size="large" />
        <Text role="heading" aria-live="polite" variant="title" align="center" style={styles.title}>
          {plan.trades.length > 0
            ? `${formatCount(plan.trades.length, 'trade')} imported`
            : `${formatCount(plan.linkedTradeCount, 'trade')} linked`}
        </Text>
        <Text color="textSecondary" align="center">
          To see earlier months in the Journal, choose Custom.
        </Text>
      </View>
      <View style={styles.cards}>
        <PnlCard tradebook={tradebook} plan={plan} />
        {leftOutText !== null && (
          <Banner
            icon="alert-circle-outline"
            tone="warning"
            message={`Left out: ${leftOutText}. You can import this file again later, and nothing will be counted twice.`}
          />
        )}
        <RowGroup>
          <LinkRow icon="document-outline" title="Import another file" onPress={onRestart} />
        </RowGroup>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
  cards: { gap: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
});
