import { unwrapResponse } from '../../dev/apiClient.ts';
import { submitIdentityCheck } from './accounts.ts';
import { createAddress } from './addresses.ts';
import { createCard } from './cards.ts';
import { createMessage } from './chats.ts';
import { createItem } from './items.ts';
import { addTrackingEvent, createOrder, postLabel } from './orders.ts';
import { createPhotoUrl } from './photos.ts';
import { joinShow, startShow } from './shows.ts';
import type { TestServer } from './testServer.ts';
import { createModerator, createUser } from './users.ts';
import { postWithdrawal } from './wallets.ts';

const USERNAME = 'wren_q';
const NEW_EMAIL = 'wren.new+shop@example.org';
const HOME_ADDRESS = {
  fullName: 'Łucja Quillfeather',
  line1: '7 Zephyr Mews',
  city: 'Ulverston',
  postcode: 'LA12 7ZZ',
};

export const PERSONAL_VALUES = [
  USERNAME,
  NEW_EMAIL,
  ...Object.values(HOME_ADDRESS),
];

const PERSONAL_TEXT = `${USERNAME} is ${HOME_ADDRESS.fullName}, ${HOME_ADDRESS.line1}`;

async function setUpAccount({ server, user }) {
  const avatarUrl = await createPhotoUrl(user, 'avatar');
  await unwrapResponse(user.patch('/me', { avatarUrl, bio: PERSONAL_TEXT }));
  await unwrapResponse(
    user.put('/me/email', { email: NEW_EMAIL, password: user.password }),
  );
  await unwrapResponse(user.post('/me/email/codes'));
  await unwrapResponse(user.post('/dev/accounts/verify'));
  await submitIdentityCheck(server, user, 'passed');
  await unwrapResponse(user.post('/me/identity/refresh'));
  await unwrapResponse(
    user.put('/me/bundle-discounts', {
      discounts: [{ minItemCount: 2, percent: 10 }],
    }),
  );
  await unwrapResponse(
    user.put('/me/fit-profile', {
      sizePreferences: { clothing: ['M'], shoes: [] },
      referenceMeasurements: { top: { pitToPitMm: 480 }, trousers: null },
    }),
  );
  await unwrapResponse(
    user.put(`/users/${(await createUser(server)).id}/block`),
  );
}

async function browseAndChat({ server, user, partner }) {
  for (const [visitor, seller] of [
    [user, partner],
    [partner, user],
  ]) {
    const isOwnListing = seller === user;
    const item = await createItem(
      seller,
      isOwnListing
        ? { title: `Coat from ${USERNAME}`, description: PERSONAL_TEXT }
        : {},
    );
    const thread = await unwrapResponse(
      visitor.post('/threads', { itemId: item.id }),
    );

    await unwrapResponse(visitor.put(`/items/${item.id}/favourite`));
    await unwrapResponse(visitor.put(`/users/${seller.id}/follow`));
    await unwrapResponse(
      visitor.post('/saved-searches', { query: 'dress', filters: {} }),
    );
    await unwrapResponse(
      visitor.post('/offers', { itemId: item.id, amountMinor: 1100 }),
    );
    await createMessage(server, user, thread, {
      photoUrl: await createPhotoUrl(user, 'message'),
    });
    const message = await createMessage(server, user, thread, {
      text: `${PERSONAL_TEXT}, ${NEW_EMAIL}`,
    });
    await createMessage(server, partner, thread, {
      text: `Thanks, ${USERNAME}!`,
    });
    await unwrapResponse(
      partner.post('/reports', {
        targetType: 'message',
        targetId: message.id,
        reason: 'other',
        details: PERSONAL_TEXT,
      }),
    );
  }

  await unwrapResponse(
    user.post('/reports', {
      targetType: 'user',
      targetId: partner.id,
      reason: 'other',
      details: PERSONAL_TEXT,
    }),
  );
}

async function attendShows({ server, user, partner }) {
  const watchedShow = await startShow(partner);
  await joinShow(server, user, watchedShow.id);
  await unwrapResponse(
    user.post(`/shows/${watchedShow.id}/messages`, {
      text: `Hello from ${USERNAME}`,
    }),
  );
  await startShow(user, { title: `${USERNAME} clears out` });
}

/** Takes a delivered order through a claim to its reviews, with `user`'s details in every text. */
async function disputeAndReview(server, { order, buyer, seller }) {
  const path = `/orders/${order.id}`;
  const moderator = await createModerator(server);

  await unwrapResponse(
    buyer.post(`${path}/claims`, {
      reason: 'damaged',
      details: PERSONAL_TEXT,
      photos: [await createPhotoUrl(buyer, 'claim')],
    }),
  );
  await unwrapResponse(
    seller.post(`${path}/claim/response`, {
      text: PERSONAL_TEXT,
      photos: [await createPhotoUrl(seller, 'claim')],
    }),
  );
  await unwrapResponse(
    moderator.post(`${path}/claim/decision`, {
      outcome: 'release',
      reason: PERSONAL_TEXT,
    }),
  );

  for (const author of [buyer, seller]) {
    await unwrapResponse(
      author.post(`${path}/reviews`, {
        stars: 5,
        text: `Five stars, ${USERNAME}`,
      }),
    );
  }
}

async function buyAndSell({ server, user, partner }) {
  const buyer = {
    ...user,
    addressId: (await createAddress(user, HOME_ADDRESS)).id,
    cardId: (await createCard(user)).id,
  };
  await disputeAndReview(
    server,
    await createOrder(server, { status: 'delivered', buyer, seller: partner }),
  );

  const sale = await createOrder(server, {
    seller: user,
    buyer: partner,
    title: `Dress from ${USERNAME}`,
    description: PERSONAL_TEXT,
  });
  await unwrapResponse(postLabel(user, sale.order, HOME_ADDRESS));
  await addTrackingEvent(user, sale.order.id, 'delivered');
  await disputeAndReview(server, sale);
  await unwrapResponse(postWithdrawal(user, { amountMinor: 500 }));
}

/** A user who has used every feature with `partner`, and has no open order. */
export async function createActiveUser(server: TestServer) {
  const user = await createUser(server, USERNAME);
  const partner = await createUser(server);

  for (const runSteps of [
    setUpAccount,
    browseAndChat,
    attendShows,
    buyAndSell,
  ]) {
    await runSteps({ server, user, partner });
    await server.runJobs();
  }

  await unwrapResponse(user.patch('/me/inventory', { listingsPaused: true }));

  return { user, partner };
}
