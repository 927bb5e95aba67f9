export const durations = { fast: 150, normal: 250, slow: 400 } as const;

export const springs = {
  press: { damping: 26, stiffness: 420, mass: 0.7 },
  glide: { damping: 22, stiffness: 230, mass: 0.9 },
  pop: { damping: 9, stiffness: 220, mass: 0.8 },
} as const;
