import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {
  ActionBar,
  Button,
  Column,
  createStylesHook,
  Icon,
  Notice,
  RADIUS,
  Row,
  SCREEN_MARGIN,
  SkeletonCards,
  Text,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { toApiError } from '../../../shared/api/apiError';
import { useGetItemQuery } from '../../../shared/api/generatedApi';
import { ErrorState } from '../../elements/ErrorState';
import { FitComparison } from '../../elements/fit/FitComparison';
import { ScrollScreen } from '../../elements/Screen';
import { ItemActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';
import { ItemSkeleton } from './ItemSkeleton';
import { ItemSummary } from './ItemSummary';
import { ItemToolbar } from './ItemToolbar';
import { OfflineNote } from './OfflineNote';
import { PANEL_OVERLAP, PhotoCarousel } from './PhotoCarousel';
import { PublishedNotice } from './PublishedNotice';
import { RelatedItems } from './RelatedItems';
import { SellerCard } from './SellerCard';
import { ShareButton } from './ShareButton';

export function ItemDetailScreen({
  route,
}: Pick<ScreenProps<'ItemDetail' | 'SharedItem'>, 'route'>): ReactElement {
  const styles = useStyles();
  const { itemId, preview, isJustPublished } = route.params;
  const {
    currentData: detail,
    error,
    isFetching,
    refetch,
  } = useGetItemQuery({ id: itemId });
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  const item = detail ?? preview;
  const failure = error && !isFetching ? toApiError(error) : undefined;

  if (failure && (!item || failure.status === 404)) {
    return (
      <ScrollScreen>
        <ErrorState error={failure} onRetry={refetch} />
      </ScrollScreen>
    );
  }

  if (!item) {
    return <ItemSkeleton />;
  }

  const pendingActions = failure ? (
    <>
      <Notice tone="warning" message={failure.message} />
      <Button label="Retry" variant="secondary" onPress={refetch} />
    </>
  ) : (
    <SkeletonCards heights={[52]} />
  );

  return (
    <View style={styles.screen}>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <PhotoCarousel item={item} />
        <Column gap="lg" style={styles.panel}>
          {isJustPublished && item.displayStatus === 'active' && (
            <PublishedNotice />
          )}
          <ItemSummary item={item} />
          {item.description !== '' && (
            <Text color="textSecondary" selectable>
              {item.description}
            </Text>
          )}

          {detail && <SellerCard item={detail} />}
          {!detail && !failure && <SkeletonCards heights={[70]} />}
          <Row gap="sm">
            <Icon icon={ShieldCheck} size={18} color="success" />
            <Text variant="caption" color="textSecondary">
              The seller is paid only after the order arrives.
            </Text>
          </Row>
          <FitComparison item={item} />
          <ItemFacts item={item} />
          {detail && <RelatedItems item={detail} />}
        </Column>
      </Animated.ScrollView>
      <ItemToolbar item={item} scrollOffset={scrollOffset}>
        {detail && detail.status !== 'removed' && <ShareButton item={detail} />}
      </ItemToolbar>
      <ActionBar>
        {detail && <OfflineNote item={detail} />}
        {detail ? <ItemActions item={detail} /> : pendingActions}
      </ActionBar>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.card },
  panel: {
    marginTop: -PANEL_OVERLAP,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.card,
  },
}));
