import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { toItem } from '../items/presenter.ts';
import type { ItemRow } from '../items/queries.ts';
import type { Item } from '../items/schemas.ts';
import { type Facet, quoteTerm } from '../items/searchTerms.ts';
import { selectMatchingItems } from '../search/queries.ts';
import { type ItemTerms, selectItemTerms } from './queries.ts';

const MAX_ITEM_COUNT = 10;

/** Reads spare rows, since the item itself or its seller's items are filtered out. */
const CANDIDATE_RANGE = {
  sort: 'newest',
  rowLimit: 2 * MAX_ITEM_COUNT,
} as const;

/** Returns tsqueries from the closest match to the loosest. */
function buildSimilarityQueries(terms: string[]): string[] {
  const getTerms = (facet: Facet): string[] =>
    terms.filter(term => term.startsWith(`${facet}:`)).map(quoteTerm);
  const typeTerms = getTerms('itemType');
  const kindTerms = typeTerms.length > 0 ? typeTerms : getTerms('category');
  const departmentTerms = [...kindTerms, ...getTerms('department')];

  return [
    ...new Set([
      [...departmentTerms, ...getTerms('size')].join(' & '),
      departmentTerms.join(' & '),
      kindTerms.join(' & '),
      kindTerms.join(' | '),
    ]),
  ];
}

async function findSimilarItems(
  context: Context,
  { sellerId, terms }: ItemTerms,
): Promise<ItemRow[]> {
  const rowsById = new Map<string, ItemRow>();

  for (const termQuery of buildSimilarityQueries(terms)) {
    const rows = await selectMatchingItems(
      context.pool,
      { termQuery },
      CANDIDATE_RANGE,
    );
    rows
      .filter(row => row.sellerId !== sellerId)
      .forEach(row => rowsById.set(row.id, row));

    if (rowsById.size >= MAX_ITEM_COUNT) {
      break;
    }
  }

  return [...rowsById.values()];
}

export async function getRelatedItems(
  context: Context,
  itemId: string,
): Promise<{ sellerItems: Item[]; similarItems: Item[] }> {
  const item = await selectItemTerms(context.pool, itemId);

  if (!item) {
    throw createNotFoundError('item');
  }

  const sellerRows = await selectMatchingItems(
    context.pool,
    { termQuery: null, sellerId: item.sellerId },
    CANDIDATE_RANGE,
  );
  const toItems = (rows: ItemRow[]): Item[] =>
    rows.slice(0, MAX_ITEM_COUNT).map(row => toItem(context, row));

  return {
    sellerItems: toItems(sellerRows.filter(row => row.id !== itemId)),
    similarItems: toItems(await findSimilarItems(context, item)),
  };
}
