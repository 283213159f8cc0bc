import Hls from 'hls.js';
import {
  type ReactElement,
  type SyntheticEvent,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../src/services/VideoPlayer';
import { VIDEO_STYLE } from './videoStyle';

/** Browsers refuse sound before the first tap, as on a link opened directly. */
function startPlayback(video: HTMLVideoElement): void {
  video.play().catch((error: DOMException) => {
    if (error.name === 'NotAllowedError' && !video.muted) {
      video.muted = true;
      startPlayback(video);
    }
  });
}

/** The preview has no picture-in-picture. */
export function VideoPlayer({
  ref,
  url,
  isMuted,
  onProgress,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    reload: () => setReloadCount(count => count + 1),
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video) {
      return;
    }

    // The same distance from the live edge as the Android player.
    const hls = new Hls({
      liveSyncDuration: 2.5,
      maxLiveSyncPlaybackRate: 1.05,
    });
    hls.on(Hls.Events.MANIFEST_PARSED, () => startPlayback(video));
    hls.on(Hls.Events.ERROR, (_, { fatal }) => fatal && reportError());
    hls.loadSource(url);
    hls.attachMedia(video);

    return () => hls.destroy();
  }, [url, reloadCount]);

  function handleTimeUpdate({
    currentTarget: video,
  }: SyntheticEvent<HTMLVideoElement>): void {
    if (!video.paused && video.readyState >= video.HAVE_FUTURE_DATA) {
      onProgress();
    }
  }

  return (
    <View style={style}>
      <video
        ref={videoRef}
        muted={isMuted}
        playsInline
        style={VIDEO_STYLE}
        onPlaying={onProgress}
        onTimeUpdate={handleTimeUpdate}
      />
    </View>
  );
}
