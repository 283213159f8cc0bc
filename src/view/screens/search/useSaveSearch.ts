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

export function useSaveSearch(filters: SearchFilters): SaveSearch {
  const navigation = useNavigation();
  const [saveSearch, request] = useSaveSearchMutation();
  const list = useSavedSearchesInfiniteQuery(undefined, {
    skip: !request.isSuccess,
  });
  // The user can remove the search on another screen and then come back.
  const isListed = list.data?.pages.some(page =>
    page.items.some(search => search.id === request.data?.id),
  );
  const isSaved =
    request.isSuccess &&
    (list.isFetching || isListed !== false) &&
    JSON.stringify(request.originalArgs?.body.filters) ===
      JSON.stringify(filters);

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
