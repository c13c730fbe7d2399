export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 6, md: 10, card: 14, sheet: 20, pill: 999 } as const;
export const DURATION_MS = { fast: 120, normal: 200, slow: 300 } as const;

export const SCREEN_PADDING = SPACING.lg;
export const TOUCH_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;
export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.28)';
