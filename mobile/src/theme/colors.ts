const DARK_COLORS = {
  background: '#080a0f',
  surfaceBase: '#0e1219',
  surfaceInset: '#151b25',
  surfaceRaised: '#1e2632',
  surfaceInverse: '#f0f3f8',
  borderSubtle: '#1e2632',
  borderStrong: '#2e3947',
  textPrimary: '#f0f3f8',
  textSecondary: '#a9b4c2',
  textMuted: '#8591a3',
  textInverse: '#080a0f',
  primary: '#7c9cff',
  primaryTint: '#1a2338',
  primaryInverse: '#3f59d1',
  positive: '#2bd39b',
  positiveTint: '#0f2a25',
  negative: '#f5637f',
  negativeTint: '#2e1821',
  warning: '#f2b84b',
  warningTint: '#2b2415',
  switchThumb: '#ffffff',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS: Colors = {
  background: '#f5f7fa',
  surfaceBase: '#ffffff',
  surfaceInset: '#eef1f6',
  surfaceRaised: '#e3e8ef',
  surfaceInverse: '#0f1723',
  borderSubtle: '#e6eaf1',
  borderStrong: '#cdd6e2',
  textPrimary: '#0f1723',
  textSecondary: '#3d4a5c',
  textMuted: '#5d697e',
  textInverse: '#ffffff',
  primary: '#3f59d1',
  primaryTint: '#e7ecfd',
  primaryInverse: '#7c9cff',
  positive: '#067550',
  positiveTint: '#def5ec',
  negative: '#c41e49',
  negativeTint: '#fde7ec',
  warning: '#8a5a00',
  warningTint: '#fdf1d8',
  switchThumb: '#ffffff',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each tone pairs a foreground with a background on which it keeps 4.5:1 contrast. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;

export function getSignTone(value: number): Tone {
  if (value === 0) return 'neutral';
  return value > 0 ? 'positive' : 'negative';
}

export function getSignColor(value: number): ColorToken {
  return TONES[getSignTone(value)].foreground;
}
