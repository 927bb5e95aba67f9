/** A tap this soon after another, and this near it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 400, radius: 24 } as const;
