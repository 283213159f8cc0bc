import { expect, test } from 'vitest';
import {
  createId,
  createMutation,
  useContractSubject,
} from './contractSubject.ts';

const subject = useContractSubject();

async function createVerification() {
  const request = { ...createMutation(), userId: createId() };
  return {
    ...request,
    ...(await subject.identity.createVerification(request)),
  };
}

test('a verification is pending until the user finishes its page', async () => {
  const { reference } = await createVerification();

  expect((await subject.identity.getVerification(reference)).status).toBe(
    'pending',
  );
});

test.each([
  ['passed', null],
  ['failed', expect.any(String)],
  ['needs_review', expect.any(String)],
])('the outcome %s is reported', async (status, reason) => {
  const { reference, url } = await createVerification();

  await subject.sandbox.completeVerification(url, status);

  expect(await subject.identity.getVerification(reference)).toEqual({
    status,
    reason,
  });
});

test('redacting a verification twice resolves', async () => {
  const { reference } = await createVerification();

  await subject.identity.redactVerification(reference);

  await expect(
    subject.identity.redactVerification(reference),
  ).resolves.toBeUndefined();
});

test('getVerification resolves with undefined for an unknown reference', async () => {
  expect(await subject.identity.getVerification(createId())).toBeUndefined();
});
