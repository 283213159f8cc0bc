import type { ReactElement } from 'react';
import type { Item } from '../../shared/api/generatedApi';

export function FavouriteButton(_props: { item: Item }): ReactElement | null {
  return null;
}
