import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PhotoView } from '../../../src/view/elements/PhotoView';
import { createPhoto } from '../../support/fixtures';

// A new recyclingKey makes expo-image clear the previous image before the next one loads.
test("a recycled view takes the new photo's recyclingKey", () => {
  render(<PhotoView photo={createPhoto('a1')} size="card" />);

  screen.rerender(<PhotoView photo={createPhoto('b2')} size="card" />);

  expect(screen.UNSAFE_getByType(Image).props.recyclingKey).toBe('b2');
});
