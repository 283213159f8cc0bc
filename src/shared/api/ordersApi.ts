import {
  api,
  type CheckoutQuote,
  type ListOrdersApiArg,
  type Order,
} from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

export type OrderFilter = Pick<ListOrdersApiArg, 'role' | 'filter'>;

export const { useCheckoutQuoteQuery, useOrdersInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      // The route is a POST that changes nothing, so it is a query here.
      checkoutQuote: build.query<CheckoutQuote, string[]>({
        query: itemIds => ({
          url: '/checkout-quotes',
          method: 'POST',
          body: { itemIds },
        }),
        providesTags: ['Checkouts'],
        // A total from an earlier visit must never be offered.
        keepUnusedDataFor: 0,
      }),
      orders: build.infiniteQuery<Page<Order>, OrderFilter, Cursor>({
        ...definePagedQuery((params: OrderFilter) => ({
          url: '/orders',
          params,
        })),
        providesTags: ['Orders'],
      }),
    }),
  });
