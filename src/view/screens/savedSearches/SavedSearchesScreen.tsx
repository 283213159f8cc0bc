import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet, EmptyState, useSheet } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { getErrorMessage } from '../../../shared/api/apiError';
import { useSavedSearchesInfiniteQuery } from '../../../shared/api/discoveryApi';
import {
  type SavedSearch,
  useRemoveSavedSearchMutation,
} from '../../../shared/api/generatedApi';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { SavedSearchRow } from './SavedSearchRow';

export function SavedSearchesScreen({
  navigation,
}: ScreenProps<'SavedSearches'>): ReactElement {
  const query = useSavedSearchesInfiniteQuery();
  const sheet = useSheet();
  const [selectedSearch, setSelectedSearch] = useState<SavedSearch>();
  const [removeSavedSearch, removal] = useRemoveSavedSearchMutation();

  function askToRemove(search: SavedSearch): void {
    removal.reset();
    setSelectedSearch(search);
    sheet.open();
  }

  async function removeSearch({ id }: SavedSearch): Promise<void> {
    const { error } = await removeSavedSearch({ id });

    if (!error) {
      sheet.onClose();
    }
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
            onRemove={() => askToRemove(search)}
          />
        )}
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
        <ConfirmSheet
          {...sheet}
          title="Remove this search?"
          message={`You'll stop getting alerts for “${selectedSearch.title}”.`}
          confirmLabel="Remove search"
          isDestructive
          isLoading={removal.isLoading}
          error={getErrorMessage(removal.error)}
          onConfirm={() => removeSearch(selectedSearch)}
        />
      )}
    </Screen>
  );
}
