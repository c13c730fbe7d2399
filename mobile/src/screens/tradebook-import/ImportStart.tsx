import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { StepHeadline } from '../../components/journal/StepHeadline';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { BrokerGuide } from './BrokerGuide';
import { MAX_FILE_SIZE_MB } from './pickTradebookFile';

const NOTES = [
  {
    icon: 'documents-outline',
    text: `CSV files up to ${MAX_FILE_SIZE_MB} MB. Start with your oldest one.`,
  },
  {
    icon: 'lock-closed-outline',
    text: 'The file is read on this phone. Your name, client code and PAN are never stored.',
  },
] as const;

interface ImportStartProps {
  isPicking: boolean;
  onChooseFile: () => void;
}

export function ImportStart({ isPicking, onChooseFile }: ImportStartProps): ReactNode {
  return (
    <ScrollContent
      footer={
        <Button
          label="Choose file"
          icon="document-outline"
          isBusy={isPicking}
          onPress={onChooseFile}
        />
      }
    >
      <StepHeadline
        icon="download-outline"
        title="A year of trades in one step"
        description="Lotbook pairs the buys and sells in your broker’s file, skips what you already have, and shows you the result before saving."
      />
      <BrokerGuide />
      <View style={styles.notes}>
        {NOTES.map(({ icon, text }) => (
          <View key={icon} style={styles.note}>
            <Icon name={icon} size={16} color="textMuted" />
            <Text variant="caption" color="textMuted" style={styles.noteText}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.md },
  note: { flexDirection: 'row', gap: SPACING.sm },
  noteText: { flex: 1 },
});
