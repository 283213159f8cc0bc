import { DatabaseError, type PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

export { empty, join, raw, default as sql, type Sql } from 'sql-template-tag';

/** The pool or a transaction. */
export type Database = Pick<PoolClient, 'query'>;

interface Statement {
  text: string;
  values: unknown[];
  name?: string;
}

/** Names a hot statement of constant text, so each connection parses it once. */
export function prepareStatement(name: string, statement: Sql): Statement {
  return { name, text: statement.text, values: statement.values };
}

/**
 * For the id of a list's owner. Knowing that one owner has many rows, the planner
 * would look for them along an index of the whole table, where they can be last.
 */
export function hideIdFromPlanner(id: string): Sql {
  return sql`(SELECT ${id}::bigint)`;
}

const keysByColumnName = new Map<string, string>();

function toCamelCase(columnName: string): string {
  const key =
    keysByColumnName.get(columnName) ??
    columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

  keysByColumnName.set(columnName, key);
  return key;
}

/** Returns the rows with their column names in camelCase. */
export async function queryRows<Row>(
  database: Database,
  { name, text, values }: Statement,
): Promise<Row[]> {
  const result = await database.query({ name, text, values, rowMode: 'array' });
  const keys = result.fields.map(field => toCamelCase(field.name));
  // V8 turns an object into a slow hash table when many keys are added one by one.
  const emptyRow = Object.fromEntries(keys.map(key => [key, null]));

  return result.rows.map(columns => {
    const row: Record<string, unknown> = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = columns[index]));
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  database: Database,
  statement: Statement,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, statement);
  return row;
}

/** For statements that always return a row, such as an INSERT or an aggregate. */
export async function queryRow<Row>(
  database: Database,
  statement: Statement,
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement);

  if (row === undefined) {
    throw new Error(`statement returned no row: ${statement.text}`);
  }

  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  database: Database,
  { name, text, values }: Statement,
): Promise<number> {
  const result = await database.query({ name, text, values });
  return result.rowCount ?? 0;
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
