import type { ColorRole } from '../tokens';

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'skeleton' },
  info: { foreground: 'link', background: 'tint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  hero: { foreground: 'onHero', background: 'heroFill' },
  photo: { foreground: 'onHero', background: 'scrim' },
  live: { foreground: 'onHero', background: 'live' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
