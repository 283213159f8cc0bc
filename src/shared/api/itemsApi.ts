import { api, type Item } from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

export const { useSellerItemsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    sellerItems: build.infiniteQuery<Page<Item>, string, Cursor>({
      ...definePagedQuery((sellerId: string) => ({
        url: `/users/${sellerId}/items`,
      })),
      providesTags: ['Items'],
    }),
  }),
});
