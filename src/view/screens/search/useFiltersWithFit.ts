import { useMemo } from 'react';
import { useFitFilter } from '../../../hooks/useFitFilter';
import type { SearchFilters } from '../../../shared/api/generatedApi';

/** Adds the active "My sizes" and "Fits like mine" filters to `filters`. */
export function useFiltersWithFit(filters: SearchFilters): SearchFilters {
  const sizeFilters = useFitFilter('sizePreferences').filters;
  const measurementFilters = useFitFilter('referenceMeasurements').filters;

  return useMemo(
    () => ({ ...filters, ...sizeFilters, ...measurementFilters }),
    [filters, sizeFilters, measurementFilters],
  );
}
