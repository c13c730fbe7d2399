import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CalendarHeaderProps {
  title: string;
  unit: 'month' | 'year';
  canStep: (direction: -1 | 1) => boolean;
  onStep: (direction: -1 | 1) => void;
  onPressTitle: () => void;
}

export function CalendarHeader({
  title,
  unit,
  canStep,
  onStep,
  onPressTitle,
}: CalendarHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        variant="plain"
        isDisabled={!canStep(-1)}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={`${title}, ${unit === 'month' ? 'choose month and year' : 'back to days'}`}
        onPress={onPressTitle}
        style={styles.title}
      >
        <Text variant="bodyStrong" isCompact>
          {title}
        </Text>
        <Icon name={unit === 'month' ? 'caret-down' : 'caret-up'} size={12} color="textMuted" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        variant="plain"
        isDisabled={!canStep(1)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  title: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
