import { beforeEach, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createPushService } from '../../../src/services/native/createPushService';
import type { PushSource } from '../../../src/services/PushService';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const notifeeMock = jest.mocked(notifee);
const message = {
  id: '1',
  title: 'Sold',
  body: 'Your dress has sold',
  path: '/orders/42',
};
const notification = { id: message.id, data: message };
const pressEvent = { type: EventType.PRESS, detail: { notification } };

function createRegisteredService() {
  const unsubscribe = jest.fn();
  const subscribe = jest.fn<PushSource['subscribe']>(() => unsubscribe);
  const push = createPushService();

  return {
    push,
    unsubscribe,
    unregister: push.register({ subscribe }),
    emitMessage: () => subscribe.mock.lastCall?.[0](message),
  };
}

async function startFromNotification() {
  const initial = Promise.resolve({
    notification,
    pressAction: { id: 'default' },
  });
  notifeeMock.getInitialNotification.mockReturnValue(initial);

  const push = createPushService();
  await initial;
  return push;
}

beforeEach(() => {
  AppState.currentState = 'active';
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

test('a message in the foreground goes to the onMessage listeners', () => {
  const { push, emitMessage } = createRegisteredService();
  const listener = jest.fn();
  push.onMessage(listener);

  emitMessage();

  expect(listener).toHaveBeenCalledWith(message);
});

test('a message in the background becomes a system notification instead', async () => {
  const { push, emitMessage } = createRegisteredService();
  const listener = jest.fn();
  push.onMessage(listener);
  AppState.currentState = 'background';

  emitMessage();

  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  expect(listener).not.toHaveBeenCalled();
});

test('a failure to display a notification is logged', async () => {
  const error = new Error('display failed');
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  notifeeMock.displayNotification.mockRejectedValueOnce(error);
  AppState.currentState = 'background';

  createRegisteredService().emitMessage();

  await waitFor(() => expect(logError).toHaveBeenCalledWith(error));
  logError.mockRestore();
});

test('a removed onMessage listener receives nothing', () => {
  const { push, emitMessage } = createRegisteredService();
  const listener = jest.fn();
  const removeListener = push.onMessage(listener);

  removeListener();
  emitMessage();

  expect(listener).not.toHaveBeenCalled();
});

test('unregistering unsubscribes from the source', () => {
  const { unregister, unsubscribe } = createRegisteredService();

  unregister();

  expect(unsubscribe).toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a tap reported by %s goes to the onOpen listeners',
  async method => {
    const listener = jest.fn();
    createPushService().onOpen(listener);

    await notifeeMock[method].mock.lastCall?.[0](pressEvent);

    expect(listener).toHaveBeenCalledWith(message);
  },
);

test('dismissing a notification opens nothing', () => {
  const listener = jest.fn();
  createPushService().onOpen(listener);

  notifeeMock.onForegroundEvent.mock.lastCall?.[0]({
    ...pressEvent,
    type: EventType.DISMISSED,
  });

  expect(listener).not.toHaveBeenCalled();
});

test('the tap that started the app goes to the first onOpen listener only', async () => {
  const push = await startFromNotification();
  const firstListener = jest.fn();
  const secondListener = jest.fn();

  push.onOpen(firstListener);
  push.onOpen(secondListener);

  expect(firstListener).toHaveBeenCalledWith(message);
  expect(secondListener).not.toHaveBeenCalled();
});

test('a tap reported twice on a cold start opens once', async () => {
  const push = await startFromNotification();
  const listener = jest.fn();
  push.onOpen(listener);

  await notifeeMock.onBackgroundEvent.mock.lastCall?.[0](pressEvent);

  expect(listener).toHaveBeenCalledTimes(1);
});
