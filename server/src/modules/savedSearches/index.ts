import type { Module } from '../../module.ts';
import { matchSavedSearches } from './matching.ts';
import { registerSavedSearchRoutes } from './routes.ts';

export const savedSearchesModule: Module = {
  routes: [registerSavedSearchRoutes],
  jobs: { match_saved_searches: matchSavedSearches },
};
