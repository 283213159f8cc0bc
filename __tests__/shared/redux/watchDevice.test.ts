import { expect, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { setAppState } from '../../support/appState';
import { advanceTime, mockApi, renderApp } from '../../support/renderApp';

test('a return from the background reads the network state again', async () => {
  await renderApp();
  await setAppState('background');

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('a return from the background reloads the data on screen', async () => {
  await renderApp();
  await setAppState('background');
  mockApi.resetHistory();

  await setAppState('active');
  await advanceTime();

  expect(mockApi.history.get.map(({ url }) => url)).toContain(
    '/feeds/personalized',
  );
});

test('a return from the background checks that the socket is alive', async () => {
  const { getSocket } = await renderApp();
  await setAppState('background');
  getSocket().sentFrames = [];

  await setAppState('active');

  expect(getSocket().sentFrames).toEqual([{ type: 'ping', data: {} }]);
});
