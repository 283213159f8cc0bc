import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { BroadcasterProps, FacingMode } from '../Broadcaster';
import { type PeerConnection, publishOverWhip } from './whipClient';

/** Cameras report landscape sizes, and rotate the frames of an upright phone. */
const VIDEO_FORMAT = { width: 1280, height: 720, frameRate: 30 };

type VideoConstraints = typeof VIDEO_FORMAT & { facingMode: FacingMode };

interface CaptureStream {
  getAudioTracks(): { enabled: boolean }[];
  getVideoTracks(): {
    applyConstraints(constraints: VideoConstraints): Promise<void>;
  }[];
}

/** What differs between react-native-webrtc and a browser. */
export interface WebRtcPlatform<Stream extends CaptureStream> {
  openStream(constraints: {
    audio: true;
    video: VideoConstraints;
  }): Promise<Stream>;
  closeStream(stream: Stream): void;
  /** Returns a connection that sends each track of `stream`. */
  createConnection(stream: Stream): PeerConnection;
}

/** Implements `BroadcasterProps`, and returns the stream to preview once it is open. */
export function useWebRtcBroadcast<Stream extends CaptureStream>(
  platform: WebRtcPlatform<Stream>,
  props: BroadcasterProps,
): Stream | undefined {
  const { facingMode, isMuted, target } = props;
  const { url, streamKey } = target ?? {};
  const [stream, setStream] = useState<Stream>();
  const [initialFacingMode] = useState(facingMode);
  const activeFacingModeRef = useRef(facingMode);
  const reportCaptureError = useEffectEvent(() => props.onCaptureError());
  const reportFacingModeError = useEffectEvent(props.onFacingModeError);
  const reportConnection = useEffectEvent(props.onConnectionChange);

  useEffect(() => {
    const opening = platform
      .openStream({
        audio: true,
        video: { ...VIDEO_FORMAT, facingMode: initialFacingMode },
      })
      .then(
        openedStream => {
          setStream(openedStream);
          return openedStream;
        },
        () => reportCaptureError(),
      );

    // The stream can open after the component has unmounted.
    return () => {
      void opening.then(
        openedStream => openedStream && platform.closeStream(openedStream),
      );
    };
  }, [platform, initialFacingMode]);

  useEffect(() => {
    stream?.getAudioTracks().forEach(track => (track.enabled = !isMuted));
  }, [stream, isMuted]);

  useEffect(() => {
    const track = stream?.getVideoTracks()[0];
    const previousFacingMode = activeFacingModeRef.current;

    if (track && facingMode !== previousFacingMode) {
      activeFacingModeRef.current = facingMode;
      track.applyConstraints({ ...VIDEO_FORMAT, facingMode }).catch(() => {
        activeFacingModeRef.current = previousFacingMode;
        reportFacingModeError(previousFacingMode);
      });
    }
  }, [stream, facingMode]);

  useEffect(() => {
    if (stream && url && streamKey) {
      return publishOverWhip(
        () => platform.createConnection(stream),
        { url, streamKey },
        isConnected => reportConnection(isConnected),
      );
    }
  }, [platform, stream, url, streamKey]);

  return stream;
}
