import { CommonActions, useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { Button, Notice } from '../../../../design-system';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../../shared/api/apiError';
import {
  type LiveShow,
  useStartShowMutation,
} from '../../../../shared/api/generatedApi';

interface StartControlsProps {
  show: LiveShow;
  onStarted(): void;
}

export function StartControls({
  show,
  onStarted,
}: StartControlsProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [startShow, { isLoading, error }] = useStartShowMutation();
  const isLive = show.status === 'live';
  const message = isOnline
    ? getErrorMessage(error)
    : "You're offline. Reconnect to go live.";

  async function startBroadcast(): Promise<void> {
    const { data } = await startShow({ id: show.id });

    if (data) {
      onStarted();
      // Until now, going back returned to the form to change it.
      navigation.dispatch(state => {
        const routes = state.routes.filter(({ name }) => name !== 'CreateShow');
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    }
  }

  return (
    <>
      {message !== undefined && <Notice tone="danger" message={message} />}
      <Button
        label={isLive ? 'Resume broadcast' : 'Go live now'}
        icon={Radio}
        variant="accent"
        isDisabled={!isOnline}
        isLoading={isLoading}
        onPress={isLive ? onStarted : startBroadcast}
      />
    </>
  );
}
