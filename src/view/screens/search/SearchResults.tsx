import { skipToken } from '@reduxjs/toolkit/query';
import type { FlashListRef } from '@shopify/flash-list';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Search from 'lucide-react-native/icons/search';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  SPACING,
  Text,
  useIsNarrowScreen,
} from '../../../design-system';
import { useSearchResultsInfiniteQuery } from '../../../shared/api/discoveryApi';
import {
  type Item,
  type SearchSort,
  useCountSearchResultsQuery,
} from '../../../shared/api/generatedApi';
import { hasFilters } from '../../../shared/utils/searchFilters';
import { ItemGrid } from '../../elements/ItemGrid';
import { formatResultCount } from './formatResultCount';
import {
  getAlertFilters,
  isRankedBySuggestions,
  type SearchState,
} from './searchState';
import { SortButton } from './SortButton';
import { useFiltersWithFit } from './useFiltersWithFit';
import { useSaveSearch } from './useSaveSearch';

interface SearchResultsProps {
  state: SearchState;
  filterChips: ReactNode;
  onSortChange(sort: SearchSort): void;
}

function ResultsNote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text
      role="status"
      variant="detail"
      color="textSecondary"
      style={styles.note}
    >
      {children}
    </Text>
  );
}

export function SearchResults({
  state,
  filterChips,
  onSortChange,
}: SearchResultsProps): ReactElement {
  const { sort, suggestedItemTypes } = state;
  const filters = useFiltersWithFit(state.filters);
  // The count would include the items that the suggestions do not match.
  const isRanked = isRankedBySuggestions(state);
  const listRef = useRef<FlashListRef<Item>>(null);
  const query = useSearchResultsInfiniteQuery({
    ...filters,
    sort,
    suggestedItemType: suggestedItemTypes,
  });
  const { currentData: resultCount } = useCountSearchResultsQuery(
    isRanked ? skipToken : filters,
  );
  const alertFilters = getAlertFilters({ ...state, filters });
  const { isSaved, button: saveButton } = useSaveSearch(alertFilters);
  const isNarrowScreen = useIsNarrowScreen();
  const isSaveable = hasFilters(alertFilters);
  const firstPage = query.currentData?.pages[0];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, sort]);

  const header = (
    <View style={styles.header}>
      {filterChips}
      {firstPage?.correctedQuery && (
        <ResultsNote>
          Showing results for{' '}
          <Text variant="label">{firstPage.correctedQuery}</Text>
        </ResultsNote>
      )}
      {isRanked && sort === 'relevance' && (
        <ResultsNote>Closest ideas first, then everything else.</ResultsNote>
      )}
      {!isSaveable && (
        <ResultsNote>
          Here's everything. Add a type, colour or brand to narrow it down.
        </ResultsNote>
      )}
      {firstPage?.items.length !== 0 && (
        <Row isWrapping justify="space-between" style={styles.toolbar}>
          <Row>
            {resultCount && (
              <Text variant="detail" color="textSecondary">
                {formatResultCount(resultCount)} ·{' '}
              </Text>
            )}
            <SortButton sort={sort} onChange={onSortChange} />
          </Row>
          {isSaveable && (
            <Button
              {...saveButton}
              icon={isNarrowScreen ? undefined : saveButton.icon}
              variant="secondary"
              size="small"
            />
          )}
        </Row>
      )}
    </View>
  );

  return (
    <ItemGrid
      ref={listRef}
      query={query}
      ListHeaderComponent={header}
      hasTallHeader
      emptyState={
        <EmptyState
          icon={Search}
          title="Nothing yet — save this search to get alerts"
          action={saveButton}
        />
      }
      endNotice={
        <ListGroup>
          <ListRow
            icon={BellRing}
            title="That's everything for now"
            subtitle={
              isSaved
                ? "We'll tell you about new matches."
                : 'Save this search to hear about new matches.'
            }
          />
        </ListGroup>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  note: { paddingTop: SPACING.sm },
  toolbar: { paddingTop: SPACING.xs },
});
