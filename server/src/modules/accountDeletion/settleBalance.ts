import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { formatPrice } from '../../formatting.ts';
import { flagForModerators } from '../audit/moderatorFlags.ts';
import { selectBalances } from '../wallet/queries.ts';
import { withdrawRemainingBalance } from '../withdrawals/service.ts';

/** Pays out the balance or flags it as owed. Returns the paragraphs that tell the user which. */
export async function settleBalance(
  context: Context,
  transaction: Transaction,
  userId: string,
  isSuspended: boolean,
): Promise<string[]> {
  const { availableMinor } = await selectBalances(transaction, userId);

  // A suspension stops withdrawals, and so also this one.
  const owedMinor = isSuspended
    ? availableMinor
    : await withdrawRemainingBalance(context, transaction, userId);

  if (owedMinor === 0) {
    return availableMinor > 0
      ? [`${formatPrice(availableMinor)} is on its way to your bank.`]
      : [];
  }

  const cause = isSuspended ? 'while suspended' : 'without a bank account';
  await flagForModerators(
    transaction,
    {
      type: 'balance_owed_after_deletion',
      subjectType: 'user',
      subjectId: userId,
      description: `This member deleted their account ${cause}. The ${formatPrice(owedMinor)} in their wallet is still owed. Their reference is ${userId}.`,
    },
    context.clock.now(),
  );

  return [
    `We still owe you ${formatPrice(owedMinor)}. To claim it, reply to this email and quote reference ${userId}.`,
  ];
}
