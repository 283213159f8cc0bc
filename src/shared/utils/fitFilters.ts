import type { FitProfile, SearchFilters } from '../api/generatedApi';
import type { FitFilterKind } from '../redux/searchSlice';

/** Returns the search filters for one part of `profile`, without empty values. */
export function createFitFilters(
  { sizePreferences, referenceMeasurements }: FitProfile,
  kind: FitFilterKind,
): SearchFilters {
  if (kind === 'sizePreferences') {
    const { clothing, shoes } = sizePreferences;

    return {
      ...(clothing.length > 0 && { clothingSize: clothing }),
      ...(shoes.length > 0 && { shoeSize: shoes }),
    };
  }

  const { pitToPitMm } = referenceMeasurements.top ?? {};
  const { waistMm, insideLegMm } = referenceMeasurements.trousers ?? {};

  return {
    ...(pitToPitMm && { pitToPitMm }),
    ...(waistMm && { waistMm, insideLegMm }),
  };
}
