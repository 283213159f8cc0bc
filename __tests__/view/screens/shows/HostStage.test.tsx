import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { createFakeServices } from '../../../support/fakeServices';
import {
  advanceTime,
  mockApi,
  navigationRef,
  pressButton,
  setOnline,
  renderScreen,
} from '../../../support/renderApp';
import {
  createShow,
  createShowMessage,
  fireProp,
  getLastProps,
  mockShow,
} from '../../../support/shows';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const TARGET = { url: 'https://whip.test/ingest/7/whip', streamKey: 'key' };

function renderOwnShow(fields = {}, options = {}) {
  mockShow({ hostId: '1', ...fields }, [createShowMessage()]);
  mockApi.onGet('/shows/7/ingest').reply(200, TARGET);
  return renderScreen('Show', { showId: '7' }, options);
}

async function renderBroadcast() {
  const { services } = await renderOwnShow();
  await pressButton('Resume broadcast');
  await advanceTime();
  await fireProp(services.Broadcaster, 'onConnectionChange', true);

  return services.Broadcaster;
}

test('opening a live show sends no video until the host resumes it', async () => {
  const { services } = await renderOwnShow();

  expect(getLastProps(services.Broadcaster).target).toBeUndefined();
});

test('going live gives the broadcaster its target', async () => {
  const { services } = await renderOwnShow({ status: 'scheduled' });
  mockApi.onPost('/shows/7/start').reply(200, createShow());

  await pressButton('Go live now');
  await advanceTime();

  expect(getLastProps(services.Broadcaster).target).toEqual(TARGET);
});

test('the screen stays awake', async () => {
  await renderBroadcast();

  expect(useKeepAwake).toHaveBeenCalled();
});

test.each(['camera', 'microphone'])(
  'a denied %s is explained',
  async deniedName => {
    const { permissions } = createFakeServices('token');
    permissions.requestPermission.mockImplementation(async name =>
      name === deniedName ? 'denied' : 'granted',
    );

    await renderOwnShow({}, { services: { permissions } });

    expect(
      screen.getByText(`Rehang needs your ${deniedName}`),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Open Settings' }),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['Flip camera', { facingMode: 'environment' }],
  ['Mute', { isMuted: true }],
])('"%s" changes the capture', async (label, expectedProps) => {
  const Broadcaster = await renderBroadcast();

  await pressButton(label);

  expect(getLastProps(Broadcaster)).toMatchObject(expectedProps);
});

test('a failed flip returns to the open camera and keeps broadcasting', async () => {
  const Broadcaster = await renderBroadcast();
  await pressButton('Flip camera');

  await fireProp(Broadcaster, 'onFacingModeError', 'user');

  expect(getLastProps(Broadcaster)).toMatchObject({
    facingMode: 'user',
    target: TARGET,
  });
});

test('a scheduled show can be cancelled without the camera', async () => {
  const { permissions } = createFakeServices('token');
  permissions.requestPermission.mockResolvedValue('denied');
  await renderOwnShow(
    { status: 'scheduled', scheduledAt: '2027-01-11T19:00:00.000Z' },
    { services: { permissions } },
  );

  await pressButton('Cancel this show');

  expect(screen.getByText('Cancel this show?')).toBeOnTheScreen();
});

test('a lost connection shows Reconnecting…', async () => {
  const Broadcaster = await renderBroadcast();

  await fireProp(Broadcaster, 'onConnectionChange', false);

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('going back during a broadcast asks before ending it', async () => {
  await renderBroadcast();

  await act(async () => navigationRef.goBack());

  expect(screen.getByText('End your show?')).toBeOnTheScreen();
});

test('ending stops the video even when the request fails', async () => {
  const Broadcaster = await renderBroadcast();
  mockApi.onPost('/shows/7/end').networkError();

  await pressButton('End');
  await pressButton('End show');

  expect(getLastProps(Broadcaster).target).toBeUndefined();
});

test('offline, the host can still stop the video', async () => {
  const Broadcaster = await renderBroadcast();
  mockApi.onPost('/shows/7/end').networkError();
  await setOnline(false);

  await pressButton('End');
  await pressButton('End show');

  expect(getLastProps(Broadcaster).target).toBeUndefined();
});

test("the host removes a message's sender", async () => {
  await renderBroadcast();

  await pressButton(/Can we see the back/);
  await pressButton('Remove from show');
  await pressButton('Remove');

  expect(mockApi.history.delete).toMatchObject([{ url: '/shows/7/viewers/3' }]);
});

test.each([
  ['Pin', 'put', []],
  ['Unpin', 'delete', ['10']],
])(
  '%s sends a %s request for the item',
  async (label, method, pinnedItemIds) => {
    await renderOwnShow({ pinnedItemIds });

    await pressButton('Pin items');
    await pressButton(`${label} Leaf print sundress`);

    expect(mockApi.history[method]).toMatchObject([
      { url: '/shows/7/pins/10' },
    ]);
  },
);

test('an ended show has a summary of its sales', async () => {
  mockApi.onGet('/shows/7/summary').reply(200, {
    durationSeconds: 1800,
    totalViewerCount: 40,
    peakViewerCount: 25,
    messageCount: 90,
    soldItemCount: 2,
    salesMinor: 3000,
  });

  await renderOwnShow({ status: 'ended', endReason: 'host' });
  await advanceTime();

  expect(screen.getByText('£30.00')).toBeOnTheScreen();
});
