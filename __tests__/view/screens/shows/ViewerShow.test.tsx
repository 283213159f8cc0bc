import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { createAccount, createItem } from '../../../support/fixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  setOnline,
  user,
} from '../../../support/renderApp';
import {
  createShowMessage,
  fireProp,
  getLastProps,
  mockShow,
} from '../../../support/shows';

async function renderPlayingShow() {
  const reload = jest.fn();
  const VideoPlayer = jest.fn(({ ref }) => {
    useImperativeHandle(ref, () => ({ reload }));
    return null;
  });
  mockShow();
  const app = await renderScreen(
    'Show',
    { showId: '7' },
    { services: { VideoPlayer } },
  );
  await fireProp(VideoPlayer, 'onProgress');

  return { ...app, VideoPlayer, reload };
}

test('the show is joined again on a new connection', async () => {
  const { getSocket, emitFrame } = await renderPlayingShow();
  getSocket().sentFrames = [];

  await emitFrame('ready');

  expect(getSocket().sentFrames).toContainEqual({
    type: 'show.join',
    data: { showId: '7' },
  });
});

test('a 3-second stall shows Reconnecting… and reloads the player', async () => {
  const { reload } = await renderPlayingShow();

  await advanceTime(3250);

  expect(screen.getByText('Reconnecting…')).toBeTruthy();
  expect(reload).toHaveBeenCalledTimes(1);
});

test('the player reloads as soon as the network returns', async () => {
  const { reload } = await renderPlayingShow();
  await setOnline(false);
  await advanceTime(10_000);

  await setOnline(true);

  expect(reload).toHaveBeenCalledTimes(1);
});

test('a failed player reloads on a socket frame while timers are stopped', async () => {
  const { VideoPlayer, reload, emitFrame } = await renderPlayingShow();
  await fireProp(VideoPlayer, 'onError');

  jest.setSystemTime(Date.now() + 3000);
  await emitFrame('show.viewers', { showId: '7', viewerCount: 5 });

  expect(reload).toHaveBeenCalledTimes(1);
});

test('picture-in-picture is enabled only while the show plays', async () => {
  const { VideoPlayer } = await renderPlayingShow();
  expect(getLastProps(VideoPlayer).isPictureInPictureEnabled).toBe(true);

  await fireProp(VideoPlayer, 'onError');

  expect(getLastProps(VideoPlayer).isPictureInPictureEnabled).toBe(false);
});

test('picture-in-picture is disabled during checkout', async () => {
  const { VideoPlayer } = await renderPlayingShow();

  await pressButton('Buy Leaf print sundress');

  expect(getLastProps(VideoPlayer).isPictureInPictureEnabled).toBe(false);
});

test('picture-in-picture hides the overlay', async () => {
  const { VideoPlayer } = await renderPlayingShow();

  await fireProp(VideoPlayer, 'onPictureInPictureChange', true);

  expect(screen.queryByRole('button', { name: 'Leave show' })).toBeNull();
});

test('a screen that opens during picture-in-picture leaves the player mounted', async () => {
  const { VideoPlayer } = await renderPlayingShow();
  await fireProp(VideoPlayer, 'onPictureInPictureChange', true);

  await act(async () => navigationRef.navigate('Help'));
  await advanceTime();

  expect(getLastProps(VideoPlayer).ref.current).not.toBeNull();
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

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeTruthy();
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

  expect(screen.getByText('Sold')).toBeTruthy();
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

  expect(screen.getByText('Slow down a little.')).toBeTruthy();
  expect(screen.getByDisplayValue('Hello')).toBeTruthy();
});

test('a removed viewer is told so', async () => {
  const { emitFrame } = await renderPlayingShow();

  await emitFrame('show.viewer_removed', { showId: '7', userId: '1' });
  await advanceTime();

  expect(screen.getByText("You can't join this show")).toBeTruthy();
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

  expect(screen.getByText('This show has ended')).toBeTruthy();
});

test('a scheduled show mounts no player', async () => {
  mockShow({ status: 'scheduled', startedAt: null });

  const { services } = await renderScreen('Show', { showId: '7' });

  expect(screen.getByText("This show hasn't started yet")).toBeTruthy();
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
