import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook, useActiveColorScheme, useColors } from '../theme/themeHooks';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

export interface TextInputProps extends ComponentPropsWithRef<typeof NativeTextInput> {
  variant?: TextVariant;
}

/** A themed input with no outline of its own. */
export function TextInput({
  variant = 'body',
  multiline,
  style,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight, ...fontStyle } = TEXT_VARIANTS[variant];
  return (
    <NativeTextInput
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE.normal}
      multiline={multiline}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, fontStyle, multiline && [styles.multiline, { lineHeight }], style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 84, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
