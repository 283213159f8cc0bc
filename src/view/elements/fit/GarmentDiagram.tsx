import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { FONTS, useColors } from '../../../design-system';
import {
  type Garment,
  GARMENT_MEASUREMENTS,
  type MeasurementName,
} from '../../../shared/utils/measurements';

const OUTLINES: Record<Garment, { shape: string; seams: string }> = {
  top: {
    shape:
      'M46 14Q60 28 74 14L94 21L116 50L101 60L90 47V128Q60 132 30 128V47L19 60L4 50L26 21Z',
    seams:
      'M42 15.5Q60 35 78 15.5M26 21L30 47M94 21L90 47M30 122Q60 126 90 122',
  },
  trousers: {
    shape: 'M33 16H87Q93 40 93 60L96 134H71L60 58L49 134H24L27 60Q27 40 33 16Z',
    seams: 'M31 25H89M60 25V50M44 25Q42 37 29 38M76 25Q78 37 91 38',
  },
};

/** `labelPosition` is the letter's position along the line, from 0 to 1. */
const GUIDES: Record<
  MeasurementName,
  { x1: number; y1: number; x2: number; y2: number; labelPosition: number }
> = {
  pitToPitMm: { x1: 30, y1: 49, x2: 90, y2: 49, labelPosition: 0.36 },
  lengthMm: { x1: 75, y1: 15, x2: 75, y2: 129, labelPosition: 0.66 },
  waistMm: { x1: 33, y1: 16, x2: 87, y2: 16, labelPosition: 0.5 },
  insideLegMm: { x1: 60, y1: 58, x2: 71, y2: 134, labelPosition: 0.52 },
};

export const GUIDE_LETTERS: Record<MeasurementName, string> = {
  pitToPitMm: 'A',
  lengthMm: 'B',
  waistMm: 'C',
  insideLegMm: 'D',
};

function Guide({ name }: { name: MeasurementName }): ReactElement {
  const { primary, onPrimary } = useColors();
  const { labelPosition, ...line } = GUIDES[name];
  const x = line.x1 + (line.x2 - line.x1) * labelPosition;
  const y = line.y1 + (line.y2 - line.y1) * labelPosition;

  return (
    <G fill={primary}>
      <Line {...line} stroke={primary} strokeWidth={2} />
      <Circle cx={line.x1} cy={line.y1} r={3} />
      <Circle cx={line.x2} cy={line.y2} r={3} />
      <Circle cx={x} cy={y} r={10} />
      <Text
        x={x}
        y={y + 4.3}
        fill={onPrimary}
        fontFamily={FONTS.bold}
        fontSize={12}
        textAnchor="middle"
      >
        {GUIDE_LETTERS[name]}
      </Text>
    </G>
  );
}

/** Decorative: the fields' hints say the same in words. */
export function GarmentDiagram({
  garment,
}: {
  garment: Garment;
}): ReactElement {
  const { tint, textTertiary, borderStrong } = useColors();
  const { shape, seams } = OUTLINES[garment];

  return (
    <Svg aria-hidden width={120} height={144} viewBox="0 0 120 144">
      <Path
        d={shape}
        fill={tint}
        stroke={textTertiary}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={seams} fill="none" stroke={borderStrong} />
      {GARMENT_MEASUREMENTS[garment].map(name => (
        <Guide key={name} name={name} />
      ))}
    </Svg>
  );
}
