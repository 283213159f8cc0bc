import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { createItem, createPage, createPhoto, createUser } from './fixtures';
import { mockApi, renderScreen } from './renderApp';

export function createShow(fields = {}) {
  return {
    id: '7',
    hostId: '2',
    host: createUser(),
    title: 'Sunday wardrobe clear-out',
    status: 'live',
    coverPhoto: createPhoto(),
    itemCount: 1,
    viewerCount: 128,
    scheduledAt: null,
    startedAt: '2027-01-10T19:00:00.000Z',
    playbackUrl: 'https://hls.test/live/7/index.m3u8',
    shareSlug: 'ab12',
    shareUrl: 'https://api.test/share/ab12',
    items: [createItem()],
    pinnedItemIds: ['10'],
    endedAt: null,
    endReason: null,
    isViewerExcluded: false,
    ...fields,
  };
}

export function createShowMessage(fields = {}) {
  return {
    id: '30',
    showId: '7',
    sender: createUser({ id: '3', username: 'tomas' }),
    text: 'Can we see the back?',
    createdAt: '2027-01-10T19:01:00.000Z',
    ...fields,
  };
}

export function mockShow(fields = {}, messages = []) {
  mockApi.onGet('/shows/7').reply(200, createShow(fields));
  mockApi.onGet('/shows/7/messages').reply(200, createPage(messages));
}

export function getLastProps(component) {
  return component.mock.lastCall[0];
}

/** Calls a callback prop of a fake component, as its device would. */
export function fireProp(component, propName, ...args) {
  return act(async () => getLastProps(component)[propName](...args));
}

export async function renderPlayingShow() {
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
