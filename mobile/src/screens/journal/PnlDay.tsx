import {
  formatCompactAmount,
  formatCount,
  formatDate,
  formatPnl,
  type IsoDate,
  type JournalDay,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getSignTone, TONES } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/themeHooks';

const EMPTY_DAY_TONE = { foreground: 'textMuted', background: 'surfaceBase' } as const;
const NOTE_MARK_SIZE = 5;

interface PnlDayProps {
  date: IsoDate;
  day: JournalDay | undefined;
  hasNote: boolean;
  isToday: boolean;
  onPress: () => void;
}

function describeDay(date: IsoDate, day: JournalDay | undefined, hasNote: boolean): string {
  const parts = [formatDate(date, 'weekdayDayMonthYear')];
  if (day) parts.push(formatPnl(day.netPaise), formatCount(day.trades.length, 'trade'));
  if (hasNote) parts.push('has a note');
  return parts.join(', ');
}

export function PnlDay({ date, day, hasNote, isToday, onPress }: PnlDayProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = day ? TONES[getSignTone(day.netPaise)] : EMPTY_DAY_TONE;

  return (
    <Touchable
      aria-label={describeDay(date, day, hasNote)}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.tile, { backgroundColor: colors[background] }, isToday && styles.today]}>
        <Text variant="caption" color={foreground} isCompact>
          {formatDate(date, 'day')}
        </Text>
        {day && (
          <Text
            variant="figureMicro"
            color={foreground}
            numberOfLines={1}
            adjustsFontSizeToFit
            isCompact
          >
            {formatCompactAmount(day.netPaise, { hasPlusSign: true })}
          </Text>
        )}
        {hasNote && <View style={styles.noteMark} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: { padding: 1 },
  tile: {
    minHeight: 46,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  today: { borderColor: colors.primary },
  noteMark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: NOTE_MARK_SIZE,
    height: NOTE_MARK_SIZE,
    backgroundColor: colors.primary,
    borderRadius: RADIUS.pill,
  },
}));
