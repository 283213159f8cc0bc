import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  ChoiceRow,
  Sheet,
  SkeletonRows,
  useSheet,
} from '../../../design-system';
import {
  type Address,
  useListAddressesQuery,
} from '../../../shared/api/generatedApi';
import {
  type AddressPurpose,
  addressSelected,
} from '../../../shared/redux/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { formatAddress } from '../../../shared/utils/addresses';
import { QueryView } from '../QueryView';
import { AddressFormSheet } from './AddressFormSheet';

const TITLES: Record<AddressPurpose, string> = {
  delivery: 'Where should it go?',
  sender: 'Where are you sending from?',
};

export interface AddressPicker {
  /** The address last chosen for this purpose. A delivery defaults to the newest. */
  address: Address | undefined;
  isLoading: boolean;
  open(): void;
  sheet: ReactElement;
}

/** Render `sheet`, and call `open` to choose or add an address without leaving the screen. */
export function useAddressPicker(
  purpose: AddressPurpose,
  onSelect?: (address: Address) => void,
): AddressPicker {
  const dispatch = useAppDispatch();
  const query = useListAddressesQuery();
  const listSheet = useSheet();
  const formSheet = useSheet();
  const selectedId = useAppSelector(
    state => state.checkout.addressIds[purpose],
  );
  const addresses = query.data?.items;
  const address =
    addresses?.find(({ id }) => id === selectedId) ??
    (purpose === 'delivery' ? addresses?.[0] : undefined);

  function selectAddress(selectedAddress: Address): void {
    listSheet.onClose();
    dispatch(addressSelected({ purpose, id: selectedAddress.id }));
    onSelect?.(selectedAddress);
  }

  function openForm(): void {
    listSheet.onClose();
    formSheet.open();
  }

  const sheet = (
    <>
      <Sheet {...listSheet} title={TITLES[purpose]}>
        <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
          {({ items }) => (
            <View role="radiogroup">
              {items.map(savedAddress => (
                <ChoiceRow
                  key={savedAddress.id}
                  role="radio"
                  label={savedAddress.fullName}
                  description={formatAddress(savedAddress)}
                  isChecked={savedAddress.id === address?.id}
                  onPress={() => selectAddress(savedAddress)}
                />
              ))}
            </View>
          )}
        </QueryView>
        <Button
          label="Add an address"
          icon={Plus}
          variant="secondary"
          onPress={openForm}
        />
      </Sheet>
      <AddressFormSheet
        {...formSheet}
        title={TITLES[purpose]}
        onSaved={selectAddress}
      />
    </>
  );

  return {
    address,
    isLoading: query.isLoading,
    open: addresses?.length === 0 ? openForm : listSheet.open,
    sheet,
  };
}
