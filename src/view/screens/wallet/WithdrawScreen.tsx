import { type ReactElement, useState } from 'react';
import { SkeletonCards } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { Withdrawal } from '../../../shared/api/generatedApi';
import { QueryFallback } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { useWalletSummary } from './useWalletSummary';
import { WithdrawalForm } from './WithdrawalForm';
import { WithdrawalResult } from './WithdrawalResult';
import { WithdrawalSetup } from './WithdrawalSetup';

export function WithdrawScreen(): ReactElement {
  const { emailVerified } = useAccount();
  const query = useWalletSummary();
  const summary = query.currentData;
  const [withdrawal, setWithdrawal] = useState<Withdrawal>();

  if (!summary) {
    return (
      <ScrollScreen title="Withdraw">
        <QueryFallback
          query={query}
          skeleton={<SkeletonCards heights={[128, 58, 100]} />}
        />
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
