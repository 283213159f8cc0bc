import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  navigationRef,
  pressButton,
  setOnline,
} from '../../../support/renderApp';
import {
  fireProp,
  getLastProps,
  renderPlayingShow,
} from '../../../support/shows';

test('a 3-second stall shows Reconnecting… and reloads the player', async () => {
  const { reload } = await renderPlayingShow();

  await advanceTime(3250);

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  expect(reload).toHaveBeenCalledTimes(1);
});

test('the player still reloads after a 60-second stall', async () => {
  const { reload } = await renderPlayingShow();
  await advanceTime(60_000);
  reload.mockClear();

  await advanceTime(10_000);

  expect(reload).toHaveBeenCalled();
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
