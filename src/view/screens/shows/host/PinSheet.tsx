import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import {
  Column,
  IconButton,
  Notice,
  Row,
  Sheet,
  type SheetState,
  Text,
} from '../../../../design-system';
import { getErrorMessage } from '../../../../shared/api/apiError';
import {
  type Item,
  type LiveShow,
  usePinShowItemMutation,
  useUnpinShowItemMutation,
} from '../../../../shared/api/generatedApi';
import { ShowItemRow } from '../ShowItemRow';

export function PinSheet({
  show,
  ...sheet
}: SheetState & { show: LiveShow }): ReactElement {
  const [pinItem, pinRequest] = usePinShowItemMutation();
  const [unpinItem, unpinRequest] = useUnpinShowItemMutation();
  const errorMessage = getErrorMessage(pinRequest.error ?? unpinRequest.error);

  function renderRow(item: Item): ReactElement {
    const position = show.pinnedItemIds.indexOf(item.id) + 1;
    const isPinned = position > 0;

    return (
      <Row key={item.id}>
        <Column isFlexible>
          <ShowItemRow
            item={item}
            caption={isPinned ? `Pin ${position}` : 'Not pinned'}
            action={
              position !== 1 && (
                <IconButton
                  icon={isPinned ? ArrowUpToLine : Pin}
                  accessibilityLabel={`${isPinned ? 'Feature' : 'Pin'} ${item.title}`}
                  onPress={() => pinItem({ id: show.id, itemId: item.id })}
                />
              )
            }
          />
        </Column>
        {isPinned && (
          <IconButton
            icon={PinOff}
            variant="plain"
            accessibilityLabel={`Unpin ${item.title}`}
            onPress={() => unpinItem({ id: show.id, itemId: item.id })}
          />
        )}
      </Row>
    );
  }

  return (
    <Sheet {...sheet} title="Your items">
      <Text variant="detail" color="textSecondary">
        Viewers swipe through your pinned items. They see the top one first.
      </Text>
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
      {show.items.map(renderRow)}
    </Sheet>
  );
}
