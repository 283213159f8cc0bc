import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, useSheet } from '../../../design-system';
import type { PayoutAccount } from '../../../shared/api/generatedApi';
import { BankAccountSheet } from './BankAccountSheet';

export function BankAccountRow({ bankLast4 }: PayoutAccount): ReactElement {
  const sheet = useSheet();

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Landmark}
          title="Bank account"
          value={bankLast4 ? `Ending ${bankLast4}` : 'Add'}
          onPress={sheet.open}
        />
      </ListGroup>
      <BankAccountSheet bankLast4={bankLast4} {...sheet} />
    </>
  );
}
