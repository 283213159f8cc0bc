import type { ReactElement } from 'react';
import { Button, type ButtonProps, Notice } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Submission } from '../../../hooks/useSubmit';
import { isTransientError } from '../../../shared/api/apiError';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  submission: Submission;
  /** Replaces `label` on the disabled button while the device is offline. */
  offlineLabel?: string;
}

/** Shows the form's failure above the button, which offers a retry when one could help. */
export function SubmitButton({
  submission,
  label,
  offlineLabel = 'Reconnect to continue',
  isDisabled,
  ...props
}: SubmitButtonProps): ReactElement {
  const { error, isSubmitting, submit } = submission;
  const isOnline = useIsOnline();
  const onlineLabel = error && isTransientError(error) ? 'Retry' : label;

  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Button
        label={isOnline ? onlineLabel : offlineLabel}
        isDisabled={isDisabled || !isOnline}
        isLoading={isSubmitting}
        onPress={submit}
        {...props}
      />
    </>
  );
}
