import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount, createItem } from '../../../support/fixtures';
import {
  createCheckout,
  mockCheckoutData,
} from '../../../support/orderFixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';
import {
  createShowMessage,
  mockShow,
  renderPlayingShow,
} from '../../../support/shows';

test('the show is joined again on a new connection', async () => {
  const { getSocket, emitFrame } = await renderPlayingShow();
  getSocket().sentFrames = [];

  await emitFrame('ready');

  expect(getSocket().sentFrames).toContainEqual({
    type: 'show.join',
    data: { showId: '7' },
  });
});

test('a frame without items keeps the items on show', async () => {
  const { emitFrame } = await renderPlayingShow();

  await emitFrame('show.pinned', {
    showId: '7',
    pinnedItemIds: ['10'],
    itemIds: ['10'],
    changedItems: [],
  });
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
});

test("Sold replaces a sold item's Buy button", async () => {
  const { emitFrame } = await renderPlayingShow();

  await emitFrame('show.pinned', {
    showId: '7',
    itemIds: ['10'],
    changedItems: [createItem({ displayStatus: 'sold' })],
    pinnedItemIds: ['10'],
  });
  await advanceTime();

  expect(screen.getByText('Sold')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('a message that arrives twice is shown once', async () => {
  const { emitFrame } = await renderPlayingShow();

  await emitFrame('show.message', createShowMessage());
  await emitFrame('show.message', createShowMessage());
  await advanceTime();

  expect(screen.getAllByText('Can we see the back?')).toHaveLength(1);
});

test('a refused message stays in the field, under the reason', async () => {
  await renderPlayingShow();
  mockApi
    .onPost('/shows/7/messages')
    .reply(429, { code: 'rate_limited', message: 'Slow down a little.' });
  await user.paste(screen.getByLabelText('Say something'), 'Hello');

  await pressButton('Send');

  expect(screen.getByText('Slow down a little.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
});

test('a removed viewer is told so', async () => {
  const { emitFrame } = await renderPlayingShow();

  await emitFrame('show.viewer_removed', { showId: '7', userId: '1' });
  await advanceTime();

  expect(screen.getByText("You can't join this show")).toBeOnTheScreen();
});

function renderAsModerator(fields = {}) {
  mockShow(fields);
  return renderScreen(
    'Show',
    { showId: '7' },
    { account: createAccount({ role: 'moderator' }) },
  );
}

test('a moderator whom the host has blocked sees the video', async () => {
  const { services } = await renderAsModerator({ isViewerExcluded: true });

  expect(services.VideoPlayer).toHaveBeenCalled();
});

test('a moderator ends the show with a reason', async () => {
  await renderAsModerator();

  await pressButton('More');
  await pressButton('End show');
  await user.paste(screen.getByLabelText(/^Reason/), 'These are fakes.');
  await pressButton('End show now');

  expect(getRequestBodies('post', '/moderation/shows/7/end')).toEqual([
    { reason: 'These are fakes.' },
  ]);
});

test('a viewer is not offered End show', async () => {
  await renderPlayingShow();

  await pressButton('More');

  expect(screen.queryByRole('button', { name: 'End show' })).toBeNull();
});

test('the end of the show replaces the video', async () => {
  const { emitFrame } = await renderPlayingShow();
  mockShow({ status: 'ended', endReason: 'host' });

  await emitFrame('show.ended', { showId: '7' });
  await advanceTime();

  expect(screen.getByText('This show has ended')).toBeOnTheScreen();
});

test('a scheduled show mounts no player', async () => {
  mockShow({ status: 'scheduled', startedAt: null });

  const { services } = await renderScreen('Show', { showId: '7' });

  expect(screen.getByText("This show hasn't started yet")).toBeOnTheScreen();
  expect(services.VideoPlayer).not.toHaveBeenCalled();
});

test.each([
  ['Send in a message', 'sendLinkByMessage'],
  ['Share to another app', 'shareLink'],
])('"%s" passes the link to %s', async (label, method) => {
  const { services } = await renderPlayingShow();

  await pressButton('Share');
  await pressButton(label);

  expect(services.sharing[method]).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'https://api.test/share/ab12' }),
  );
});

test('a purchase is confirmed without leaving the show', async () => {
  mockCheckoutData();
  mockApi.onPost('/checkouts').reply(201, createCheckout());
  await renderPlayingShow();

  await pressButton('Buy Leaf print sundress');
  await pressButton('Pay £16.29');

  expect(
    screen.getByRole('button', { name: 'Keep watching' }),
  ).toBeOnTheScreen();
});

test('a second purchase starts a new checkout', async () => {
  mockCheckoutData();
  mockApi.onPost('/checkouts').reply(201, createCheckout());
  await renderPlayingShow();
  await pressButton('Buy Leaf print sundress');
  await pressButton('Pay £16.29');
  await pressButton('Keep watching');

  await pressButton('Buy Leaf print sundress');

  expect(screen.getByRole('button', { name: 'Pay £16.29' })).toBeOnTheScreen();
});
