import type { ReactElement } from 'react';
import { Sheet, type SheetState } from '../../../design-system';
import type { Item } from '../../../shared/api/generatedApi';

export function PriceSheet({
  item,
  ...sheet
}: SheetState & { item: Item }): ReactElement {
  return (
    <Sheet {...sheet} title="What the price includes">
      {null}
    </Sheet>
  );
}
