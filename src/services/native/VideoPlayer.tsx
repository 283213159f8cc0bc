import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import Video, {
  type OnProgressData,
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video';
import type { VideoPlayerProps } from '../VideoPlayer';

/** ExoPlayer's defaults wait for more video than a live playlist has ahead. */
const BUFFER_CONFIG = {
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 1000,
  live: { targetOffsetMs: 2500 },
};

function createSource(uri: string): ReactVideoSource {
  return { uri, type: 'm3u8', bufferConfig: BUFFER_CONFIG };
}

/** Never remount this while it plays: Android crashes on leaving picture-in-picture. */
export function VideoPlayer({
  ref,
  url,
  isMuted,
  isPictureInPictureEnabled,
  onProgress,
  onError,
  onPictureInPictureChange,
  style,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const reloadCountRef = useRef(0);
  const positionRef = useRef(Infinity);
  const source = useMemo(() => createSource(url), [url]);

  useImperativeHandle(ref, () => ({
    // Commands, unlike new props, need no render while the app is in the background.
    reload() {
      // The player ignores a source equal to its current one.
      reloadCountRef.current += 1;
      const separator = url.includes('?') ? '&' : '?';
      const uri = `${url}${separator}reload=${reloadCountRef.current}`;

      positionRef.current = Infinity;
      videoRef.current?.setSource(createSource(uri));
      // Closing the floating window pauses the player without changing its props.
      videoRef.current?.resume();
    },
  }));

  // Progress events also arrive while the player is buffering.
  function handleProgress({ currentTime }: OnProgressData): void {
    if (currentTime > positionRef.current) {
      onProgress();
    }

    positionRef.current = currentTime;
  }

  return (
    <Video
      ref={videoRef}
      source={source}
      muted={isMuted}
      resizeMode="cover"
      ignoreSilentSwitch="ignore"
      disableDisconnectError
      enterPictureInPictureOnLeave={
        Platform.OS === 'android' && isPictureInPictureEnabled
      }
      onPictureInPictureStatusChanged={({ isActive }) =>
        onPictureInPictureChange(isActive)
      }
      onProgress={handleProgress}
      onError={() => onError()}
      style={style}
    />
  );
}
