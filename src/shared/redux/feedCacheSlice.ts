import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { discoveryApi } from '../api/discoveryApi';
import type { Item } from '../api/generatedApi';
import { showsApi } from '../api/showsApi';
import { signedOut } from './sessionSlice';

export const MAX_CACHED_ITEM_COUNT = 48;

/** What Home needs to paint its cards before any response arrives. */
interface FeedCacheState {
  items: Item[];
  /** Whether the user favourites an item, by its id. */
  favourites: Record<string, boolean>;
  /** Counts that the user's own taps changed after the items were fetched. */
  favouriteCounts: Record<string, number>;
  /** Items tapped since the ids were last requested, whose state the response may predate. */
  tappedItemIds: string[];
  /** Whether the last list of shows had any, so that Home reserves the banner's height. */
  hasShows: boolean;
}

const initialState: FeedCacheState = {
  items: [],
  favourites: {},
  favouriteCounts: {},
  tappedItemIds: [],
  hasShows: true,
};

function getFavouriteCount(state: FeedCacheState, item: Item): number {
  return state.favouriteCounts[item.id] ?? item.favouriteCount;
}

function getIsFavourite(state: FeedCacheState, item: Item): boolean {
  return state.favourites[item.id] ?? false;
}

function pickEntries<Value>(
  record: Record<string, Value>,
  keys: string[],
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => keys.includes(key)),
  );
}

export const feedCacheSlice = createSlice({
  name: 'feedCache',
  initialState,
  reducers: {
    favouriteChanged(
      state,
      action: PayloadAction<{ item: Item; isFavourite: boolean }>,
    ) {
      const { item, isFavourite } = action.payload;

      if (isFavourite !== getIsFavourite(state, item)) {
        const count = getFavouriteCount(state, item) + (isFavourite ? 1 : -1);
        state.favourites[item.id] = isFavourite;
        state.favouriteCounts[item.id] = Math.max(count, 0);
        state.tappedItemIds.push(item.id);
      }
    },
  },
  selectors: {
    selectFavouriteCount: getFavouriteCount,
    selectIsFavourite: getIsFavourite,
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(
        discoveryApi.endpoints.feedItems.matchFulfilled,
        (state, { payload, meta }) => {
          const { feed, category } = meta.arg.originalArgs;

          if (feed !== 'following' && !category) {
            state.items = payload.pages
              .flatMap(page => page.items)
              .slice(0, MAX_CACHED_ITEM_COUNT);
          }
        },
      )
      .addMatcher(
        showsApi.endpoints.showList.matchFulfilled,
        (state, { payload }) => {
          state.hasShows = payload.pages.some(page => page.items.length > 0);
        },
      )
      .addMatcher(
        discoveryApi.endpoints.listFavouriteIds.matchPending,
        state => {
          state.tappedItemIds = [];
        },
      )
      .addMatcher(
        discoveryApi.endpoints.listFavouriteIds.matchFulfilled,
        (state, { payload }) => {
          const { favourites, favouriteCounts, tappedItemIds } = state;

          state.favourites = {
            ...Object.fromEntries(payload.ids.map(id => [id, true])),
            ...pickEntries(favourites, tappedItemIds),
          };
          // The lists are refetched on the same events as the ids.
          state.favouriteCounts = pickEntries(favouriteCounts, tappedItemIds);
        },
      ),
});

export const { favouriteChanged } = feedCacheSlice.actions;
export const { selectFavouriteCount, selectIsFavourite } =
  feedCacheSlice.selectors;
