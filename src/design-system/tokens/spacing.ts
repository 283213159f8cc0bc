export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const SCREEN_MARGIN = SPACING.lg;

export const MIN_TARGET_SIZE = 44;
