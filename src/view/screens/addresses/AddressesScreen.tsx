import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  Button,
  EmptyState,
  SkeletonCards,
  useSheet,
} from '../../../design-system';
import { useListAddressesQuery } from '../../../shared/api/generatedApi';
import { AddressFormSheet } from '../../elements/addresses/AddressFormSheet';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { AddressCard } from './AddressCard';

export function AddressesScreen(): ReactElement {
  const query = useListAddressesQuery();
  const formSheet = useSheet();
  const addAction = {
    label: 'Add an address',
    icon: Plus,
    onPress: formSheet.open,
  };

  return (
    <ScrollScreen
      title="Addresses"
      onRefresh={query.refetch}
      footer={Boolean(query.data?.items.length) && <Button {...addAction} />}
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[96, 96]} />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(address => (
              <AddressCard key={address.id} address={address} />
            ))
          ) : (
            <EmptyState
              icon={MapPin}
              title="No addresses yet"
              message="Save one for deliveries and postage labels."
              action={addAction}
            />
          )
        }
      </QueryView>
      <AddressFormSheet {...formSheet} title="New address" />
    </ScrollScreen>
  );
}
