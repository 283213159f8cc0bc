import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Logo, SPACING } from '../../../design-system';
import { useFitFilter } from '../../../hooks/useFitFilter';
import type { Item } from '../../../shared/api/generatedApi';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ItemGrid } from '../../elements/ItemGrid';
import { LiveShowBanner } from '../../elements/LiveShowBanner';
import { NotificationsButton } from '../../elements/NotificationsButton';
import { Screen } from '../../elements/Screen';
import { EmptyFeed } from './EmptyFeed';
import { FeedControls, type FeedFilter } from './FeedControls';
import { SearchShortcut } from './SearchShortcut';
import { useFeed } from './useFeed';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [filter, setFilter] = useState<FeedFilter>({ tab: 'all' });
  const mainFeed = useAppSelector(state =>
    state.search.isFeedPersonalized ? 'personalized' : 'newest',
  );
  const sizeFilter = useFitFilter('sizePreferences');
  const query = useFeed({
    feed: filter.tab === 'all' ? mainFeed : 'following',
    category: filter.category,
    clothingSize: sizeFilter.filters.clothingSize,
    shoeSize: sizeFilter.filters.shoeSize,
  });
  const isMarketplaceEmpty =
    filter.tab === 'all' &&
    !filter.category &&
    !sizeFilter.isActive &&
    query.currentData?.pages[0]?.items.length === 0;

  useScrollToTop(listRef);

  return (
    <Screen
      variant="tab"
      title={<Logo />}
      actions={
        <>
          <IconButton
            icon={Heart}
            accessibilityLabel="Favourites"
            onPress={() => navigation.navigate('Favourites')}
          />
          <NotificationsButton />
        </>
      }
    >
      <ItemGrid
        ref={listRef}
        query={query}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <SearchShortcut />
            <LiveShowBanner />
            {!isMarketplaceEmpty && (
              <FeedControls filter={filter} onChange={setFilter} />
            )}
          </Column>
        }
        isEmptyStateCentered={isMarketplaceEmpty}
        hasTallHeader={!isMarketplaceEmpty}
        emptyState={<EmptyFeed filter={filter} onChange={setFilter} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
