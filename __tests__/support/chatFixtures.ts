import { createItem, createPage, createUser } from './fixtures';
import { mockApi, renderScreen } from './renderApp';

/** The message `id` of a thread whose ids count up from 1, sent by the other user. */
export function createMessage(id: number, fields = {}) {
  return {
    id: String(id),
    threadId: '7',
    previousId: id > 1 ? String(id - 1) : null,
    kind: 'user',
    senderId: '2',
    clientMessageId: `client-${id}`,
    text: `Message ${id}`,
    photo: null,
    photoUrl: null,
    offerId: null,
    orderId: null,
    hasPaymentWarning: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** A thread in which the signed-in user is the buyer. */
export function createThread(fields = {}) {
  return {
    id: '7',
    itemId: '10',
    buyerId: '1',
    sellerId: '2',
    item: createItem(),
    otherUser: createUser(),
    lastMessage: createMessage(1),
    lastMessageAt: new Date().toISOString(),
    unreadCount: 0,
    orderId: null,
    otherUserLastReadId: null,
    otherUserReadAt: null,
    isReservedForBuyer: false,
    readOnlyReason: null,
    availableActions: ['message', 'buy', 'offer'],
    ...fields,
  };
}

export function createOffer(fields = {}) {
  return {
    id: '30',
    threadId: '7',
    itemId: '10',
    buyerId: '1',
    sellerId: '2',
    authorId: '2',
    amountMinor: 1000,
    listPriceMinor: 1200,
    totalMinor: 1419,
    status: 'pending',
    availableActions: ['accept', 'decline', 'counter'],
    expiresAt: new Date(Date.now() + 23.5 * 3_600_000).toISOString(),
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** The server answers from `messages`, so a test can add to that array later. */
export function renderChat({
  thread = createThread(),
  messages = [createMessage(1)],
  offers = [],
} = {}) {
  mockApi.onGet('/threads/7').reply(200, thread);
  mockApi.onGet('/threads/7/offers').reply(200, offers);
  mockApi
    .onGet('/threads/7/messages')
    .reply(({ params }) => [
      200,
      createPage(
        params.afterId
          ? messages.filter(({ id }) => Number(id) > Number(params.afterId))
          : [...messages].reverse(),
      ),
    ]);

  return renderScreen('Chat', { threadId: '7' });
}

/** The data of each frame of `type` that the app sent on its current socket. */
export function getSentFrames(app, type: string) {
  return app
    .getSocket()
    .sentFrames.filter(frame => frame.type === type)
    .map(frame => frame.data);
}
