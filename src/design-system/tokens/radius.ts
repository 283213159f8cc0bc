export const RADIUS = {
  badge: 8,
  thumbnail: 12,
  control: 16,
  card: 20,
  hero: 24,
  sheet: 32,
  pill: 999,
} as const;
