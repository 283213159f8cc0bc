import type { Context } from '../../context.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { toItem } from '../items/presenter.ts';
import type { Item } from '../items/schemas.ts';
import type { Facet } from '../items/searchTerms.ts';
import type { FeedSelection } from './conditions.ts';
import { createCriteria, formatAnyTerm, formatTermQuery } from './criteria.ts';
import {
  selectPersonalizedPage,
  selectPreferredTerms,
} from './personalizedQueries.ts';
import type { FeedQuery } from './feedSchemas.ts';
import { selectFollowingPage } from './followingQueries.ts';

function formatFacetQuery(terms: string[], facet: Facet): string | null {
  const facetTerms = terms.filter(term => term.startsWith(`${facet}:`));
  return facetTerms.length > 0 ? formatAnyTerm(facetTerms) : null;
}

function createFeedSelection(query: FeedQuery): FeedSelection {
  const { category, clothingSize, shoeSize } = query;
  const hasSizes = clothingSize !== undefined || shoeSize !== undefined;
  const filters = { category: category && [category], clothingSize, shoeSize };

  return {
    ...query,
    termQuery: hasSizes ? formatTermQuery(createCriteria(filters)) : null,
  };
}

export async function getPersonalizedFeed(
  context: Context,
  userId: string,
  query: FeedQuery,
): Promise<Page<Item>> {
  // The cursor pins the favourites, so that one added while scrolling reorders nothing.
  const [rank, id, maxFavouriteId] = query.cursor?.split('_') ?? [];
  const { terms, lastFavouriteId } = await selectPreferredTerms(
    context.pool,
    userId,
    maxFavouriteId,
  );
  const rows = await selectPersonalizedPage(
    context.pool,
    {
      brandQuery: formatFacetQuery(terms, 'brand'),
      itemTypeQuery: formatFacetQuery(terms, 'itemType'),
    },
    createFeedSelection(query),
    rank && id ? { rank, id } : undefined,
  );

  return createPage(
    rows,
    query,
    row => toItem(context, row),
    row => `${row.rank}_${row.id}_${lastFavouriteId}`,
  );
}

export async function getFollowingFeed(
  context: Context,
  userId: string,
  query: FeedQuery,
): Promise<Page<Item>> {
  const rows = await selectFollowingPage(
    context.pool,
    userId,
    createFeedSelection(query),
  );
  return createPage(rows, query, row => toItem(context, row));
}
