import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  Button,
  SCREEN_MARGIN,
  SkeletonRows,
  SPACING,
  TallHeaderContext,
  useColors,
} from '../../design-system';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { Page } from '../../shared/api/pagedQuery';
import { ListCell } from './ListCell';
import { QueryView } from './QueryView';
import { useEndReachedHandler } from './useEndReachedHandler';

/** The result of an infinite query hook. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data'
> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  /** By default, when the list has no header. */
  isEmptyStateCentered?: boolean;
  /** On a short screen, the empty and error states then omit their illustration. */
  hasTallHeader?: boolean;
  skeleton?: ReactElement;
  /** Shown after the last page. */
  endNotice?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList cannot centre its empty state, so it is offset by this fraction of the window height.
const EMPTY_STATE_OFFSET_RATIO = 0.08;

// By default FlashList keeps every cell that it has ever mounted.
const MAX_RECYCLED_CELL_COUNT = 24;

// New rows at the top should come into view, not push the list's offset down.
const SCROLL_ANCHORING = { disabled: true };

function NextPageStatus({
  query,
}: {
  query: PagedQuery<unknown>;
}): ReactElement {
  const colors = useColors();

  return query.error && !query.isFetching ? (
    <Button
      label="Couldn't load more. Retry"
      variant="plain"
      onPress={query.fetchNextPage}
    />
  ) : (
    <ActivityIndicator
      aria-label="Loading more"
      color={colors.textTertiary}
      style={styles.spinner}
    />
  );
}

/** A list with pull to refresh, infinite scroll, and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton = <SkeletonRows />,
  endNotice,
  contentContainerStyle,
  ListHeaderComponent,
  isEmptyStateCentered = !ListHeaderComponent,
  hasTallHeader = false,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const { height } = useWindowDimensions();
  const emptyStateOffset = isEmptyStateCentered
    ? height * EMPTY_STATE_OFFSET_RATIO
    : 0;
  const refreshControl = useRefreshControl(query.refetch);
  const pages = query.currentData?.pages;
  const isLoading = !pages && (query.isFetching || !query.error);
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );
  const handleEndReached = useEndReachedHandler(query, items);
  const footer = query.hasNextPage ? (
    <NextPageStatus query={query} />
  ) : (
    endNotice
  );

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      CellRendererComponent={ListCell}
      maxItemsInRecyclePool={MAX_RECYCLED_CELL_COUNT}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={ListHeaderComponent}
      ListEmptyComponent={
        <View style={{ paddingTop: isLoading ? 0 : emptyStateOffset }}>
          <TallHeaderContext value={hasTallHeader}>
            <QueryView query={query} skeleton={skeleton}>
              {() => emptyState}
            </QueryView>
          </TallHeaderContext>
        </View>
      }
      ListFooterComponent={items.length > 0 ? footer : null}
      contentContainerStyle={StyleSheet.flatten([
        { paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset },
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.lg } });
