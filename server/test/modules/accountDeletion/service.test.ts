import { describe, expect, test } from 'vitest';
import {
  postSignIn,
  requestDeletion,
  signInAgain,
} from '../../support/accounts.ts';
import { createOpenCheckout } from '../../support/checkouts.ts';
import { createItem } from '../../support/items.ts';
import { createOrder } from '../../support/orders.ts';
import { createLiveShow, getShow } from '../../support/shows.ts';
import { openSocket } from '../../support/sockets.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

describe('deleting an account', () => {
  test('the current password is required', async () => {
    const user = await createUser(server);

    expect((await requestDeletion(user, 'wrong')).body.code).toBe(
      'wrong_password',
    );
  });

  test('a device on another process is signed out and its socket closed', async () => {
    const user = await createUser(server);
    const otherDevice = await signInAgain(server, user);
    const socket = await openSocket(
      await startSecondServer(server),
      otherDevice,
    );

    await requestDeletion(user);

    expect(await socket.closeCode).toBe(4401);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  test('signing in is refused', async () => {
    const user = await createUser(server);

    await requestDeletion(user);

    expect((await postSignIn(server, user)).status).toBe(401);
  });

  test('the email and username can sign up again at once', async () => {
    const user = await createUser(server, 'sam_01');

    await requestDeletion(user);

    expect((await createUser(server, 'sam_01')).id).not.toBe(user.id);
  });

  test('listings disappear before any job runs', async () => {
    const seller = await createUser(server);
    await createItem(seller);

    await requestDeletion(seller);

    expect((await server.guest.get('/items')).body.items).toEqual([]);
  });

  test('a live show ends', async () => {
    const { host, show } = await createLiveShow(server);

    await requestDeletion(host);

    expect((await getShow(server, show.id)).status).toBe('ended');
  });

  test('a public page explains how', async () => {
    const { body } = await server.app.inject({ url: '/delete-account' });

    expect(body).toContain('then Settings, then Delete account');
  });
});

describe('blockers', () => {
  test.each(['paid', 'label_created', 'shipped', 'delivered', 'disputed'])(
    'an order in status %s blocks both parties',
    async status => {
      const { order, item, buyer, seller } = await createOrder(server, {
        status,
      });

      for (const [role, party] of Object.entries({ buyer, seller })) {
        expect(await requestDeletion(party)).toMatchObject({
          status: 409,
          body: {
            blockers: [
              { type: 'order', id: order.id, role, title: item.title },
            ],
          },
        });
      }
    },
  );

  test.each(['completed', 'cancelled', 'refunded'])(
    'an order in status %s blocks neither party',
    async status => {
      const { buyer, seller } = await createOrder(server, { status });

      expect((await requestDeletion(buyer)).status).toBe(202);
      expect((await requestDeletion(seller)).status).toBe(202);
    },
  );

  test('the preview lists a checkout in progress', async () => {
    const { checkout, item, buyer } = await createOpenCheckout(server);

    expect((await buyer.get('/me/deletion')).body.blockers).toMatchObject([
      { type: 'checkout', id: checkout.id, itemIds: [item.id] },
    ]);
  });
});
