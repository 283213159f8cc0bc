import type { ReactElement } from 'react';
import { Tag } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useOpenClaimsInfiniteQuery } from '../../../shared/api/moderationApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import {
  CLAIM_REASON_LABELS,
  formatOrderTitle,
} from '../../../shared/utils/orderLabels';
import { formatPrice } from '../../../shared/utils/price';
import { joinDetails } from '../../../shared/utils/text';
import { Thumbnail } from '../../elements/PhotoView';
import { Screen } from '../../elements/Screen';
import { QueueCard } from './QueueCard';
import { QueueList } from './QueueList';
import { QUEUES } from './queues';

export function ClaimQueueScreen({
  navigation,
}: ScreenProps<'ClaimQueue'>): ReactElement {
  const query = useOpenClaimsInfiniteQuery(undefined);

  return (
    <Screen title={QUEUES.claims.title}>
      <QueueList
        queue="claims"
        query={query}
        renderCard={({ order, reason, response, createdAt }) => (
          <QueueCard
            leading={<Thumbnail photo={order.items[0]?.photos[0]} />}
            title={formatOrderTitle(order.items)}
            subtitle={joinDetails([
              formatPrice(order.totalMinor),
              formatDayAndTime(createdAt),
            ])}
            tags={
              <>
                <Tag label={CLAIM_REASON_LABELS[reason]} tone="warning" />
                <Tag
                  label={response ? 'Seller replied' : 'No reply yet'}
                  tone={response ? 'success' : 'neutral'}
                />
              </>
            }
            onPress={() => navigation.navigate('Claim', { orderId: order.id })}
          />
        )}
      />
    </Screen>
  );
}
