import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import {
  type MenuAction,
  MenuSheet,
  showToast,
  useSheet,
} from '../../../design-system';
import {
  type Item,
  useRelistItemMutation,
} from '../../../shared/api/generatedApi';
import { draftSaved } from '../../../shared/redux/draftsSlice';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { toListingValues } from '../../../shared/utils/listingValues';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';

export function useItemMenu(): { open(item: Item): void; sheets: ReactNode } {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [menuItem, setMenuItem] = useState<Item>();
  const menu = useSheet();
  const relistSheet = useSheet();
  const [relistItem] = useRelistItemMutation();

  function openDuplicate(item: Item): void {
    const id = nanoid();

    dispatch(
      draftSaved({ id, userId: item.sellerId, values: toListingValues(item) }),
    );
    navigation.navigate('Sell', { draftId: id });
  }

  async function sendRelistRequest({ id }: Item): Promise<void> {
    await relistItem({ id }).unwrap();
    showToast('Relisted');
  }

  function getActions(item: Item): MenuAction[] {
    const edit = {
      title: 'Edit',
      icon: Pencil,
      onPress: () => navigation.navigate('EditListing', { itemId: item.id }),
    };
    const relist = {
      title: 'Relist',
      subtitle:
        item.status === 'sold'
          ? 'Put it on sale again'
          : 'Move it to the top of the feed',
      icon: RefreshCw,
      onPress: relistSheet.open,
    };
    const duplicate = {
      title: 'Duplicate',
      subtitle: 'Start a new listing from this one',
      icon: Copy,
      onPress: () => openDuplicate(item),
    };

    return [
      ...(item.displayStatus === 'sold' ? [] : [edit]),
      ...(item.status === 'reserved' ? [] : [relist]),
      duplicate,
    ];
  }

  return {
    open(item) {
      setMenuItem(item);
      menu.open();
    },
    sheets: menuItem && (
      <>
        <MenuSheet
          {...menu}
          title={menuItem.title}
          actions={getActions(menuItem)}
        />
        <ConfirmRequestSheet
          {...relistSheet}
          title="Relist this item?"
          message={
            menuItem.status === 'sold'
              ? 'A new listing goes on sale with the same photos, details and price.'
              : 'A fresh listing replaces this one and keeps its favourites. Chats and offers about the old listing close. You can relist once a week.'
          }
          confirmLabel="Relist item"
          sendRequest={() => sendRelistRequest(menuItem)}
        />
      </>
    ),
  };
}
