import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  MIN_TARGET_SIZE,
  OptionList,
  Sheet,
  SPACING,
  Text,
  Touchable,
  useSheet,
} from '../../../design-system';
import type { SearchSort } from '../../../shared/api/generatedApi';
import { toOptions } from '../../../shared/utils/itemLabels';

const SORT_LABELS: Record<SearchSort, string> = {
  relevance: 'Best match',
  newest: 'Newest',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
};

interface SortButtonProps {
  sort: SearchSort;
  onChange(sort: SearchSort): void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactElement {
  const sheet = useSheet();

  return (
    <>
      <Touchable
        aria-label={`Sort by: ${SORT_LABELS[sort]}`}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text variant="label">{SORT_LABELS[sort]}</Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      <Sheet {...sheet} title="Sort by">
        <OptionList
          role="radio"
          options={toOptions(SORT_LABELS)}
          selectedValues={[sort]}
          onToggle={value => {
            sheet.onClose();
            onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
