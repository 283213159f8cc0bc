import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Sheet, Text, useSheet } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  type Claim,
  type ClaimDecisionBody,
  useDecideClaimMutation,
} from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { MAX_STATEMENT_LENGTH } from './claimLimits';

interface DecisionButtonProps {
  claim: Claim;
  outcome: ClaimDecisionBody['outcome'];
}

/** One of a moderator's two decisions, with the sheet that asks for its reason. */
export function DecisionButton({
  claim: { orderId, order, buyer, seller },
  outcome,
}: DecisionButtonProps): ReactElement {
  const sheet = useSheet();
  const [decideClaim] = useDecideClaimMutation();
  const form = useForm({ defaultValues: { reason: '' } });
  const { label, amountMinor, recipient } = {
    refund: {
      label: 'Refund',
      amountMinor: order.totalMinor,
      recipient: buyer,
    },
    release: {
      label: 'Release',
      amountMinor: order.itemMinor,
      recipient: seller,
    },
  }[outcome];
  const amount = formatPrice(amountMinor);

  const submission = useSubmit(form, async ({ reason }) => {
    const claimDecisionBody = { outcome, reason };
    await decideClaim({ id: orderId, claimDecisionBody }).unwrap();
    sheet.onClose();
  });

  return (
    <>
      <Button
        label={label}
        variant="secondary"
        isFlexible
        onPress={sheet.open}
      />
      <Sheet {...sheet} title={`${label} to ${recipient.username}?`}>
        <Text color="textSecondary">
          {recipient.username} gets {amount}. This closes the claim and can't be
          undone.
        </Text>
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="The buyer and the seller will both read this."
          rules={{ required: 'Explain your decision.' }}
          characterLimit={MAX_STATEMENT_LENGTH}
          multiline
        />
        <SubmitButton label={`${label} ${amount}`} submission={submission} />
      </Sheet>
    </>
  );
}
