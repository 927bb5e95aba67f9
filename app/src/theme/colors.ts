/** A `#RRGGBB` colour at the given opacity. */
export function alpha(hex: string, opacity: number): string {
  const channel = (at: number): number => parseInt(hex.slice(at, at + 2), 16);
  return `rgba(${channel(1)}, ${channel(3)}, ${channel(5)}, ${opacity})`;
}

const GOLD = '#F4A429';
const GROUND = '#0A0520';
const SURFACE = '#1E1340';
const WHITE = '#FFFFFF';
const BLACK = '#000000';

export const colors = {
  ground: GROUND,
  /** Opaque: sheets, dialogs and toasts. */
  surface: SURFACE,
  card: alpha(SURFACE, 0.72),
  /** The feature card: gold at 10% over the card, as one colour. */
  feature: alpha('#30203C', 0.9),
  violetDeep: '#2D1B69',
  violet: '#6B3FA0',
  violetLight: '#9D6FD4',

  gold: GOLD,
  goldLight: '#FFD700',
  amber: '#E8760A',
  onGold: '#2D1B69',

  text: '#F5F0FF',
  secondary: '#C5B8E0',
  muted: '#9D8FBF',

  success: '#22C55E',
  error: '#FCA5A5',
  /** A solid ground for white text. */
  danger: '#B91C1C',
  dangerFill: alpha('#EF4444', 0.14),
  dangerEdge: alpha('#FCA5A5', 0.45),

  edge: alpha(WHITE, 0.22),
  hairline: alpha(WHITE, 0.08),
  fill: alpha(WHITE, 0.08),
  goldEdge: alpha(GOLD, 0.2),
  goldEdgeStrong: alpha(GOLD, 0.35),
  goldTint: alpha(GOLD, 0.12),
  violetTint: alpha('#9D6FD4', 0.16),
  /** Behind words that match a search. */
  highlight: alpha(GOLD, 0.3),
  scrim: alpha(BLACK, 0.55),
  /** Over the backdrop on inner screens. */
  veil: alpha(GROUND, 0.6),
  /** Over whatever scrolls beneath the tab bar. */
  dock: alpha('#120A2E', 0.92),
  black: BLACK,
  white: WHITE,

  coffeeDark: '#3A1D0A',
  coffee: '#6B3A12',
  coffeeLight: '#B96A14',
  crema: '#E9B877',
  steam: alpha('#F5F0FF', 0.55),
} as const;

export type ColorName = keyof typeof colors;

/** Grounds for a man's initials, each dark enough for the main text colour. */
export const avatarColors = [
  '#1F6F6A',
  '#6B3FA0',
  '#9A4420',
  '#2B56A3',
  '#47662A',
  '#8F2F5B',
  '#7A5A14',
  '#1B6485',
  '#A03238',
  '#4A48B0',
  '#236B43',
  '#85358C',
] as const;

export const gradients = {
  gold: [colors.gold, colors.goldLight],
  goldStep: [alpha(GOLD, 0.34), alpha(GOLD, 0)],
  violetStep: [alpha('#9D6FD4', 0.34), alpha('#9D6FD4', 0)],
  toGround: [alpha(GROUND, 0), alpha(GROUND, 0.85), GROUND],
} as const;

export const shadows = {
  gold: `0 6px 18px ${alpha(GOLD, 0.3)}`,
  raised: `0 10px 30px ${alpha(BLACK, 0.45)}`,
} as const;
