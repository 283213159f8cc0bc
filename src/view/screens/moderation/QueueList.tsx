import type { ReactElement } from 'react';
import { EmptyState, SkeletonCards } from '../../../design-system';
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
      skeleton={<SkeletonCards heights={[112, 112, 112]} />}
      emptyState={
        <EmptyState icon={icon} title="All clear" message={emptyMessage} />
      }
    />
  );
}
