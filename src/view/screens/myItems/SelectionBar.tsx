import type { ReactElement } from 'react';
import {
  ActionBar,
  Button,
  Row,
  Sheet,
  showToast,
  Text,
  useSheet,
} from '../../../design-system';
import { useRemoveItemsMutation } from '../../../shared/api/generatedApi';
import { formatCount } from '../../../shared/utils/text';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';
import { PriceChangeForm } from './PriceChangeForm';

interface SelectionBarProps {
  itemIds: string[];
  onFinish(): void;
}

export function SelectionBar({
  itemIds,
  onFinish,
}: SelectionBarProps): ReactElement {
  const priceSheet = useSheet();
  const deleteSheet = useSheet();
  const [removeItems] = useRemoveItemsMutation();
  const isEmpty = itemIds.length === 0;
  const listingCount = formatCount(itemIds.length, 'listing');

  async function deleteItems(): Promise<void> {
    await removeItems({ body: { itemIds } }).unwrap();
    showToast(`${listingCount} deleted`);
    onFinish();
  }

  return (
    <ActionBar>
      <Text role="status" variant="label" color="textSecondary" align="center">
        {isEmpty ? 'Tap the items to change' : `${itemIds.length} selected`}
      </Text>
      <Row gap="sm">
        <Button
          label="Delete"
          variant="secondary"
          isFlexible
          isDisabled={isEmpty}
          onPress={deleteSheet.open}
        />
        <Button
          label="Change price"
          isFlexible
          isDisabled={isEmpty}
          onPress={priceSheet.open}
        />
      </Row>
      <Sheet {...priceSheet} title={`Reprice ${listingCount}`}>
        <PriceChangeForm itemIds={itemIds} onSuccess={onFinish} />
      </Sheet>
      <ConfirmRequestSheet
        {...deleteSheet}
        title={`Delete ${listingCount}?`}
        message="Deleted listings leave search and everyone's favourites, and buyers can no longer message you about them."
        confirmLabel={`Delete ${listingCount}`}
        isDestructive
        sendRequest={deleteItems}
      />
    </ActionBar>
  );
}
