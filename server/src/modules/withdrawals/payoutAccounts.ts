import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { createFieldError } from '../../http/errors.ts';
import { awaitProviderCall } from '../../providers/awaitProviderCall.ts';
import { getProvider } from '../../providers/operatorProviders.ts';
import type { HostedPage } from '../../providers/providerTypes.ts';
import { assertCurrentPassword } from '../auth/passwords.ts';
import { createNotification } from '../notifications/service.ts';
import { lockUser, selectAccount } from '../users/queries.ts';
import { describeBankChange } from './notifications.ts';
import { replacePayoutAccount, selectPayoutAccount } from './queries.ts';
import type { PayoutAccount } from './schemas.ts';

/** Copies the provider's current state, and tells the user of new bank details. */
export async function refreshPayoutAccount(
  context: Context,
  userId: string,
): Promise<PayoutAccount> {
  const providerAccount = await awaitProviderCall(
    context,
    getProvider(context, 'payouts').getPayoutAccount(userId),
  );
  const bankLast4 = providerAccount?.bankLast4 ?? null;

  await withTransaction(context.pool, async transaction => {
    // The webhook and the returning app arrive together, and only one may notify.
    await lockUser(transaction, userId);
    const user = await selectAccount(transaction, userId);
    const storedAccount = await selectPayoutAccount(transaction, userId);

    if (!user || storedAccount.bankLast4 === bankLast4) {
      return;
    }

    await replacePayoutAccount(transaction, userId, { bankLast4 });

    if (bankLast4 && storedAccount.bankLast4) {
      const notification = describeBankChange(userId, bankLast4);
      await createNotification(context, transaction, notification);
    }
  });

  return { bankLast4 };
}

export async function createOnboardingLink(
  context: Context,
  userId: string,
  password: string | undefined,
): Promise<HostedPage> {
  // After a lost webhook, our copy would let bank details change without the password.
  const { bankLast4 } = await refreshPayoutAccount(context, userId);

  if (bankLast4) {
    if (password === undefined) {
      const message = 'Enter your password to change your bank details.';
      throw createFieldError('password', message, {
        statusCode: 403,
        code: 'password_required',
      });
    }

    await assertCurrentPassword(context, userId, password);
  }

  return awaitProviderCall(
    context,
    getProvider(context, 'payouts').createOnboardingLink(userId),
  );
}
