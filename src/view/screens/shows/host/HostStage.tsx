import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pin from 'lucide-react-native/icons/pin';
import Share from 'lucide-react-native/icons/share';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  IconButton,
  Row,
  showToast,
  Tag,
  Text,
  useSheet,
} from '../../../../design-system';
import type { FacingMode } from '../../../../services/Broadcaster';
import { useServices } from '../../../../services/ServicesContext';
import type { LiveShow } from '../../../../shared/api/generatedApi';
import { ShowShareSheet } from '../ShowShareSheet';
import { ChatComposer } from '../stage/ChatComposer';
import { LiveBadge } from '../stage/LiveBadge';
import { PinnedItems } from '../stage/PinnedItems';
import { Stage } from '../stage/Stage';
import { StageNotice } from '../stage/StageNotice';
import { CaptureFailureCard } from './CaptureFailureCard';
import { EndShowButton } from './EndShowButton';
import { EndShowSheet } from './EndShowSheet';
import { ModeratedChat } from './ModeratedChat';
import { PinSheet } from './PinSheet';
import { SalesTag } from './SalesTag';
import { ShowHeading } from './ShowHeading';
import { StartControls } from './StartControls';
import { useBroadcast } from './useBroadcast';
import { useCaptureAccess } from './useCaptureAccess';

const CONNECTION_NOTICES = {
  off: null,
  connecting: <StageNotice title="Going live…" />,
  connected: null,
  reconnecting: (
    <StageNotice
      title="Reconnecting…"
      message="Your show stays open for 2 minutes while we try."
    />
  ),
};

export function HostStage({ show }: { show: LiveShow }): ReactElement {
  const { Broadcaster } = useServices();
  const navigation = useNavigation();
  const access = useCaptureAccess();
  const broadcast = useBroadcast(show);
  const shareSheet = useSheet();
  const pinSheet = useSheet();
  const endSheet = useSheet();
  const [facingMode, setFacingMode] = useState<FacingMode>('user');
  const [isMuted, setIsMuted] = useState(false);
  const isBroadcasting = broadcast.status !== 'off';

  // Deactivation fails when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(isBroadcasting, endSheet.open);

  function revertFacingMode(activeFacingMode: FacingMode): void {
    setFacingMode(activeFacingMode);
    showToast("We couldn't switch cameras.");
  }

  const header = (
    <Row gap="sm" justify="space-between">
      {isBroadcasting ? (
        <>
          <Row isFlexible isWrapping gap="sm">
            <LiveBadge viewerCount={show.viewerCount} />
            <SalesTag showId={show.id} />
            {isMuted && <Tag label="Muted" tone="warning" />}
          </Row>
          <Button
            label="End"
            variant="hero"
            size="small"
            onPress={endSheet.open}
          />
        </>
      ) : (
        <>
          <Text variant="label">Only you can see this preview</Text>
          <IconButton
            icon={X}
            variant="scrim"
            accessibilityLabel="Close"
            onPress={navigation.goBack}
          />
        </>
      )}
    </Row>
  );

  const controls = (
    <Column gap="sm">
      <IconButton
        icon={SwitchCamera}
        variant="scrim"
        accessibilityLabel="Flip camera"
        onPress={() =>
          setFacingMode(facingMode === 'user' ? 'environment' : 'user')
        }
      />
      <IconButton
        icon={isMuted ? MicOff : Mic}
        variant={isMuted ? 'photo' : 'scrim'}
        accessibilityLabel={isMuted ? 'Unmute' : 'Mute'}
        onPress={() => setIsMuted(!isMuted)}
      />
      <IconButton
        icon={Pin}
        variant="scrim"
        accessibilityLabel="Pin items"
        onPress={pinSheet.open}
      />
      <IconButton
        icon={Share}
        variant="scrim"
        accessibilityLabel="Share"
        onPress={shareSheet.open}
      />
    </Column>
  );

  function renderFooter(): ReactElement {
    if (access.state !== 'granted' && access.state !== 'checking') {
      return (
        <>
          <CaptureFailureCard
            failure={access.state}
            onRetry={access.requestAccess}
          />
          <EndShowButton show={show} onPress={endSheet.open} />
        </>
      );
    }

    return isBroadcasting ? (
      <>
        <Row align="flex-end" gap="md">
          <ModeratedChat show={show} />
          {controls}
        </Row>
        <PinnedItems show={show} />
        <ChatComposer showId={show.id} />
      </>
    ) : (
      <>
        <Row align="flex-end" gap="md">
          <ShowHeading show={show} />
          {controls}
        </Row>
        <StartControls show={show} onStarted={broadcast.start} />
        <EndShowButton show={show} onPress={endSheet.open} />
      </>
    );
  }

  return (
    <>
      <Stage
        header={header}
        notice={CONNECTION_NOTICES[broadcast.status]}
        video={
          access.state === 'granted' && (
            <Broadcaster
              facingMode={facingMode}
              isMuted={isMuted}
              target={broadcast.target}
              onConnectionChange={broadcast.handleConnectionChange}
              onCaptureError={access.reportUnavailable}
              onFacingModeError={revertFacingMode}
              style={StyleSheet.absoluteFill}
            />
          )
        }
      >
        {renderFooter()}
      </Stage>
      <PinSheet {...pinSheet} show={show} />
      <ShowShareSheet {...shareSheet} show={show} />
      <EndShowSheet {...endSheet} show={show} onConfirm={broadcast.stop} />
    </>
  );
}
