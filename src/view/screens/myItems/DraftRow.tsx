import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, ListRow, RADIUS } from '../../../design-system';
import { useListingPhotoUri } from '../../../hooks/useListingPhotoUri';
import type { Draft } from '../../../shared/redux/draftsSlice';

const THUMBNAIL_SIZE = 56;

export function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation();
  const coverUri = useListingPhotoUri(draft.values.photos[0]);

  return (
    <ListRow
      title={draft.values.title || 'Untitled draft'}
      subtitle="Saved on this phone"
      leading={
        coverUri ? (
          <Image source={coverUri} accessibilityLabel="" style={styles.cover} />
        ) : (
          <IconTile icon={Shirt} size={THUMBNAIL_SIZE} />
        )
      }
      onPress={() => navigation.navigate('Sell', { draftId: draft.id })}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.thumbnail,
  },
});
