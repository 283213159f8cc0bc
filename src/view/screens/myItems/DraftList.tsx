import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, ListGroup, SCREEN_MARGIN } from '../../../design-system';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { Draft } from '../../../shared/redux/draftsSlice';
import { DraftRow } from './DraftRow';

export function DraftList({ drafts }: { drafts: Draft[] }): ReactElement {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: bottomInset,
      }}
    >
      {drafts.length > 0 ? (
        <ListGroup>
          {drafts.map(draft => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </ListGroup>
      ) : (
        <EmptyState
          icon={FilePen}
          title="No drafts"
          message="Unfinished listings are kept here."
          action={{
            label: 'List an item',
            onPress: () => navigation.navigate('Sell'),
          }}
        />
      )}
    </ScrollView>
  );
}
