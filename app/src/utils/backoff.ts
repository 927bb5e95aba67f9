const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 50_000;

/** How long to wait after `failures` failures in a row. Jitter keeps phones from all returning at once. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
}
