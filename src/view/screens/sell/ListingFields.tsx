import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import {
  Chip,
  ChipRow,
  Field,
  Icon,
  ListGroup,
  ListRow,
  useSheet,
} from '../../../design-system';
import type { ListingOptions } from '../../../shared/api/generatedApi';
import { MeasurementsField } from '../../elements/fit/MeasurementsField';
import { FormTextField } from '../../elements/form/FormTextField';
import {
  formatAttribute,
  PICKER_TITLES,
  type PickerName,
} from './attributeOptions';
import { AttributeSheet } from './AttributeSheet';
import { type ListingForm, setListingValue } from './listingForm';
import { ParcelSizeField } from './ParcelSizeField';
import { PhotosField } from './PhotosField';
import { PriceField } from './PriceField';
import type { PhotoUploads } from './usePhotoUploads';

const SUGGESTION_CHIPS: PickerName[] = [
  'itemType',
  'brand',
  'size',
  'colour',
  'material',
];
const OPTIONAL_PICKERS: PickerName[] = [
  'brand',
  'size',
  'condition',
  'colour',
  'material',
  'styles',
  'department',
];

interface ListingFieldsProps {
  form: ListingForm;
  uploads: PhotoUploads;
  options: ListingOptions;
}

export function ListingFields({
  form,
  uploads,
  options,
}: ListingFieldsProps): ReactElement {
  const { control } = form;
  const { limits } = options;
  const values = form.watch();
  const sheet = useSheet();
  const [pickerName, setPickerName] = useState<PickerName>('category');
  const category = useController({
    control,
    name: 'category',
    rules: { required: 'Choose a category.' },
  });
  const suggestedNames = SUGGESTION_CHIPS.filter(
    name => values[name] && !values.chosenAttributes.includes(name),
  );

  function openPicker(name: PickerName): void {
    setPickerName(name);
    sheet.open();
  }

  function renderPickerRow(name: PickerName): ReactElement {
    return (
      <ListRow
        key={name}
        title={PICKER_TITLES[name]}
        value={formatAttribute(name, values, options)}
        onPress={() => openPicker(name)}
      />
    );
  }

  return (
    <>
      <PhotosField
        form={form}
        uploads={uploads}
        maxCount={limits.maxPhotoCount}
      />
      <FormTextField
        control={control}
        name="title"
        rules={{ required: 'Give your item a title.' }}
        label="Title"
        placeholder="Brand, item and size"
        characterLimit={limits.maxTitleLength}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('priceText')}
      />
      {suggestedNames.length > 0 && (
        <ChipRow>
          <Icon icon={Sparkles} size={18} color="link" />
          {suggestedNames.map(name => (
            <Chip
              key={name}
              variant="tinted"
              icon={Check}
              label={formatAttribute(name, values, options)}
              accessibilityLabel={`Suggested: ${formatAttribute(name, values, options)}`}
              onPress={() => openPicker(name)}
            />
          ))}
        </ChipRow>
      )}
      <PriceField form={form} limits={limits} />
      <ParcelSizeField form={form} parcelSizes={options.parcelSizes} />
      <Field error={category.fieldState.error?.message}>
        <ListGroup>
          {renderPickerRow('category')}
          {values.category && renderPickerRow('itemType')}
        </ListGroup>
      </Field>
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="Fit, fabric and any flaws"
        characterLimit={limits.maxDescriptionLength}
        multiline
      />
      <Field
        error={
          form.formState.errors.brand?.message ??
          form.formState.errors.size?.message
        }
      >
        <ListGroup title="Details that help it sell (optional)">
          {OPTIONAL_PICKERS.map(renderPickerRow)}
        </ListGroup>
      </Field>
      {values.category === 'clothing' && (
        <ListGroup>
          <MeasurementsField
            value={values.measurements}
            onChange={value => setListingValue(form, 'measurements', value)}
          />
        </ListGroup>
      )}
      <AttributeSheet
        {...sheet}
        name={pickerName}
        form={form}
        values={values}
        options={options}
      />
    </>
  );
}
