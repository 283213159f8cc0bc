import type { ReactElement } from 'react';
import {
  type Option,
  OptionList,
  SkeletonRows,
} from '../../../../design-system';
import { useListingOptions } from '../../../../hooks/useListingOptions';
import type {
  ListingOptions,
  SearchFilters,
} from '../../../../shared/api/generatedApi';
import {
  getFilterOptions,
  toggleFilterValue,
} from '../../../../shared/utils/searchFilters';
import { QueryView } from '../../../elements/QueryView';
import type { FilterEditorProps, FilterSection } from './filterSections';
import { PriceFilter } from './PriceFilter';
import { SizeFilter } from './SizeFilter';

const MAX_BRAND_LENGTH = 60;

const SEARCH_LABELS: Partial<Record<FilterSection, string>> = {
  brand: 'Find a brand',
  itemType: 'Find an item type',
};

/** Sellers type brands freely, so a brand filter holds names and accepts any. */
function createBrandOption(name: string): Option {
  const label = [...name].slice(0, MAX_BRAND_LENGTH).join('');
  return { value: label, label };
}

function getSectionOptions(
  section: Exclude<FilterSection, 'price' | 'size'>,
  filters: SearchFilters,
  options: ListingOptions,
): Option[] {
  switch (section) {
    case 'brand': {
      const names = options.brands.map(brand => brand.label);
      const typedNames = filters.brand?.filter(name => !names.includes(name));
      return [...(typedNames ?? []), ...names].map(createBrandOption);
    }
    case 'itemType':
      return options.itemTypes.filter(
        ({ category }) => filters.category?.includes(category) ?? true,
      );
    default:
      return getFilterOptions(section, options);
  }
}

export function SectionEditor({
  section,
  ...editor
}: FilterEditorProps & { section: FilterSection }): ReactElement {
  const optionsQuery = useListingOptions();
  const { filters, onChange } = editor;

  if (section === 'price') {
    return <PriceFilter {...editor} />;
  }

  return (
    <QueryView query={optionsQuery} skeleton={<SkeletonRows />}>
      {options =>
        section === 'size' ? (
          <SizeFilter {...editor} sizes={options.sizes} />
        ) : (
          <OptionList
            role="checkbox"
            options={getSectionOptions(section, filters, options)}
            selectedValues={filters[section] ?? []}
            searchLabel={SEARCH_LABELS[section]}
            createOption={section === 'brand' ? createBrandOption : undefined}
            onToggle={value =>
              onChange(toggleFilterValue(filters, section, value))
            }
          />
        )
      }
    </QueryView>
  );
}
