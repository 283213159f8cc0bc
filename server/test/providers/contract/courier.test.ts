import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { ADDRESS } from '../../support/addresses.ts';
import {
  createId,
  createMutation,
  useContractSubject,
} from './contractSubject.ts';

const POINTS_PER_INCH = 72;
const subject = useContractSubject();

async function createLabel(mutation = createMutation()) {
  const address = { ...ADDRESS, line2: null };
  const label = await subject.courier.createLabel({
    ...mutation,
    parcelSize: 'small',
    description: 'Leaf print sundress',
    sender: address,
    recipient: address,
  });

  return { ...label, reference: mutation.reference };
}

test('a label is a PDF of 4 × 6 inches', async () => {
  const { pdf } = await createLabel();

  const document = await getDocumentProxy(new Uint8Array(pdf));

  expect((await document.getPage(1)).view).toEqual([
    0,
    0,
    4 * POINTS_PER_INCH,
    6 * POINTS_PER_INCH,
  ]);
});

test('a repeated request returns the same label', async () => {
  const mutation = createMutation();

  const first = await createLabel(mutation);
  const second = await createLabel(mutation);

  expect(second.trackingNo).toBe(first.trackingNo);
});

test('a shipment lists its events oldest first', async () => {
  const { reference, trackingNo } = await createLabel();

  await subject.sandbox.addTrackingEvent(trackingNo, 'scanned');
  await subject.sandbox.addTrackingEvent(trackingNo, 'delivered');

  expect(await subject.courier.getShipment(reference)).toEqual({
    trackingNo,
    status: 'delivered',
    events: [
      { type: 'scanned', occurredAt: expect.any(Date) },
      { type: 'delivered', occurredAt: expect.any(Date) },
    ],
  });
});

test('an unused label can be voided twice', async () => {
  const mutation = createMutation((await createLabel()).reference);

  await subject.courier.voidLabel(mutation);

  expect((await subject.courier.voidLabel(mutation)).status).toBe('voided');
});

test('a scanned label is not voided', async () => {
  const { reference, trackingNo } = await createLabel();
  await subject.sandbox.addTrackingEvent(trackingNo, 'scanned');

  const shipment = await subject.courier.voidLabel(createMutation(reference));

  expect(shipment.status).toBe('scanned');
});

test('getShipment resolves with undefined for an unknown reference', async () => {
  expect(await subject.courier.getShipment(createId())).toBeUndefined();
});

test('voidLabel resolves with undefined for an unknown reference', async () => {
  expect(await subject.courier.voidLabel(createMutation())).toBeUndefined();
});

test('a redacted shipment can still be tracked', async () => {
  const { reference, trackingNo } = await createLabel();

  await subject.courier.redactShipment(reference);

  expect(await subject.courier.getShipment(reference)).toMatchObject({
    trackingNo,
  });
});

test('redactShipment resolves for an unknown reference', async () => {
  await expect(
    subject.courier.redactShipment(createId()),
  ).resolves.toBeUndefined();
});
