import type { ReactElement } from 'react';
import { Column, Tag, Text } from '../../../../design-system';
import type { LiveShow } from '../../../../shared/api/generatedApi';
import { formatShowTime } from '../../../../shared/utils/showLabels';
import { formatCount } from '../../../../shared/utils/text';

export function ShowHeading({ show }: { show: LiveShow }): ReactElement {
  const isLive = show.status === 'live';

  return (
    <Column isFlexible gap="xs">
      {!isLive && show.scheduledAt !== null && (
        <Tag label={formatShowTime(show)} tone="hero" />
      )}
      <Text role="heading" variant="title" color="onHero" numberOfLines={3}>
        {show.title}
      </Text>
      <Text variant="detail" color="onHeroSecondary">
        {isLive
          ? 'Your show is open, and ends after 2 minutes without video.'
          : `${formatCount(show.items.length, 'item')} · We'll tell your followers when you start.`}
      </Text>
    </Column>
  );
}
