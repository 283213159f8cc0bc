import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '../../../../design-system';

export function LiveBadge({
  viewerCount,
}: {
  viewerCount: number;
}): ReactElement {
  const count = viewerCount.toLocaleString('en-GB');

  return (
    <View accessible role="img" aria-label={`Live, ${count} watching`}>
      <Tag label={`LIVE · ${count}`} tone="live" />
    </View>
  );
}
