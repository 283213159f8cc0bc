import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const MAX_RECENT_SEARCH_COUNT = 6;

/** `interpretation` is "Describe it". */
export type SearchMode = 'keywords' | 'interpretation';

export interface SearchRequest {
  text: string;
  mode: SearchMode;
}

const initialState = {
  /** Newest first. */
  recentSearches: [] as SearchRequest[],
  isFeedPersonalized: true,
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
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {
  feedPersonalizationChanged,
  recentSearchesCleared,
  searchSubmitted,
} = searchSlice.actions;
