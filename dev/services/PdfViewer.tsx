import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { getDocumentProxy } from 'unpdf';
import type { PdfViewerProps } from '../../src/services/PdfViewer';

/** Canvas pixels per PDF point: enough to keep a barcode sharp. */
const RENDER_SCALE = 3;

async function renderFirstPage(url: string): Promise<HTMLCanvasElement> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`PDF download returned ${response.status}`);
  }

  const pdf = await getDocumentProxy(
    new Uint8Array(await response.arrayBuffer()),
  );
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: RENDER_SCALE });

  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'width: 100%; height: 100%; object-fit: contain';

  await page.render({ canvas, viewport }).promise;
  await pdf.loadingTask.destroy();
  return canvas;
}

export function PdfViewer({
  url,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: PdfViewerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  const handleRender = useEffectEvent((canvas: HTMLCanvasElement) => {
    containerRef.current?.replaceChildren(canvas);
    onLoad();
  });

  const handleError = useEffectEvent((error: unknown) => {
    console.warn(error);
    onError();
  });

  useEffect(() => {
    let isCurrent = true;

    renderFirstPage(url).then(
      canvas => isCurrent && handleRender(canvas),
      (error: unknown) => isCurrent && handleError(error),
    );

    return () => {
      isCurrent = false;
    };
  }, [url]);

  return (
    <View style={style}>
      <div
        ref={containerRef}
        role="img"
        aria-label={accessibilityLabel}
        style={{ position: 'absolute', inset: 0 }}
      />
    </View>
  );
}
