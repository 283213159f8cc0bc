import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerHandle {
  /** Loads the stream again, and plays it from the live edge. */
  reload(): void;
}

export interface VideoPlayerProps {
  ref: Ref<VideoPlayerHandle>;
  /** A live HLS playlist. */
  url: string;
  isMuted: boolean;
  /** Whether leaving the app moves the video into a floating window. */
  isPictureInPictureEnabled: boolean;
  /** Called several times a second while the playback position advances. */
  onProgress(): void;
  /** The player has given up, and needs a reload. */
  onError(): void;
  onPictureInPictureChange(isActive: boolean): void;
  style?: StyleProp<ViewStyle>;
}

export type VideoPlayer = ComponentType<VideoPlayerProps>;
