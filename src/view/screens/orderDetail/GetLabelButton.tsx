import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { Button, Column, Notice } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { toApiError } from '../../../shared/api/apiError';
import {
  type Address,
  api,
  useCreateOrderLabelMutation,
} from '../../../shared/api/generatedApi';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { useAddressPicker } from '../../elements/addresses/useAddressPicker';

/** Asks for the sender's address the first time, and then remembers it. */
export function GetLabelButton({ orderId }: { orderId: string }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [createLabel, request] = useCreateOrderLabelMutation();

  async function getLabel({ id: senderAddressId }: Address): Promise<void> {
    const { data } = await createLabel({
      id: orderId,
      body: { senderAddressId },
    });

    if (data) {
      // The Label screen opens on the cached order, which has no label yet.
      dispatch(
        api.util.updateQueryData('getOrder', { id: orderId }, () => data),
      );
      navigation.navigate('Label', { orderId });
    }
  }

  const { address, isLoading, open, sheet } = useAddressPicker(
    'sender',
    getLabel,
  );

  return (
    <Column isFlexible gap="sm">
      {request.error && (
        <Notice tone="danger" message={toApiError(request.error).message} />
      )}
      <Button
        label="Get label"
        icon={Printer}
        isLoading={request.isLoading}
        isDisabled={!isOnline || isLoading}
        onPress={address ? () => getLabel(address) : open}
      />
      {sheet}
    </Column>
  );
}
