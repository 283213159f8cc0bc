import { format } from 'date-fns/format';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Sheet, type SheetState, Text } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import { useServices } from '../../../services/ServicesContext';
import { useCreateStatementLinkMutation } from '../../../shared/api/generatedApi';
import { SubmitButton } from '../../elements/form/SubmitButton';

export function StatementSheet({ isOpen, onClose }: SheetState): ReactElement {
  const { sharing } = useServices();
  const [createStatementLink] = useCreateStatementLinkMutation();

  const submission = useSubmit(useForm(), async () => {
    const { url } = await createStatementLink().unwrap();
    await sharing.shareFile({
      url,
      fileName: `rehang-statement-${format(new Date(), 'yyyy-MM-dd')}.csv`,
      mimeType: 'text/csv',
    });
    onClose();
  });

  return (
    <Sheet title="Your statement" isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary">
        Every sale, refund and withdrawal since you joined, as a CSV file that
        opens in any spreadsheet. Handy for your records or a tax return.
      </Text>
      <SubmitButton
        label="Save or share"
        icon={Share}
        submission={submission}
      />
    </Sheet>
  );
}
