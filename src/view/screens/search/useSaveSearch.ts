import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { type ButtonProps, showToast } from '../../../design-system';
import { toApiError } from '../../../shared/api/apiError';
import { useSavedSearchesInfiniteQuery } from '../../../shared/api/discoveryApi';
import {
  type SearchFilters,
  useSaveSearchMutation,
} from '../../../shared/api/generatedApi';

interface SaveSearch {
  isSaved: boolean;
  button: ButtonProps;
}

/** Equal for filters that differ only in the order of their names, or in undefined values. */
function createFilterKey(filters: SearchFilters): string {
  return JSON.stringify(filters, Object.keys(filters).sort());
}

export function useSaveSearch(filters: SearchFilters): SaveSearch {
  const navigation = useNavigation();
  const [saveSearch, request] = useSaveSearchMutation();
  const list = useSavedSearchesInfiniteQuery(undefined);
  const searches = list.data?.pages.flatMap(page => page.items);
  const filterKey = createFilterKey(filters);
  // The server may store other filters than those sent, such as a corrected query.
  const isJustSaved =
    request.isSuccess &&
    createFilterKey(request.originalArgs?.body.filters ?? {}) === filterKey &&
    (list.isFetching ||
      !searches ||
      searches.some(search => search.id === request.data.id));
  const isSaved =
    isJustSaved ||
    (searches ?? []).some(
      search =>
        createFilterKey({
          ...search.filters,
          query: search.query ?? undefined,
        }) === filterKey,
    );

  async function handleSave(): Promise<void> {
    const { error } = await saveSearch({ body: { filters } });
    showToast(
      error
        ? toApiError(error).message
        : "Saved. We'll tell you when something matches.",
    );
  }

  return {
    isSaved,
    button: isSaved
      ? {
          label: 'Saved',
          icon: BookmarkCheck,
          onPress: () => navigation.navigate('SavedSearches'),
        }
      : {
          label: 'Save search',
          icon: Bookmark,
          isLoading: request.isLoading,
          onPress: handleSave,
        },
  };
}
