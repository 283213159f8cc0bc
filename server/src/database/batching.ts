import { setImmediate } from 'node:timers/promises';
import type { Database } from './query.ts';

interface Batch<Row> {
  keys: Set<string>;
  rowsByKey: Promise<Map<string, Row>>;
}

/**
 * Returns a look-up of one row, whose calls in one turn of the event loop share a
 * statement. Nothing is cached: the statement always starts after the call.
 */
export function createBatchedSelect<Row>(
  selectRows: (database: Database, keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (database: Database, key: string) => Promise<Row | undefined> {
  const openBatches = new WeakMap<Database, Batch<Row>>();

  async function runBatch(
    database: Database,
    keys: Set<string>,
  ): Promise<Map<string, Row>> {
    await setImmediate();
    openBatches.delete(database);

    const rows = await selectRows(database, [...keys]);
    return new Map(rows.map(row => [getKey(row), row]));
  }

  function openBatch(database: Database): Batch<Row> {
    const keys = new Set<string>();
    const batch = { keys, rowsByKey: runBatch(database, keys) };
    openBatches.set(database, batch);

    return batch;
  }

  return async (database, key) => {
    const batch = openBatches.get(database) ?? openBatch(database);
    batch.keys.add(key);

    return (await batch.rowsByKey).get(key);
  };
}
