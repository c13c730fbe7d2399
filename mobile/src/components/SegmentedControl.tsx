import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import type { SelectionProps } from './SelectionProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectValue(selectedValue: Value): void {
    haptics.playSelection();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'textInverse' : 'textSecondary'}
                align="center"
                isCompact
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceInset,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: RADIUS.pill,
  },
  touchTarget: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    backgroundColor: colors.surfaceInset,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: colors.surfaceInverse },
}));
