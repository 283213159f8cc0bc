import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useColors } from '../theme';
import { type ColorRole, FONTS, TYPOGRAPHY } from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONTS;
  color?: ColorRole;
  align?: 'center' | 'right';
}

/** As in the platforms' own type scales, the largest styles grow the least. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.8,
};

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
    />
  );
}
