import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmSheet, showToast } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import {
  type Item,
  type ListingBody,
  useEditItemMutation,
  useGetItemQuery,
} from '../../../shared/api/generatedApi';
import {
  type ListingValues,
  toListingValues,
} from '../../../shared/utils/listingValues';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { LISTING_SKELETON, ListingFormScreen } from './ListingFormScreen';

function ListingEditor({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const { photoStorage } = useServices();
  const [editItem] = useEditItemMutation();
  const form = useForm<ListingValues>({ defaultValues: toListingValues(item) });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSavedRef = useRef(false);

  function leaveScreen(action: NavigationAction): void {
    for (const { fileName } of form.getValues('photos')) {
      if (fileName) {
        void photoStorage.deletePhoto(fileName);
      }
    }

    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  usePreventRemove(form.formState.isDirty, ({ data }) =>
    isSavedRef.current
      ? leaveScreen(data.action)
      : setBlockedAction(data.action),
  );

  async function saveChanges(listingChanges: ListingBody): Promise<void> {
    await editItem({ id: item.id, listingChanges }).unwrap();
    isSavedRef.current = true;
    showToast('Changes saved');
    navigation.goBack();
  }

  return (
    <>
      <ListingFormScreen
        form={form}
        title="Edit listing"
        submitLabel="Save changes"
        offlineMessage="You can save your changes when you're back online."
        onSubmit={saveChanges}
      />
      <ConfirmSheet
        isOpen={blockedAction !== undefined}
        onClose={() => setBlockedAction(undefined)}
        title="Discard your changes?"
        message="Your listing will stay as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => blockedAction && leaveScreen(blockedAction)}
      />
    </>
  );
}

export function EditListingScreen({
  route,
}: ScreenProps<'EditListing'>): ReactElement {
  const query = useGetItemQuery({ id: route.params.itemId });

  if (query.currentData) {
    return <ListingEditor item={query.currentData} />;
  }

  return (
    <ScrollScreen variant="modal" title="Edit listing">
      <QueryView query={query} skeleton={LISTING_SKELETON}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}
