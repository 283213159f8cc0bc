import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';
import { MOTION, RADIUS, SCREEN_MARGIN, SPACING } from '../tokens';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import type { SheetState } from './useSheet';
import { useSheetLifecycle } from './useSheetLifecycle';

export const IsInSheetContext = createContext(false);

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

function SheetContent({
  title,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <>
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
            <Text
              role="heading"
              variant="heading"
              numberOfLines={3}
              style={styles.title}
            >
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
    </>
  );
}

/**
 * Its children are mounted only while it is on screen. It does not use `BottomSheetModal`,
 * whose portal stays mounted when a re-render coincides with the end of a dismissal.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const { isMounted, instanceKey, sheetRef, handleIndexChange, handleClosed } =
    useSheetLifecycle(props);

  if (!isMounted) {
    return null;
  }

  return (
    <Portal>
      <BottomSheet
        key={instanceKey}
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={top + SPACING.lg}
        snapPoints={props.isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!props.isTall}
        animationConfigs={ANIMATION}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={handleIndexChange}
        onClose={handleClosed}
      >
        <SheetContent {...props} />
      </BottomSheet>
    </Portal>
  );
}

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
  title: { marginVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
}));
