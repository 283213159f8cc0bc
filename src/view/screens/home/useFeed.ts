import { useMemo } from 'react';
import {
  type FeedSelection,
  useFeedItemsInfiniteQuery,
} from '../../../shared/api/discoveryApi';
import type { Item } from '../../../shared/api/generatedApi';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { PagedQuery } from '../../elements/PagedList';

/** Removing a favourite can move an item onto a page that is fetched later. */
function removeDuplicates(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/** The feed's query, with the persisted items in place of a first response. */
export function useFeed(selection: FeedSelection): PagedQuery<Item> {
  const { feed, category } = selection;
  const query = useFeedItemsInfiniteQuery(selection);
  const cachedItems = useAppSelector(state => state.feedCache.items);
  const pages = query.currentData?.pages;
  // The cache holds a small part of a category, which is only better than an error.
  const isCacheUsable = feed !== 'following' && (!category || query.isError);

  const currentData = useMemo(() => {
    const items =
      pages?.flatMap(page => page.items) ??
      cachedItems.filter(item => !category || item.category === category);

    return pages || (isCacheUsable && items.length > 0)
      ? { pages: [{ items: removeDuplicates(items), nextCursor: null }] }
      : undefined;
  }, [pages, cachedItems, category, isCacheUsable]);

  return { ...query, currentData };
}
