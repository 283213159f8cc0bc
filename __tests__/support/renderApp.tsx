import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import { App } from '../../src/App';
import { createFakeServices } from './fakeServices';
import { createAccount, LISTING_OPTIONS } from './fixtures';

/** Answers the app's requests. A request without a handler gets a 404. */
export const mockApi = new AxiosMockAdapter(axios);

export const navigationRef = useNavigationContainerRef();

export const user = userEvent.setup({
  advanceTimers: jest.advanceTimersByTime,
});

beforeEach(async () => {
  // A fixed local time keeps labels such as "Today" independent of the date and the time zone.
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });
  mockApi.reset();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs the timers and promises that are due within `durationMs`. */
export function advanceTime(durationMs = 200) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app, signed in as `account`, or signed out when it is null. */
export async function renderApp({
  account = createAccount(),
  services: overrides = {},
} = {}) {
  const services = { ...createFakeServices(account && 'token'), ...overrides };
  const getSocket = () => services.createSocket.mock.results.at(-1)?.value;

  mockApi.onGet('/me').reply(200, account ?? createAccount());
  mockApi.onGet('/listing-options').reply(200, LISTING_OPTIONS);
  render(<App services={services} apiUrl="https://api.test" />);
  await advanceTime();
  await act(async () => getSocket()?.emitFrame('ready'));

  return {
    services,
    getSocket,
    emitFrame: (type, data) =>
      act(async () => getSocket().emitFrame(type, data)),
  };
}

export async function renderScreen(name, params?, options?) {
  const app = await renderApp(options);
  await act(async () =>
    navigationRef.dispatch(StackActions.push(name, params)),
  );
  await advanceTime();

  return app;
}

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

export function setOnline(isConnected: boolean) {
  const [listener] = NetInfo.addEventListener.mock.calls.at(-1);
  return act(async () => listener({ isConnected }));
}

/** The JSON bodies of the requests that the app sent to `url`. */
export function getRequestBodies(method, url) {
  return mockApi.history[method]
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data));
}
