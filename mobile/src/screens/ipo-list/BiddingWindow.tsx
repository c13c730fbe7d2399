import {
  formatBiddingDates,
  formatBiddingHours,
  formatLastDayNote,
  isBeforeClose,
  type IpoListItem,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useToday } from '../../stores/storeHooks';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';

/** Longer dates leave no room for the hours beside the card's badge. */
const MAX_INLINE_DATES_LENGTH = 14;

export function BiddingWindow({ ipo, status }: Pick<IpoListItem, 'ipo' | 'status'>): ReactNode {
  const today = useToday();
  const isNarrowScreen = useIsNarrowScreen();
  const align = useHasLargeText() ? 'left' : 'right';

  function listLines(): string[] {
    const dates = formatBiddingDates(ipo, today);
    if (dates === null) return ['Dates TBA'];
    const hours = formatBiddingHours(ipo);
    const isStacked = isNarrowScreen || dates.length > MAX_INLINE_DATES_LENGTH;
    const lines = isStacked ? [dates, hours] : [`${dates} · ${hours}`];
    const lastDayNote = formatLastDayNote(ipo);
    return isBeforeClose(status) && lastDayNote !== null ? [...lines, lastDayNote] : lines;
  }

  return (
    <View style={styles.lines}>
      {listLines().map((line) => (
        <Text key={line} variant="caption" color="textMuted" align={align}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1 },
});
