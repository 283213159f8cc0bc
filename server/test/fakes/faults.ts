import type { CourierProvider } from '../../src/providers/CourierProvider.ts';
import type { IdentityProvider } from '../../src/providers/IdentityProvider.ts';
import type { PaymentProvider } from '../../src/providers/PaymentProvider.ts';
import type { PayoutProvider } from '../../src/providers/PayoutProvider.ts';

type ProviderMethod = keyof (PaymentProvider &
  PayoutProvider &
  IdentityProvider &
  CourierProvider);

/**
 * A timeout rejects before or after the call takes effect. `refusal` applies to
 * authorizePayment, capturePayment, refundPayment, createPayout and createLabel.
 */
export type Fault = 'timeout_before' | 'timeout_after' | 'refusal';

export interface FaultScript {
  /** Applies `fault` to the next `callCount` calls of `method`, after the faults already scripted. */
  scriptFault(method: ProviderMethod, fault: Fault, callCount?: number): void;
  clearFaults(): void;
  runCall<Result>(
    method: ProviderMethod,
    operation: (isRefused: boolean) => Promise<Result>,
  ): Promise<Result>;
}

export function createFaultScript(): FaultScript {
  let entries: { method: ProviderMethod; fault: Fault; callCount: number }[] =
    [];

  function takeFault(method: ProviderMethod): Fault | undefined {
    const entry = entries.find(
      candidate => candidate.method === method && candidate.callCount > 0,
    );

    if (entry) {
      entry.callCount -= 1;
    }

    return entry?.fault;
  }

  return {
    scriptFault(method, fault, callCount = 1) {
      entries.push({ method, fault, callCount });
    },

    clearFaults() {
      entries = [];
    },

    async runCall(method, operation) {
      const fault = takeFault(method);

      if (fault === 'timeout_before') {
        throw new Error(`${method}: scripted timeout before the effect`);
      }

      const result = await operation(fault === 'refusal');

      if (fault === 'timeout_after') {
        throw new Error(`${method}: scripted timeout after the effect`);
      }

      return result;
    },
  };
}
