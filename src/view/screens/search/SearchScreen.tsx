import type { ReactElement } from 'react';
import { Screen } from '../../elements/Screen';

export function SearchScreen(): ReactElement {
  return (
    <Screen variant="tab" title="Search">
      {null}
    </Screen>
  );
}
