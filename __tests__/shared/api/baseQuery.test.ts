import { beforeEach, expect, jest, test } from '@jest/globals';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import { api } from '../../../src/shared/api/generatedApi';
import { signedIn, signedOut } from '../../../src/shared/redux/sessionSlice';
import { createStore } from '../../../src/shared/redux/store';
import { createFakeServices } from '../../support/fakeServices';
import { createAccount } from '../../support/fixtures';

const mockApi = new AxiosMockAdapter(axios);

jest.useFakeTimers();
beforeEach(() => mockApi.reset());

async function createSignedInStore() {
  const store = createStore({
    services: createFakeServices(null),
    apiUrl: 'https://api.test',
  });
  await jest.advanceTimersByTimeAsync(200);
  store.dispatch(signedIn({ token: 'first-token', user: createAccount() }));

  return store;
}

function requestAccount(store) {
  return store.dispatch(api.endpoints.getAccount.initiate());
}

test("a late response for one user does not replace the next user's account", async () => {
  const store = await createSignedInStore();
  mockApi.onGet('/me').reply(() => {
    store.dispatch(signedOut());
    store.dispatch(
      signedIn({ token: 'second-token', user: createAccount({ id: '7' }) }),
    );
    return [200, createAccount()];
  });

  await requestAccount(store);

  expect(store.getState().account.id).toBe('7');
});

test('a revoked token signs the user out', async () => {
  const store = await createSignedInStore();
  mockApi
    .onGet('/me')
    .reply(401, { code: 'unauthenticated', message: 'Please sign in.' });

  await requestAccount(store);

  expect(store.getState().session.token).toBeNull();
});

test('a network error keeps the user signed in', async () => {
  const store = await createSignedInStore();
  mockApi.onGet('/me').networkError();

  await requestAccount(store);

  expect(store.getState().session.token).toBe('first-token');
});
