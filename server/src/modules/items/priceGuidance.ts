import type { Context } from '../../context.ts';
import { type Database, queryRow, sql } from '../../database/query.ts';
import { createFacetTerm, quoteTerm } from './searchTerms.ts';

const MIN_SALE_COUNT = 5;
const MAX_SALE_COUNT = 200;

export interface PriceRange {
  lowMinor: number;
  highMinor: number;
  saleCount: number;
}

/** The interquartile range of the latest matching sales, widened to whole pounds. */
function selectSalePriceRange(
  database: Database,
  terms: string[],
): Promise<PriceRange> {
  return queryRow(
    database,
    sql`
      SELECT
        count(*)::integer AS sale_count,
        percentile_disc(0.25) WITHIN GROUP (ORDER BY price_minor) / 100 * 100 AS low_minor,
        (percentile_disc(0.75) WITHIN GROUP (ORDER BY price_minor) + 99) / 100 * 100 AS high_minor
      FROM checkout_items
      WHERE is_live AND item_id = ANY(ARRAY(
        SELECT id FROM items
        WHERE status = 'sold' AND search_terms @@ ${terms.map(quoteTerm).join(' & ')}::tsquery
        ORDER BY id DESC
        LIMIT ${MAX_SALE_COUNT}
      ))
    `,
  );
}

/** Prefers the sales of the same brand. Returns null with too few sales of `itemType`. */
export async function findPriceRange(
  context: Context,
  { itemType, brand }: { itemType: string; brand?: string },
): Promise<PriceRange | null> {
  const typeTerms = [createFacetTerm('itemType', itemType)];
  const termSets = brand
    ? [[...typeTerms, createFacetTerm('brand', brand)], typeTerms]
    : [typeTerms];

  for (const terms of termSets) {
    const range = await selectSalePriceRange(context.pool, terms);

    if (range.saleCount >= MIN_SALE_COUNT) {
      return range;
    }
  }

  return null;
}
