import { expect, test } from 'vitest';
import {
  createId,
  createMutation,
  useContractSubject,
} from './contractSubject.ts';

const subject = useContractSubject();

async function createOnboardedUserId() {
  const userId = createId();
  const { url } = await subject.payouts.createOnboardingLink(userId);
  await subject.sandbox.completeOnboarding(url);
  return userId;
}

async function createPayout() {
  const request = {
    ...createMutation(),
    userId: await createOnboardedUserId(),
    amountMinor: 1200,
  };
  await subject.payouts.createPayout(request);
  return request;
}

test('there is no account until onboarding is finished', async () => {
  const userId = createId();

  await subject.payouts.createOnboardingLink(userId);

  expect(await subject.payouts.getPayoutAccount(userId)).toBeUndefined();
});

test('an onboarded account shows only the last four digits', async () => {
  const userId = await createOnboardedUserId();

  expect(await subject.payouts.getPayoutAccount(userId)).toEqual({
    bankLast4: expect.stringMatching(/^\d{4}$/),
  });
});

test('a payout without an account resolves with the status failed', async () => {
  const payout = await subject.payouts.createPayout({
    ...createMutation(),
    userId: createId(),
    amountMinor: 1200,
  });

  expect(payout.status).toBe('failed');
});

test('a new payout is pending', async () => {
  const { reference } = await createPayout();

  expect(await subject.payouts.getPayout(reference)).toMatchObject({
    status: 'pending',
    amountMinor: 1200,
  });
});

test('repeating a paid payout starts no other', async () => {
  const request = await createPayout();
  await subject.sandbox.settlePayout(request.reference, 'paid');

  await subject.payouts.createPayout(request);

  expect((await subject.payouts.getPayout(request.reference)).status).toBe(
    'paid',
  );
});

test('a paid payout can be returned', async () => {
  const { reference } = await createPayout();

  await subject.sandbox.settlePayout(reference, 'paid');
  await subject.sandbox.settlePayout(reference, 'returned');

  expect((await subject.payouts.getPayout(reference)).status).toBe('returned');
});

test('getPayout resolves with undefined for an unknown reference', async () => {
  expect(await subject.payouts.getPayout(createId())).toBeUndefined();
});
