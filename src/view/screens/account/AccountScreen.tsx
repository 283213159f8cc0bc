import type { ReactElement } from 'react';
import { Screen } from '../../elements/Screen';

export function AccountScreen(): ReactElement {
  return (
    <Screen variant="tab" title="Account">
      {null}
    </Screen>
  );
}
