import { useState } from 'react';
import { api } from '../shared/api/generatedApi';
import { useAppDispatch } from '../shared/redux/hooks';
import { signedOut } from '../shared/redux/sessionSlice';

/** Signs out on this device even when the server cannot be told. */
export function useSignOut(): {
  signOut(): Promise<void>;
  isSigningOut: boolean;
} {
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function signOut(): Promise<void> {
    setIsSigningOut(true);
    await dispatch(api.endpoints.signOut.initiate());
    dispatch(signedOut());
  }

  return { signOut, isSigningOut };
}
