import { showToast } from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import {
  type OnboardingBody,
  useCreateOnboardingLinkMutation,
  useRefreshPayoutAccountMutation,
} from '../../../shared/api/generatedApi';

/** Returns a function that opens the provider's bank page, and then asks the server for the result. */
export function useBankOnboarding(): (body: OnboardingBody) => Promise<void> {
  const { hostedPages } = useServices();
  const [createLink] = useCreateOnboardingLinkMutation();
  const [refreshAccount] = useRefreshPayoutAccountMutation();

  return async onboardingBody => {
    const { url } = await createLink({ onboardingBody }).unwrap();
    await hostedPages.openPage(url);
    const { bankLast4 } = await refreshAccount().unwrap();

    showToast(
      bankLast4
        ? `Withdrawals go to the account ending ${bankLast4}`
        : 'No bank account was added',
    );
  };
}
