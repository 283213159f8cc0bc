import { expect, test } from 'vitest';
import { withTransaction } from '../../../src/database/transaction.ts';
import { createNotification } from '../../../src/modules/notifications/service.ts';
import { openSocket } from '../../support/sockets.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

function notifyUser(user, fields = {}) {
  return withTransaction(server.context.pool, transaction =>
    createNotification(server.context, transaction, {
      userId: user.id,
      type: 'order_paid',
      title: 'You made a sale',
      body: 'Post it by Friday.',
      path: '/orders/1',
      shouldEmail: false,
      ...fields,
    }),
  );
}

test("a notification reaches the user's socket on another process", async () => {
  const user = await createUser(server);
  const socket = await openSocket(await startSecondServer(server), user);

  await notifyUser(user);

  expect(await socket.waitForFrame('notification.new')).toMatchObject({
    path: '/orders/1',
  });
});

test('an emailed notification goes to the account address', async () => {
  const user = await createUser(server);

  await notifyUser(user, { shouldEmail: true });
  await server.runJobs();

  expect(server.context.mailer.outbox).toMatchObject([
    { to: user.email, subject: 'You made a sale' },
  ]);
});

test("an email's link leads to the notification's screen", async () => {
  await notifyUser(await createUser(server), { shouldEmail: true });
  await server.runJobs();
  const [url] = /http\S+/.exec(server.context.mailer.outbox[0].text);

  const { body } = await server.app.inject({ url });

  expect(body).toContain('href="rehang://orders/1"');
});

test("the link page refuses a path that is not one of the app's", async () => {
  const { status } = await server.guest.get('/open?path=//other.example');

  expect(status).toBe(400);
});

test('marking read leaves later notifications unread', async () => {
  const user = await createUser(server);
  await notifyUser(user);
  const [seen] = (await user.get('/notifications')).body.items;
  await notifyUser(user);

  await user.post('/notifications/read', { lastReadId: seen.id });

  expect((await user.get('/notifications/unread-count')).body).toEqual({
    unreadCount: 1,
  });
});

test("a user's list excludes other users' notifications", async () => {
  await notifyUser(await createUser(server));
  const otherUser = await createUser(server);

  expect((await otherUser.get('/notifications')).body.items).toEqual([]);
});
