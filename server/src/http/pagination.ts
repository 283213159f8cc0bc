import { type Static, type TSchema, type TUnsafe, Type } from 'typebox';
import { type Sql, sql } from '../database/query.ts';
import { createNullableSchema, IdSchema } from './schemas.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

const DEFAULT_PAGE_SIZE = 24;

/** For lists in id order, whose cursor is the id of the previous page's last row. */
export const PageQuerySchema = Type.Object({
  cursor: Type.Optional(IdSchema),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: 60 })),
});

export function createPageSchema<Schema extends TSchema>(
  itemSchema: Schema,
): TUnsafe<Page<Static<Schema>>> {
  return Type.Unsafe<Page<Static<Schema>>>(
    Type.Object({
      items: Type.Array(itemSchema),
      nextCursor: createNullableSchema(Type.String()),
    }),
  );
}

/** One row more than the page size, which tells `createPage` that a next page exists. */
export function getRowLimit({ limit = DEFAULT_PAGE_SIZE }: PageQuery): number {
  return limit + 1;
}

/** Ends a WHERE clause with the keyset condition, order and limit of a newest-first page. */
export function buildNewestFirstClause(idColumn: Sql, query: PageQuery): Sql {
  const cursorCondition = query.cursor
    ? sql`AND ${idColumn} < ${query.cursor}`
    : sql``;

  return sql`${cursorCondition} ORDER BY ${idColumn} DESC LIMIT ${getRowLimit(query)}`;
}

export function createPage<Row extends { id: string }, Item>(
  rows: Row[],
  { limit = DEFAULT_PAGE_SIZE }: PageQuery,
  toItem: (row: Row) => Item,
  getCursor: (row: Row) => string = row => row.id,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;

  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow ? getCursor(lastRow) : null,
  };
}
