import { setImmediate } from 'node:timers/promises';
import { type Database, queryRows, type Sql } from './query.ts';

type RowsByStatement = Map<string, Promise<unknown[]>>;

const waitingStatements = new WeakMap<Database, RowsByStatement>();

/**
 * Like `queryRows`, but equal calls in one turn of the event loop share a statement
 * and its rows. Nothing is cached: the statement always starts after the call.
 */
export function querySharedRows<Row>(
  database: Database,
  statement: Sql,
): Promise<Row[]> {
  const rowsByStatement: RowsByStatement =
    waitingStatements.get(database) ?? new Map();
  const key = JSON.stringify([statement.text, statement.values]);

  async function runStatement(): Promise<Row[]> {
    await setImmediate();
    rowsByStatement.delete(key);
    return queryRows(database, statement);
  }

  const rows = rowsByStatement.get(key) ?? runStatement();
  waitingStatements.set(database, rowsByStatement.set(key, rows));

  return rows as Promise<Row[]>;
}
