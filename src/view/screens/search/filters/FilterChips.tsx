import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../../../design-system';
import { toOptions } from '../../../../shared/utils/itemLabels';
import { type FilterSection, SECTION_LABELS } from './filterSections';

export function FilterChips({
  onOpen,
}: {
  onOpen(section: FilterSection): void;
}): ReactElement {
  return (
    <ChipRow>
      {toOptions(SECTION_LABELS).map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          trailingIcon={ChevronDown}
          onPress={() => onOpen(value)}
        />
      ))}
    </ChipRow>
  );
}
