import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconButton,
  Row,
  useIsLargeText,
} from '../../../../design-system';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useServices } from '../../../../services/ServicesContext';
import type {
  Item,
  LiveShow,
  ShowMessage,
} from '../../../../shared/api/generatedApi';
import { PhotoView } from '../../../elements/PhotoView';
import { ChatComposer } from '../stage/ChatComposer';
import { ChatList } from '../stage/ChatList';
import { PinnedItems } from '../stage/PinnedItems';
import { Stage } from '../stage/Stage';
import { StageNotice } from '../stage/StageNotice';
import { usePlayback } from './usePlayback';
import { ViewerHeader } from './ViewerHeader';

interface ViewerStageProps {
  show: LiveShow;
  isMuted: boolean;
  isCheckoutOpen: boolean;
  isInPictureInPicture: boolean;
  onPictureInPictureChange(isActive: boolean): void;
  renderBuyButton(item: Item): ReactNode;
  onShare(): void;
  onOpenItems(): void;
  onOpenMenu(): void;
  onReportMessage(message: ShowMessage): void;
}

export function ViewerStage({
  show,
  isInPictureInPicture,
  ...props
}: ViewerStageProps): ReactElement {
  const { VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { playerRef, status, handleProgress, handleError } =
    usePlayback(isInPictureInPicture);

  const notices = {
    starting: <StageNotice title="Joining…" />,
    playing: null,
    interrupted: (
      <StageNotice
        title="Reconnecting…"
        message={
          isOnline
            ? 'The show will carry on in a moment.'
            : "You're offline. We'll rejoin as soon as you're back."
        }
      />
    ),
  };

  return (
    <Stage
      isOverlayHidden={isInPictureInPicture}
      video={
        <>
          <PhotoView
            photo={show.coverPhoto}
            size="card"
            style={styles.poster}
          />
          {(isFocused || isInPictureInPicture) && (
            <VideoPlayer
              ref={playerRef}
              url={show.playbackUrl}
              isMuted={props.isMuted}
              // Opening the bank's card challenge counts as leaving the app.
              isPictureInPictureEnabled={
                status === 'playing' && !props.isCheckoutOpen
              }
              onProgress={handleProgress}
              onError={handleError}
              onPictureInPictureChange={props.onPictureInPictureChange}
              style={StyleSheet.absoluteFill}
            />
          )}
        </>
      }
      header={<ViewerHeader show={show} />}
      notice={notices[status]}
    >
      <Row align="flex-end" gap="md">
        <ChatList show={show} onPressMessage={props.onReportMessage} />
        <Column gap={isLargeText ? 'xs' : 'md'}>
          <IconButton
            icon={Share}
            variant="scrim"
            accessibilityLabel="Share"
            onPress={props.onShare}
          />
          <IconButton
            icon={ShoppingBag}
            variant="scrim"
            accessibilityLabel="All items"
            onPress={props.onOpenItems}
          />
          <IconButton
            icon={Ellipsis}
            variant="scrim"
            accessibilityLabel="More"
            onPress={props.onOpenMenu}
          />
        </Column>
      </Row>
      <PinnedItems show={show} renderAction={props.renderBuyButton} />
      <ChatComposer showId={show.id} />
    </Stage>
  );
}

const styles = StyleSheet.create({
  poster: { ...StyleSheet.absoluteFill, opacity: 0.35 },
});
