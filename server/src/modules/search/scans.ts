import { type Sql, sql } from '../../database/query.ts';
import { MAX_PRICE_MINOR, MIN_PRICE_MINOR } from '../items/pricing.ts';
import {
  createPriceBandTerm,
  getPriceBand,
  quoteTerm,
} from '../items/searchTerms.ts';
import type { Category } from '../taxonomy/vocabulary.ts';
import { buildTermCondition } from './conditions.ts';
import type { SearchSort } from './schemas.ts';

// The planner misjudges correlated terms, and may then walk a whole index in
// sort order. Each query here has one possible plan, and returns at least `id, price_minor`.

export type ItemOrder = Exclude<SearchSort, 'relevance'>;

export interface Scan {
  /** The conditions that B-tree indexes serve. */
  condition: Sql;
  termQuery: string | null;
  /** Checked on each row read, and never looked up in an index. */
  category?: Category[];
  sort: ItemOrder;
  rowLimit: number;
}

export const ORDERS: Record<ItemOrder, Sql> = {
  newest: sql`items.id DESC`,
  price_asc: sql`items.price_minor, items.id`,
  price_desc: sql`items.price_minor DESC, items.id DESC`,
};

function buildCategoryFilter({ category }: Scan): Sql {
  return category?.length ? sql`category = ANY(${category})` : sql`true`;
}

/** Filters the first `windowSize` rows in sort order, until the page is full. */
export function buildWindowScan(scan: Scan, windowSize: number): Sql {
  const { condition, termQuery, sort, rowLimit } = scan;

  return sql`
    SELECT id, price_minor
    FROM (
      SELECT id, price_minor, category, search_terms FROM items
      WHERE ${condition}
      ORDER BY ${ORDERS[sort]}
      LIMIT ${windowSize}
    ) AS items
    WHERE ${buildTermCondition(termQuery)} AND ${buildCategoryFilter(scan)}
    ORDER BY ${ORDERS[sort]}
    LIMIT ${rowLimit}
  `;
}

function buildMatches(scan: Scan, termQuery: Sql): Sql {
  // OFFSET 0 hides the outer filter, order and limit from the planner.
  return sql`
    SELECT *
    FROM (
      SELECT id, seller_id, price_minor, category, search_terms FROM items
      WHERE ${scan.condition} AND search_terms @@ ${termQuery}
      OFFSET 0
    ) AS items
    WHERE ${buildCategoryFilter(scan)}
  `;
}

/** Reads every match from the term index, in no order. */
export function buildTermIndexScan(scan: Scan): Sql {
  // The subquery hides the terms, whose frequency could suggest a table scan.
  return buildMatches(scan, sql`(SELECT ${scan.termQuery}::tsquery)`);
}

/** Reads the term index one price band at a time, until the page is full. */
export function buildPriceBandScan(
  scan: Scan,
  { minPriceMinor = 0, maxPriceMinor = Infinity },
): Sql {
  const { termQuery, sort, rowLimit } = scan;
  const firstBand = getPriceBand(Math.max(minPriceMinor, MIN_PRICE_MINOR));
  const lastBand = getPriceBand(Math.min(maxPriceMinor, MAX_PRICE_MINOR));
  const termQueries = Array.from(
    { length: lastBand - firstBand + 1 },
    (_, index) =>
      `${termQuery} & ${quoteTerm(createPriceBandTerm(firstBand + index))}`,
  );

  // The join keeps each band's own order. Sorting again would read one band too many.
  return sql`
    SELECT id, price_minor
    FROM unnest(${sort === 'price_desc' ? termQueries.toReversed() : termQueries}::tsquery[])
        WITH ORDINALITY AS bands (term_query, ordinal),
      LATERAL (
        ${buildMatches(scan, sql`term_query`)}
        ORDER BY ${ORDERS[sort]}
        LIMIT ${rowLimit}
      ) AS items
    ORDER BY ordinal
    LIMIT ${rowLimit}
  `;
}
