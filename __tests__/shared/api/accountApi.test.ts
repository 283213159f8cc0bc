import { expect, test } from '@jest/globals';
import { deleteAccount } from '../../../src/shared/api/accountApi';
import { draftSaved } from '../../../src/shared/redux/draftsSlice';
import { signedOut } from '../../../src/shared/redux/sessionSlice';
import { EMPTY_LISTING_VALUES } from '../../../src/shared/utils/listingValues';
import { mockApi } from '../../support/renderApp';
import { createSignedInStore, switchUser } from '../../support/signedInStore';

function createDraft(userId) {
  const photos = [{ id: 'photo', fileName: `user-${userId}.jpg` }];
  return {
    id: `draft-${userId}`,
    userId,
    values: { ...EMPTY_LISTING_VALUES, photos },
  };
}

/** User 1 is signed in, and users 1 and 7 each have a draft. */
async function createStoreWithDrafts() {
  const { store, services } = await createSignedInStore();
  store.dispatch(draftSaved(createDraft('7')));
  store.dispatch(draftSaved(createDraft('1')));

  return { store, services };
}

const requestDeletion = store =>
  store.dispatch(deleteAccount('1', { password: 'correct horse' }));
const getDraftUserIds = store =>
  store.getState().drafts.map(draft => draft.userId);

test("a deletion removes only that user's drafts and their photos", async () => {
  const { store, services } = await createStoreWithDrafts();
  mockApi.onDelete('/me').reply(202);

  await requestDeletion(store);

  expect(getDraftUserIds(store)).toEqual(['7']);
  expect(services.photoStorage.deletePhoto.mock.calls).toEqual([
    ['user-1.jpg'],
  ]);
});

test('a deletion is confirmed when the socket closes before the response', async () => {
  const { store } = await createStoreWithDrafts();
  mockApi.onDelete('/me').reply(() => {
    store.dispatch(signedOut());
    return [202];
  });

  expect(await requestDeletion(store)).toBe(true);
});

test('a session revoked during a refused deletion keeps the drafts', async () => {
  const { store } = await createStoreWithDrafts();
  mockApi.onDelete('/me').reply(() => {
    store.dispatch(signedOut());
    return [403, { code: 'wrong_password', message: "That isn't right." }];
  });

  expect(await requestDeletion(store)).toBe(false);
  expect(getDraftUserIds(store)).toEqual(['1', '7']);
});

test('a network error keeps the user signed in', async () => {
  const { store } = await createStoreWithDrafts();
  mockApi.onDelete('/me').networkError();

  await expect(requestDeletion(store)).rejects.toThrow('Network Error');

  expect(store.getState().session.token).toBe('first-token');
});

test('a late response does not sign the next user out', async () => {
  const { store } = await createStoreWithDrafts();
  mockApi.onDelete('/me').reply(() => {
    switchUser(store);
    return [202];
  });

  await requestDeletion(store);

  expect(store.getState().session.token).toBe('second-token');
});
