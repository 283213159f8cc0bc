import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { ChipRow, SkeletonRows, Text } from '../../../../design-system';
import { useFitFilter } from '../../../../hooks/useFitFilter';
import {
  type Item,
  useListSizeMatchesQuery,
} from '../../../../shared/api/generatedApi';
import { FitFilterChip } from '../../../elements/fit/FitFilterChip';
import { QueryView } from '../../../elements/QueryView';
import { ShowItemRow } from '../ShowItemRow';

interface ShowItemListProps {
  items: Item[];
  renderAction(item: Item): ReactElement;
  /** Called before the user leaves the show to choose their sizes. */
  onLeave(): void;
}

export function ShowItemList({
  items,
  renderAction,
  onLeave,
}: ShowItemListProps): ReactElement {
  const { isActive, filters } = useFitFilter('sizePreferences');
  const { clothingSize, shoeSize } = filters;
  const matchesQuery = useListSizeMatchesQuery(
    isActive && items.length > 0
      ? { itemId: items.map(item => item.id), clothingSize, shoeSize }
      : skipToken,
  );

  function renderRow(item: Item): ReactElement {
    return (
      <ShowItemRow key={item.id} item={item} action={renderAction(item)} />
    );
  }

  if (items.length === 0) {
    return <Text color="textSecondary">Nothing is on sale right now.</Text>;
  }

  return (
    <>
      <ChipRow isWrapping>
        <FitFilterChip kind="sizePreferences" onNavigate={onLeave} />
      </ChipRow>
      {isActive ? (
        <QueryView query={matchesQuery} skeleton={<SkeletonRows />}>
          {({ ids }) =>
            ids.length > 0 ? (
              items.filter(item => ids.includes(item.id)).map(renderRow)
            ) : (
              <Text color="textSecondary">
                Nothing in this show is in your sizes. Tap My sizes to see
                everything.
              </Text>
            )
          }
        </QueryView>
      ) : (
        items.map(renderRow)
      )}
    </>
  );
}
