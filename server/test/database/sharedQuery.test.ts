import { expect, test, vi } from 'vitest';
import { sql } from '../../src/database/query.ts';
import { querySharedRows } from '../../src/database/sharedQuery.ts';

/** Answers each statement with its first value. */
function createDatabase() {
  return {
    query: vi.fn(async ({ values }) => ({
      fields: [{ name: 'value' }],
      rows: [values],
    })),
  };
}

function selectValue(database, value) {
  return querySharedRows(database, sql`SELECT ${value} AS value`);
}

test('equal concurrent calls share one statement', async () => {
  const database = createDatabase();

  await Promise.all([selectValue(database, 1), selectValue(database, 1)]);

  expect(database.query).toHaveBeenCalledOnce();
});

test('calls with different values get their own rows', async () => {
  const database = createDatabase();

  const results = await Promise.all([
    selectValue(database, 1),
    selectValue(database, 2),
  ]);

  expect(results).toEqual([[{ value: 1 }], [{ value: 2 }]]);
});

test('a call never gets the rows of a statement that has already started', async () => {
  const database = createDatabase();
  let laterRows;
  database.query.mockImplementationOnce(async () => {
    laterRows = selectValue(database, 1);
    return { fields: [], rows: [] };
  });

  await selectValue(database, 1);

  expect(await laterRows).toEqual([{ value: 1 }]);
});
