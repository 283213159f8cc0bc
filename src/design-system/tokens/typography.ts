import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android picks a font by file name. */
export const FONTS = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  semibold: 'DMSans-SemiBold',
  bold: 'DMSans-Bold',
} as const;

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONTS.bold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: FONTS.bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  counter: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
