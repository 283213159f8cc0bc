import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  Button,
  IconButton,
  Row,
  showToast,
  Text,
  useSheet,
} from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { toApiError } from '../../../shared/api/apiError';
import {
  type ItemDetail,
  useRemoveItemMutation,
  useUnreserveItemMutation,
} from '../../../shared/api/generatedApi';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';
import { ReserveSheet } from '../../elements/ReserveSheet';

export function SellerActions({ item }: { item: ItemDetail }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reserveSheet = useSheet();
  const deleteSheet = useSheet();
  const [unreserveItem, unreserveRequest] = useUnreserveItemMutation();
  const [removeItem] = useRemoveItemMutation();
  const { id, availableActions } = item;

  async function endReservation(): Promise<void> {
    const { error } = await unreserveItem({ id });
    showToast(error ? toApiError(error).message : 'Back on sale');
  }

  async function deleteItem(): Promise<void> {
    await removeItem({ id }).unwrap();
    showToast('Listing deleted');
    navigation.goBack();
  }

  if (!availableActions.includes('edit')) {
    return (
      <Text variant="detail" color="textSecondary" align="center">
        {item.displayStatus === 'removed'
          ? 'This listing has been removed.'
          : 'Someone is paying for this right now.'}
      </Text>
    );
  }

  return (
    <Row gap="sm">
      <IconButton
        icon={Trash}
        accessibilityLabel="Delete"
        isDisabled={!isOnline}
        onPress={deleteSheet.open}
      />
      {availableActions.includes('unreserve') ? (
        <Button
          label="Unreserve"
          variant="secondary"
          isFlexible
          isDisabled={!isOnline}
          isLoading={unreserveRequest.isLoading}
          onPress={endReservation}
        />
      ) : (
        <Button
          label="Mark reserved"
          variant="secondary"
          isFlexible
          isDisabled={!isOnline}
          onPress={reserveSheet.open}
        />
      )}
      <Button
        label="Edit"
        isFlexible
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('EditListing', { itemId: id })}
      />
      <ReserveSheet {...reserveSheet} itemId={id} />
      <ConfirmRequestSheet
        {...deleteSheet}
        title="Delete this listing?"
        message="It will leave search and everyone's favourites, and buyers can no longer message you about it."
        confirmLabel="Delete listing"
        cancelLabel="Keep it"
        isDestructive
        sendRequest={deleteItem}
      />
    </Row>
  );
}
