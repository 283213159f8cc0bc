import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { Pager } from '../../../src/services/native/Pager';
import type { PagerProps } from '../../../src/services/Pager';

function renderPager(props: Partial<PagerProps>) {
  render(
    <Pager onIndexChange={jest.fn()} {...props}>
      <Text key="front">Front</Text>
      <Text key="back">Back</Text>
    </Pager>,
  );
  return screen.UNSAFE_getByType(PagerView);
}

test('selecting a page reports its index', () => {
  const onIndexChange = jest.fn();
  renderPager({ onIndexChange });

  fireEvent(screen.getByText('Back'), 'pageSelected', {
    nativeEvent: { position: 1 },
  });

  expect(onIndexChange).toHaveBeenCalledWith(1);
});

test('the pager starts at initialIndex', () => {
  expect(renderPager({ initialIndex: 1 }).props.initialPage).toBe(1);
});

test('isScrollEnabled false disables swiping', () => {
  expect(renderPager({ isScrollEnabled: false }).props.scrollEnabled).toBe(
    false,
  );
});
