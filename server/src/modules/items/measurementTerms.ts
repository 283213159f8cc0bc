import type { Measurements } from './schemas.ts';

type MeasurementName = keyof Measurements;

const BAND_WIDTH_MM = 10;

/** Marks a measured garment whose inside leg is unknown or irrelevant. */
export const ANY_INSIDE_LEG_TERM = 'insideLegMm:any';

function getBandStart(valueMm: number): number {
  return valueMm - (valueMm % BAND_WIDTH_MM);
}

function createValueTerm(name: MeasurementName, valueMm: number): string {
  return `${name}:${valueMm}`;
}

function createBandTerm(name: MeasurementName, valueMm: number): string {
  return `${name}Band:${getBandStart(valueMm)}`;
}

function createTerms(name: MeasurementName, valueMm: number): string[] {
  return [createValueTerm(name, valueMm), createBandTerm(name, valueMm)];
}

/** A garment with a pit to pit is matched as a top, and any other as trousers. */
export function createMeasurementTerms(
  measurements: Measurements | null,
): string[] {
  const { pitToPitMm, waistMm, insideLegMm } = measurements ?? {};

  if (pitToPitMm) {
    return [...createTerms('pitToPitMm', pitToPitMm), ANY_INSIDE_LEG_TERM];
  }

  if (!waistMm) {
    return [];
  }

  return [
    ...createTerms('waistMm', waistMm),
    ...(insideLegMm
      ? createTerms('insideLegMm', insideLegMm)
      : [ANY_INSIDE_LEG_TERM]),
  ];
}

/** Covers an inclusive range exactly: whole bands, and single values at its ends. */
export function createRangeTerms(
  name: MeasurementName,
  minMm: number,
  maxMm: number,
): string[] {
  const terms = new Set<string>();

  for (let valueMm = minMm; valueMm <= maxMm; valueMm++) {
    const bandStart = getBandStart(valueMm);
    const isBandInRange =
      bandStart >= minMm && bandStart + BAND_WIDTH_MM - 1 <= maxMm;

    terms.add(
      isBandInRange
        ? createBandTerm(name, valueMm)
        : createValueTerm(name, valueMm),
    );
  }

  return [...terms];
}
