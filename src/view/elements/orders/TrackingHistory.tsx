import type { ReactElement } from 'react';
import { Text } from '../../../design-system';
import type { TrackingEvent } from '../../../shared/api/generatedApi';
import { Timeline } from './Timeline';

const EVENT_LABELS: Record<TrackingEvent['type'], string> = {
  scanned: 'Scanned by courier',
  delivered: 'Delivered',
};

export function TrackingHistory({
  events,
}: {
  events: TrackingEvent[];
}): ReactElement {
  if (events.length === 0) {
    return (
      <Text color="textSecondary">
        The courier hasn't scanned this parcel yet.
      </Text>
    );
  }

  return (
    <Timeline
      steps={events.map(({ type, occurredAt }) => ({
        label: EVENT_LABELS[type],
        occurredAt,
      }))}
    />
  );
}
