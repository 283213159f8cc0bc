import { type ReactElement, useEffect, useState } from 'react';
import {
  Button,
  Column,
  MIN_TARGET_SIZE,
  showToast,
  Text,
} from '../../../design-system';
import { toApiError } from '../../../shared/api/apiError';
import { formatCount } from '../../../shared/utils/text';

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

  return isCoolingDown ? (
    <Column justify="center" style={{ minHeight: MIN_TARGET_SIZE }}>
      <Text variant="detail" color="textSecondary" align="center">
        You can ask for a new code in {formatCount(remainingSeconds, 'second')}
      </Text>
    </Column>
  ) : (
    <Button
      label="Send a new code"
      variant="plain"
      size="small"
      onPress={resendCode}
    />
  );
}
