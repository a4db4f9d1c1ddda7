export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, card: 16, sheet: 24, input: 28, pill: 999 } as const;

export const sizes = {
  maxContentWidth: 448,
  touchTarget: 44,
  control: 56,
  icon: 20,
  avatar: 40,
  avatarLarge: 112,
} as const;

export const motion = {
  pressScale: 0.96,
  pressDurationMs: 100,
  transitionDurationMs: 300,
} as const;
