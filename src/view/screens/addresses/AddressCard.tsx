import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  IconButton,
  Row,
  Text,
  useSheet,
} from '../../../design-system';
import {
  type Address,
  useRemoveAddressMutation,
} from '../../../shared/api/generatedApi';
import { formatAddress } from '../../../shared/utils/addresses';
import { AddressFormSheet } from '../../elements/addresses/AddressFormSheet';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';

export function AddressCard({ address }: { address: Address }): ReactElement {
  const editSheet = useSheet();
  const removeSheet = useSheet();
  const [removeAddress] = useRemoveAddressMutation();

  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <Text weight="bold">{address.fullName}</Text>
          <Text variant="detail" color="textSecondary">
            {formatAddress(address)}
          </Text>
        </Column>
        <Row>
          <IconButton
            icon={Pencil}
            variant="plain"
            accessibilityLabel={`Edit ${address.line1}`}
            onPress={editSheet.open}
          />
          <IconButton
            icon={Trash}
            variant="plain"
            accessibilityLabel={`Remove ${address.line1}`}
            onPress={removeSheet.open}
          />
        </Row>
      </Row>
      <AddressFormSheet {...editSheet} title="Edit address" address={address} />
      <ConfirmRequestSheet
        {...removeSheet}
        title="Remove this address?"
        message={`${address.line1} leaves your address book. Orders that already use it aren't affected.`}
        confirmLabel="Remove address"
        isDestructive
        sendRequest={() => removeAddress({ id: address.id }).unwrap()}
      />
    </Card>
  );
}
