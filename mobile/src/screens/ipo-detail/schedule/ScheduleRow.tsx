import { formatStepDate, type IsoDate, type ScheduleStep } from '@lotbook/core';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeHooks';
import { useIsNarrowScreen } from '../../../theme/useIsNarrowScreen';

const STATE_DESCRIPTIONS = { done: 'done', next: 'next', pending: 'to come' };

interface ScheduleRowProps {
  step: ScheduleStep;
  followingStep: ScheduleStep | undefined;
  isFirst: boolean;
  today: IsoDate;
}

export function ScheduleRow({ step, followingStep, isFirst, today }: ScheduleRowProps): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const isNext = step.state === 'next';
  const color = isNext ? 'textPrimary' : 'textSecondary';
  const dateText = formatStepDate(step, today);

  function getConnectorStyle({ state }: ScheduleStep): ViewStyle {
    return state === 'pending' ? styles.pendingConnector : styles.reachedConnector;
  }

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${step.label}, ${dateText}, ${STATE_DESCRIPTIONS[step.state]}`}
      style={styles.row}
    >
      <View style={styles.timeline}>
        <View style={[styles.connector, !isFirst && getConnectorStyle(step)]} />
        <View style={[styles.marker, styles[step.state]]}>
          {step.state === 'done' && <Icon name="checkmark-sharp" size={11} color="textInverse" />}
          {isNext && <View style={styles.dot} />}
        </View>
        <View style={[styles.connector, followingStep && getConnectorStyle(followingStep)]} />
      </View>
      <View style={[styles.text, !isNarrowScreen && styles.inlineText]}>
        <Text variant={isNext ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
          {step.label}
        </Text>
        <Text variant={isNext ? 'labelStrong' : 'label'} color={isNext ? color : 'textMuted'}>
          {dateText}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: 40, flexDirection: 'row', gap: SPACING.md },
  timeline: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  reachedConnector: { backgroundColor: colors.primary },
  pendingConnector: { backgroundColor: colors.borderSubtle },
  marker: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  done: { backgroundColor: colors.primary },
  next: { borderWidth: 2, borderColor: colors.primary },
  pending: { borderWidth: 1, borderColor: colors.textMuted },
  dot: { width: 8, height: 8, backgroundColor: colors.primary, borderRadius: RADIUS.pill },
  text: { flex: 1, paddingVertical: 6 },
  inlineText: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
}));
