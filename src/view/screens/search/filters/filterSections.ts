import type { SearchFilters } from '../../../../shared/api/generatedApi';
import type { FilterName } from '../../../../shared/utils/searchFilters';

export const SECTION_LABELS = {
  category: 'Category',
  brand: 'Brand',
  size: 'Size',
  condition: 'Condition',
  price: 'Price',
  itemType: 'Item type',
  colour: 'Colour',
  material: 'Material',
  style: 'Style',
  department: 'Department',
};

export type FilterSection = keyof typeof SECTION_LABELS;

function getFilterNames(section: FilterSection): FilterName[] {
  return section === 'price' ? ['minPriceMinor', 'maxPriceMinor'] : [section];
}

export function pickSection(
  filters: SearchFilters,
  section: FilterSection,
): SearchFilters {
  return Object.fromEntries(
    getFilterNames(section).map(name => [name, filters[name]]),
  );
}

export function clearSection(
  filters: SearchFilters,
  section: FilterSection,
): SearchFilters {
  const clearedEntries = getFilterNames(section).map(name => [name, undefined]);
  return { ...filters, ...Object.fromEntries(clearedEntries) };
}

export interface FilterEditorProps {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}
