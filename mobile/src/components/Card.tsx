import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';

interface CardProps extends ViewProps {
  /** `inset` is a panel inside another card. `unpadded` lets its content reach the border. */
  variant?: 'padded' | 'unpadded' | 'inset';
}

export function Card({ variant = 'padded', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[variant !== 'inset' && styles.outline, styles[variant], style]} {...props} />
  );
}

const useStyles = createStylesHook((colors) => ({
  outline: {
    backgroundColor: colors.surfaceBase,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: RADIUS.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  unpadded: { overflow: 'hidden' },
  inset: { padding: SPACING.md, backgroundColor: colors.surfaceInset, borderRadius: RADIUS.md },
}));
