import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Column, EmptyState, ListGroup, SPACING } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../navigation/routes';
import { useSellerItemsInfiniteQuery } from '../../../shared/api/itemsApi';
import { selectDrafts } from '../../../shared/redux/draftsSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ItemGrid } from '../../elements/ItemGrid';
import { Screen } from '../../elements/Screen';
import { DraftRow } from './DraftRow';

export function MyItemsScreen({
  navigation,
}: ScreenProps<'MyItems'>): ReactElement {
  const query = useSellerItemsInfiniteQuery(useAccount().id);
  const drafts = useAppSelector(selectDrafts, shallowEqual);

  const draftList = (
    <Column style={{ paddingBottom: SPACING.lg }}>
      <ListGroup title="Drafts">
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </ListGroup>
    </Column>
  );

  return (
    <Screen title="My items">
      <ItemGrid
        query={query}
        ListHeaderComponent={drafts.length > 0 ? draftList : null}
        emptyState={
          <EmptyState
            title="Nothing listed yet"
            message="Take a photo, set a price and you're selling."
            action={{
              label: 'List an item',
              onPress: () => navigation.navigate('Sell'),
            }}
          />
        }
      />
    </Screen>
  );
}
