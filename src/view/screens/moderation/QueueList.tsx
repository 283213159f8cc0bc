import type { ReactElement } from 'react';
import { EmptyState } from '../../../design-system';
import { ItemCardsSkeleton } from '../../elements/orders/ItemCardsSkeleton';
import { PagedList, type PagedQuery } from '../../elements/PagedList';
import { CardSeparator } from './CardSeparator';
import { type QueueName, QUEUES } from './queues';

interface QueueListProps<Item> {
  queue: QueueName;
  query: PagedQuery<Item>;
  renderCard(item: Item): ReactElement;
}

export function QueueList<Item extends { id: string }>({
  queue,
  query,
  renderCard,
}: QueueListProps<Item>): ReactElement {
  const { icon, emptyMessage } = QUEUES[queue];

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<ItemCardsSkeleton cardCount={3} />}
      emptyState={
        <EmptyState icon={icon} title="All clear" message={emptyMessage} />
      }
    />
  );
}
