import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { type ApiError, toApiError } from '../shared/api/apiError';

export interface Submission {
  submit(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: ApiError | undefined;
}

/** Validates `form`, calls `sendValues` once at a time, and puts the server's errors on the fields. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
): Submission {
  const [error, setError] = useState<ApiError>();
  const isSendingRef = useRef(false);

  function showError(apiError: ApiError): void {
    const fieldErrors = Object.entries(apiError.fieldErrors ?? {}).filter(
      ([name]) => name in form.getValues(),
    );

    fieldErrors.forEach(([name, message], index) =>
      form.setError(
        name as Path<Values>,
        { message },
        { shouldFocus: index === 0 },
      ),
    );
    setError(fieldErrors.length === 0 ? apiError : undefined);
  }

  async function submitForm(): Promise<void> {
    isSendingRef.current = true;
    setError(undefined);
    await form
      .handleSubmit(sendValues)()
      .catch((cause: unknown) => showError(toApiError(cause)));
    isSendingRef.current = false;
  }

  return {
    submit() {
      if (!isSendingRef.current) {
        void submitForm();
      }
    },
    isSubmitting: form.formState.isSubmitting,
    error,
  };
}
