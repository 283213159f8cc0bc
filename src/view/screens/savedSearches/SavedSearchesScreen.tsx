import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useState } from 'react';
import { EmptyState, SkeletonCards, useSheet } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useSavedSearchesInfiniteQuery } from '../../../shared/api/discoveryApi';
import {
  type SavedSearch,
  useRemoveSavedSearchMutation,
} from '../../../shared/api/generatedApi';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { SavedSearchRow } from './SavedSearchRow';

export function SavedSearchesScreen({
  navigation,
}: ScreenProps<'SavedSearches'>): ReactElement {
  const query = useSavedSearchesInfiniteQuery(undefined);
  const sheet = useSheet();
  const [selectedSearch, setSelectedSearch] = useState<SavedSearch>();
  const [removeSavedSearch] = useRemoveSavedSearchMutation();

  function confirmRemoval(search: SavedSearch): void {
    setSelectedSearch(search);
    sheet.open();
  }

  return (
    <Screen title="Saved searches">
      <PagedList
        query={query}
        renderItem={({ item: search }) => (
          <SavedSearchRow
            search={search}
            onOpen={() =>
              navigation.push('SavedSearch', { savedSearchId: search.id })
            }
            onRemove={() => confirmRemoval(search)}
          />
        )}
        skeleton={<SkeletonCards heights={[68, 68, 68, 68]} />}
        emptyState={
          <EmptyState
            icon={Bookmark}
            title="No saved searches"
            message="Save a search and we'll tell you when something matches."
            action={{
              label: 'Start a search',
              onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
            }}
          />
        }
      />
      {selectedSearch && (
        <ConfirmRequestSheet
          {...sheet}
          title="Remove this search?"
          message={`You'll stop getting alerts for “${selectedSearch.title}”.`}
          confirmLabel="Remove search"
          isDestructive
          sendRequest={() =>
            removeSavedSearch({ id: selectedSearch.id }).unwrap()
          }
        />
      )}
    </Screen>
  );
}
