import { formatCount, summarizeImport, type ImportPlan, type Tradebook } from '@lotbook/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/form/ButtonRow';
import { StepHeadline } from '../../components/journal/StepHeadline';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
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
  const { clock } = useServices();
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

  function openJournal(): void {
    navigation.popTo('Tabs', { screen: 'Journal', params: { importedAtMs: clock.getNowMs() } });
  }

  return (
    <ScrollContent
      footer={
        <ButtonRow>
          <Button
            label="Undo import"
            variant="secondary"
            isBusy={isUndoing}
            onPress={() => void undoImport()}
          />
          <Button label="Done" isDisabled={isUndoing} onPress={openJournal} />
        </ButtonRow>
      }
    >
      <StepHeadline
        icon="checkmark"
        tone="positive"
        title={
          plan.trades.length > 0
            ? `${formatCount(plan.trades.length, 'trade')} imported`
            : `${formatCount(plan.linkedTradeCount, 'trade')} linked`
        }
        description="You can undo this until you leave."
      />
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
  cards: { gap: SPACING.md },
});
