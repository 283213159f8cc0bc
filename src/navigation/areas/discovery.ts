import type { ScreenDefinition } from '../defineScreen';

export type DiscoveryParamList = {
  Profile: { userId: string };
  Favourites: undefined;
  Following: undefined;
  SavedSearches: undefined;
};

export const DISCOVERY_SCREENS: ScreenDefinition[] = [];

export interface SearchTabParams {
  brand?: string;
}
