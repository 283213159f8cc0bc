import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { showToast } from '../../../design-system';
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
import { useDiscardPrompt } from '../../elements/form/useDiscardPrompt';
import { QueryFallback } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { LISTING_SKELETON, ListingFormScreen } from './ListingFormScreen';

function ListingEditor({ item }: { item: Item }): ReactElement {
  const { photoStorage } = useServices();
  const [editItem] = useEditItemMutation();
  const form = useForm<ListingValues>({ defaultValues: toListingValues(item) });
  const discardPrompt = useDiscardPrompt(
    form.formState.isDirty,
    'Discard your changes?',
  );

  // An edit has no draft, so its new photos' files last only as long as the screen.
  useEffect(
    () => () => {
      for (const { fileName } of form.getValues('photos')) {
        if (fileName) {
          void photoStorage.deletePhoto(fileName);
        }
      }
    },
    [form, photoStorage],
  );

  async function saveChanges(listingChanges: ListingBody): Promise<void> {
    await editItem({ id: item.id, listingChanges }).unwrap();
    showToast('Changes saved');
    discardPrompt.leaveScreen();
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
      {discardPrompt.sheet}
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
      <QueryFallback query={query} skeleton={LISTING_SKELETON} />
    </ScrollScreen>
  );
}
