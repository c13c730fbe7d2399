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
import { getSignColor, getSignTone, TONES } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/themeHooks';

const EMPTY_DAY_TONE = { foreground: 'textMuted', background: 'surfaceBase' } as const;
const NOTE_MARK_SIZE = 5;
/** A longer amount, such as "−9.6Cr", is set smaller to fit its cell. */
const MAX_REGULAR_AMOUNT_LENGTH = 5;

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

function CompactAmount({ netPaise }: { netPaise: number }): ReactNode {
  const styles = useStyles();
  const amountText = formatCompactAmount(netPaise, { hasPlusSign: true });
  return (
    <Text
      variant="figureMicro"
      color={getSignColor(netPaise)}
      numberOfLines={1}
      adjustsFontSizeToFit
      isCompact
      style={amountText.length > MAX_REGULAR_AMOUNT_LENGTH && styles.longAmount}
    >
      {amountText}
    </Text>
  );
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
        {day && <CompactAmount netPaise={day.netPaise} />}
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
  longAmount: { fontSize: 10, letterSpacing: -0.6 },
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
