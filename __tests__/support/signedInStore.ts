import { signedIn, signedOut } from '../../src/shared/redux/sessionSlice';
import { createStore } from '../../src/shared/redux/store';
import { createFakeServices } from './fakeServices';
import { createAccount } from './fixtures';
import { advanceTime } from './renderApp';

/** A store without screens, in which user 1 holds `first-token`. */
export async function createSignedInStore() {
  const services = createFakeServices(null);
  const store = createStore({ services, apiUrl: 'https://api.test' });
  await advanceTime();
  store.dispatch(signedIn({ token: 'first-token', user: createAccount() }));

  return { store, services };
}

/** Signs user 1 out, and user 7 in with `second-token`. */
export function switchUser(store) {
  store.dispatch(signedOut());
  store.dispatch(
    signedIn({ token: 'second-token', user: createAccount({ id: '7' }) }),
  );
}
