import { type ReactElement, useEffect, useState } from 'react';
import { Button, showToast } from '../../../design-system';
import { toApiError } from '../../../shared/api/apiError';

const COOLDOWN_SECONDS = 30;

interface ResendCodeButtonProps {
  requestCode(): Promise<unknown>;
}

/** Waits between codes, because each one cancels the one still on its way. */
export function ResendCodeButton({
  requestCode,
}: ResendCodeButtonProps): ReactElement {
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) {
      return;
    }

    const timer = setInterval(
      () => setRemainingSeconds(seconds => seconds - 1),
      1000,
    );

    return () => clearInterval(timer);
  }, [isCoolingDown]);

  async function resendCode(): Promise<void> {
    setRemainingSeconds(COOLDOWN_SECONDS);

    try {
      await requestCode();
      showToast('New code sent');
    } catch (error) {
      setRemainingSeconds(0);
      showToast(toApiError(error).message);
    }
  }

  return (
    <Button
      label={
        isCoolingDown
          ? `Send a new code in ${remainingSeconds} s`
          : 'Send a new code'
      }
      variant="plain"
      size="small"
      isDisabled={isCoolingDown}
      onPress={resendCode}
    />
  );
}
