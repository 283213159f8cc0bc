import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Icon } from '../components/Icon';
import { useColors } from '../theme';
import { HANGER_PATH } from './hangerPath';

const T_SHIRT_PATH =
  'M87 56q13 8 26 0l20 9q3 1.5 4 4.5l6 17.5-16 7-4-9v47q0 3-3 3H80q-3 0-3-3V85l-4 9-16-7 6-17.5q1-3 4-4.5z';
const SWING_TAG_PATH = 'M90 50h20l20 20v56q0 10-10 10H80q-10 0-10-10V70z';

interface RailIllustrationProps {
  icon?: LucideIcon;
  scale: number;
}

export function RailIllustration({
  icon,
  scale,
}: RailIllustrationProps): ReactElement {
  const colors = useColors();

  function renderHanger(x: number, color: string): ReactElement {
    return (
      <Path
        d={HANGER_PATH}
        transform={`translate(${x} 18) scale(2.5)`}
        stroke={color}
        strokeWidth={1.3}
      />
    );
  }

  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={160 * scale} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={78} fill={colors.tint} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M10 33h180" stroke={colors.borderStrong} strokeWidth={5} />
          {renderHanger(12, colors.textTertiary)}
          {renderHanger(128, colors.textTertiary)}
          {!icon && renderHanger(70, colors.link)}
          <Path d={icon ? SWING_TAG_PATH : T_SHIRT_PATH} fill={colors.accent} />
          {icon && <Circle cx={100} cy={62} r={4} fill={colors.tint} />}
          {icon && (
            <Path
              d="M100 62c-8-14-8-34 0-34s8 20 0 34"
              stroke={colors.link}
              strokeWidth={2}
            />
          )}
        </G>
      </Svg>
      {icon && (
        <View style={[styles.icon, { left: 84 * scale, top: 84 * scale }]}>
          <Icon icon={icon} size={32 * scale} color="heroStart" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute' },
});
