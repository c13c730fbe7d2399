import { formatWeekdayDate, type DayNote } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';

export function DayNoteRow({ dayNote: { date, text } }: { dayNote: DayNote }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Touchable onPress={() => navigation.navigate('Day', { date })} style={styles.row}>
      <Text variant="bodyStrong">{formatWeekdayDate(date, today)}</Text>
      <Text color="textSecondary" numberOfLines={2}>
        {text.trim()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.md },
});
