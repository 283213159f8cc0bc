import { expect, test } from 'vitest';
import {
  createId,
  createMutation,
  useContractSubject,
} from './contractSubject.ts';

const subject = useContractSubject();

async function createAuthorizationRequest(behaviour = 'succeeding') {
  const setup = { ...createMutation(), userId: createId() };
  const { url } = await subject.payments.createCardSetup(setup);
  await subject.sandbox.enterCard(url, behaviour);
  const { card } = await subject.payments.getCardSetup(setup.reference);

  return {
    ...createMutation(),
    userId: setup.userId,
    cardToken: card.token,
    amountMinor: 1629,
  };
}

async function createPayment(behaviour) {
  const request = await createAuthorizationRequest(behaviour);
  return {
    ...(await subject.payments.authorizePayment(request)),
    reference: request.reference,
  };
}

async function createCapturedPayment() {
  const { reference } = await createPayment();
  await subject.payments.capturePayment(createMutation(reference));
  return reference;
}

test('a card set-up is pending until the user finishes its page', async () => {
  const setup = { ...createMutation(), userId: createId() };

  await subject.payments.createCardSetup(setup);

  expect(await subject.payments.getCardSetup(setup.reference)).toEqual({
    status: 'pending',
  });
});

test('an authorisation captures nothing', async () => {
  expect(await createPayment()).toMatchObject({
    status: 'authorized',
    amountMinor: 1629,
    capturedMinor: 0,
  });
});

test('a declined card resolves with the status declined', async () => {
  expect((await createPayment('declined')).status).toBe('declined');
});

test('a removed card is declined', async () => {
  const request = await createAuthorizationRequest();

  await subject.payments.removeCard(request.cardToken);

  expect((await subject.payments.authorizePayment(request)).status).toBe(
    'declined',
  );
});

test('removing a card twice resolves', async () => {
  const { cardToken } = await createAuthorizationRequest();

  await subject.payments.removeCard(cardToken);

  await expect(subject.payments.removeCard(cardToken)).resolves.toBeUndefined();
});

test('a repeated authorisation returns the same payment', async () => {
  const request = await createAuthorizationRequest();

  const first = await subject.payments.authorizePayment(request);
  const second = await subject.payments.authorizePayment(request);

  expect(second.id).toBe(first.id);
});

test.each([
  ['approved', 'authorized'],
  ['declined', 'declined'],
])('a challenge that is %s makes the payment %s', async (outcome, status) => {
  const { reference, actionUrl } = await createPayment('challenged');

  await subject.sandbox.completeChallenge(actionUrl, outcome);

  expect(await subject.payments.getPayment(reference)).toMatchObject({
    status,
    actionUrl: null,
  });
});

test('a challenge approved after cancellation authorises nothing', async () => {
  const { reference, actionUrl } = await createPayment('challenged');
  await subject.payments.cancelPayment(createMutation(reference));

  await subject.sandbox.completeChallenge(actionUrl, 'approved');

  expect((await subject.payments.getPayment(reference)).status).toBe(
    'cancelled',
  );
});

test('a repeated capture charges once', async () => {
  const capture = createMutation((await createPayment()).reference);

  await subject.payments.capturePayment(capture);

  expect(await subject.payments.capturePayment(capture)).toMatchObject({
    status: 'captured',
    capturedMinor: 1629,
  });
});

test('a cancelled payment is not captured', async () => {
  const { reference } = await createPayment();
  await subject.payments.cancelPayment(createMutation(reference));

  const payment = await subject.payments.capturePayment(
    createMutation(reference),
  );

  expect(payment).toMatchObject({ status: 'cancelled', capturedMinor: 0 });
});

test('a captured payment is not cancelled', async () => {
  const reference = await createCapturedPayment();

  const payment = await subject.payments.cancelPayment(
    createMutation(reference),
  );

  expect(payment.status).toBe('captured');
});

test('a repeated refund key refunds once', async () => {
  const refund = {
    ...createMutation(await createCapturedPayment()),
    amountMinor: 500,
  };

  await subject.payments.refundPayment(refund);
  const { status } = await subject.payments.refundPayment(refund);

  expect(status).toBe('succeeded');
  expect(
    (await subject.payments.getPayment(refund.reference)).refundedMinor,
  ).toBe(500);
});

test('a refund above the captured amount is refused', async () => {
  const refund = {
    ...createMutation(await createCapturedPayment()),
    amountMinor: 1630,
  };

  expect((await subject.payments.refundPayment(refund)).status).toBe('refused');
});

test('getPayment resolves with undefined for an unknown reference', async () => {
  expect(await subject.payments.getPayment(createId())).toBeUndefined();
});

test('cancelPayment resolves with undefined for an unknown reference', async () => {
  expect(
    await subject.payments.cancelPayment(createMutation()),
  ).toBeUndefined();
});
