import { useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { getErrorMessage } from '../../../shared/api/apiError';
import {
  useRefreshIdentityStateMutation,
  useStartVerificationMutation,
} from '../../../shared/api/generatedApi';

interface IdentityCheck {
  openCheck(): Promise<void>;
  isOpening: boolean;
  error: string | undefined;
}

/** Opens the provider's page, and then asks the server for the result. */
export function useIdentityCheck(): IdentityCheck {
  const { hostedPages } = useServices();
  const [startVerification] = useStartVerificationMutation();
  const [refreshState] = useRefreshIdentityStateMutation();
  const [isOpening, setIsOpening] = useState(false);
  const [error, setError] = useState<string>();

  async function openCheck(): Promise<void> {
    setIsOpening(true);
    setError(undefined);

    try {
      const { url } = await startVerification().unwrap();
      await hostedPages.openPage(url);
      await refreshState().unwrap();
    } catch (cause) {
      setError(getErrorMessage(cause));
    } finally {
      setIsOpening(false);
    }
  }

  return { openCheck, isOpening, error };
}
