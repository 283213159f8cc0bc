import { type ReconciliationContext, runCheck } from './check.ts';
import { paymentCheck, payoutCheck } from './providerChecks.ts';
import {
  balanceCheck,
  orderEntryCheck,
  withdrawalEntryCheck,
} from './walletChecks.ts';

/** Returns one line for each disagreement between our tables and the providers. It only reads. */
export async function findDifferences(
  context: ReconciliationContext,
): Promise<string[]> {
  return [
    ...(await runCheck(context, paymentCheck)),
    ...(await runCheck(context, payoutCheck)),
    ...(await runCheck(context, orderEntryCheck)),
    ...(await runCheck(context, withdrawalEntryCheck)),
    ...(await runCheck(context, balanceCheck)),
  ];
}
