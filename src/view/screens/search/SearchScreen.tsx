import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useFitFilter } from '../../../hooks/useFitFilter';
import type { TabParamList } from '../../../navigation/routes';
import type { SearchFilters } from '../../../shared/api/generatedApi';
import type { SearchRequest } from '../../../shared/redux/searchSlice';
import { ErrorState } from '../../elements/ErrorState';
import { ItemGridSkeleton } from '../../elements/ItemGrid';
import { Screen } from '../../elements/Screen';
import { AppliedFilters } from './AppliedFilters';
import { CategoryBrowser } from './CategoryBrowser';
import { DescriptionExamples } from './DescriptionExamples';
import { FilterChips } from './filters/FilterChips';
import { useFilterSheets } from './filters/useFilterSheets';
import { RecentSearches } from './RecentSearches';
import { SavedSearchesLink } from './SavedSearchesLink';
import { SearchHeader } from './SearchHeader';
import { SearchPanel } from './SearchPanel';
import { SearchResults } from './SearchResults';
import { isSearchEmpty } from './searchState';
import { Suggestions } from './Suggestions';
import { useSearch } from './useSearch';

export function SearchScreen({
  route: { params },
}: BottomTabScreenProps<TabParamList, 'Search'>): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { state, dispatch, submit, interpretationError } = useSearch();
  const { text, mode, filters, status } = state;
  const filterSheets = useFilterSheets({ filters, onChange: changeFilters });
  const measurementFilter = useFitFilter('referenceMeasurements');
  const hasCriteria = !isSearchEmpty(state) || measurementFilter.isActive;
  const filterChips = (
    <FilterChips
      onOpen={mode === 'keywords' ? filterSheets.openSection : undefined}
    />
  );

  useEffect(() => {
    if (params?.brand) {
      const brand = [params.brand];
      dispatch({ type: 'started', mode: 'keywords', filters: { brand } });
    } else if (params?.mode) {
      dispatch({ type: 'started', mode: params.mode });
      inputRef.current?.focus();
    }
  }, [params, dispatch]);

  function changeFilters(nextFilters: SearchFilters): void {
    dispatch({ type: 'filtersChanged', filters: nextFilters });
  }

  function runSearch(request: SearchRequest): void {
    if (request.text !== '') {
      Keyboard.dismiss();
    }

    void submit(request);
  }

  function openFilters(): void {
    if (status === 'typing') {
      void submit(state);
    }

    filterSheets.openAll();
  }

  function renderPanel(): ReactElement {
    if (status === 'typing') {
      return <Suggestions text={text} mode={mode} onSelect={runSearch} />;
    }

    if (status === 'interpreting') {
      return interpretationError ? (
        <ErrorState error={interpretationError} onRetry={() => submit(state)} />
      ) : (
        <ItemGridSkeleton />
      );
    }

    return (
      <>
        {mode === 'keywords' ? (
          filterChips
        ) : (
          <DescriptionExamples onSelect={runSearch} />
        )}
        <RecentSearches onSelect={runSearch} />
        <CategoryBrowser onSelect={changeFilters} />
        <SavedSearchesLink />
      </>
    );
  }

  return (
    <Screen
      header={
        <SearchHeader
          text={text}
          mode={mode}
          inputRef={inputRef}
          onChangeText={value => dispatch({ type: 'textChanged', text: value })}
          onSubmit={runSearch}
          onOpenFilters={openFilters}
        />
      }
    >
      {status === 'applied' && hasCriteria ? (
        <SearchResults
          state={state}
          filterChips={
            <>
              {filterChips}
              <AppliedFilters state={state} onChange={changeFilters} />
            </>
          }
          onSortChange={sort => dispatch({ type: 'sortChanged', sort })}
        />
      ) : (
        <SearchPanel key={`${mode}:${status}`}>{renderPanel()}</SearchPanel>
      )}
      {filterSheets.sheets}
    </Screen>
  );
}
