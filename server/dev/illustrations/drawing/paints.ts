/** The item's fabric, including its print or texture. */
export const FABRIC = 'url(#fabric)';
/** The item's `color`, without a print. */
export const BASE = 'url(#base)';
export const ACCENT = 'url(#accent)';
export const LINING = 'url(#lining)';
/** A dark tone of the item's `color`, which keeps shadows saturated instead of grey. */
export const SHADE = 'currentColor';
export const BRASS = 'url(#brass)';
export const STEEL = 'url(#steel)';
export const SHEEN = 'url(#sheen)';
export const IVORY = '#f6f1e7';
export const GOLD_THREAD = '#e2ae63';

function parseChannels(color: string): number[] {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
}

function formatChannels(channels: number[]): string {
  return `#${channels.map(channel => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Interpolates between two #rrggbb colours; a `ratio` of 0 returns `from`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const target = parseChannels(to);
  return formatChannels(
    parseChannels(from).map(
      (channel, index) => channel + ((target[index] ?? 0) - channel) * ratio,
    ),
  );
}

/** Squaring each channel darkens `color` and increases its saturation. */
export function getShadeColor(color: string): string {
  return formatChannels(
    parseChannels(color).map(channel => ((channel * channel) / 255) * 0.3 + 4),
  );
}

function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / colors.length}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="1" y2="1">${stops.join('')}</linearGradient>`;
}

export function definePaints(color: string, accentColor: string): string {
  return [
    defineGradient('base', [color]),
    defineGradient('accent', [accentColor]),
    defineGradient('lining', [mixColors(color, getShadeColor(color), 0.36)]),
    defineGradient('brass', ['#fbeab8', '#d8ae58', '#a87a2c', '#e6c57a']),
    defineGradient('steel', ['#ffffff', '#cdd1d6', '#8b929b', '#d5d9de']),
    `<radialGradient id="sheen">
      <stop stop-color="#fff"/>
      <stop offset=".5" stop-color="#fff" stop-opacity=".35"/>
      <stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>`,
  ].join('');
}
