import { formatPrice } from '../../formatting.ts';
import type { NewNotification } from '../notifications/schemas.ts';
import type { WithdrawalRow } from './queries.ts';

const WALLET_NOTIFICATION = { path: '/wallet', shouldEmail: true };

export function describeWithdrawal({
  userId,
  amountMinor,
  status,
}: WithdrawalRow): NewNotification {
  const amount = formatPrice(amountMinor);
  const texts = {
    pending: {
      title: `${amount} is on its way to your bank`,
      body: "We'll tell you when it arrives. If this wasn't you, change your password now.",
    },
    paid: {
      title: `${amount} has been paid to your bank`,
      body: 'Your withdrawal is complete.',
    },
    failed: {
      title: `${amount} is back in your wallet`,
      body: "Your bank didn't accept the withdrawal. Check your bank details and try again.",
    },
  };

  return {
    ...WALLET_NOTIFICATION,
    ...texts[status],
    userId,
    type: `withdrawal_${status}`,
  };
}

export function describeBankChange(
  userId: string,
  bankLast4: string,
): NewNotification {
  return {
    ...WALLET_NOTIFICATION,
    userId,
    type: 'bank_account_changed',
    title: 'Your bank details were changed',
    body: `Withdrawals now go to the account ending ${bankLast4}. If this wasn't you, change your password now.`,
  };
}
