import {
  BOARD_LABELS,
  formatClockTime,
  getEventTime,
  IPO_EVENT_LABELS,
  type CalendarEvent,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { useWatchItem } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { EVENT_STYLES } from './eventStyles';

export function EventRow({ ipo, eventType }: CalendarEvent): ReactNode {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const isStarred = useWatchItem(ipo.id) !== undefined;
  const { icon, tone } = EVENT_STYLES[eventType];
  const eventLabel = IPO_EVENT_LABELS[eventType];
  const time = getEventTime(ipo, eventType);
  const details = BOARD_LABELS[ipo.board] + (time === null ? '' : ` · ${formatClockTime(time)}`);
  const eventText = (
    <Text variant="captionStrong" color={tone}>
      {eventLabel}
    </Text>
  );
  return (
    <Touchable
      aria-label={`${ipo.name}, ${eventLabel}, ${details}${isStarred ? ', starred' : ''}`}
      onPress={() => navigation.navigate('IpoDetail', { ipoId: ipo.id })}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.titles}>
        {hasLargeText && eventText}
        <Text variant="bodyStrong">{ipo.name}</Text>
        <View style={styles.details}>
          {isStarred && <Icon name="star" size={12} color="primary" />}
          <Text variant="caption" color="textMuted" style={styles.titles}>
            {details}
          </Text>
        </View>
      </View>
      {!hasLargeText && eventText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  titles: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
