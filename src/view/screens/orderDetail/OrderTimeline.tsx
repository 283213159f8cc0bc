import type { ReactElement } from 'react';
import { Card } from '../../../design-system';
import type { Order } from '../../../shared/api/generatedApi';
import { ORDER_STATUS_LABELS } from '../../../shared/utils/orderLabels';
import { Timeline } from '../../elements/orders/Timeline';

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const pastSteps = order.events.map(({ status, createdAt }) => ({
    label: ORDER_STATUS_LABELS[status],
    occurredAt: createdAt,
    isFailure: status === 'cancelled' || status === 'disputed',
  }));
  const futureSteps = order.remainingStatuses.map(status => ({
    label: ORDER_STATUS_LABELS[status],
  }));

  return (
    <Card>
      <Timeline steps={[...pastSteps, ...futureSteps]} />
    </Card>
  );
}
