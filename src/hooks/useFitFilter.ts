import { useMemo } from 'react';
import type { SearchFilters } from '../shared/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import {
  fitFilterChanged,
  type FitFilterKind,
} from '../shared/redux/searchSlice';
import { createFitFilters } from '../shared/utils/fitFilters';
import { hasFilters } from '../shared/utils/searchFilters';
import { useFitProfile } from './useFitProfile';

const NO_FILTERS: SearchFilters = {};

interface FitFilter {
  /** Whether the user has saved anything to filter by. */
  isConfigured: boolean;
  isActive: boolean;
  /** Empty unless the filter is active. */
  filters: SearchFilters;
  setEnabled(isEnabled: boolean): void;
}

/** Each kind has one switch, which every screen shares. */
export function useFitFilter(kind: FitFilterKind): FitFilter {
  const dispatch = useAppDispatch();
  const profile = useFitProfile();
  const isEnabled = useAppSelector(
    state => state.search.enabledFitFilters[kind],
  );
  const filters = useMemo(
    () => (profile ? createFitFilters(profile, kind) : NO_FILTERS),
    [profile, kind],
  );
  const isConfigured = hasFilters(filters);

  return {
    isConfigured,
    isActive: isEnabled && isConfigured,
    filters: isEnabled ? filters : NO_FILTERS,
    setEnabled: value => dispatch(fitFilterChanged({ kind, isEnabled: value })),
  };
}
