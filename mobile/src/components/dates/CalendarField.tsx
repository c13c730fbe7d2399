import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { FieldFrame, type FieldFrameProps } from '../FieldFrame';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CalendarFieldProps extends FieldFrameProps {
  valueText: string | null;
  isFocused: boolean;
  onPress: () => void;
}

/** A form field that shows a date or a range, and opens its calendar sheet. */
export function CalendarField({
  valueText,
  onPress,
  ...frameProps
}: CalendarFieldProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${valueText ?? 'not set'}`}
        onPress={onPress}
        style={styles.button}
      >
        <Text color={valueText === null ? 'textMuted' : 'textPrimary'} style={styles.value}>
          {valueText ?? 'Choose'}
        </Text>
        <Icon name="calendar-clear-outline" size={16} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  value: { flex: 1 },
});
