import FileText from 'lucide-react-native/icons/file-text';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  EmptyState,
  IconButton,
  SCREEN_MARGIN,
  SkeletonCards,
  SkeletonRows,
  SPACING,
  useSheet,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useWalletTransactionsInfiniteQuery } from '../../../shared/api/walletApi';
import { PagedList } from '../../elements/PagedList';
import { QueryView } from '../../elements/QueryView';
import { Screen } from '../../elements/Screen';
import { BalanceCard } from './BalanceCard';
import { BankAccountRow } from './BankAccountRow';
import { MonthSegment } from './MonthSegment';
import { StatementSheet } from './StatementSheet';
import { TransactionRow } from './TransactionRow';
import { useWalletSummary } from './useWalletSummary';

function TransactionsSkeleton(): ReactElement {
  return (
    <View style={styles.transactionsPlaceholder}>
      <SkeletonRows />
    </View>
  );
}

function WalletSkeleton(): ReactElement {
  return (
    <View style={styles.walletSkeleton}>
      <SkeletonCards heights={[200, 58]} />
      <TransactionsSkeleton />
    </View>
  );
}

export function WalletScreen({
  navigation,
}: ScreenProps<'Wallet'>): ReactElement {
  const summaryQuery = useWalletSummary();
  const transactionsQuery = useWalletTransactionsInfiniteQuery(undefined);
  const statementSheet = useSheet();
  const transactions =
    transactionsQuery.currentData?.pages.flatMap(page => page.items) ?? [];

  function refetchAll(): Promise<unknown> {
    return Promise.all([summaryQuery.refetch(), transactionsQuery.refetch()]);
  }

  return (
    <Screen
      title="Wallet"
      actions={
        transactions.length > 0 && (
          <IconButton
            icon={FileText}
            accessibilityLabel="Statement"
            onPress={statementSheet.open}
          />
        )
      }
    >
      <QueryView
        query={{ ...summaryQuery, refetch: refetchAll }}
        skeleton={<WalletSkeleton />}
      >
        {summary => (
          <PagedList
            query={{ ...transactionsQuery, refetch: refetchAll }}
            skeleton={<TransactionsSkeleton />}
            hasTallHeader
            ListHeaderComponent={
              <Column gap="md">
                <BalanceCard
                  wallet={summary}
                  onWithdraw={() => navigation.navigate('Withdraw')}
                />
                <BankAccountRow bankLast4={summary.bankLast4} />
              </Column>
            }
            emptyState={
              <View style={styles.transactionsPlaceholder}>
                <EmptyState
                  icon={WalletIcon}
                  title="No sales yet"
                  message="Money from your sales appears here."
                  action={{
                    label: 'Sell an item',
                    onPress: () => navigation.navigate('Sell'),
                  }}
                />
              </View>
            }
            renderItem={({ item, index }) => (
              <MonthSegment
                timestamp={item.createdAt}
                previousTimestamp={transactions[index - 1]?.createdAt}
                nextTimestamp={transactions[index + 1]?.createdAt}
              >
                <TransactionRow transaction={item} />
              </MonthSegment>
            )}
          />
        )}
      </QueryView>
      <StatementSheet {...statementSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  walletSkeleton: { paddingHorizontal: SCREEN_MARGIN },
  transactionsPlaceholder: { paddingTop: SPACING.xl },
});
