import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pin from 'lucide-react-native/icons/pin';
import Share from 'lucide-react-native/icons/share';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactElement } from 'react';
import { Column, IconButton } from '../../../../design-system';

interface HostControlsProps {
  isMuted: boolean;
  onFlipCamera(): void;
  onToggleMute(): void;
  onOpenPins(): void;
  onShare(): void;
}

export function HostControls({
  isMuted,
  onFlipCamera,
  onToggleMute,
  onOpenPins,
  onShare,
}: HostControlsProps): ReactElement {
  return (
    <Column gap="sm">
      <IconButton
        icon={SwitchCamera}
        variant="scrim"
        accessibilityLabel="Flip camera"
        onPress={onFlipCamera}
      />
      <IconButton
        icon={isMuted ? MicOff : Mic}
        variant={isMuted ? 'photo' : 'scrim'}
        accessibilityLabel={isMuted ? 'Unmute' : 'Mute'}
        onPress={onToggleMute}
      />
      <IconButton
        icon={Pin}
        variant="scrim"
        accessibilityLabel="Pin items"
        onPress={onOpenPins}
      />
      <IconButton
        icon={Share}
        variant="scrim"
        accessibilityLabel="Share"
        onPress={onShare}
      />
    </Column>
  );
}
