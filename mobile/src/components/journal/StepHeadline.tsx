import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface StepHeadlineProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
}

/** Introduces one step of an import or a restore. */
export function StepHeadline({ icon, tone, title, description }: StepHeadlineProps): ReactNode {
  return (
    <View style={styles.headline}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" aria-live="polite" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
