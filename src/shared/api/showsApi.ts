import { api, type ShowPreview } from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

/** Invalidates the list alone, so that one show's start refetches no other show. */
export const SHOW_LIST_TAG = { type: 'Shows', id: 'list' } as const;

export const showsApi = api.injectEndpoints({
  endpoints: build => ({
    showList: build.infiniteQuery<Page<ShowPreview>, undefined, Cursor>({
      ...definePagedQuery(() => ({ url: '/shows' })),
      providesTags: [SHOW_LIST_TAG],
    }),
  }),
});

export const { useShowListInfiniteQuery } = showsApi;
