import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type FitProfile } from '../api/generatedApi';
import type { LengthUnit } from '../utils/measurements';
import { signedOut } from './sessionSlice';

const MAX_RECENT_SEARCH_COUNT = 6;

/** `interpretation` is "Describe it". */
export type SearchMode = 'keywords' | 'interpretation';

export interface SearchRequest {
  text: string;
  mode: SearchMode;
}

/** "My sizes" and "Fits like mine". */
export type FitFilterKind = keyof FitProfile;

const initialState = {
  /** Newest first. */
  recentSearches: [] as SearchRequest[],
  isFeedPersonalized: true,
  /** The server's latest copy, so that Home's first request is already filtered. */
  fitProfile: null as FitProfile | null,
  enabledFitFilters: { sizePreferences: false, referenceMeasurements: false },
  lengthUnit: 'cm' as LengthUnit,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchSubmitted(state, { payload }: PayloadAction<SearchRequest>) {
      const otherSearches = state.recentSearches.filter(
        ({ text }) => text.toLowerCase() !== payload.text.toLowerCase(),
      );

      state.recentSearches = [payload, ...otherSearches].slice(
        0,
        MAX_RECENT_SEARCH_COUNT,
      );
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
    feedPersonalizationChanged(state, action: PayloadAction<boolean>) {
      state.isFeedPersonalized = action.payload;
    },
    fitFilterChanged(
      state,
      { payload }: PayloadAction<{ kind: FitFilterKind; isEnabled: boolean }>,
    ) {
      state.enabledFitFilters[payload.kind] = payload.isEnabled;
    },
    lengthUnitSelected(state, action: PayloadAction<LengthUnit>) {
      state.lengthUnit = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(
        isAnyOf(
          api.endpoints.getFitProfile.matchFulfilled,
          api.endpoints.replaceFitProfile.matchFulfilled,
        ),
        (state, { payload }) => {
          state.fitProfile = payload;
        },
      ),
});

export const {
  feedPersonalizationChanged,
  fitFilterChanged,
  lengthUnitSelected,
  recentSearchesCleared,
  searchSubmitted,
} = searchSlice.actions;
