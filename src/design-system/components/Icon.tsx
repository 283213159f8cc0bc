import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useColors } from '../theme';
import type { ColorRole } from '../tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];

  return (
    <Glyph
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      aria-hidden
    />
  );
}
