import type { ReactElement } from 'react';
import { Button, type ButtonProps, Notice } from '../../../design-system';
import type { Submission } from '../../../hooks/useSubmit';
import { isTransientError } from '../../../shared/api/apiError';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  submission: Submission;
}

/** Shows the form's failure above the button, which offers a retry when one could help. */
export function SubmitButton({
  submission,
  label,
  ...props
}: SubmitButtonProps): ReactElement {
  const { error, isSubmitting, submit } = submission;

  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Button
        label={error && isTransientError(error) ? 'Retry' : label}
        isLoading={isSubmitting}
        onPress={submit}
        {...props}
      />
    </>
  );
}
