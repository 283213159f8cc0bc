import type { SearchFilters } from '../taxonomy/searchFilters.ts';
import {
  BRANDS,
  COLOURS,
  ITEM_TYPES,
  MATERIALS,
  STYLES,
  type VocabularyOption,
} from '../taxonomy/vocabulary.ts';

function joinLabels(
  values: string[] | undefined,
  options: VocabularyOption[] = [],
): string {
  return (values ?? [])
    .map(
      value => options.find(option => option.value === value)?.label ?? value,
    )
    .join(' or ');
}

/** Names a search in a list or an alert: "Clarks black leather ankle boots". */
export function createSearchTitle(
  query: string | null,
  filters: SearchFilters,
): string {
  const product =
    joinLabels(filters.itemType, ITEM_TYPES) ||
    (query ? '' : joinLabels(filters.category) || 'items');
  const title = [
    joinLabels(filters.brand, BRANDS),
    joinLabels(filters.style, STYLES).toLowerCase(),
    joinLabels(filters.colour, COLOURS).toLowerCase(),
    joinLabels(filters.material, MATERIALS).toLowerCase(),
    query,
    product.toLowerCase(),
  ]
    .filter(Boolean)
    .join(' ');

  return title.charAt(0).toUpperCase() + title.slice(1);
}
