import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../PdfViewer';

export function PdfViewer({
  url,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: PdfViewerProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={style}
    >
      <Pdf
        source={{ uri: url }}
        // The default throws on Android and skips certificate checks on iOS.
        trustAllCerts={false}
        // The caller shows the loading state until onLoad.
        renderActivityIndicator={() => <View />}
        onLoadComplete={() => onLoad()}
        onError={() => onError()}
        style={styles.document}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
