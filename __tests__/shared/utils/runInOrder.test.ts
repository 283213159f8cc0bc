import { expect, jest, test } from '@jest/globals';
import { runInOrder } from '../../../src/shared/utils/runInOrder';

test('a task waits for the earlier one with its key', async () => {
  const events = [];

  await Promise.all([
    runInOrder('a', () => Promise.resolve().then(() => events.push('first'))),
    runInOrder('a', async () => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});

test('a failed task does not stop the next one', async () => {
  const results = await Promise.allSettled([
    runInOrder('a', () => Promise.reject(new Error('failed'))),
    runInOrder('a', async () => 'done'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});

test('a task with another key starts at once', () => {
  const task = jest.fn(async () => {});

  void runInOrder('pending', () => new Promise(() => {}));
  void runInOrder('other', task);

  expect(task).toHaveBeenCalled();
});
