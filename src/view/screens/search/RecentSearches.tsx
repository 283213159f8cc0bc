import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Row, SPACING, Text } from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  recentSearchesCleared,
  type SearchRequest,
} from '../../../shared/redux/searchSlice';
import { QueryRow } from './QueryRow';

export function RecentSearches({
  onSelect,
}: {
  onSelect(request: SearchRequest): void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const searches = useAppSelector(state => state.search.recentSearches);

  if (searches.length === 0) {
    return null;
  }

  return (
    <View>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          Recent
        </Text>
        <Button
          label="Clear"
          accessibilityLabel="Clear recent searches"
          variant="plain"
          size="small"
          onPress={() => dispatch(recentSearchesCleared())}
          style={{ marginRight: -SPACING.lg }}
        />
      </Row>
      {searches.map(search => (
        <QueryRow
          key={search.text}
          icon={search.mode === 'interpretation' ? Sparkles : History}
          text={search.text}
          onPress={() => onSelect(search)}
        />
      ))}
    </View>
  );
}
