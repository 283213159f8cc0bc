import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../design-system';
import { formatCount } from '../../../shared/utils/text';
import type { PurchaseRefusal } from './purchaseRefusal';

interface RefusalStateProps {
  refusal: PurchaseRefusal;
  remainingCount: number;
  onContinue(): void;
  onLeave(): void;
}

export function RefusalState({
  refusal: { code, message, orderId },
  remainingCount,
  onContinue,
  onLeave,
}: RefusalStateProps): ReactElement {
  const navigation = useNavigation();

  if (orderId) {
    return (
      <EmptyState
        icon={PackageCheck}
        title="It's already yours"
        message={message}
        action={{
          label: 'View order',
          onPress() {
            onLeave();
            navigation.navigate('OrderDetail', { orderId });
          },
        }}
      />
    );
  }

  if (remainingCount > 0) {
    return (
      <EmptyState
        icon={TagIcon}
        title="Just sold"
        message="Someone else bought part of your bundle. You haven't been charged."
        action={{
          label: `Continue with ${formatCount(remainingCount, 'item')}`,
          onPress: onContinue,
        }}
      />
    );
  }

  const isSold = code === 'item_unavailable';

  return (
    <EmptyState
      icon={TagIcon}
      title={isSold ? 'Just sold' : 'Not available'}
      message={
        isSold
          ? "Someone else got there first. You haven't been charged."
          : message
      }
      action={{ label: 'Keep browsing', onPress: onLeave }}
    />
  );
}
