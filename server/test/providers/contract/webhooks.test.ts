import { describe, expect, test } from 'vitest';
import { createId, useContractSubject } from './contractSubject.ts';

const subject = useContractSubject();

describe.each([
  ['payments', 'payment'],
  ['payouts', 'payout'],
  ['payouts', 'payout_account'],
  ['identity', 'verification'],
  ['courier', 'shipment'],
])('%s: a %s webhook', (providerName, hintSubject) => {
  const hint = { subject: hintSubject, reference: createId() };

  test('names our reference', async () => {
    const { rawBody, headers } = await subject.sandbox.createWebhook(hint);

    expect(subject[providerName].parseWebhook(rawBody, headers)).toEqual({
      status: 'verified',
      hint,
    });
  });

  test('with an altered body is refused', async () => {
    const { rawBody, headers } = await subject.sandbox.createWebhook(hint);
    const alteredBody = Buffer.concat([rawBody, Buffer.from(' ')]);

    expect(subject[providerName].parseWebhook(alteredBody, headers)).toEqual({
      status: 'invalid_signature',
    });
  });

  test('without a signature is refused', async () => {
    const { rawBody } = await subject.sandbox.createWebhook(hint);

    expect(subject[providerName].parseWebhook(rawBody, {})).toEqual({
      status: 'invalid_signature',
    });
  });
});
