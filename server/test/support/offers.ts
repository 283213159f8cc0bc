import { unwrapResponse } from '../../dev/apiClient.ts';
import { createChat } from './chats.ts';
import type { TestServer } from './testServer.ts';

/** A pending offer of £42 for an item of £48 in a medium parcel. */
export async function createOffer(server: TestServer) {
  const chat = await createChat(server, {
    priceMinor: 4800,
    parcelSize: 'medium',
  });
  const offer = await unwrapResponse(
    chat.buyer.post('/offers', { itemId: chat.item.id, amountMinor: 4200 }),
  );

  return { ...chat, offer };
}

export async function createAcceptedOffer(server: TestServer) {
  const fixture = await createOffer(server);
  await unwrapResponse(
    fixture.seller.post(`/offers/${fixture.offer.id}/accept`),
  );

  return fixture;
}
