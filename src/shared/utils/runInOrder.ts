const lastTasksByKey = new Map<string, Promise<unknown>>();

/** Starts `task` once the earlier tasks with the same `key` have settled. */
export async function runInOrder<Result>(
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = lastTasksByKey.get(key)?.then(task, task) ?? task();
  lastTasksByKey.set(key, result);

  try {
    return await result;
  } finally {
    if (lastTasksByKey.get(key) === result) {
      lastTasksByKey.delete(key);
    }
  }
}
