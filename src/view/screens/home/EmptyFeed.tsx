import { useNavigation } from '@react-navigation/native';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../design-system';
import { useFitFilter } from '../../../hooks/useFitFilter';
import { CATEGORY_LABELS } from '../../../shared/utils/itemLabels';
import type { FeedFilter } from './FeedControls';

interface EmptyFeedProps {
  filter: FeedFilter;
  onChange(filter: FeedFilter): void;
}

export function EmptyFeed({ filter, onChange }: EmptyFeedProps): ReactElement {
  const navigation = useNavigation();
  const { tab, category } = filter;
  const sizeFilter = useFitFilter('sizePreferences');

  if (sizeFilter.isActive) {
    return (
      <EmptyState
        icon={Shirt}
        title="Nothing in your sizes here yet"
        message="New items arrive all the time."
        action={{
          label: 'Show all sizes',
          onPress: () => sizeFilter.setEnabled(false),
        }}
      />
    );
  }

  if (category) {
    return (
      <EmptyState
        title={`No ${CATEGORY_LABELS[category].toLowerCase()} here yet`}
        message="New items arrive all the time."
        action={{ label: 'Show everything', onPress: () => onChange({ tab }) }}
      />
    );
  }

  if (tab === 'following') {
    return (
      <EmptyState
        icon={Users}
        title="Follow sellers you like"
        message="Their newest items will appear here."
        action={{
          label: 'Browse items',
          onPress: () => onChange({ tab: 'all' }),
        }}
      />
    );
  }

  return (
    <EmptyState
      title="Nothing on the rail yet"
      message="Take a photo, set a price and you're selling. It's free."
      action={{
        label: 'List your first item',
        onPress: () => navigation.navigate('Sell'),
      }}
    />
  );
}
