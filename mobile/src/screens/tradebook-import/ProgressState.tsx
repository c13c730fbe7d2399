import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';

/** Both phases fill one bar, each in proportion to its usual duration. */
const PHASES = {
  reading: { title: 'Reading your file', startPct: 0, spanPct: 70 },
  matching: { title: 'Pairing buys and sells', startPct: 70, spanPct: 30 },
};

interface ProgressStateProps {
  phase: keyof typeof PHASES;
  /** From 0 to 1 within `phase`. */
  progress: number;
  onCancel: () => void;
}

export function ProgressState({ phase, progress, onCancel }: ProgressStateProps): ReactNode {
  const styles = useStyles();
  const { title, startPct, spanPct } = PHASES[phase];
  const percent = Math.round(startPct + spanPct * progress);
  return (
    <EmptyState
      icon="document-text-outline"
      title={title}
      hint="Nothing is saved until you confirm."
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.indicator, { width: `${percent}%` }]} />
      </View>
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </EmptyState>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 220,
    height: 6,
    marginBottom: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADIUS.pill,
  },
  indicator: { height: '100%', backgroundColor: colors.primary, borderRadius: RADIUS.pill },
}));
