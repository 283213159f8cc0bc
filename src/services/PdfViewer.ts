import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewerProps {
  url: string;
  accessibilityLabel: string;
  onLoad(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export type PdfViewer = ComponentType<PdfViewerProps>;
