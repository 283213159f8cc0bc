import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { IconButton, SkeletonCards } from '../../../design-system';
import { useOpenChat } from '../../../hooks/useOpenChat';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetOrderQuery } from '../../../shared/api/generatedApi';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { hasBarActions, OrderActions } from './OrderActions';
import { OrderDetails } from './OrderDetails';

export function OrderDetailScreen({
  route,
}: ScreenProps<'OrderDetail'>): ReactElement {
  const query = useGetOrderQuery({ id: route.params.orderId });
  const { openOrderChat, isOpening } = useOpenChat();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const order = query.currentData;

  // Cancel order is the last row, and the card that states its outcome is the first.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [order?.status]);

  return (
    <ScrollScreen
      title="Order"
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      actions={
        order && (
          <IconButton
            icon={MessageCircle}
            accessibilityLabel={`Message ${order.otherParty.username}`}
            isDisabled={isOpening}
            onPress={() => openOrderChat(order.id)}
          />
        )
      }
      footer={order && hasBarActions(order) && <OrderActions order={order} />}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[178, 96, 226, 88]} />}
      >
        {loadedOrder => <OrderDetails order={loadedOrder} />}
      </QueryView>
    </ScrollScreen>
  );
}
