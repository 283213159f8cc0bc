import { type ReactElement, useEffect } from 'react';
import { AppState, View } from 'react-native';
import {
  mediaDevices,
  type MediaStream,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';
import {
  useWebRtcBroadcast,
  type WebRtcPlatform,
} from '../broadcast/useWebRtcBroadcast';
import type { BroadcasterProps } from '../Broadcaster';

const nativeWebRtc: WebRtcPlatform<MediaStream> = {
  openStream: constraints => mediaDevices.getUserMedia(constraints),

  // Stopping a track only disables it. Releasing frees the camera.
  closeStream: stream => stream.release(),

  createConnection(stream) {
    const connection = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });

    for (const track of stream.getTracks()) {
      connection.addTransceiver(track, { direction: 'sendonly' });
    }

    return connection;
  },
};

/**
 * Android disconnects the camera of a background app, and the library does not
 * reopen it. Disabling a video track stops its capture, and enabling it restarts it.
 */
function useForegroundCapture(stream: MediaStream | undefined): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      for (const track of stream?.getVideoTracks() ?? []) {
        track.enabled = appState !== 'background';
      }
    });

    return () => subscription.remove();
  }, [stream]);
}

export function Broadcaster(props: BroadcasterProps): ReactElement {
  const stream = useWebRtcBroadcast(nativeWebRtc, props);

  useForegroundCapture(stream);

  return stream ? (
    <RTCView
      streamURL={stream.toURL()}
      mirror={props.facingMode === 'user'}
      objectFit="cover"
      style={props.style}
    />
  ) : (
    <View style={props.style} />
  );
}
