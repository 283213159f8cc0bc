import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  Card,
  Column,
  createStylesHook,
  HeroCard,
  RADIUS,
  Row,
  SPACING,
  Tag,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '../../design-system';
import { useAccount } from '../../hooks/useAccount';
import type { ShowPreview } from '../../shared/api/generatedApi';
import { formatShowTime } from '../../shared/utils/showLabels';
import { Thumbnail } from './PhotoView';

export const SHOW_CARD_MIN_HEIGHT = 86;

interface ShowCardProps {
  show: ShowPreview;
  style?: StyleProp<ViewStyle>;
}

export function ShowCard({ show, style }: ShowCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isHost = useAccount().id === show.hostId;
  const isNarrowScreen = useIsNarrowScreen();
  const isLive = show.status === 'live';
  const Surface = isLive ? HeroCard : Card;
  const secondaryColor = isLive ? 'onHeroSecondary' : 'textSecondary';

  return (
    <Touchable
      onPress={() => navigation.navigate('Show', { showId: show.id })}
      style={style}
    >
      <Surface style={styles.surface}>
        <Thumbnail photo={show.coverPhoto} size={64} />
        <Column isFlexible style={styles.texts}>
          <Row gap="sm">
            <Tag
              label={isLive ? 'LIVE' : formatShowTime(show)}
              tone={isLive ? 'live' : 'info'}
              style={styles.tag}
            />
            {show.viewerCount > 0 && (
              <Text variant="footnote" color={secondaryColor} numberOfLines={1}>
                {show.viewerCount.toLocaleString('en-GB')} watching
              </Text>
            )}
          </Row>
          <Text
            weight="bold"
            color={isLive ? 'onHero' : 'text'}
            numberOfLines={1}
          >
            {show.title}
          </Text>
          <Text variant="footnote" color={secondaryColor} numberOfLines={1}>
            {isHost ? 'Your show' : `with ${show.host.username}`}
          </Text>
        </Column>
        {isLive && !isNarrowScreen && (
          <View style={styles.action}>
            <Text variant="label" color="onAccent">
              {isHost ? 'Open' : 'Watch'}
            </Text>
          </View>
        )}
      </Surface>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  surface: {
    flexGrow: 1,
    minHeight: SHOW_CARD_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm + 2,
    borderRadius: RADIUS.card,
  },
  texts: { gap: 1 },
  tag: { paddingVertical: 2 },
  action: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.accent,
  },
}));
