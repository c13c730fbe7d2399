import {
  formatDate,
  formatNumber,
  getIndiaDate,
  type Backup,
  type RestorePlan,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ButtonRow } from '../../components/form/ButtonRow';
import { StepHeadline } from '../../components/journal/StepHeadline';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { RecordCounts } from './RecordCounts';
import type { RestorePreview } from './useBackupFlow';

interface RestoreReviewProps extends RestorePreview {
  isRestoring: boolean;
  onConfirm: (backup: Backup, shouldReplaceSettings: boolean) => void;
  onCancel: () => void;
}

function RecordsCard({ records }: { records: Backup | RestorePlan }): ReactNode {
  return (
    <Card>
      <RecordCounts
        tradeCount={records.trades.length}
        dayNoteCount={records.dayNotes.length}
        watchItemCount={records.watchlist.length}
      />
    </Card>
  );
}

/** Shows what a backup holds and what restoring it would change, before anything is written. */
export function RestoreReview({
  backup,
  plan,
  isRestoring,
  onConfirm,
  onCancel,
}: RestoreReviewProps): ReactNode {
  const [shouldReplaceSettings, setShouldReplaceSettings] = useState(false);
  const exportDate = getIndiaDate(Date.parse(backup.exportedAt));
  const hasChanges = plan.trades.length + plan.dayNotes.length + plan.watchlist.length > 0;
  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="secondary" isDisabled={isRestoring} onPress={onCancel} />
      <Button
        label="Restore"
        isBusy={isRestoring}
        onPress={() => onConfirm(backup, shouldReplaceSettings)}
      />
    </ButtonRow>
  );

  return (
    <ScrollContent footer={footer}>
      <StepHeadline
        icon="archive-outline"
        title={`Backup of ${formatDate(exportDate, 'dayMonthYear')}`}
        description={
          hasChanges
            ? 'Where this phone has the same record, the newer version is kept. Nothing is deleted.'
            : 'It has nothing new for your journal or watchlist.'
        }
      />
      <Section title="In this file">
        <RecordsCard records={backup} />
      </Section>
      <Section title="To be added or updated">
        <RecordsCard records={plan} />
        {plan.duplicateTradeCount > 0 && (
          <Banner
            icon="copy-outline"
            tone="warning"
            message={`Trades left out because this phone already imported them from a tradebook: ${formatNumber(plan.duplicateTradeCount)}`}
          />
        )}
      </Section>
      <RowGroup>
        <SwitchRow
          title="Replace my settings"
          subtitle="Charge rates, theme and alerts"
          isOn={shouldReplaceSettings}
          onChange={setShouldReplaceSettings}
        />
      </RowGroup>
    </ScrollContent>
  );
}
