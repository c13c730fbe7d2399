import { formatNumber, MAX_NOTE_LENGTH, type IsoDate } from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { useDayNoteDraft, type SaveStatus } from './useDayNoteDraft';

const STATUS_MESSAGES: Record<SaveStatus, { icon: IconName; label: string }> = {
  empty: { icon: 'create-outline', label: 'Saves as you type' },
  saving: { icon: 'ellipsis-horizontal', label: 'Saving' },
  saved: { icon: 'checkmark', label: 'Saved' },
  failed: { icon: 'alert-circle-outline', label: 'Not saved' },
};

export function DayNoteEditor({ date }: { date: IsoDate }): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { text, status, setText, saveDraft } = useDayNoteDraft(date);
  const { icon, label } = STATUS_MESSAGES[status];
  const hasFailed = status === 'failed';
  const statusColor = hasFailed ? 'negative' : 'textMuted';

  return (
    <Section title="Day note">
      <Card style={[styles.card, isFocused && styles.focused, hasFailed && styles.failed]}>
        <View style={styles.inputRow}>
          <TextInput
            aria-label="Day note"
            placeholder="What was the plan, and how did it go?"
            multiline
            scrollEnabled={false}
            maxLength={MAX_NOTE_LENGTH}
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <View style={styles.footer}>
          <Icon name={icon} size={14} color={statusColor} />
          <Text variant="caption" color={statusColor} style={styles.status}>
            {label}
          </Text>
          <Text
            variant="figureCaption"
            color={text.length < MAX_NOTE_LENGTH ? 'textMuted' : 'warning'}
          >
            {formatNumber(text.length)} / {formatNumber(MAX_NOTE_LENGTH)}
          </Text>
        </View>
        {hasFailed && (
          <Button label="Try again" variant="secondary" onPress={() => void saveDraft()} />
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingTop: SPACING.xs },
  focused: { borderColor: colors.primary },
  failed: { borderColor: colors.negative },
  inputRow: { flexDirection: 'row' },
  input: { minHeight: 104, paddingBottom: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  status: { flex: 1 },
}));
