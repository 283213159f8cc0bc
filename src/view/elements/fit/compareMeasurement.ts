import type {
  FitProfile,
  Measurements,
} from '../../../shared/api/generatedApi';
import {
  formatLength,
  formatLengthValue,
  type Garment,
  GARMENT_MEASUREMENTS,
  type LengthUnit,
  type MeasurementName,
} from '../../../shared/utils/measurements';

/** The search filter's tolerance. */
const TOLERANCE_MM = 20;

/** A larger difference in length means another kind of garment, such as a dress. */
const MAX_LENGTH_DIFFERENCE_MM = 250;

const COMPARATIVES: Record<MeasurementName, { more: string; less: string }> = {
  pitToPitMm: { more: 'wider', less: 'narrower' },
  lengthMm: { more: 'longer', less: 'shorter' },
  waistMm: { more: 'wider', less: 'narrower' },
  insideLegMm: { more: 'longer', less: 'shorter' },
};

export interface Comparison {
  text: string;
  isWithinTolerance: boolean;
}

/** As in search, a garment with a pit to pit counts as a top, and one with only a waist or leg as trousers. */
export function getGarment(measurements: Measurements): Garment {
  const { pitToPitMm, waistMm, insideLegMm } = measurements;
  return !pitToPitMm && (waistMm || insideLegMm) ? 'trousers' : 'top';
}

export function compareMeasurement(
  name: MeasurementName,
  measurements: Measurements,
  references: FitProfile['referenceMeasurements'],
  unit: LengthUnit,
): Comparison | undefined {
  const garment = GARMENT_MEASUREMENTS.top.includes(name) ? 'top' : 'trousers';
  const valueMm = measurements[name];
  const referenceMm = references[garment]?.[name];
  // A skirt's length says nothing about a top's.
  const isComparable =
    garment === 'trousers' || getGarment(measurements) === 'top';

  if (!valueMm || !referenceMm || !isComparable) {
    return undefined;
  }

  const differenceMm = Math.abs(valueMm - referenceMm);

  if (name === 'lengthMm' && differenceMm > MAX_LENGTH_DIFFERENCE_MM) {
    return undefined;
  }

  const comparative =
    COMPARATIVES[name][valueMm > referenceMm ? 'more' : 'less'];

  return {
    text:
      formatLengthValue(differenceMm, unit) === '0'
        ? `Same as your ${garment}`
        : `${formatLength(differenceMm, unit)} ${comparative} than your ${garment}`,
    isWithinTolerance: differenceMm <= TOLERANCE_MM,
  };
}
