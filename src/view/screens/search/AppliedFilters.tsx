import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Chip, ChipRow, Text } from '../../../design-system';
import { useListingOptions } from '../../../hooks/useListingOptions';
import type { SearchFilters } from '../../../shared/api/generatedApi';
import {
  getValueLabel,
  listAppliedFilters,
  removeFilter,
  toggleFilterValue,
} from '../../../shared/utils/searchFilters';
import type { SearchState } from './searchState';

interface AppliedFiltersProps {
  state: SearchState;
  onChange(filters: SearchFilters): void;
}

export function AppliedFilters({
  state: { filters, mode, suggestedItemTypes },
  onChange,
}: AppliedFiltersProps): ReactElement {
  const { currentData: options } = useListingOptions();
  // Keywords that the user typed are already in the search field.
  const appliedFilters = listAppliedFilters(filters, options).filter(
    ({ name }) => name !== 'query' || mode === 'interpretation',
  );
  const suggestions = suggestedItemTypes
    .filter(value => !filters.itemType?.includes(value))
    .map(value => ({
      value,
      label: getValueLabel('itemType', value, options),
    }));

  return (
    <>
      <ChipRow isWrapping>
        {appliedFilters.map(filter => (
          <Chip
            key={`${filter.name}:${filter.value}`}
            label={filter.label}
            accessibilityLabel={`Remove ${filter.label}`}
            variant="tinted"
            trailingIcon={X}
            onPress={() => onChange(removeFilter(filters, filter))}
          />
        ))}
      </ChipRow>
      {suggestions.length > 0 && (
        <ChipRow>
          <Text variant="caption" color="textSecondary">
            Try
          </Text>
          {suggestions.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              accessibilityLabel={`Filter by ${label}`}
              icon={Plus}
              onPress={() =>
                onChange(toggleFilterValue(filters, 'itemType', value))
              }
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
