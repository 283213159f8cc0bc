import type { Context } from '../context.ts';
import { queryRows, type Sql, sql } from '../database/query.ts';

export type ReconciliationContext = Pick<
  Context,
  'pool' | 'clock' | 'providers'
>;

/** Compares each row of one table with what it should agree with. */
export interface Check<Row> {
  /** Names a row in the report, such as `order`. */
  subject: string;
  /** Selects the rows, each with a unique `id`. */
  query: Sql;
  findRowDifferences(
    row: Row,
    context: ReconciliationContext,
  ): string[] | Promise<string[]>;
}

const BATCH_SIZE = 500;

/** Describes each named value whose actual and expected values differ. */
export function compareValues(
  pairs: Record<string, [actual: unknown, expected: unknown]>,
): string[] {
  return Object.entries(pairs)
    .filter(([, [actual, expected]]) => actual !== expected)
    .map(
      ([name, [actual, expected]]) =>
        `${name} is ${actual}, expected ${expected}`,
    );
}

export async function runCheck<Row extends { id: string }>(
  context: ReconciliationContext,
  check: Check<Row>,
): Promise<string[]> {
  const differences: string[] = [];
  let afterId: string | undefined = '0';

  function selectRows(condition: Sql): Promise<Row[]> {
    return queryRows(
      context.pool,
      sql`SELECT * FROM (${check.query}) AS subjects WHERE ${condition} ORDER BY id LIMIT ${BATCH_SIZE}`,
    );
  }

  async function findConfirmedDifferences(row: Row): Promise<string[]> {
    if ((await check.findRowDifferences(row, context)).length === 0) {
      return [];
    }

    // A running server may have changed the row and the provider since the batch was read.
    const [currentRow = row] = await selectRows(sql`id = ${row.id}`);
    return check.findRowDifferences(currentRow, context);
  }

  while (afterId) {
    const rows: Row[] = await selectRows(sql`id > ${afterId}`);

    for (const row of rows) {
      for (const difference of await findConfirmedDifferences(row)) {
        differences.push(`${check.subject} ${row.id}: ${difference}`);
      }
    }

    afterId = rows.at(-1)?.id;
  }

  return differences;
}
