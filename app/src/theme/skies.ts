export interface Sky {
  zenith: string;
  middle: string;
  horizon: string;
  /** The wide glow, and the small bright heart of it. */
  glow: string;
  heart: string;
  /** Where the light stands in the 390-wide scene. */
  light: { x: number; y: number };
  starlight: number;
  /** Farthest first. */
  ridges: readonly [string, string, string];
}

/** Gold text keeps a contrast of 4.5 on every `glow`, and the main text colour on every `heart`. */
export const skies = {
  dawn: {
    zenith: '#0B0626',
    middle: '#1B0E45',
    horizon: '#3A1A62',
    glow: '#772F21',
    heart: '#B0500F',
    light: { x: 320, y: 222 },
    starlight: 0.6,
    ridges: ['#331C68', '#231250', '#140A35'],
  },
  day: {
    zenith: '#130C3E',
    middle: '#241C68',
    horizon: '#3D2C84',
    glow: '#5B386C',
    heart: '#8E574E',
    light: { x: 322, y: 196 },
    starlight: 0,
    ridges: ['#2F2070', '#221556', '#140B38'],
  },
  dusk: {
    zenith: '#0B0522',
    middle: '#240D44',
    horizon: '#471856',
    glow: '#7E2740',
    heart: '#BA4326',
    light: { x: 320, y: 230 },
    starlight: 0.45,
    ridges: ['#30165A', '#210F47', '#130830'],
  },
  night: {
    zenith: '#06031A',
    middle: '#0F0A34',
    horizon: '#1F1655',
    glow: '#33307F',
    heart: '#5A58B0',
    light: { x: 320, y: 226 },
    starlight: 1,
    ridges: ['#1C1450', '#150D3E', '#0E072B'],
  },
} as const satisfies Record<string, Sky>;

export function skyAt(hour: number): Sky {
  if (hour < 5 || hour >= 21) return skies.night;
  if (hour < 10) return skies.dawn;
  return hour < 17 ? skies.day : skies.dusk;
}
