import type { ReactElement } from 'react';
import { tokenStorage } from '../services/tokenStorage';
import { devApi, usePolledRoute } from './devApi';

/** As after a sign-out, these stay on the device. */
const DEVICE_STATE_PATTERN = /\.(drafts|preferences|listingOptions)$/;

interface Login {
  username: string;
  password: string;
  role: string;
}

function getLoginHint(logins: Login[] | undefined): string {
  if (!logins) {
    return 'The API is not answering.';
  }

  return logins[0]
    ? `Each has the password ${logins[0].password}.`
    : 'This database has no demo data. Create an account in the app.';
}

export function LoginSection({ onSwitch }: { onSwitch(): void }): ReactElement {
  const logins = usePolledRoute<Login[]>('/dev/logins');

  async function switchUser({ username, password }: Login): Promise<void> {
    const { data } = await devApi.post<{ token: string }>('/auth/login', {
      username,
      password,
    });

    Object.keys(localStorage)
      .filter(
        key =>
          key.startsWith('rehang.state.') && !DEVICE_STATE_PATTERN.test(key),
      )
      .forEach(key => localStorage.removeItem(key));
    await tokenStorage.setToken(data.token);
    onSwitch();
  }

  return (
    <section>
      <h2>Test logins</h2>
      <div className="buttons">
        {logins?.map(login => (
          <button key={login.username} onClick={() => switchUser(login)}>
            {login.username}
            {login.role === 'moderator' && ' (moderator)'}
          </button>
        ))}
      </div>
      <p>{getLoginHint(logins)}</p>
    </section>
  );
}
