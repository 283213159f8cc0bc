/** Values for the `boxShadow` style. */
export const ELEVATION = {
  raised: '0 2px 6px rgba(15, 23, 42, 0.06)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.18)',
} as const;
