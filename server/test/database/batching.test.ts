import { expect, test, vi } from 'vitest';
import { createBatchedSelect } from '../../src/database/batching.ts';

const database = {};

function createSelect() {
  const selectRows = vi.fn(async (_, ids) =>
    ids.filter(id => id !== 'missing').map(id => ({ id })),
  );

  return { selectRows, select: createBatchedSelect(selectRows, row => row.id) };
}

test('concurrent calls share one statement', async () => {
  const { selectRows, select } = createSelect();

  await Promise.all(['1', '2', '1'].map(id => select(database, id)));

  expect(selectRows.mock.calls).toEqual([[database, ['1', '2']]]);
});

test('each call gets the row of its own key', async () => {
  const { select } = createSelect();

  const rows = await Promise.all(
    ['2', 'missing', '1'].map(id => select(database, id)),
  );

  expect(rows).toEqual([{ id: '2' }, undefined, { id: '1' }]);
});

test('a call never gets the result of a statement that has already started', async () => {
  const { selectRows, select } = createSelect();
  let laterRow;
  selectRows.mockImplementationOnce(async () => {
    laterRow = select(database, '1');
    return [{ id: '1', isStale: true }];
  });

  await select(database, '1');

  expect(await laterRow).toEqual({ id: '1' });
});

test('calls on different transactions share no statement', async () => {
  const { selectRows, select } = createSelect();

  await Promise.all([select({}, '1'), select({}, '1')]);

  expect(selectRows).toHaveBeenCalledTimes(2);
});

test('a failed statement does not fail the next batch', async () => {
  const { selectRows, select } = createSelect();
  selectRows.mockRejectedValueOnce(new Error('connection lost'));

  await expect(select(database, '1')).rejects.toThrow('connection lost');

  expect(await select(database, '1')).toEqual({ id: '1' });
});
