import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Sheet, type SheetState, Text } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import { FormPasswordField } from '../../elements/form/FormPasswordField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { useBankOnboarding } from './useBankOnboarding';

interface BankAccountFormProps {
  bankLast4: string | null;
  onFinish(): void;
}

function BankAccountForm({
  bankLast4,
  onFinish,
}: BankAccountFormProps): ReactElement {
  const runOnboarding = useBankOnboarding();
  const form = useForm({ defaultValues: { password: '' } });

  const submission = useSubmit(form, async values => {
    await runOnboarding(bankLast4 ? values : {});
    onFinish();
  });

  return (
    <>
      <Text color="textSecondary">
        {bankLast4
          ? `Withdrawals go to your account ending ${bankLast4}. To change it, confirm that it's you.`
          : "Add a UK bank account to withdraw to. You'll enter it on our payment provider's secure page, and Rehang sees only the last four digits."}
      </Text>
      {bankLast4 !== null && (
        <FormPasswordField
          control={form.control}
          name="password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
      )}
      <SubmitButton
        label={bankLast4 ? 'Change bank account' : 'Continue'}
        submission={submission}
      />
    </>
  );
}

export function BankAccountSheet({
  bankLast4,
  isOpen,
  onClose,
}: SheetState & Pick<BankAccountFormProps, 'bankLast4'>): ReactElement {
  return (
    <Sheet title="Bank account" isOpen={isOpen} onClose={onClose}>
      <BankAccountForm bankLast4={bankLast4} onFinish={onClose} />
    </Sheet>
  );
}
