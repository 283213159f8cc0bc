import type { FitFilterKind, SearchMode } from '../../shared/redux/searchSlice';
import { BundleScreen } from '../../view/screens/bundle/BundleScreen';
import { FavouritesScreen } from '../../view/screens/favourites/FavouritesScreen';
import { FollowingScreen } from '../../view/screens/following/FollowingScreen';
import { ProfileScreen } from '../../view/screens/profile/ProfileScreen';
import { SavedSearchesScreen } from '../../view/screens/savedSearches/SavedSearchesScreen';
import { SavedSearchScreen } from '../../view/screens/savedSearches/SavedSearchScreen';
import { SizePreferencesScreen } from '../../view/screens/sizePreferences/SizePreferencesScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type DiscoveryParamList = {
  Profile: { userId: string };
  /** `itemId` starts out selected. */
  Bundle: { sellerId: string; itemId?: string };
  SizePreferences: { section: FitFilterKind } | undefined;
  Favourites: undefined;
  Following: undefined;
  SavedSearches: undefined;
  SavedSearch: { savedSearchId: string };
};

export const DISCOVERY_SCREENS: ScreenDefinition[] = [
  defineScreen('Bundle', BundleScreen, { path: 'users/:sellerId/bundle' }),
  defineScreen('SizePreferences', SizePreferencesScreen, { path: 'my-sizes' }),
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
