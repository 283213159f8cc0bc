import { api, type Item, type ListSellerItemsApiArg } from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

export type InventoryStatus = NonNullable<ListSellerItemsApiArg['status']>;

interface InventoryFilter {
  sellerId: string;
  status: InventoryStatus;
}

export const { useSellerItemsInfiniteQuery, useInventoryInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      sellerItems: build.infiniteQuery<Page<Item>, string, Cursor>({
        ...definePagedQuery((sellerId: string) => ({
          url: `/users/${sellerId}/items`,
        })),
        providesTags: ['Items'],
      }),
      inventory: build.infiniteQuery<Page<Item>, InventoryFilter, Cursor>({
        ...definePagedQuery(({ sellerId, status }: InventoryFilter) => ({
          url: `/users/${sellerId}/items`,
          params: { status },
        })),
        providesTags: ['Items'],
      }),
    }),
  });
