import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionStatus } from '../../../../services/Permissions';
import { useServices } from '../../../../services/ServicesContext';

const DEVICES = ['camera', 'microphone'] as const;

type CaptureDevice = (typeof DEVICES)[number];

/** `unavailable` is a device that is allowed but does not open. */
export type CaptureFailure = CaptureDevice | 'unavailable';

interface CaptureAccess {
  state: 'checking' | 'granted' | CaptureFailure;
  requestAccess(): void;
  reportUnavailable(): void;
}

/** One at a time, since the system shows only one prompt. */
async function findAccessState(
  getStatus: (device: CaptureDevice) => Promise<PermissionStatus>,
): Promise<CaptureAccess['state']> {
  for (const device of DEVICES) {
    if ((await getStatus(device)) !== 'granted') {
      return device;
    }
  }

  return 'granted';
}

/** Asks for the camera and the microphone, and notices a change made in the system settings. */
export function useCaptureAccess(): CaptureAccess {
  const { permissions } = useServices();
  const [state, setState] = useState<CaptureAccess['state']>('checking');

  const requestAccess = useCallback(() => {
    setState('checking');
    findAccessState(device => permissions.requestPermission(device)).then(
      setState,
      () => setState('unavailable'),
    );
  }, [permissions]);

  useEffect(requestAccess, [requestAccess]);

  useEffect(() => {
    if (state === 'checking' || state === 'granted') {
      return undefined;
    }

    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void findAccessState(device => permissions.getStatus(device)).then(
          setState,
        );
      }
    });

    return () => subscription.remove();
  }, [permissions, state]);

  return {
    state,
    requestAccess,
    reportUnavailable: () => setState('unavailable'),
  };
}
