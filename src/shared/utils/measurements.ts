import type { Measurements } from '../api/generatedApi';
import { joinDetails } from './text';

export type LengthUnit = 'cm' | 'in';
export type MeasurementName = keyof Measurements;
export type Garment = 'top' | 'trousers';

export const MEASUREMENT_LABELS: Record<MeasurementName, string> = {
  pitToPitMm: 'Pit to pit',
  lengthMm: 'Length',
  waistMm: 'Waist',
  insideLegMm: 'Inside leg',
};

export const GARMENT_MEASUREMENTS: Record<Garment, MeasurementName[]> = {
  top: ['pitToPitMm', 'lengthMm'],
  trousers: ['waistMm', 'insideLegMm'],
};

export const MEASUREMENT_NAMES = Object.values(GARMENT_MEASUREMENTS).flat();

const UNIT_MM: Record<LengthUnit, number> = { cm: 10, in: 25.4 };
const MIN_LENGTH_MM = 50;
const MAX_LENGTH_MM = 2500;
const NO_BREAK_SPACE = '\u00a0';

const LENGTH_PATTERN = /^(\d+(?:[.,]\d+)?)\s*(\D*)$/;
/** A tape measure in inches is marked in fractions: "19 1/2". */
const FRACTION_PATTERN = /^(\d+) +([1-7])\/([248])(?!\d)/;
const FRACTION_CHARACTERS: Record<string, string> = {
  '¼': ' 1/4',
  '½': ' 1/2',
  '¾': ' 3/4',
};
const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['cm', /^(cms?|centimet(re|er)s?)\.?$/i],
  ['in', /^(ins?\.?|inch(es)?|["”“″]|['’]{2})$/i],
];

/** Both fields are absent for a blank text. */
export interface ParsedLength {
  valueMm?: number;
  error?: string;
}

/** The number alone, to one decimal place: "19.5". */
export function formatLengthValue(valueMm: number, unit: LengthUnit): string {
  return String(Number((valueMm / UNIT_MM[unit]).toFixed(1)));
}

export function formatLength(valueMm: number, unit: LengthUnit): string {
  return `${formatLengthValue(valueMm, unit)} ${unit}`;
}

function convertFractionToDecimal(text: string): string {
  return text
    .replace(/[¼½¾]/, character => FRACTION_CHARACTERS[character] ?? character)
    .replace(FRACTION_PATTERN, (_, integer, numerator, denominator) =>
      String(Number(integer) + Number(numerator) / Number(denominator)),
    );
}

/** A unit in `text` takes precedence over `defaultUnit`. */
export function parseLength(
  text: string,
  defaultUnit: LengthUnit,
): ParsedLength {
  if (text.trim() === '') {
    return {};
  }

  const [, digits, unitText] =
    LENGTH_PATTERN.exec(convertFractionToDecimal(text.trim())) ?? [];

  if (!digits) {
    return { error: 'Enter one number, like 48 or 19.5.' };
  }

  const unit = unitText
    ? UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0]
    : defaultUnit;

  if (!unit) {
    return { error: `We don't know “${unitText}”. Use cm or in.` };
  }

  const valueMm = Math.round(Number(digits.replace(',', '.')) * UNIT_MM[unit]);

  if (valueMm < MIN_LENGTH_MM) {
    return {
      error: `Too small. The least is ${formatLength(MIN_LENGTH_MM, unit)}.`,
    };
  }

  if (valueMm > MAX_LENGTH_MM) {
    return {
      error: `Too large. The most is ${formatLength(MAX_LENGTH_MM, unit)}.`,
    };
  }

  return { valueMm };
}

/** "Pit to pit 48 cm · Length 62 cm", which wraps only between measurements. */
export function formatMeasurements(
  measurements: Measurements | null,
  unit: LengthUnit,
): string {
  return joinDetails(
    MEASUREMENT_NAMES.map(name => {
      const valueMm = measurements?.[name];

      return (
        valueMm !== undefined &&
        `${MEASUREMENT_LABELS[name]} ${formatLength(valueMm, unit)}`.replace(
          / /g,
          NO_BREAK_SPACE,
        )
      );
    }),
  );
}
