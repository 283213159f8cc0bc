import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SPACING,
} from '../../../design-system';
import { useThreadImageSizes } from './useThreadImageSizes';

const ROW_COUNT = 7;

export function InboxSkeleton(): ReactElement {
  const { avatarSize, thumbnailSize } = useThreadImageSizes();

  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={avatarSize} height={avatarSize} radius="pill" />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="45%" height={16} />
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="90%" height={14} />
          </Column>
          <SkeletonBlock
            width={thumbnailSize}
            height={thumbnailSize}
            radius="thumbnail"
          />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: StyleSheet.hairlineWidth },
  row: { paddingVertical: SPACING.md },
});
