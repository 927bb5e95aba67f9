export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, gutter: 20 } as const;

export const radius = { sm: 8, md: 16, lg: 24, sheet: 28, pill: 999 } as const;

export const sizes = {
  touch: 44,
  control: 56,
  icon: 22,
  iconSmall: 18,
  tabBar: 64,
  tabBarInset: 14,
  /** The widest that the app grows in a large window. */
  column: 480,
} as const;
