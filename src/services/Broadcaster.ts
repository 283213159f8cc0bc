import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type FacingMode = 'user' | 'environment';

export interface BroadcastTarget {
  /** A WHIP endpoint. */
  url: string;
  streamKey: string;
}

export interface BroadcasterProps {
  facingMode: FacingMode;
  isMuted: boolean;
  /** Without a target, the camera is previewed and nothing is sent. */
  target: BroadcastTarget | undefined;
  /** The broadcaster reconnects by itself for as long as it has a target. */
  onConnectionChange(isConnected: boolean): void;
  /** The camera or microphone could not be used. */
  onCaptureError(): void;
  /** The camera for `facingMode` could not be used. The previous one is still open. */
  onFacingModeError(activeFacingMode: FacingMode): void;
  style?: StyleProp<ViewStyle>;
}

/** Holds the camera and the microphone while it is mounted. */
export type Broadcaster = ComponentType<BroadcasterProps>;
