import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';
import { MOTION, RADIUS, SCREEN_MARGIN, SPACING } from '../tokens';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export const IsInSheetContext = createContext(false);

export interface SheetState {
  isOpen: boolean;
  onClose(): void;
}

interface SheetProps extends SheetState {
  title: string;
  children: ReactNode;
  /** Keeps a constant height, for content that changes as the user types. */
  isTall?: boolean;
  /** Stays visible under the scrolling content of a tall sheet. */
  footer?: ReactNode;
}

const TALL_SNAP_POINTS = ['88%'];
const ANIMATION = { duration: MOTION.transitionMs };

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

function SheetModal({
  isOpen,
  onClose,
  title,
  children,
  isTall,
  footer,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  // The library never completes a dismissal that precedes its opening animation.
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current && hasOpenedRef.current) {
      modalRef.current?.dismiss();
    }

    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }

    return BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    }).remove;
  }, [isOpen]);

  function handleChange(index: number): void {
    hasOpenedRef.current = index >= 0;

    if (hasOpenedRef.current && !isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }

  function handleDismiss(): void {
    hasOpenedRef.current = false;

    // The owner already knows of a dismissal that it asked for through `isOpen`.
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.lg}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      animationConfigs={ANIMATION}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <Row justify="space-between" gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton
              icon={X}
              accessibilityLabel="Close"
              variant="plain"
              onPress={onClose}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
      {Boolean(footer) && (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {footer}
        </View>
      )}
    </BottomSheetModal>
  );
}

// An update that coincides with the end of a dismissal adds the library's portal back,
// and nothing removes it. So a closing or closed sheet does not re-render.
function areBothClosed(previous: SheetProps, next: SheetProps): boolean {
  return !previous.isOpen && !next.isOpen;
}

/** Its children are mounted only while it is on screen. */
export const Sheet = memo(SheetModal, areBothClosed);

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(colors => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
}));
