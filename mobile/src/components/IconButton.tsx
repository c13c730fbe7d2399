import type { ReactNode } from 'react';

import type { ColorToken } from '../theme/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** `filled` is for headers and steppers, `plain` for use inside a card. */
export type IconButtonVariant = 'filled' | 'plain';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'filled',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={isFilled ? 20 : 22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  filled: {
    backgroundColor: colors.surfaceInset,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
  },
}));
