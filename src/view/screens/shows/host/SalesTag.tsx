import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '../../../../design-system';
import {
  api,
  useGetShowSummaryQuery,
} from '../../../../shared/api/generatedApi';
import { useFrame } from '../../../../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../../../../shared/redux/hooks';
import { formatShortPrice } from '../../../../shared/utils/price';

export function SalesTag({ showId }: { showId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { currentData } = useGetShowSummaryQuery({ id: showId });
  const { soldItemCount = 0, salesMinor = 0 } = currentData ?? {};

  // Every sale and cancellation notifies the seller.
  useFrame('notification.new', () =>
    dispatch(api.util.invalidateTags(['Shows'])),
  );

  return (
    <View aria-live="polite">
      <Tag
        label={`${soldItemCount} sold · ${formatShortPrice(salesMinor)}`}
        tone="photo"
      />
    </View>
  );
}
