import { type Database, empty, queryRows, sql } from '../../database/query.ts';
import { ITEM_COLUMNS, type ItemRow } from '../items/queries.ts';
import type { RelevanceTiers } from './criteria.ts';
import { SCAN_WINDOW_SIZE, selectMatchingItems } from './queries.ts';
import { estimateScanSize } from './sampling.ts';
import { buildTermIndexScan, type Scan } from './scans.ts';
import {
  createScan,
  type ItemRange,
  type ItemSelection,
  type Keyset,
} from './selection.ts';

type RankedItemRow = ItemRow & { tier: number };

type TierRange = Omit<ItemRange, 'sort'>;

/** Reads the tiers in turn, each newest first, until the page is full. */
async function selectEachTier(
  database: Database,
  selection: ItemSelection,
  tiers: RelevanceTiers,
  { after, rowLimit }: TierRange,
): Promise<RankedItemRow[]> {
  const rankedRows: RankedItemRow[] = [];

  for (const [tier, termQuery] of tiers.entries()) {
    if (rankedRows.length < rowLimit && tier >= (after?.sortKey ?? 0)) {
      const rows = await selectMatchingItems(
        database,
        { ...selection, termQuery },
        {
          sort: 'newest',
          after: tier === after?.sortKey ? after : undefined,
          rowLimit: rowLimit - rankedRows.length,
        },
      );
      rankedRows.push(...rows.map(row => ({ ...row, tier })));
    }
  }

  return rankedRows;
}

/** Reads every match from the term index once, and sorts them by tier. */
function selectBothTiers(
  database: Database,
  scan: Scan,
  [firstTier]: RelevanceTiers,
  after: Keyset | undefined,
): Promise<RankedItemRow[]> {
  return queryRows(
    database,
    sql`
      WITH matches AS (
        SELECT id, CASE WHEN search_terms @@ ${firstTier}::tsquery THEN 0 ELSE 1 END AS tier
        FROM (${buildTermIndexScan(scan)}) AS items
      ), page AS (
        SELECT * FROM matches
        ${after ? sql`WHERE tier > ${after.sortKey} OR (tier = ${after.sortKey} AND id < ${after.id})` : empty}
        ORDER BY tier, id DESC
        LIMIT ${scan.rowLimit}
      )
      SELECT ${ITEM_COLUMNS}, tier
      FROM page JOIN items USING (id)
      ORDER BY tier, id DESC
    `,
  );
}

export async function selectItemsByRelevance(
  database: Database,
  selection: ItemSelection,
  tiers: RelevanceTiers,
  range: TierRange,
): Promise<RankedItemRow[]> {
  const scan = createScan(selection, {
    sort: 'newest',
    rowLimit: range.rowLimit,
  });

  return (await estimateScanSize(database, scan)) <= SCAN_WINDOW_SIZE
    ? selectEachTier(database, selection, tiers, range)
    : selectBothTiers(database, scan, tiers, range.after);
}
