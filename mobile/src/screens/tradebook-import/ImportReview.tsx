import {
  EMPTY_IMPORT_CHOICES,
  planImport,
  type ImportChoices,
  type ImportPlan,
  type Tradebook,
} from '@lotbook/core';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormExit } from '../../navigation/useFormExit';
import { useServices } from '../../services/ServicesContext';
import { useChargeSettingsStore, useJournalStore, useToastStore } from '../../stores/storeHooks';
import { EtfTaxForm } from './choices/EtfTaxForm';
import { SaleForm } from './choices/SaleForm';
import { FailureState } from './FailureState';
import { ImportPreview } from './preview/ImportPreview';
import type { ChoiceItem } from './preview/previewItems';
import { ProgressState } from './ProgressState';
import { useIncrementalTask } from './useIncrementalTask';

interface ImportReviewProps {
  tradebook: Tradebook;
  choices: ImportChoices;
  onChoicesChange: (choices: ImportChoices) => void;
  onSaved: (plan: ImportPlan) => void;
  onRestart: () => void;
}

/** Keeps the plan current with the user's choices, the journal and the charge settings. */
export function ImportReview({
  tradebook,
  choices,
  onChoicesChange,
  onSaved,
  onRestart,
}: ImportReviewProps): ReactNode {
  const { clock, generateUuid, haptics } = useServices();
  const tradesById = useJournalStore((state) => state.tradesById);
  const applyTradeBatch = useJournalStore((state) => state.applyTradeBatch);
  const chargeSettings = useChargeSettingsStore((state) => state.value);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const [editedItem, setEditedItem] = useState<ChoiceItem | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const hasUnsavedWork = choices !== EMPTY_IMPORT_CHOICES || isSaving;
  const exitAfterWrite = useFormExit(hasUnsavedWork && editedItem === null);

  const createPlanTask = useCallback(() => {
    const context = { chargeSettings, nowMs: clock.getNowMs(), createId: generateUuid };
    return planImport(tradebook, [...tradesById.values()], choices, context);
  }, [tradebook, tradesById, choices, chargeSettings, clock, generateUuid]);
  const { progress, result: plan, isRunning } = useIncrementalTask(createPlanTask);

  async function savePlan(confirmedPlan: ImportPlan): Promise<void> {
    async function writeChanges(): Promise<boolean> {
      setIsSaving(true);
      const isSaved = await applyTradeBatch(confirmedPlan.changes);
      setIsSaving(false);
      return isSaved;
    }
    await exitAfterWrite(writeChanges, () => {
      // An Undo that is still on screen could restore a deleted trade that this import has added again.
      dismissToast();
      haptics.playSuccess();
      onSaved(confirmedPlan);
    });
  }

  function closeForm(): void {
    setEditedItem(null);
  }

  function submitChoices(nextChoices: ImportChoices): void {
    onChoicesChange(nextChoices);
    closeForm();
  }

  if (plan === null) {
    return <ProgressState phase="matching" progress={progress} onCancel={onRestart} />;
  }
  if (plan.status === 'failed') return <FailureState failure={plan} onRestart={onRestart} />;

  const formProps = { choices, onSubmit: submitChoices, onClose: closeForm };
  return (
    <View style={styles.container}>
      {/* The preview stays mounted under a form, so that it keeps its scroll position. */}
      <View aria-hidden={editedItem !== null} style={[styles.container, isSaving && styles.locked]}>
        <ImportPreview
          tradebook={tradebook}
          plan={plan}
          isBusy={isRunning || isSaving}
          onEditItem={setEditedItem}
          onConfirm={() => void savePlan(plan)}
          onRestart={onRestart}
        />
      </View>
      {editedItem?.type === 'sale' && <SaleForm sale={editedItem.sale} {...formProps} />}
      {editedItem?.type === 'etf' && (
        <EtfTaxForm etfTrade={editedItem.etfTrade} allEtfTrades={plan.etfTrades} {...formProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
