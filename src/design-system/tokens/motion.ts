export const MOTION = {
  pressedScale: 0.97,
  transitionMs: 220,
  spring: { damping: 22, stiffness: 240, mass: 0.9 },
} as const;
