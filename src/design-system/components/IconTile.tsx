import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';
import { RADIUS } from '../tokens';
import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'info',
  size = 40,
}: IconTileProps): ReactElement {
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.thumbnail,
        backgroundColor: useColors()[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={foreground} />
    </View>
  );
}
