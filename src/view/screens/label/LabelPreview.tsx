import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  createStylesHook,
  EmptyState,
  RADIUS,
  useColors,
} from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';

/** A 4 × 6 inch label. */
export const LABEL_ASPECT_RATIO = 2 / 3;

export function LabelPreview({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { PdfViewer } = useServices();
  // Every response signs the URL afresh, which must not reload the document.
  const [shownUrl, setShownUrl] = useState(url);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  function reloadLabel(): void {
    setShownUrl(url);
    setStatus('loading');
  }

  if (status === 'failed') {
    return (
      <EmptyState
        icon={FileX}
        title="Your label didn't open"
        message="It's safe with us. Check your connection and try again."
        action={{ label: 'Retry', onPress: reloadLabel }}
      />
    );
  }

  return (
    <View style={styles.page}>
      <PdfViewer
        url={shownUrl}
        accessibilityLabel="Postage label"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
      {status === 'loading' && (
        <ActivityIndicator aria-label="Loading" color={colors.textTertiary} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  page: {
    // The native viewer would take the drags that scroll the screen.
    pointerEvents: 'none',
    aspectRatio: LABEL_ASPECT_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
}));
