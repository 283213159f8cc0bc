import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { type Submission, useSubmit } from '../../../hooks/useSubmit';
import {
  useCreateWithdrawalMutation,
  type Withdrawal,
} from '../../../shared/api/generatedApi';
import { formatPriceInput, parsePrice } from '../../../shared/utils/price';

interface WithdrawalValues {
  /** The typed text, named after the request's field so that the server's error lands on it. */
  amountMinor: string;
  password: string;
}

export function useWithdrawalForm(
  availableMinor: number,
  onWithdrawn: (withdrawal: Withdrawal) => void,
): { form: UseFormReturn<WithdrawalValues>; submission: Submission } {
  const [createWithdrawal] = useCreateWithdrawalMutation();
  // One key for the form's lifetime: a retry after a lost response cannot withdraw twice.
  const [idempotencyKey] = useState(() => nanoid());
  const form = useForm({
    defaultValues: {
      amountMinor: formatPriceInput(availableMinor),
      password: '',
    },
  });

  const submission = useSubmit(form, async values => {
    const { amountMinor = 0 } = parsePrice(values.amountMinor);
    const withdrawal = await createWithdrawal({
      'idempotency-key': idempotencyKey,
      withdrawalBody: { amountMinor, password: values.password },
    }).unwrap();

    onWithdrawn(withdrawal);
  });

  return { form, submission };
}
