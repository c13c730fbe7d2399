import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  errorMessage?: string;
  /** Shown under the field unless there is an error. */
  hint?: string;
}

/** The label, outline and message around any form control. */
export function FieldFrame({
  label,
  errorMessage,
  hint,
  isFocused = false,
  children,
}: PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>): ReactNode {
  const styles = useStyles();
  const hasError = errorMessage !== undefined;
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]}>
        {children}
      </View>
      {hasError && (
        <Text role="alert" aria-live="polite" variant="caption" color="negative">
          {errorMessage}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  outline: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surfaceBase,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.md,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
}));
