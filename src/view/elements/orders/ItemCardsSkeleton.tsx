import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SPACING,
} from '../../../design-system';

/** Cards with a thumbnail, a title, a caption and a tag, as in a list of orders or cases. */
export function ItemCardsSkeleton({
  cardCount,
}: {
  cardCount: number;
}): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Row gap="md">
            <SkeletonBlock width={72} height={72} radius="thumbnail" />
            <Column isFlexible gap="sm">
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="50%" height={12} />
              <SkeletonBlock width={72} height={22} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
