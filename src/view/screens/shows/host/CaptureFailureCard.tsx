import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { Button, Card, IconTile, Row, Text } from '../../../../design-system';
import { useServices } from '../../../../services/ServicesContext';
import type { CaptureFailure } from './useCaptureAccess';

const CONTENT = {
  camera: {
    icon: CameraOff,
    title: 'Rehang needs your camera',
    message:
      'Allow camera access in Settings so that viewers can see your items.',
  },
  microphone: {
    icon: MicOff,
    title: 'Rehang needs your microphone',
    message:
      'Allow microphone access in Settings so that viewers can hear you.',
  },
  unavailable: {
    icon: CameraOff,
    title: "We couldn't start your camera",
    message:
      'Close any other app that is using the camera or microphone, then try again.',
  },
};

export function CaptureFailureCard({
  failure,
  onRetry,
}: {
  failure: CaptureFailure;
  onRetry(): void;
}): ReactElement {
  const { permissions } = useServices();
  const { icon, title, message } = CONTENT[failure];

  return (
    <Card role="alert">
      <Row gap="md">
        <IconTile icon={icon} tone="warning" />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{message}</Text>
      {failure !== 'unavailable' && (
        <Button
          label="Open Settings"
          onPress={() => permissions.openSettings()}
        />
      )}
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </Card>
  );
}
