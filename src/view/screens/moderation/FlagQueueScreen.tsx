import type { ReactElement } from 'react';
import { Button, Card, Column, Divider, Text } from '../../../design-system';
import {
  type ModeratorFlag,
  useResolveFlagMutation,
} from '../../../shared/api/generatedApi';
import { useOpenFlagsInfiniteQuery } from '../../../shared/api/moderationApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { formatPrice } from '../../../shared/utils/price';
import { Screen } from '../../elements/Screen';
import { describeMember } from './describeMember';
import { MemberLink } from './MemberLink';
import { QueueList } from './QueueList';
import { QUEUES } from './queues';
import { useReasonSheet } from './useReasonSheet';

const ORDER_ROLES = ['Buyer', 'Seller'];

function OrderReferences({
  order,
}: {
  order: NonNullable<ModeratorFlag['order']>;
}): ReactElement {
  return (
    <Column>
      <Text variant="label">{`${order.title} · ${formatPrice(order.totalMinor)}`}</Text>
      <Text variant="caption" color="textSecondary" selectable>
        Payment reference {order.paymentIntentId}
      </Text>
      {order.trackingNo !== null && (
        <Text variant="caption" color="textSecondary" selectable>
          Tracking number {order.trackingNo}
        </Text>
      )}
    </Column>
  );
}

function FlagCard({
  flag,
  onResolve,
}: {
  flag: ModeratorFlag;
  onResolve(): void;
}): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            {formatDayAndTime(flag.createdAt)}
          </Text>
          <Text weight="medium">{flag.description}</Text>
        </Column>
        {flag.order && <OrderReferences order={flag.order} />}
        <Divider />
        {flag.users.map((user, index) => (
          <MemberLink
            key={user.id}
            user={user}
            subtitle={
              (flag.order && ORDER_ROLES[index]) ?? describeMember(user)
            }
          />
        ))}
        <Button
          label="Mark as resolved"
          variant="secondary"
          size="small"
          onPress={onResolve}
        />
      </Column>
    </Card>
  );
}

export function FlagQueueScreen(): ReactElement {
  const query = useOpenFlagsInfiniteQuery(undefined);
  const [resolveFlag] = useResolveFlagMutation();
  const reasonSheet = useReasonSheet();

  function confirmResolution(id: string): void {
    reasonSheet.open({
      subjectId: id,
      title: 'Resolve this alert?',
      message:
        'This moves no money. Sort it out with the payment provider or courier first, then note what you did.',
      confirmLabel: 'Resolve alert',
      successMessage: 'Alert resolved',
      sendReason: reason =>
        resolveFlag({ id, reasonBody: { reason } }).unwrap(),
    });
  }

  return (
    <Screen title={QUEUES.flags.title}>
      <QueueList
        queue="flags"
        query={query}
        renderCard={flag => (
          <FlagCard flag={flag} onResolve={() => confirmResolution(flag.id)} />
        )}
      />
      {reasonSheet.sheet}
    </Screen>
  );
}
