import { useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { getErrorMessage } from '../shared/api/apiError';
import {
  type Card,
  useCompleteCardSetupMutation,
  useStartCardSetupMutation,
} from '../shared/api/generatedApi';

interface CardAddition {
  /** Resolves with null when the user left the page, or when `error` was set. */
  addCard(): Promise<Card | null>;
  isAdding: boolean;
  error: string | undefined;
}

/** Opens the provider's card page, and then asks the server what was saved. */
export function useAddCard(): CardAddition {
  const { hostedPages } = useServices();
  const [startSetup] = useStartCardSetupMutation();
  const [completeSetup] = useCompleteCardSetupMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [error, setError] = useState<string>();

  async function addCard(): Promise<Card | null> {
    setIsAdding(true);
    setError(undefined);

    try {
      const { id, url } = await startSetup().unwrap();
      await hostedPages.openPage(url);
      return (await completeSetup({ id }).unwrap()).card;
    } catch (cause) {
      setError(getErrorMessage(cause));
      return null;
    } finally {
      setIsAdding(false);
    }
  }

  return { addCard, isAdding, error };
}
