import { empty, type Sql, sql } from '../../database/query.ts';
import { quoteTerm } from '../items/searchTerms.ts';
import type { Category } from '../taxonomy/vocabulary.ts';
import { buildTermCondition } from './conditions.ts';
import { formatAnyTerm } from './criteria.ts';
import {
  createPriceBandTerms,
  isRarePriceRange,
  type PriceRange,
} from './priceRange.ts';
import type { SearchSort } from './schemas.ts';

// The planner misjudges correlated terms, and may then walk a whole index in
// sort order. Each query here has one possible plan, and returns at least `id, price_minor`.

export type ItemOrder = Exclude<SearchSort, 'relevance'>;

export interface Scan {
  /** The conditions that B-tree indexes serve, other than the price. */
  condition: Sql;
  priceCondition: Sql;
  /** Contains every price that passes `priceCondition`. */
  priceRange: PriceRange;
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
  const { condition, priceCondition, termQuery, sort, rowLimit } = scan;
  // Filling a window of the newest rows with rare prices would read much of the table.
  const isWindowOfAllPrices =
    sort === 'newest' &&
    termQuery !== null &&
    isRarePriceRange(scan.priceRange);

  return sql`
    SELECT id, price_minor
    FROM (
      SELECT id, price_minor, category, search_terms FROM items
      WHERE ${condition} ${isWindowOfAllPrices ? empty : sql`AND ${priceCondition}`}
      ORDER BY ${ORDERS[sort]}
      LIMIT ${windowSize}
    ) AS items
    WHERE ${priceCondition} AND ${buildTermCondition(termQuery)} AND ${buildCategoryFilter(scan)}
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
      WHERE ${scan.condition} AND ${scan.priceCondition} AND search_terms @@ ${termQuery}
      OFFSET 0
    ) AS items
    WHERE ${buildCategoryFilter(scan)}
  `;
}

/** Reads every match from the term index, in no order. */
export function buildTermIndexScan(scan: Scan): Sql {
  // A common range's posting lists take longer to read than the rows that they exclude.
  const termQuery = isRarePriceRange(scan.priceRange)
    ? `${scan.termQuery} & ${formatAnyTerm(createPriceBandTerms(scan.priceRange))}`
    : scan.termQuery;

  // The subquery hides the terms, whose frequency could suggest a table scan.
  return buildMatches(scan, sql`(SELECT ${termQuery}::tsquery)`);
}

/** Reads the term index one price band at a time, until the page is full. */
export function buildPriceBandScan(scan: Scan): Sql {
  const { termQuery, priceRange, sort, rowLimit } = scan;
  const termQueries = createPriceBandTerms(priceRange).map(
    bandTerm => `${termQuery} & ${quoteTerm(bandTerm)}`,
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
