import BottomSheet from '@gorhom/bottom-sheet';
import { PortalProvider } from '@gorhom/portal';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Sheet, Text, useSheet } from '../../src/design-system';

function renderSheet() {
  const onClose = jest.fn();
  let sheet;

  function Owner({ text }) {
    sheet = useSheet();

    function handleClose() {
      onClose();
      sheet.onClose();
    }

    return (
      <Sheet title="Sort by" isOpen={sheet.isOpen} onClose={handleClose}>
        <Text>{text}</Text>
      </Sheet>
    );
  }

  render(<Owner text="Newest" />, { wrapper: PortalProvider });

  const openSheet = () => act(() => sheet.open());
  openSheet();

  return {
    onClose,
    openSheet,
    closeSheet: () => act(() => sheet.onClose()),
    rerenderOwner: () => screen.rerender(<Owner text="Lowest price" />),
  };
}

function querySheet() {
  return screen.queryByLabelText('Sort by');
}

// The library's mock animates nothing, so the tests send its two events.
function finishOpeningAnimation() {
  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'change', 0);
}

function finishClosingAnimation() {
  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'close');
}

test('a sheet stays mounted during its closing animation', () => {
  const { closeSheet } = renderSheet();
  finishOpeningAnimation();

  closeSheet();

  expect(querySheet()).toBeOnTheScreen();
});

test('a sheet that is closed before it has opened unmounts at once', () => {
  const { closeSheet } = renderSheet();

  closeSheet();

  expect(querySheet()).toBeNull();
});

test('a sheet whose closing animation is cancelled unmounts after a timeout', () => {
  jest.useFakeTimers();
  const { closeSheet } = renderSheet();
  finishOpeningAnimation();
  closeSheet();

  act(() => jest.runOnlyPendingTimers());

  expect(querySheet()).toBeNull();
  jest.useRealTimers();
});

test('a swipe calls onClose', () => {
  const { onClose } = renderSheet();
  finishOpeningAnimation();

  finishClosingAnimation();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a close through isOpen does not call onClose', () => {
  const { closeSheet, onClose } = renderSheet();
  finishOpeningAnimation();
  closeSheet();

  finishClosingAnimation();

  expect(onClose).not.toHaveBeenCalled();
});

test('a swipe that coincides with a re-render unmounts the sheet', () => {
  const { rerenderOwner } = renderSheet();
  finishOpeningAnimation();

  act(() => {
    rerenderOwner();
    finishClosingAnimation();
  });

  expect(querySheet()).toBeNull();
});

test('a sheet that is opened during its closing animation opens again', () => {
  const { closeSheet, openSheet } = renderSheet();
  finishOpeningAnimation();
  closeSheet();
  openSheet();

  finishClosingAnimation();

  expect(querySheet()).toBeOnTheScreen();
});

test("Android's back button closes the sheet", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(querySheet()).toBeNull();
  platform.restore();
});
