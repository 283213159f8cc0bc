import { useForm } from 'react-hook-form';
import { type Submission, useSubmit } from '../../../hooks/useSubmit';
import { useServices } from '../../../services/ServicesContext';
import {
  useRefreshIdentityStateMutation,
  useStartVerificationMutation,
} from '../../../shared/api/generatedApi';

/** Opens the provider's page, and then asks the server for the result. */
export function useIdentityCheck(): Submission {
  const { hostedPages } = useServices();
  const [startVerification] = useStartVerificationMutation();
  const [refreshState] = useRefreshIdentityStateMutation();

  return useSubmit(useForm(), async () => {
    const { url } = await startVerification().unwrap();
    await hostedPages.openPage(url);
    await refreshState().unwrap();
  });
}
