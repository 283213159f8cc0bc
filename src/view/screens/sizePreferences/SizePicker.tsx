import type { ReactElement } from 'react';
import {
  Chip,
  ChipRow,
  Column,
  SkeletonRows,
  Text,
} from '../../../design-system';
import { useListingOptions } from '../../../hooks/useListingOptions';
import type { FitProfile } from '../../../shared/api/generatedApi';
import { SIZE_GROUPS } from '../../../shared/utils/searchFilters';
import { QueryView } from '../../elements/QueryView';

type SizePreferences = FitProfile['sizePreferences'];

interface SizePickerProps {
  value: SizePreferences;
  onChange(value: SizePreferences): void;
}

export function SizePicker({ value, onChange }: SizePickerProps): ReactElement {
  const optionsQuery = useListingOptions();

  function toggleSize(category: keyof SizePreferences, size: string): void {
    const sizes = value[category];

    onChange({
      ...value,
      [category]: sizes.includes(size)
        ? sizes.filter(member => member !== size)
        : [...sizes, size],
    });
  }

  return (
    <>
      <Text variant="detail" color="textSecondary">
        Choose every size you wear, then tap My sizes to filter Home, Search and
        live shows. Only you can see your sizes.
      </Text>
      <QueryView query={optionsQuery} skeleton={<SkeletonRows />}>
        {({ sizes }) =>
          SIZE_GROUPS.map(({ category, title }) => (
            <Column key={category} gap="xs">
              <Text role="heading" variant="label" color="textSecondary">
                {title}
              </Text>
              <ChipRow isWrapping>
                {sizes
                  .filter(size => size.category === category)
                  .map(({ label }) => (
                    <Chip
                      key={label}
                      label={label}
                      accessibilityLabel={`${label}, ${category}`}
                      isSelected={value[category].includes(label)}
                      onPress={() => toggleSize(category, label)}
                    />
                  ))}
              </ChipRow>
            </Column>
          ))
        }
      </QueryView>
    </>
  );
}
