import { expect, test } from 'vitest';
import { createMessage, sendOverSocket } from '../../support/chats.ts';
import { createOffer } from '../../support/offers.ts';
import { createPhotoUrl, downloadMedia } from '../../support/photos.ts';
import { openSocket } from '../../support/sockets.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

async function createChatWithThirdUser() {
  return {
    ...(await createOffer(server)),
    thirdUser: await createUser(server),
  };
}

test.each([
  ['get', '/threads/:thread'],
  ['get', '/threads/:thread/messages'],
  ['get', '/threads/:thread/offers'],
  ['put', '/threads/:thread/reservation'],
  ['post', '/offers/:offer/accept'],
  ['post', '/offers/:offer/decline'],
  ['post', '/offers/:offer/counter', { amountMinor: 4500 }],
])(
  '%s %s is a 404 for a third user',
  async (method, path, body = undefined) => {
    const { thread, offer, thirdUser } = await createChatWithThirdUser();
    const url = path.replace(':thread', thread.id).replace(':offer', offer.id);

    expect((await thirdUser[method](url, body)).status).toBe(404);
  },
);

test("a third user cannot list an item's threads", async () => {
  const { item, thirdUser } = await createChatWithThirdUser();

  expect(
    (await thirdUser.get(`/threads?itemId=${item.id}`)).body.items,
  ).toEqual([]);
});

test.each(['message.send', 'thread.read'])(
  "a third user's %s frame is refused",
  async type => {
    const { thread, thirdUser } = await createChatWithThirdUser();
    const socket = await openSocket(server, thirdUser);

    socket.sendFrame(type, {
      threadId: thread.id,
      clientMessageId: 'a',
      text: 'Hi',
    });

    expect(await socket.waitForFrame('error')).toMatchObject({
      code: 'not_found',
    });
  },
);

test("a third user's socket gets no event of the pair", async () => {
  const { seller, thread, offer, thirdUser } = await createChatWithThirdUser();
  const socket = await openSocket(server, thirdUser);
  const sellerSocket = await openSocket(server, seller);
  const frameTypes = [];
  socket.webSocket.on('message', text =>
    frameTypes.push(JSON.parse(text).type),
  );

  await seller.post(`/offers/${offer.id}/accept`);
  await sendOverSocket(sellerSocket, thread);
  sellerSocket.sendFrame('thread.read', { threadId: thread.id });
  await sellerSocket.waitForFrame('thread.read');
  socket.sendFrame('ping', {});
  await socket.waitForFrame('pong');

  expect(frameTypes).toEqual(['pong']);
});

test('a chat photo is not served without its signature', async () => {
  const { buyer, thread } = await createOffer(server);
  const photoUrl = await createPhotoUrl(buyer, 'message');
  const { photo } = await createMessage(server, buyer, thread, { photoUrl });
  const [unsignedUrl] = photo.detailUrl.split('?');

  expect((await downloadMedia(server, unsignedUrl)).status).toBe(404);
});
