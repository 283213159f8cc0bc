import type BottomSheet from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  type RefObject,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import type { SheetState } from './useSheet';

type Phase = 'closed' | 'opening' | 'open' | 'closing';

/** A drag cancels the library's closing animation, which then never reports its end. */
const CLOSE_TIMEOUT_MS = 1000;

interface SheetLifecycle {
  isMounted: boolean;
  /** Unique among the portal host's children, and new for each opening. */
  instanceKey: string;
  sheetRef: RefObject<BottomSheet | null>;
  handleIndexChange(index: number): void;
  handleClosed(): void;
}

/** Calls `onClose` on Android's back button, and when another screen takes the focus. */
function useCloseOnNavigation({ isOpen, onClose }: SheetState): void {
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(
    () =>
      isOpen ? navigation?.addListener('blur', () => closeSheet()) : undefined,
    [isOpen, navigation],
  );

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }

    return BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    }).remove;
  }, [isOpen]);
}

function getNextPhase(phase: Phase, isOpen: boolean): Phase {
  switch (phase) {
    case 'closed':
    case 'opening':
      // The library ignores `forceClose` before its first layout, so there is no closing animation.
      return isOpen ? 'opening' : 'closed';
    case 'open':
      return isOpen ? 'open' : 'closing';
    case 'closing':
      return 'closing';
  }
}

/** Keeps a sheet mounted while `isOpen`, and then until its closing animation ends. */
export function useSheetLifecycle(sheet: SheetState): SheetLifecycle {
  const id = useId();
  const sheetRef = useRef<BottomSheet>(null);
  const isCloseRequestedRef = useRef(false);
  const [phase, setPhase] = useState<Phase>('closed');
  const [closeCount, setCloseCount] = useState(0);
  const nextPhase = getNextPhase(phase, sheet.isOpen);

  if (nextPhase !== phase) {
    setPhase(nextPhase);
  }

  function unmountSheet(): void {
    setPhase('closed');
    setCloseCount(count => count + 1);
  }

  useCloseOnNavigation(sheet);

  useEffect(() => {
    isCloseRequestedRef.current = phase === 'closing';

    if (phase === 'opening') {
      Keyboard.dismiss();
    }

    if (phase !== 'closing') {
      return undefined;
    }

    sheetRef.current?.forceClose();
    const timer = setTimeout(unmountSheet, CLOSE_TIMEOUT_MS);

    return () => clearTimeout(timer);
  }, [phase]);

  return {
    isMounted: phase !== 'closed',
    instanceKey: `${id}:${closeCount}`,
    sheetRef,
    handleIndexChange(index) {
      if (index >= 0) {
        setPhase(current => (current === 'opening' ? 'open' : current));
      }
    },
    handleClosed() {
      // A swipe or a backdrop press closes the sheet without a change of `isOpen`.
      if (!isCloseRequestedRef.current) {
        sheet.onClose();
      }

      unmountSheet();
    },
  };
}
