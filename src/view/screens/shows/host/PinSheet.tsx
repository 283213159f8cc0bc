import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import {
  Button,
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
  const [pinItem, pinning] = usePinShowItemMutation();
  const [unpinItem, unpinning] = useUnpinShowItemMutation();
  const errorMessage = getErrorMessage(pinning.error ?? unpinning.error);

  function renderRow(item: Item): ReactElement {
    const position = show.pinnedItemIds.indexOf(item.id) + 1;
    const label = position === 0 ? 'Pin' : 'Feature';

    return (
      <Row key={item.id} gap="xs">
        <Column isFlexible>
          <ShowItemRow
            item={item}
            caption={
              position === 0
                ? 'Not pinned'
                : `Pinned · ${position} of ${show.pinnedItemIds.length}`
            }
            action={
              position !== 1 && (
                <Button
                  label={label}
                  accessibilityLabel={`${label} ${item.title}`}
                  variant="secondary"
                  size="small"
                  onPress={() => pinItem({ id: show.id, itemId: item.id })}
                />
              )
            }
          />
        </Column>
        {position !== 0 && (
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
        Viewers swipe through your pinned items. Feature one to put it in front
        of them.
      </Text>
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
      {show.items.map(renderRow)}
    </Sheet>
  );
}
