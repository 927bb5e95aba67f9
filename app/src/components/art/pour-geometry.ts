// The shapes of the pour at any moment, in the units of `SCENE`. These run on the UI thread, where a function must be
// declared above the ones that call it.

export const SCENE = { width: 300, height: 216 } as const;
export const TABLE_Y = 210;

const CUP = { middle: 223, half: 36, rim: 140, floor: 202, corner: 26 } as const;
/** The coffee keeps this far inside the cup's line, which reads as the thickness of the glass. */
const GLASS = 4.5;
const BRIM = CUP.rim + 11;

/** Where the middle of the pot's base stands at rest. The pot is drawn around that point. */
export const POT_HOME = { x: 83, y: TABLE_Y } as const;
/** The hand on the grip: the pot turns about it. */
export const GRIP = { x: POT_HOME.x - 64, y: POT_HOME.y - 62 } as const;
const SPOUT = { x: POT_HOME.x + 96, y: POT_HOME.y - 86 } as const;

/** Parts of the hold: the pot is lifted, the stream falls, the cup fills. */
const FIRST_DROP = 0.2;
const LANDING = 0.3;

export interface Pose {
  x: number;
  y: number;
  /** Radians, clockwise. */
  tilt: number;
}

/** How far `value` has gone from `start` to `end`, between 0 and 1. */
export function progressIn(value: number, start: number, end: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

function eased(share: number): number {
  'worklet';
  return share * share * (3 - 2 * share);
}

function point(x: number, y: number): string {
  'worklet';
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** `poured` is the share of the hold that has passed, and `setDown` that of the pot's way back to the table. */
export function potPose(poured: number, setDown: number): Pose {
  'worklet';
  const emptied = progressIn(poured, LANDING, 1);
  // It rises before it tips, and rights itself before it sinks, so the spout never meets the cup.
  const lift = eased(progressIn(poured, 0, 0.24)) * (1 - eased(progressIn(setDown, 0.2, 1)));
  const tip = eased(progressIn(poured, 0.06, LANDING)) * (1 - eased(progressIn(setDown, 0, 0.7)));
  return {
    x: tip * (35 + 13 * emptied),
    y: -lift * (46 + 21 * emptied) - tip * 63,
    tilt: tip * (0.5 + 0.15 * emptied),
  };
}

function surfaceLevel(poured: number): number {
  'worklet';
  const bottom = CUP.floor - GLASS;
  return bottom - (bottom - BRIM) * progressIn(poured, LANDING, 1);
}

/** The stream between the spout and the coffee. As `cut` runs to 1, its tail leaves the spout and drops. */
export function streamPath(poured: number, cut: number): string {
  'worklet';
  const head = progressIn(poured, FIRST_DROP, LANDING);
  if (head <= cut) return 'M0 0';
  const { x, y, tilt } = potPose(poured, 0);
  const reachX = SPOUT.x - GRIP.x;
  const reachY = SPOUT.y - GRIP.y;
  const fromX = GRIP.x + x + reachX * Math.cos(tilt) - reachY * Math.sin(tilt);
  const fromY = GRIP.y + y + reachX * Math.sin(tilt) + reachY * Math.cos(tilt);
  const fall = surfaceLevel(poured) + 1 - fromY;
  let down = '';
  let up = '';
  for (let step = 0; step <= 14; step++) {
    const time = cut + ((head - cut) * step) / 14;
    const alongX = fromX + 11 * time * (2 - time);
    const alongY = fromY + fall * time * (0.25 + 0.75 * time);
    const taper = (step === 0 && cut > 0) || (step === 14 && head < 1) ? 0.3 : 1;
    const half = taper * (2.3 - 0.8 * time + 0.35 * time * Math.sin(time * 11 - poured * 46));
    down += `${step ? 'L' : 'M'}${point(alongX - half, alongY)}`;
    up = `L${point(alongX + half, alongY - half * (1 - time))}${up}`;
  }
  return `${down}${up}Z`;
}

/** Half the width of the coffee at a height, which narrows in the cup's round bottom. */
function halfWidthAt(y: number): number {
  'worklet';
  const radius = CUP.corner - GLASS;
  const into = Math.min(radius, Math.max(0, y - (CUP.floor - CUP.corner)));
  return CUP.half - CUP.corner + Math.sqrt(radius * radius - into * into);
}

/** The top of the coffee, left to right. It rocks while the stream runs, and stills as `calm` runs to 1. */
export function surfacePath(poured: number, calm: number): string {
  'worklet';
  if (poured <= LANDING) return 'M0 0';
  const level = surfaceLevel(poured);
  const half = halfWidthAt(level);
  const swell = 2.6 * progressIn(poured, LANDING, 0.5) * (1 - 0.8 * calm);
  const phase = poured * 24 + calm * 9;
  let path = '';
  for (let step = 0; step <= 16; step++) {
    const across = step / 8 - 1;
    const wave = Math.sin(across * 5 + phase) * (1 - across ** 4) + 0.35 * Math.sin(across * 9 - phase * 1.4);
    path += `${step ? 'L' : 'M'}${point(CUP.middle + across * half, level + swell * wave)}`;
  }
  return path;
}

export function coffeePath(poured: number, calm: number): string {
  'worklet';
  if (poured <= LANDING) return 'M0 0';
  const level = surfaceLevel(poured);
  const radius = CUP.corner - GLASS;
  const bend = Math.max(level, CUP.floor - CUP.corner);
  const side = halfWidthAt(bend);
  const flat = CUP.half - CUP.corner;
  const bottom = CUP.floor - GLASS;
  const arc = `A${radius} ${radius} 0 0 1 `;
  return (
    `${surfacePath(poured, calm)}L${point(CUP.middle + side, bend)}${arc}${point(CUP.middle + flat, bottom)}` +
    `L${point(CUP.middle - flat, bottom)}${arc}${point(CUP.middle - side, bend)}Z`
  );
}

/** Three ribbons of steam, which grow as `risen` runs to 1 and curl upward as `drift` grows. */
export function steamPath(risen: number, drift: number): string {
  'worklet';
  if (risen <= 0) return 'M0 0';
  let path = '';
  for (let ribbon = -1; ribbon <= 1; ribbon++) {
    const height = risen * (ribbon ? 36 : 48);
    let left = '';
    let right = '';
    for (let step = 0; step <= 14; step++) {
      const share = step / 14;
      const curl = Math.sin((share * height) / 6 - drift + ribbon * 0.6) * (2 + 3 * share);
      const x = CUP.middle + ribbon * 17 + curl;
      const y = CUP.rim - 7 - share * height;
      const half = 1.7 * Math.sin(share * Math.PI);
      left += `${step ? 'L' : 'M'}${point(x - half, y)}`;
      right = `L${point(x + half, y)}${right}`;
    }
    path += `${left}${right}Z`;
  }
  return path;
}
