import type { ReactElement } from 'react';
import { Screen } from '../../elements/Screen';

export function InboxScreen(): ReactElement {
  return (
    <Screen variant="tab" title="Inbox">
      {null}
    </Screen>
  );
}
