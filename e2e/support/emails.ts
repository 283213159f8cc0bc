import { expect } from '@playwright/test';

/** Resolves with the latest six-digit code in the mail outbox, once there is one. */
export async function waitForCode(api) {
  const findCode = async () =>
    (await api.get('/dev/emails'))
      .map(({ subject }) => /^\d{6}\b/.exec(subject)?.[0])
      .findLast(Boolean);

  await expect.poll(findCode).toBeDefined();
  return findCode();
}
