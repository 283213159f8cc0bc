import { useIsFocused } from '@react-navigation/native';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { VideoPlayerHandle } from '../../../../services/VideoPlayer';
import { useFrame } from '../../../../shared/realtime/RealtimeProvider';
import { useAppSelector } from '../../../../shared/redux/hooks';

const START_TIMEOUT_MS = 8000;
const STALL_TIMEOUT_MS = 3000;
const ERROR_RETRY_MS = 1000;
const CHECK_INTERVAL_MS = 250;

type PlaybackStatus = 'starting' | 'playing' | 'interrupted';

interface Playback {
  playerRef: RefObject<VideoPlayerHandle | null>;
  status: PlaybackStatus;
  handleProgress(): void;
  handleError(): void;
}

/** Reloads the player whenever it stops, since no player recovers by itself from a host's drop. */
export function usePlayback(isInPictureInPicture: boolean): Playback {
  const isOnline = useIsOnline();
  const isInForeground = useAppSelector(state => state.api.config.focused);
  const isVisible = useIsFocused() && isInForeground;
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [status, setStatus] = useState<PlaybackStatus>('starting');
  const reloadAtRef = useRef(Date.now() + START_TIMEOUT_MS);
  const previousRef = useRef({ isOnline, isVisible });
  // A reload in the background would play sound with no picture.
  const canReload = isOnline && (isVisible || isInPictureInPicture);

  function reloadPlayer(): void {
    reloadAtRef.current = Date.now() + START_TIMEOUT_MS;
    playerRef.current?.reload();
  }

  function reloadIfDue(): void {
    if (canReload && Date.now() >= reloadAtRef.current) {
      setStatus('interrupted');
      reloadPlayer();
    }
  }

  const handleTick = useEffectEvent(reloadIfDue);

  const handleDeviceChange = useEffectEvent(() => {
    const previous = previousRef.current;
    const hasReturned =
      !previous.isOnline || (isVisible && !previous.isVisible);
    previousRef.current = { isOnline, isVisible };

    if (!isOnline) {
      setStatus('interrupted');
    } else if (hasReturned && canReload) {
      reloadPlayer();
    }
  });

  useEffect(() => {
    const timer = setInterval(() => handleTick(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // Timers stop in picture-in-picture, but this frame still arrives every few seconds.
  useFrame('show.viewers', reloadIfDue);

  useEffect(() => handleDeviceChange(), [isOnline, isVisible]);

  return {
    playerRef,
    status,
    handleProgress() {
      // The floating window has a pause button, so a stop there is no stall.
      reloadAtRef.current = isInPictureInPicture
        ? Infinity
        : Date.now() + STALL_TIMEOUT_MS;

      if (isOnline) {
        setStatus('playing');
      }
    },
    handleError() {
      reloadAtRef.current = Date.now() + ERROR_RETRY_MS;
      setStatus('interrupted');
    },
  };
}
