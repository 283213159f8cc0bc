import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfViewer } from '../../../src/services/native/PdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const url = 'https://rehang.example/labels/1';

function renderViewer() {
  const onLoad = jest.fn();
  const onError = jest.fn();
  render(
    <PdfViewer
      url={url}
      accessibilityLabel="Shipping label"
      onLoad={onLoad}
      onError={onError}
    />,
  );

  return { onLoad, onError, pdfProps: jest.mocked(Pdf).mock.lastCall?.[0] };
}

test('the document is downloaded with certificate checks', () => {
  expect(renderViewer().pdfProps).toMatchObject({
    source: { uri: url },
    trustAllCerts: false,
  });
});

test('the document has an accessible name', () => {
  renderViewer();

  expect(screen.getByRole('image', { name: 'Shipping label' })).toBeTruthy();
});

test('a loaded document calls onLoad', () => {
  const { pdfProps, onLoad } = renderViewer();

  pdfProps?.onLoadComplete?.(1, '/cache/label.pdf', {
    width: 288,
    height: 432,
  });

  expect(onLoad).toHaveBeenCalledWith();
});

test('a failed download calls onError', () => {
  const { pdfProps, onError } = renderViewer();

  pdfProps?.onError?.(new Error('DownloadFailed'));

  expect(onError).toHaveBeenCalledWith();
});
