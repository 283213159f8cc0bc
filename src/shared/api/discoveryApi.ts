import {
  api,
  type Category,
  type Item,
  type Review,
  type SavedSearch,
  type SearchFilters,
  type SearchItemsApiArg,
  type SearchPage,
  type User,
} from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

const FEED_URLS = {
  personalized: '/feeds/personalized',
  following: '/feeds/following',
  newest: '/items',
};

/** Invalidates the search results and their count without reloading the feeds. */
export const SEARCH_RESULTS_TAG = { type: 'Items', id: 'search' } as const;

export interface FeedSelection extends Pick<
  SearchFilters,
  'clothingSize' | 'shoeSize'
> {
  feed: keyof typeof FEED_URLS;
  category?: Category;
}

export const discoveryApi = api
  .enhanceEndpoints({
    endpoints: { countSearchResults: { providesTags: [SEARCH_RESULTS_TAG] } },
  })
  .injectEndpoints({
    endpoints: build => ({
      feedItems: build.infiniteQuery<Page<Item>, FeedSelection, Cursor>({
        ...definePagedQuery(({ feed, ...params }: FeedSelection) => ({
          url: FEED_URLS[feed],
          params,
        })),
        providesTags: (_result, _error, { feed }) =>
          feed === 'following' ? ['Items', 'Follows'] : ['Items'],
      }),
      searchResults: build.infiniteQuery<SearchPage, SearchItemsApiArg, Cursor>(
        {
          ...definePagedQuery((params: SearchItemsApiArg) => ({
            url: '/items',
            params,
          })),
          providesTags: [SEARCH_RESULTS_TAG],
        },
      ),
      favouriteItems: build.infiniteQuery<Page<Item>, undefined, Cursor>({
        ...definePagedQuery(() => ({ url: '/favourites' })),
        providesTags: ['Favourites', 'Items'],
      }),
      followedUsers: build.infiniteQuery<Page<User>, undefined, Cursor>({
        ...definePagedQuery(() => ({ url: '/follows' })),
        providesTags: ['Follows'],
      }),
      savedSearches: build.infiniteQuery<Page<SavedSearch>, undefined, Cursor>({
        ...definePagedQuery(() => ({ url: '/saved-searches' })),
        providesTags: ['SavedSearches'],
      }),
      userReviews: build.infiniteQuery<Page<Review>, string, Cursor>({
        ...definePagedQuery((userId: string) => ({
          url: `/users/${userId}/reviews`,
        })),
        providesTags: ['Reviews'],
      }),
    }),
  });

export const {
  useFavouriteItemsInfiniteQuery,
  useFeedItemsInfiniteQuery,
  useFollowedUsersInfiniteQuery,
  useSavedSearchesInfiniteQuery,
  useSearchResultsInfiniteQuery,
  useUserReviewsInfiniteQuery,
} = discoveryApi;
