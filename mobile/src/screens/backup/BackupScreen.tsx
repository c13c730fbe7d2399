import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useJournalStore, useWatchlistStore } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { RecordCounts } from './RecordCounts';
import { RestoreReview } from './RestoreReview';
import { useBackupFlow } from './useBackupFlow';

interface ActionCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description: string;
}

function ActionCard({ icon, title, description, children }: ActionCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.cardHeader}>
        <IconTile icon={icon} />
        <Text role="heading" variant="heading" style={styles.cardTitle}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{description}</Text>
      {children}
    </Card>
  );
}

function BackupActions(): ReactNode {
  const tradeCount = useJournalStore((state) => state.tradesById.size);
  const dayNoteCount = useJournalStore((state) => state.dayNotesByDate.size);
  const watchItemCount = useWatchlistStore((state) => state.value.length);
  const flow = useBackupFlow();

  if (flow.preview !== null) {
    return (
      <RestoreReview
        {...flow.preview}
        isRestoring={flow.activeOperation === 'restore'}
        onConfirm={flow.confirmRestore}
        onCancel={flow.cancelRestore}
      />
    );
  }
  // A new key scrolls back to the top, where the error is.
  return (
    <ScrollContent key={flow.errorMessage} contentStyle={styles.content}>
      {flow.errorMessage !== null && (
        <Banner icon="alert-circle-outline" tone="negative" message={flow.errorMessage} />
      )}
      <ActionCard
        icon="share-outline"
        title="Back up this phone"
        description="Lotbook stays out of your phone’s cloud backup. Save one file with your journal, watchlist and settings before you change phones."
      >
        <Card variant="inset">
          <RecordCounts
            tradeCount={tradeCount}
            dayNoteCount={dayNoteCount}
            watchItemCount={watchItemCount}
          />
        </Card>
        <Button
          label="Create backup"
          isBusy={flow.activeOperation === 'share'}
          onPress={flow.shareBackup}
        />
      </ActionCard>
      <ActionCard
        icon="download-outline"
        title="Restore a backup"
        description="You see what the file holds first. Restoring adds what is missing and deletes nothing."
      >
        <Button
          label="Choose backup file"
          variant="secondary"
          isBusy={flow.activeOperation === 'open'}
          onPress={flow.openBackup}
        />
      </ActionCard>
      <Text variant="caption" color="textMuted" align="center">
        Anyone with the file can read it. Keep it private.
      </Text>
    </ScrollContent>
  );
}

export function BackupScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Backup and restore" />
      <JournalGuard>
        <BackupActions />
      </JournalGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cardTitle: { flex: 1 },
});
