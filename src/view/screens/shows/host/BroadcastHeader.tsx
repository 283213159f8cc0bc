import { type ReactElement } from 'react';
import { Button, Row, Tag } from '../../../../design-system';
import type { LiveShow } from '../../../../shared/api/generatedApi';
import { LiveBadge } from '../stage/LiveBadge';
import { SalesTag } from './SalesTag';

interface BroadcastHeaderProps {
  show: LiveShow;
  isMuted: boolean;
  onEnd(): void;
}

export function BroadcastHeader({
  show,
  isMuted,
  onEnd,
}: BroadcastHeaderProps): ReactElement {
  return (
    <Row gap="sm">
      <Row isFlexible isWrapping gap="sm">
        <LiveBadge viewerCount={show.viewerCount} />
        <SalesTag showId={show.id} />
        {isMuted && <Tag label="Muted" tone="warning" />}
      </Row>
      <Button label="End" variant="hero" size="small" onPress={onEnd} />
    </Row>
  );
}
