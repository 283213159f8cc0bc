import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, Text } from '../../../../design-system';
import type { ListingOptions } from '../../../../shared/api/generatedApi';
import {
  SIZE_GROUPS,
  toggleFilterValue,
} from '../../../../shared/utils/searchFilters';
import type { FilterEditorProps } from './filterSections';

export function SizeFilter({
  filters,
  onChange,
  sizes,
}: FilterEditorProps & Pick<ListingOptions, 'sizes'>): ReactElement {
  const chosenGroups = SIZE_GROUPS.filter(({ category }) =>
    filters.category?.includes(category),
  );

  return (
    <>
      {(chosenGroups.length > 0 ? chosenGroups : SIZE_GROUPS).map(group => (
        <View key={group.category}>
          <Text role="heading" variant="label" color="textSecondary">
            {group.title}
          </Text>
          <ChipRow isWrapping>
            {sizes
              .filter(size => size.category === group.category)
              .map(({ label }) => (
                <Chip
                  key={label}
                  label={label}
                  isSelected={filters.size?.includes(label) ?? false}
                  onPress={() =>
                    onChange(toggleFilterValue(filters, 'size', label))
                  }
                />
              ))}
          </ChipRow>
        </View>
      ))}
    </>
  );
}
