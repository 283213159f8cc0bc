import { createContext, useContext } from 'react';
import type { Account } from '../shared/api/generatedApi';

export const AccountContext = createContext<Account | null>(null);

/** For signed-in screens, which unmount before the account is cleared. */
export function useAccount(): Account {
  const account = useContext(AccountContext);

  if (!account) {
    throw new Error('useAccount was called while signed out');
  }

  return account;
}
