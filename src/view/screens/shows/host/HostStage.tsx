import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row, showToast, useSheet } from '../../../../design-system';
import type { FacingMode } from '../../../../services/Broadcaster';
import { useServices } from '../../../../services/ServicesContext';
import type { LiveShow } from '../../../../shared/api/generatedApi';
import { ShowShareSheet } from '../ShowShareSheet';
import { ChatComposer } from '../stage/ChatComposer';
import { PinnedItems } from '../stage/PinnedItems';
import { Stage } from '../stage/Stage';
import { StageNotice } from '../stage/StageNotice';
import { BroadcastHeader } from './BroadcastHeader';
import { CaptureFailureCard } from './CaptureFailureCard';
import { EndShowButton } from './EndShowButton';
import { EndShowSheet } from './EndShowSheet';
import { HostControls } from './HostControls';
import { ModeratedChat } from './ModeratedChat';
import { PinSheet } from './PinSheet';
import { PreviewHeader } from './PreviewHeader';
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

  const header = isBroadcasting ? (
    <BroadcastHeader show={show} isMuted={isMuted} onEnd={endSheet.open} />
  ) : (
    <PreviewHeader />
  );

  const controls = (
    <HostControls
      isMuted={isMuted}
      onFlipCamera={() =>
        setFacingMode(facingMode === 'user' ? 'environment' : 'user')
      }
      onToggleMute={() => setIsMuted(!isMuted)}
      onOpenPins={pinSheet.open}
      onShare={shareSheet.open}
    />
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
