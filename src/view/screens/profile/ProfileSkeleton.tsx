import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Row,
  SCREEN_MARGIN,
  Skeleton,
  SkeletonBlock,
} from '../../../design-system';
import { ItemGridSkeleton } from '../../elements/ItemGrid';
import { AVATAR_SIZE } from './ProfileSummary';

export function ProfileSkeleton(): ReactElement {
  return (
    <Column gap="lg" style={styles.content}>
      <Skeleton>
        <Row gap="lg">
          <SkeletonBlock
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
            radius="pill"
          />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="50%" height={24} />
            <SkeletonBlock width="70%" height={14} />
          </Column>
        </Row>
        <SkeletonBlock height={46} />
        <SkeletonBlock width="75%" height={44} radius="pill" />
        <SkeletonBlock height={52} radius="control" />
        <SkeletonBlock width="60%" height={32} />
      </Skeleton>
      <ItemGridSkeleton />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
});
