import { unwrapResponse } from '../../../dev/apiClient.ts';
import { completeIdentityCheck } from '../../../dev/identitySteps.ts';
import { flagForModerators } from '../../../src/modules/audit/moderatorFlags.ts';
import { getLatestCode } from '../../support/accounts.ts';
import { createAddress } from '../../support/addresses.ts';
import { createCard, TEST_CARDS } from '../../support/cards.ts';
import { createMessage } from '../../support/chats.ts';
import { addPaymentDetails, postCheckout } from '../../support/checkouts.ts';
import { createItem } from '../../support/items.ts';
import { createListingCase, suspendUser } from '../../support/moderation.ts';
import { createOrder } from '../../support/orders.ts';
import { createImage, createPhotoUrl } from '../../support/photos.ts';
import { createLiveShow, startShow } from '../../support/shows.ts';
import { createUser } from '../../support/users.ts';
import { getWallet } from '../../support/wallets.ts';

async function getFirstItem(user, path) {
  return (await unwrapResponse(user.get(path))).items[0];
}

function splitMediaUrl(url: string) {
  const { pathname, search } = new URL(url);
  const [directory, id, fileName] = pathname.split('/').slice(-3);

  return { directory, id, fileName, query: search.slice(1) };
}

/** Returns the factory of an order in `status`, in which the caller has `role`. */
function defineOrder(status, role?) {
  return async (server, caller) =>
    (await createOrder(server, { status, ...(role && { [role]: caller }) }))
      .order;
}

function defineSignedLink(path) {
  return async (_, caller) =>
    splitMediaUrl((await unwrapResponse(caller.post(path))).url);
}

/** A seller whose sale left addresses, a review, a listing and a live show behind. */
async function createTrader(server) {
  const { order, buyer, seller } = await createOrder(server, {
    status: 'completed',
  });
  await unwrapResponse(buyer.post(`/orders/${order.id}/reviews`, { stars: 5 }));
  const show = await startShow(seller);

  return {
    id: seller.id,
    itemId: order.itemId,
    showId: show.id,
    shareSlug: show.shareSlug,
  };
}

/** Each factory takes the server and the user who may make the request. */
export const RESOURCES = {
  caller: async (_, caller) => caller,
  member: server => createUser(server),
  trader: createTrader,
  device: (_, caller) => getFirstItem(caller, '/me/devices'),
  address: (_, caller) => createAddress(caller),
  card: (_, caller) => createCard(caller),
  cardSetup: (_, caller) => unwrapResponse(caller.post('/card-setups')),
  item: async server => createItem(await createUser(server)),
  ownItem: (_, caller) => createItem(caller),
  ownPhoto: async (_, caller) => ({ url: await createPhotoUrl(caller) }),
  savedSearch: (_, caller) =>
    unwrapResponse(
      caller.post('/saved-searches', { query: 'boots', filters: {} }),
    ),
  statement: defineSignedLink('/wallet/statement-links'),
  dataExport: defineSignedLink('/me/exports'),
  paidSale: defineOrder('paid', 'seller'),
  labelledSale: defineOrder('label_created', 'seller'),
  completedSale: defineOrder('completed', 'seller'),
  disputedSale: defineOrder('disputed', 'seller'),
  deliveredPurchase: defineOrder('delivered', 'buyer'),
  disputedPurchase: defineOrder('disputed', 'buyer'),
  completedPurchase: defineOrder('completed', 'buyer'),
  disputedOrder: defineOrder('disputed'),
  show: async server => (await createLiveShow(server)).show,
  reportCase: createListingCase,

  async upload() {
    const form = new FormData();
    form.append(
      'file',
      new Blob([await createImage().jpeg().toBuffer()]),
      'photo.jpg',
    );
    return { form };
  },

  async label(server, seller) {
    const { order } = await createOrder(server, {
      status: 'label_created',
      seller,
    });
    return splitMediaUrl(order.labelUrl);
  },

  async passwordReset(server, { email }) {
    await unwrapResponse(
      server.guest.post('/auth/password-reset/codes', { email }),
    );
    return { code: await getLatestCode(server, email) };
  },

  async emailVerification(server, caller) {
    await unwrapResponse(caller.post('/me/email/codes'));
    return { code: await getLatestCode(server, caller.email) };
  },

  async thread(server, seller) {
    const buyer = await createUser(server);
    const { id: itemId } = await createItem(seller);
    const thread = await unwrapResponse(buyer.post('/threads', { itemId }));

    return {
      id: thread.id,
      messageId: (await createMessage(server, buyer, thread)).id,
    };
  },

  async offer(server, seller) {
    const buyer = await createUser(server);
    const { id: itemId } = await createItem(seller);

    return unwrapResponse(buyer.post('/offers', { itemId, amountMinor: 1000 }));
  },

  async checkout(server, caller) {
    const buyer = await addPaymentDetails(caller, TEST_CARDS.challenged);
    const item = await createItem(await createUser(server));

    return unwrapResponse(postCheckout(buyer, [item]));
  },

  async wallet(server, seller) {
    await createOrder(server, { status: 'completed', seller });
    await unwrapResponse(seller.post('/dev/accounts/verify'));

    return getWallet(seller);
  },

  async ownShow(server, host) {
    const viewer = await createUser(server);
    const { id, items } = await startShow(host);
    const message = await unwrapResponse(
      viewer.post(`/shows/${id}/messages`, { text: 'Hello' }),
    );

    return {
      id,
      itemId: items[0].id,
      viewerId: viewer.id,
      messageId: message.id,
    };
  },

  async verification(server, moderator) {
    await completeIdentityCheck(await createUser(server), 'needs_review');
    return getFirstItem(moderator, '/moderation/verifications');
  },

  async flag(server, moderator) {
    const { id } = await createUser(server);
    await flagForModerators(
      server.context.pool,
      {
        type: 'balance_owed',
        subjectType: 'user',
        subjectId: id,
        description: 'Still owed.',
      },
      server.context.clock.now(),
    );

    return getFirstItem(moderator, '/moderation/flags');
  },

  async suspendedUser(server) {
    const user = await createUser(server);
    await suspendUser(server, user);

    return user;
  },
};
