import type { ReactElement } from 'react';
import { Text } from '../../../design-system';
import { useListingOptions } from '../../../hooks/useListingOptions';
import type { FitProfile } from '../../../shared/api/generatedApi';
import { SIZE_GROUPS } from '../../../shared/utils/searchFilters';
import { toggleValue } from '../../../shared/utils/toggleValue';
import { SizeChips, SizeChipsSkeleton } from '../../elements/fit/SizeChips';
import { QueryView } from '../../elements/QueryView';

type SizePreferences = FitProfile['sizePreferences'];

interface SizePickerProps {
  value: SizePreferences;
  onChange(value: SizePreferences): void;
}

export function SizePicker({ value, onChange }: SizePickerProps): ReactElement {
  const optionsQuery = useListingOptions();

  function toggleSize(category: keyof SizePreferences, size: string): void {
    onChange({ ...value, [category]: toggleValue(value[category], size) });
  }

  return (
    <>
      <Text variant="detail" color="textSecondary">
        Choose the sizes you wear, then tap My sizes in Home, Search or a show.
        They stay private.
      </Text>
      <QueryView query={optionsQuery} skeleton={<SizeChipsSkeleton />}>
        {({ sizes }) =>
          SIZE_GROUPS.map(group => (
            <SizeChips
              key={group.category}
              group={group}
              sizes={sizes}
              selectedLabels={value[group.category]}
              onToggle={label => toggleSize(group.category, label)}
            />
          ))
        }
      </QueryView>
    </>
  );
}
