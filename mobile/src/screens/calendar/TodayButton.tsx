import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/metrics';

/** The bottom padding that lets the last event scroll clear of the button. */
export const TODAY_BUTTON_CLEARANCE = 76;

/** Floats over the agenda, because the header of a small phone has no room for a third button. */
export function TodayButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button label="Today" icon="today-outline" onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
