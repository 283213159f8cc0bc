import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, Notice } from '../../../design-system';
import type { DeletionBlocker } from '../../../shared/api/generatedApi';

function BlockerRow({ blocker }: { blocker: DeletionBlocker }): ReactElement {
  const { navigate } = useNavigation();
  const { type, id, role, title, itemIds } = blocker;

  if (type === 'order') {
    return (
      <ListRow
        icon={Package}
        title={title}
        subtitle={role === 'buyer' ? 'Bought' : 'Sold'}
        onPress={() => navigate('OrderDetail', { orderId: id })}
      />
    );
  }

  return role === 'buyer' ? (
    <ListRow
      icon={Clock}
      title={title}
      subtitle="Finish or cancel your payment"
      onPress={() => navigate('Checkout', { itemIds })}
    />
  ) : (
    <ListRow
      icon={Clock}
      title={title}
      subtitle="A buyer is paying for this now"
    />
  );
}

export function BlockerList({
  blockers,
}: {
  blockers: DeletionBlocker[];
}): ReactElement {
  return (
    <>
      <Notice
        tone="warning"
        title="Finish your orders first"
        message="You can delete your account once these are completed, cancelled or refunded, so nobody is left without their parcel or money."
      />
      <ListGroup title="Still open">
        {blockers.map(blocker => (
          <BlockerRow key={`${blocker.type}:${blocker.id}`} blocker={blocker} />
        ))}
      </ListGroup>
    </>
  );
}
