import { type ReactElement, useState } from 'react';
import { SkeletonCards } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { Withdrawal } from '../../../shared/api/generatedApi';
import { ErrorState } from '../../elements/ErrorState';
import { ScrollScreen } from '../../elements/Screen';
import { useWalletSummary } from './useWalletSummary';
import { WithdrawalForm } from './WithdrawalForm';
import { WithdrawalResult } from './WithdrawalResult';
import { WithdrawalSetup } from './WithdrawalSetup';

export function WithdrawScreen(): ReactElement {
  const { emailVerified } = useAccount();
  const {
    currentData: summary,
    error,
    isFetching,
    refetch,
  } = useWalletSummary();
  const [withdrawal, setWithdrawal] = useState<Withdrawal>();

  if (!summary) {
    return (
      <ScrollScreen title="Withdraw">
        {error && !isFetching ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonCards heights={[128, 58, 100]} />
        )}
      </ScrollScreen>
    );
  }

  if (!emailVerified || !summary.bankLast4) {
    return <WithdrawalSetup summary={summary} />;
  }

  return withdrawal ? (
    <WithdrawalResult
      withdrawal={withdrawal}
      bankLast4={summary.bankLast4}
      onRetry={() => setWithdrawal(undefined)}
    />
  ) : (
    <WithdrawalForm summary={summary} onWithdrawn={setWithdrawal} />
  );
}
