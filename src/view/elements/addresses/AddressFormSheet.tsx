import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { Column, Row, Sheet, type SheetState } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  type Address,
  useCreateAddressMutation,
  useReplaceAddressMutation,
} from '../../../shared/api/generatedApi';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';

interface AddressFormSheetProps extends SheetState {
  title: string;
  /** Without one, the form adds an address. */
  address?: Address;
  onSaved?(address: Address): void;
}

/** The form's state is outside the sheet, so closing the sheet loses no typing. */
export function AddressFormSheet({
  address,
  onSaved,
  ...sheet
}: AddressFormSheetProps): ReactElement {
  const [createAddress] = useCreateAddressMutation();
  const [replaceAddress] = useReplaceAddressMutation();
  const form = useForm({
    values: {
      fullName: address?.fullName ?? '',
      line1: address?.line1 ?? '',
      line2: address?.line2 ?? '',
      city: address?.city ?? '',
      postcode: address?.postcode ?? '',
    },
  });

  const submission = useSubmit(form, async addressBody => {
    const request = address
      ? replaceAddress({ id: address.id, addressBody })
      : createAddress({ addressBody });
    const savedAddress = await request.unwrap();

    sheet.onClose();
    form.reset();
    onSaved?.(savedAddress);
  });

  const lineProps = {
    control: form.control,
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <Sheet {...sheet}>
      <FormTextField
        {...lineProps}
        name="fullName"
        label="Full name"
        autoComplete="name"
        rules={{ required: 'Enter the name for the parcel.' }}
        onSubmitEditing={() => form.setFocus('line1')}
      />
      <FormTextField
        {...lineProps}
        name="line1"
        label="Address line 1"
        autoComplete="address-line1"
        rules={{ required: 'Enter the house number and street.' }}
        onSubmitEditing={() => form.setFocus('line2')}
      />
      <FormTextField
        {...lineProps}
        name="line2"
        label="Address line 2"
        note="Optional"
        autoComplete="address-line2"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormTextField
            {...lineProps}
            name="city"
            label="Town or city"
            autoComplete={Platform.select({
              android: 'postal-address-locality',
            })}
            textContentType="addressCity"
            rules={{ required: 'Enter the town or city.' }}
            onSubmitEditing={() => form.setFocus('postcode')}
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            {...lineProps}
            name="postcode"
            label="Postcode"
            autoCapitalize="characters"
            autoComplete="postal-code"
            returnKeyType="done"
            rules={{ required: 'Enter the postcode.' }}
            onSubmitEditing={submission.submit}
          />
        </Column>
      </Row>
      <SubmitButton label="Save address" submission={submission} />
    </Sheet>
  );
}
