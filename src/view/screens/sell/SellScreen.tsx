import { nanoid } from '@reduxjs/toolkit';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  ConfirmSheet,
  Icon,
  IconButton,
  MenuSheet,
  Row,
  Text,
  useIsNarrowScreen,
  useSheet,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import {
  type ListingBody,
  useEditItemMutation,
  usePublishItemMutation,
} from '../../../shared/api/generatedApi';
import { setListingValue } from './listingForm';
import { ListingFormScreen } from './ListingFormScreen';
import { useDraftForm } from './useDraftForm';
import { useListingSuggestions } from './useListingSuggestions';

export function SellScreen({
  navigation,
  route,
}: ScreenProps<'Sell'>): ReactElement {
  const { form, draftId, isSaved, closeDraft } = useDraftForm(
    route.params?.draftId,
  );
  const [publishItem] = usePublishItemMutation();
  const [editItem] = useEditItemMutation();
  const isNarrowScreen = useIsNarrowScreen();
  const menu = useSheet();
  const discardSheet = useSheet();

  useListingSuggestions(form);

  async function publishDraft(listingBody: ListingBody): Promise<void> {
    const isRetry = form.getValues('wasSent');
    setListingValue(form, 'wasSent', true);
    let item = await publishItem({
      'idempotency-key': draftId,
      listingBody,
    }).unwrap();

    // A replay returns the item as first sent, without the changes made since.
    if (isRetry && item.availableActions.includes('edit')) {
      item = await editItem({
        id: item.id,
        listingChanges: listingBody,
      }).unwrap();
    }

    closeDraft();
    navigation.replace('ItemDetail', {
      itemId: item.id,
      preview: item,
      isJustPublished: true,
    });
  }

  function discardDraft(): void {
    discardSheet.onClose();
    closeDraft();
    navigation.goBack();
  }

  const draftActions = (
    <>
      <Row gap="xs">
        <Icon icon={Check} size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
          {isNarrowScreen ? 'Saved' : 'Draft saved'}
        </Text>
      </Row>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="Draft options"
        onPress={menu.open}
      />
    </>
  );

  return (
    <>
      <ListingFormScreen
        form={form}
        title="Sell an item"
        actions={isSaved && draftActions}
        submitLabel="Publish"
        offlineMessage="Your draft is saved on this phone. Publish it when you're back online."
        onSubmit={publishDraft}
      />
      <MenuSheet
        {...menu}
        title="Your draft"
        actions={[
          {
            title: 'Start another listing',
            subtitle: 'This draft stays in My items.',
            icon: FilePlus,
            onPress: () => navigation.replace('Sell', { draftId: nanoid() }),
          },
          {
            title: 'Discard this draft',
            icon: Trash,
            isDestructive: true,
            onPress: discardSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        {...discardSheet}
        title="Discard this draft?"
        message="Its photos and details will be removed from Rehang on this phone."
        confirmLabel="Discard draft"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
