import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../../../design-system';
import { toOptions } from '../../../../shared/utils/itemLabels';
import { FitFilterChip } from '../../../elements/fit/FitFilterChip';
import { type FilterSection, SECTION_LABELS } from './filterSections';

export function FilterChips({
  onOpen,
}: {
  /** Without it, only the two fit filters show. */
  onOpen?(section: FilterSection): void;
}): ReactElement {
  return (
    <ChipRow>
      <FitFilterChip kind="sizePreferences" />
      <FitFilterChip kind="referenceMeasurements" />
      {onOpen &&
        toOptions(SECTION_LABELS).map(({ value, label }) => (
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
