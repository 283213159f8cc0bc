import type { ReactElement } from 'react';
import {
  Button,
  OptionList,
  Sheet,
  type SheetState,
  showToast,
} from '../../../design-system';
import type { ListingOptions } from '../../../shared/api/generatedApi';
import type { ListingValues } from '../../../shared/utils/listingValues';
import { toggleValue } from '../../../shared/utils/toggleValue';
import {
  getPickerOptions,
  getSelectedValues,
  PICKER_TITLES,
  type PickerName,
} from './attributeOptions';
import { chooseAttribute, type ListingForm } from './listingForm';

const SEARCH_LABELS: Partial<Record<PickerName, string>> = {
  itemType: 'Search types',
  brand: 'Search or type a brand',
  size: 'Search or type a size',
};

interface AttributeSheetProps extends SheetState {
  name: PickerName;
  form: ListingForm;
  values: ListingValues;
  options: ListingOptions;
}

export function AttributeSheet({
  name,
  form,
  values,
  options,
  ...sheet
}: AttributeSheetProps): ReactElement {
  const selectedValues = getSelectedValues(name, values);
  const isFreeText = name === 'brand' || name === 'size';

  function chooseValue(value: string | null): void {
    chooseAttribute(form, name, value);
    sheet.onClose();
  }

  function toggleStyle(style: string): void {
    const { maxStyleCount } = options.limits;
    const styles = toggleValue(selectedValues, style);

    if (styles.length <= maxStyleCount) {
      chooseAttribute(form, name, styles);
    } else {
      showToast(`Choose up to ${maxStyleCount} styles.`);
    }
  }

  return (
    <Sheet
      {...sheet}
      title={PICKER_TITLES[name]}
      isTall={name in SEARCH_LABELS}
    >
      {name !== 'category' &&
        name !== 'styles' &&
        selectedValues.length > 0 && (
          <Button
            label="Leave this blank"
            variant="secondary"
            size="small"
            onPress={() => chooseValue(null)}
          />
        )}
      <OptionList
        key={name}
        role={name === 'styles' ? 'checkbox' : 'radio'}
        options={getPickerOptions(name, options, values.category)}
        selectedValues={selectedValues}
        onToggle={name === 'styles' ? toggleStyle : chooseValue}
        searchLabel={SEARCH_LABELS[name]}
        createOption={
          isFreeText
            ? text => ({ value: text, label: `Use “${text}”` })
            : undefined
        }
      />
      {name === 'styles' && <Button label="Done" onPress={sheet.onClose} />}
    </Sheet>
  );
}
