import { formatDate, formatMultiple, formatNullable, type SubscriptionDay } from '@lotbook/core';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createScale } from '../../../components/charts/chartGeometry';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeHooks';

const BAR_HEIGHT_RANGE = [3, 52] as const;

function describeDay({ date, total }: SubscriptionDay): string {
  return `${formatDate(date, 'dayMonth')} ${formatNullable(total, formatMultiple)}`;
}

/** The overall subscription on each day. A series too long to fit starts scrolled to its latest day. */
export function DayBars({ days }: { days: readonly SubscriptionDay[] }): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const maxTotal = Math.max(1, ...days.map(({ total }) => total ?? 0));
  const getBarHeight = createScale([0, maxTotal], BAR_HEIGHT_RANGE);

  return (
    <View
      accessible
      role="img"
      aria-label={`Subscription by day: ${days.map(describeDay).join(', ')}`}
      style={styles.chart}
    >
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.days}
      >
        {days.map(({ date, total, dayNumber }, index) => (
          <View key={index} style={styles.day}>
            <Text variant="figureCaption">{formatNullable(total, formatMultiple)}</Text>
            <View
              style={[
                styles.bar,
                index < days.length - 1 && styles.earlierBar,
                { height: total === null ? 0 : getBarHeight(total) },
              ]}
            />
            {dayNumber !== null && (
              <Text variant="caption" color="textSecondary">
                Day {dayNumber}
              </Text>
            )}
            <Text variant="micro" color="textMuted">
              {formatDate(date, 'dayMonth')}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.borderSubtle },
  days: { flexGrow: 1, alignItems: 'flex-end', gap: SPACING.sm },
  day: { flexGrow: 1, minWidth: 44, alignItems: 'center' },
  bar: {
    width: '100%',
    maxWidth: 56,
    marginVertical: SPACING.xs,
    backgroundColor: colors.primary,
    borderTopLeftRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.sm,
  },
  earlierBar: { opacity: 0.45 },
}));
