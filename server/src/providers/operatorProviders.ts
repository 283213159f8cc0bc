import { pathToFileURL } from 'node:url';
import { ApiError } from '../http/errors.ts';
import type { CourierProvider } from './CourierProvider.ts';
import type { IdentityProvider } from './IdentityProvider.ts';
import type { PaymentProvider } from './PaymentProvider.ts';
import type { PayoutProvider } from './PayoutProvider.ts';

/** The adapters that the operator supplies. Rehang ships none. */
export interface OperatorProviders {
  payments?: PaymentProvider;
  payouts?: PayoutProvider;
  identity?: IdentityProvider;
  courier?: CourierProvider;
}

export type ProviderName = keyof OperatorProviders;

const FEATURE_NAMES: Record<ProviderName, string> = {
  payments: 'Card payments',
  payouts: 'Withdrawals',
  identity: 'Identity checks',
  courier: 'Postage labels',
};

/** Throws 503 `provider_not_configured` when the operator supplied no such adapter. */
export function getProvider<Name extends ProviderName>(
  context: { providers: OperatorProviders },
  name: Name,
): NonNullable<OperatorProviders[Name]> {
  const provider = context.providers[name];

  if (!provider) {
    const message = `${FEATURE_NAMES[name]} aren't available on Rehang yet.`;
    throw new ApiError(503, 'provider_not_configured', message);
  }

  return provider;
}

/** `modulePath` names a module whose default export is an `OperatorProviders`. */
export async function loadOperatorProviders(
  modulePath: string | undefined,
): Promise<OperatorProviders> {
  if (!modulePath) {
    return {};
  }

  const module = (await import(pathToFileURL(modulePath).href)) as {
    default: OperatorProviders;
  };

  return module.default;
}
