import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  SCREEN_MARGIN,
  Skeleton,
  SkeletonBlock,
} from '../../../design-system';
import { useBottomInset } from '../../../hooks/useBottomInset';

const BUBBLE_WIDTHS = ['55%', '70%', '40%', '60%'] as const;

export function ChatSkeleton(): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <Skeleton style={[styles.skeleton, { paddingBottom }]}>
      <SkeletonBlock height={70} radius="card" />
      <Column isFlexible justify="flex-end" gap="sm">
        {BUBBLE_WIDTHS.map((width, index) => (
          <Column
            key={width}
            align={index % 2 === 0 ? 'flex-end' : 'flex-start'}
          >
            <SkeletonBlock width={width} height={44} radius="card" />
          </Column>
        ))}
      </Column>
      <SkeletonBlock height={44} radius="pill" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
});
