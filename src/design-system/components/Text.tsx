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
      maxFontSizeMultiplier={2}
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
