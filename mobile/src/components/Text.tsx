import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/themeHooks';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Limits the system text scale, for text whose container cannot grow. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isCompact = false,
  'aria-live': liveRegion,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.normal}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // With a fixed line height, a frame rounded down makes iOS shrink the text to 4 points.
  fitted: { lineHeight: undefined },
});
