import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ActionBar,
  createStylesHook,
  SCREEN_MARGIN,
  SPACING,
} from '../../design-system';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen whose child, usually a list, does its own scrolling. */
export function Screen({
  header,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {header ?? <ScreenHeader {...headerProps} />}
      <OfflineBanner />
      {children}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** The content of the action bar. */
  footer?: ReactNode;
  onRefresh?(): unknown;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolls its children, and keeps a focused field above the keyboard and the footer. */
export function ScrollScreen({
  footer,
  onRefresh,
  scrollRef,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SPACING.lg : bottomInset },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <ActionBar
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </ActionBar>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
}));
