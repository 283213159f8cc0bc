import type { ReactElement } from 'react';
import type { ListingOptions } from '../../../../shared/api/generatedApi';
import {
  SIZE_GROUPS,
  toggleFilterValue,
} from '../../../../shared/utils/searchFilters';
import { SizeChips } from '../../../elements/fit/SizeChips';
import type { FilterEditorProps } from './filterSections';

export function SizeFilter({
  filters,
  onChange,
  sizes,
}: FilterEditorProps & Pick<ListingOptions, 'sizes'>): ReactElement {
  const selectedGroups = SIZE_GROUPS.filter(({ category }) =>
    filters.category?.includes(category),
  );

  return (
    <>
      {(selectedGroups.length > 0 ? selectedGroups : SIZE_GROUPS).map(group => (
        <SizeChips
          key={group.category}
          group={group}
          sizes={sizes}
          selectedLabels={filters.size ?? []}
          onToggle={label =>
            onChange(toggleFilterValue(filters, 'size', label))
          }
        />
      ))}
    </>
  );
}
