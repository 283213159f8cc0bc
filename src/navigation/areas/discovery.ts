import type { SearchMode } from '../../shared/redux/searchSlice';
import { FavouritesScreen } from '../../view/screens/favourites/FavouritesScreen';
import { FollowingScreen } from '../../view/screens/following/FollowingScreen';
import { ProfileScreen } from '../../view/screens/profile/ProfileScreen';
import { SavedSearchesScreen } from '../../view/screens/savedSearches/SavedSearchesScreen';
import { SavedSearchScreen } from '../../view/screens/savedSearches/SavedSearchScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type DiscoveryParamList = {
  Profile: { userId: string };
  Favourites: undefined;
  Following: undefined;
  SavedSearches: undefined;
  SavedSearch: { savedSearchId: string };
};

export const DISCOVERY_SCREENS: ScreenDefinition[] = [
  defineScreen('Favourites', FavouritesScreen, { path: 'favourites' }),
  defineScreen('Following', FollowingScreen, { path: 'following' }),
  defineScreen('Profile', ProfileScreen, { path: 'users/:userId' }),
  defineScreen('SavedSearches', SavedSearchesScreen, {
    path: 'saved-searches',
  }),
  defineScreen('SavedSearch', SavedSearchScreen, {
    path: 'saved-searches/:savedSearchId',
  }),
];

export interface SearchTabParams {
  /** Starts a search for this brand. */
  brand?: string;
  /** Focuses an empty search field in this mode. */
  mode?: SearchMode;
}
