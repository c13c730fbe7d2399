import {
  formatMultiple,
  getCategoryLabel,
  type CategorySubscription,
  type Ipo,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createScale } from '../../../components/charts/chartGeometry';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeHooks';
import { useFontScale } from '../../../theme/useFontScale';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { getFigureWidth } from '../getFigureWidth';

const FULL_SUBSCRIPTION = 1;
/** The longest bar stops short of the track's end, so that it does not read as a limit. */
const MAX_BAR_PERCENT = 94;
const LABEL_WIDTH = 68;

interface CategoryBarsProps {
  ipo: Ipo;
  subscriptions: readonly CategorySubscription[];
}

export function CategoryBars({ ipo, subscriptions }: CategoryBarsProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const multiples = subscriptions.map(({ multiple }) => multiple);
  const getPercent = createScale(
    [0, Math.max(FULL_SUBSCRIPTION, ...multiples)],
    [0, MAX_BAR_PERCENT],
  );
  const figureWidth = getFigureWidth(multiples.map(formatMultiple), 'figure') * fontScale;

  return (
    <View style={styles.rows}>
      {subscriptions.map(({ category, multiple }) => {
        const isPartOfNii =
          ipo.subscription.nii !== null && (category === 'sNii' || category === 'bNii');
        const track = (
          <View style={[styles.track, hasLargeText ? styles.wrappedTrack : styles.inlineTrack]}>
            <View
              style={[
                styles.bar,
                isPartOfNii && styles.faded,
                { width: `${getPercent(multiple)}%` },
              ]}
            />
            <View
              style={[styles.tick, styles.trackTick, { left: `${getPercent(FULL_SUBSCRIPTION)}%` }]}
            />
          </View>
        );
        return (
          <View key={category} accessible style={styles.row}>
            <Text
              variant={isPartOfNii ? 'caption' : 'body'}
              color={isPartOfNii ? 'textMuted' : 'textSecondary'}
              style={[{ width: LABEL_WIDTH * fontScale }, isPartOfNii && styles.indented]}
            >
              {getCategoryLabel(ipo, category)}
            </Text>
            {!hasLargeText && track}
            <Text
              variant={isPartOfNii ? 'figureLabel' : 'figure'}
              color={isPartOfNii ? 'textSecondary' : 'textPrimary'}
              align="right"
              style={{ minWidth: figureWidth }}
            >
              {formatMultiple(multiple)}
            </Text>
            {hasLargeText && track}
          </View>
        );
      })}
      <View aria-hidden style={styles.legend}>
        <View style={styles.tick} />
        <Text variant="micro" color="textMuted">
          1× is fully subscribed
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  rows: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  indented: { paddingLeft: SPACING.md },
  track: {
    height: 6,
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADIUS.pill,
  },
  inlineTrack: { flex: 1 },
  wrappedTrack: { width: '100%', marginVertical: SPACING.xxs },
  bar: { height: '100%', backgroundColor: colors.primary, borderRadius: RADIUS.pill },
  faded: { opacity: 0.5 },
  tick: { width: 2, height: 10, backgroundColor: colors.textPrimary, borderRadius: 1 },
  trackTick: { position: 'absolute' },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
}));
