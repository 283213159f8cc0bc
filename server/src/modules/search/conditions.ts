import { empty, type Sql, sql } from '../../database/query.ts';
import type { FeedQuery } from './feedSchemas.ts';

/**
 * Whether a row of `items` appears in feeds, search and alerts. It must imply
 * the predicate of the `items_active*` partial indexes.
 */
export const IS_LISTED = sql`items.status = 'active' AND NOT items.is_paused`;

// The operands below are values in a search, and columns of a saved search in
// alert matching. NULL means no constraint, which the planner folds away.

export function buildTermCondition(termQuery: Sql | string | null): Sql {
  return sql`(${termQuery}::tsquery IS NULL OR items.search_terms @@ ${termQuery}::tsquery)`;
}

export function buildPriceCondition(
  minPriceMinor: Sql | number | undefined,
  maxPriceMinor: Sql | number | undefined,
): Sql {
  // Without the last clause, the planner reads a whole index to find an inverted range empty.
  return sql`
    (${minPriceMinor}::integer IS NULL OR items.price_minor >= ${minPriceMinor})
    AND (${maxPriceMinor}::integer IS NULL OR items.price_minor <= ${maxPriceMinor})
    AND (${minPriceMinor}::integer > ${maxPriceMinor}::integer) IS NOT TRUE
  `;
}

export interface FeedSelection extends FeedQuery {
  termQuery: string | null;
}

export function buildFeedCondition({
  category,
  termQuery,
}: FeedSelection): Sql {
  return sql`
    ${IS_LISTED} AND ${buildTermCondition(termQuery)}
    ${category ? sql`AND items.category = ${category}` : empty}
  `;
}
