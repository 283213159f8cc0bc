import type { Option } from '../../../design-system';
import type {
  Category,
  ListingOptions,
} from '../../../shared/api/generatedApi';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  formatSize,
  toOptions,
} from '../../../shared/utils/itemLabels';
import type {
  AttributeName,
  ListingAttributes,
} from '../../../shared/utils/listingValues';

export type PickerName = Exclude<AttributeName, 'parcelSize'>;

export const PICKER_TITLES: Record<PickerName, string> = {
  category: 'Category',
  itemType: 'Type',
  brand: 'Brand',
  size: 'Size',
  condition: 'Condition',
  colour: 'Colour',
  material: 'Material',
  styles: 'Style',
  department: 'Department',
};

const CONDITION_DESCRIPTIONS = {
  new_with_tags: 'Never worn, with its original tags.',
  like_new: 'Worn once or twice, with no marks.',
  good: 'Worn, with light signs of use.',
  fair: 'Well worn. Show any flaws in your photos.',
};

/** Brands and sizes are stored as text, so their label is their value. */
function toTextOption({ label }: Option): Option {
  return { value: label, label };
}

export function getPickerOptions(
  name: PickerName,
  options: ListingOptions,
  category: Category | null,
): Option[] {
  switch (name) {
    case 'category':
      return toOptions(CATEGORY_LABELS);
    case 'itemType':
      return options.itemTypes.filter(
        itemType => itemType.category === category,
      );
    case 'brand':
      return options.brands.map(toTextOption);
    case 'size':
      return options.sizes
        .filter(size => size.category === (category ?? 'clothing'))
        .map(toTextOption);
    case 'condition':
      return toOptions(CONDITION_LABELS).map(option => ({
        ...option,
        description: CONDITION_DESCRIPTIONS[option.value],
      }));
    case 'colour':
      return options.colours;
    case 'material':
      return options.materials;
    case 'styles':
      return options.styles;
    case 'department':
      return options.departments;
  }
}

export function getSelectedValues(
  name: PickerName,
  attributes: ListingAttributes,
): string[] {
  return [attributes[name] ?? []].flat();
}

export function formatAttribute(
  name: PickerName,
  attributes: ListingAttributes,
  options: ListingOptions,
): string {
  const pickerOptions = getPickerOptions(name, options, attributes.category);

  if (name === 'size') {
    return formatSize(attributes.size) ?? '';
  }

  return getSelectedValues(name, attributes)
    .map(
      value =>
        pickerOptions.find(option => option.value === value)?.label ?? value,
    )
    .join(', ');
}
