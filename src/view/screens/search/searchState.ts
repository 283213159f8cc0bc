import type {
  QueryInterpretation,
  SearchFilters,
  SearchSort,
} from '../../../shared/api/generatedApi';
import type {
  SearchMode,
  SearchRequest,
} from '../../../shared/redux/searchSlice';
import { hasFilters } from '../../../shared/utils/searchFilters';

export interface SearchState extends SearchRequest, QueryInterpretation {
  /** `typing` and `interpreting` mean that `filters` do not yet reflect `text`. */
  status: 'typing' | 'interpreting' | 'applied';
  sort: SearchSort;
}

export type SearchAction =
  | { type: 'started'; mode: SearchMode; filters?: SearchFilters }
  | { type: 'textChanged'; text: string }
  | { type: 'submitted'; request: SearchRequest }
  | { type: 'interpreted'; text: string; result: QueryInterpretation }
  | { type: 'filtersChanged'; filters: SearchFilters }
  | { type: 'sortChanged'; sort: SearchSort };

export const INITIAL_SEARCH_STATE: SearchState = {
  text: '',
  mode: 'keywords',
  status: 'applied',
  filters: {},
  suggestedItemTypes: [],
  sort: 'relevance',
};

/** Keywords refine the chosen filters; a description replaces them. */
function submitRequest(
  state: SearchState,
  { text, mode }: SearchRequest,
): SearchState {
  const emptyState = { ...INITIAL_SEARCH_STATE, sort: state.sort, text, mode };

  if (mode === 'interpretation') {
    return { ...emptyState, status: text ? 'interpreting' : 'applied' };
  }

  const keptFilters = state.mode === 'keywords' ? state.filters : {};
  return {
    ...emptyState,
    filters: { ...keptFilters, query: text || undefined },
  };
}

export function reduceSearch(
  state: SearchState,
  action: SearchAction,
): SearchState {
  switch (action.type) {
    case 'started':
      return {
        ...INITIAL_SEARCH_STATE,
        mode: action.mode,
        filters: action.filters ?? {},
      };
    case 'textChanged':
      return action.text
        ? { ...state, text: action.text, status: 'typing' }
        : submitRequest(state, { text: '', mode: state.mode });
    case 'submitted':
      return submitRequest(state, action.request);
    case 'interpreted':
      // `text` may have changed while the request was in flight.
      return state.status === 'interpreting' && state.text === action.text
        ? { ...state, ...action.result, status: 'applied' }
        : state;
    case 'filtersChanged':
      return { ...state, status: 'applied', filters: action.filters };
    case 'sortChanged':
      return { ...state, sort: action.sort };
  }
}

export function isSearchEmpty({ text, filters }: SearchState): boolean {
  return text === '' && !hasFilters(filters);
}

/** True while the suggested types only rank the results, which then include items of every type. */
export function isRankedBySuggestions({
  filters,
  suggestedItemTypes,
}: SearchState): boolean {
  return suggestedItemTypes.length > 0 && !filters.itemType;
}

/** The filters that an alert needs: a vague request is saved as its suggested types. */
export function getAlertFilters(state: SearchState): SearchFilters {
  return isRankedBySuggestions(state)
    ? { ...state.filters, itemType: state.suggestedItemTypes }
    : state.filters;
}
