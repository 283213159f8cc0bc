import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

const PALETTES = [
  { background: '#FDE68A', foreground: '#78350F' },
  { background: '#DBEAFE', foreground: '#1E3A8A' },
  { background: '#D1FAE5', foreground: '#065F46' },
  { background: '#FCE7F3', foreground: '#9D174D' },
  { background: '#EDE9FE', foreground: '#5B21B6' },
] as const;

interface AvatarProps {
  name: string;
  imageUrl: string | null;
  size?: number;
}

/** Decorative: the name is always shown beside it. */
export function Avatar({
  name,
  imageUrl,
  size = 44,
}: AvatarProps): ReactElement {
  const nameHash = [...name].reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  const { background, foreground } =
    PALETTES[nameHash % PALETTES.length] ?? PALETTES[0];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: background,
        },
      ]}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{
          color: foreground,
          fontSize: size * 0.4,
          lineHeight: size * 0.52,
        }}
      >
        {name.charAt(0).toUpperCase()}
      </Text>
      {imageUrl !== null && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
