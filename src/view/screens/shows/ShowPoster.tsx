import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Column,
  createStylesHook,
  RADIUS,
  Row,
  SPACING,
  Tag,
  Text,
  Touchable,
} from '../../../design-system';
import type { ShowPreview } from '../../../shared/api/generatedApi';
import { formatShowTime } from '../../../shared/utils/showLabels';
import { CARD_PHOTO_ASPECT_RATIO } from '../../elements/ItemCard';
import { PhotoView } from '../../elements/PhotoView';
import { LiveBadge } from './stage/LiveBadge';

export function ShowPoster({ show }: { show: ShowPreview }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { host } = show;

  return (
    <Touchable
      onPress={() => navigation.navigate('Show', { showId: show.id })}
      style={styles.card}
    >
      <PhotoView photo={show.coverPhoto} size="card" style={styles.cover} />
      <View style={styles.status}>
        {show.status === 'live' ? (
          <LiveBadge viewerCount={show.viewerCount} />
        ) : (
          <Tag label={formatShowTime(show)} tone="photo" />
        )}
      </View>
      <Column gap="sm" justify="space-between" style={styles.texts}>
        <Text variant="label" weight="bold" numberOfLines={2}>
          {show.title}
        </Text>
        <Row gap="sm">
          <Avatar name={host.username} imageUrl={host.avatarUrl} size={22} />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {host.username}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cover: {
    aspectRatio: CARD_PHOTO_ASPECT_RATIO,
    backgroundColor: colors.skeleton,
  },
  status: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
  },
  texts: { flexGrow: 1, padding: SPACING.md },
}));
