import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS, SCREEN_PADDING, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { Card } from './Card';

const CARD_COUNT = 4;
const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;
const REPEAT_INDEFINITELY = -1;

/** Placeholder cards for content that is loading. `label` names that content for screen readers. */
export function Skeleton({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);

  useEffect(() => {
    const pulse = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(pulse, REPEAT_INDEFINITELY, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={styles.header}>
            <View style={[styles.block, styles.avatar]} />
            <View style={styles.titles}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </View>
          <View style={[styles.block, styles.panel]} />
          <View style={[styles.block, styles.subtitle]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1, gap: SPACING.md, padding: SCREEN_PADDING, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.sm },
  block: { backgroundColor: colors.surfaceRaised, borderRadius: RADIUS.md },
  avatar: { width: 40, height: 40 },
  title: { width: '70%', height: 14 },
  subtitle: { width: '40%', height: 12 },
  panel: { height: 72, backgroundColor: colors.surfaceInset },
}));
