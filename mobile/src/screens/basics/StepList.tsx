import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';

const MARKER_SIZE = 24;

interface Step {
  title: string;
  time: string;
}

/** Numbered steps joined by a vertical line. */
export function StepList({ steps }: { steps: Step[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map(({ title, time }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={title} accessible style={styles.step}>
            <View style={styles.track}>
              <View style={styles.marker}>
                <Text variant="figureCaption" color="textInverse" isCompact>
                  {index + 1}
                </Text>
              </View>
              {hasNextStep && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, hasNextStep && styles.spacedTexts]}>
              <Text>{title}</Text>
              <Text variant="caption" color="textMuted">
                {time}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { paddingVertical: SPACING.xs },
  step: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADIUS.pill,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  texts: { flex: 1, paddingTop: SPACING.xxs },
  spacedTexts: { paddingBottom: SPACING.lg },
}));
