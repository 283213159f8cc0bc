import type { ApiRequest } from './baseQuery';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Cursor = string | null;

interface PagedQueryDefinition<Arg> {
  query(args: { queryArg: Arg; pageParam: Cursor }): ApiRequest;
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam(lastPage: Page<unknown>): Cursor;
  };
}

/** The part of an infinite query that follows the API's `cursor` and `nextCursor`. */
export function definePagedQuery<Arg>(
  getRequest: (arg: Arg) => { url: string; params?: object },
): PagedQueryDefinition<Arg> {
  return {
    query({ queryArg, pageParam }) {
      const { url, params } = getRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
  };
}
