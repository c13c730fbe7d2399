import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';

/** One family per weight: on Android, `fontWeight` on a loaded font selects the system font. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  GeistMono_500Medium,
  GeistMono_600SemiBold,
};

/** Limits on the system text scale. `compact` is for text in a fixed grid, such as a tab bar. */
export const MAX_FONT_SCALE = { normal: 1.6, compact: 1.15 } as const;

function defineTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TEXT_VARIANTS = StyleSheet.create({
  display: defineTextStyle('Inter_700Bold', 28, 34, -0.6),
  title: defineTextStyle('Inter_700Bold', 20, 26, -0.3),
  heading: defineTextStyle('Inter_600SemiBold', 16, 22, -0.2),
  bodyLarge: defineTextStyle('Inter_400Regular', 16, 25),
  body: defineTextStyle('Inter_400Regular', 14, 20),
  bodyMedium: defineTextStyle('Inter_500Medium', 14, 20),
  bodyStrong: defineTextStyle('Inter_600SemiBold', 14, 20),
  label: defineTextStyle('Inter_500Medium', 13, 18),
  labelStrong: defineTextStyle('Inter_600SemiBold', 13, 18),
  caption: defineTextStyle('Inter_400Regular', 12, 16),
  captionStrong: defineTextStyle('Inter_600SemiBold', 12, 16),
  micro: defineTextStyle('Inter_500Medium', 11, 14),
  overline: { ...defineTextStyle('Inter_600SemiBold', 11, 16, 1), textTransform: 'uppercase' },
  figureDisplay: defineTextStyle('GeistMono_600SemiBold', 32, 40, -1),
  figureLarge: defineTextStyle('GeistMono_600SemiBold', 24, 30, -0.6),
  figureMedium: defineTextStyle('GeistMono_600SemiBold', 16, 22, -0.3),
  figure: defineTextStyle('GeistMono_600SemiBold', 14, 20),
  figureLabel: defineTextStyle('GeistMono_500Medium', 13, 18),
  figureCaption: defineTextStyle('GeistMono_500Medium', 12, 16, -0.2),
  figureMicro: defineTextStyle('GeistMono_500Medium', 11, 14, -0.3),
});

export type TextVariant = keyof typeof TEXT_VARIANTS;
