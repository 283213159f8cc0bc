import { expect, test } from '@jest/globals';
import { api } from '../../../src/shared/api/generatedApi';
import { createAccount } from '../../support/fixtures';
import { mockApi } from '../../support/renderApp';
import { createSignedInStore, switchUser } from '../../support/signedInStore';

function requestAccount(store) {
  return store.dispatch(api.endpoints.getAccount.initiate());
}

test("a late response for one user does not replace the next user's account", async () => {
  const { store } = await createSignedInStore();
  mockApi.onGet('/me').reply(() => {
    switchUser(store);
    return [200, createAccount()];
  });

  await requestAccount(store);

  expect(store.getState().account.id).toBe('7');
});

test('a revoked token signs the user out', async () => {
  const { store } = await createSignedInStore();
  mockApi
    .onGet('/me')
    .reply(401, { code: 'unauthenticated', message: 'Please sign in.' });

  await requestAccount(store);

  expect(store.getState().session.token).toBeNull();
});

test('a network error keeps the user signed in', async () => {
  const { store } = await createSignedInStore();
  mockApi.onGet('/me').networkError();

  await requestAccount(store);

  expect(store.getState().session.token).toBe('first-token');
});
