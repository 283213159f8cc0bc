import { skipToken } from '@reduxjs/toolkit/query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Row, SPACING, Tag } from '../../../design-system';
import { useListingOptions } from '../../../hooks/useListingOptions';
import type { ScreenProps } from '../../../navigation/routes';
import { useSearchResultsInfiniteQuery } from '../../../shared/api/discoveryApi';
import { useMarkSavedSearchSeenMutation } from '../../../shared/api/generatedApi';
import { listAppliedFilters } from '../../../shared/utils/searchFilters';
import { BrowseEmptyState } from '../../elements/BrowseEmptyState';
import { ErrorState } from '../../elements/ErrorState';
import { ItemGrid } from '../../elements/ItemGrid';
import { Screen } from '../../elements/Screen';

/** A saved search's results, newest first. Opening it resets its "new" count. */
export function SavedSearchScreen({
  route,
}: ScreenProps<'SavedSearch'>): ReactElement {
  const id = route.params.savedSearchId;
  const [markSeen, { data: search, error }] = useMarkSavedSearchSeenMutation();
  const { currentData: options } = useListingOptions();
  const filters = { ...search?.filters, query: search?.query ?? undefined };
  const query = useSearchResultsInfiniteQuery(
    search ? { ...filters, sort: 'newest' } : skipToken,
  );
  const filterLabels = listAppliedFilters(filters, options)
    .map(({ label }) => label)
    .filter(label => label !== search?.title);

  useEffect(() => {
    void markSeen({ id });
  }, [id, markSeen]);

  return (
    <Screen title={search?.title ?? 'Saved search'}>
      {error ? (
        <ErrorState error={error} onRetry={() => markSeen({ id })} />
      ) : (
        <ItemGrid
          query={search ? query : { ...query, refetch: () => markSeen({ id }) }}
          ListHeaderComponent={
            filterLabels.length > 0 ? (
              <Row isWrapping gap="sm" style={styles.filters}>
                {filterLabels.map(label => (
                  <Tag key={label} label={label} />
                ))}
              </Row>
            ) : null
          }
          emptyState={
            <BrowseEmptyState
              icon={BellRing}
              title="No matches yet"
              message="We'll tell you when one is listed."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: SPACING.md } });
