import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import {
  useWebRtcBroadcast,
  type WebRtcPlatform,
} from '../../src/services/broadcast/useWebRtcBroadcast';
import type { BroadcasterProps } from '../../src/services/Broadcaster';
import { openPlaceholderCamera } from './openPlaceholderCamera';
import { VIDEO_STYLE } from './videoStyle';

const browserWebRtc: WebRtcPlatform<MediaStream> = {
  async openStream(constraints) {
    // mediaDevices exists only in a secure context.
    const devices = isSecureContext
      ? await navigator.mediaDevices.enumerateDevices()
      : [];

    return devices.some(device => device.kind === 'videoinput')
      ? navigator.mediaDevices.getUserMedia(constraints)
      : openPlaceholderCamera();
  },

  closeStream: stream => stream.getTracks().forEach(track => track.stop()),

  createConnection(stream) {
    const connection = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });

    for (const track of stream.getTracks()) {
      connection.addTransceiver(track, { direction: 'sendonly' });
    }

    return connection;
  },
};

export function Broadcaster(props: BroadcasterProps): ReactElement {
  const { target, facingMode, onConnectionChange, style } = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  // Without MediaMTX, the dev server plays its sample and takes no video.
  const isSampleTarget = target?.url.startsWith('sample:') ?? false;
  const stream = useWebRtcBroadcast(browserWebRtc, {
    ...props,
    target: isSampleTarget ? undefined : target,
  });

  useEffect(() => {
    if (isSampleTarget) {
      onConnectionChange(true);
    }
  }, [isSampleTarget, onConnectionChange]);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = stream ?? null;
    }
  }, [stream]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{ ...VIDEO_STYLE, scale: facingMode === 'user' ? '-1 1' : '1' }}
      />
    </View>
  );
}
