import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import {
  createStylesHook,
  Icon,
  RADIUS,
  SCREEN_MARGIN,
  SkeletonCards,
  SPACING,
  Text,
  Touchable,
} from '../../design-system';
import { useAppSelector } from '../../shared/redux/hooks';
import { SHOW_CARD_MIN_HEIGHT, ShowCard } from './ShowCard';
import { useShowList } from './useShowList';

const MAX_CARD_COUNT = 5;

/** Live shows, then scheduled ones. It scrolls to the edges of a parent with screen margins. */
export function LiveShowBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  // The edge of the next card shows that the row scrolls.
  const cardWidth =
    useWindowDimensions().width - 2 * SCREEN_MARGIN - SPACING.md;
  const { currentData, error } = useShowList();
  const hadShows = useAppSelector(state => state.feedCache.hasShows);
  const shows = currentData?.pages[0]?.items ?? [];

  if (!currentData && !error && hadShows) {
    return <SkeletonCards heights={[SHOW_CARD_MIN_HEIGHT]} />;
  }

  if (shows.length === 0) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + SPACING.sm}
      decelerationRate="fast"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {shows.slice(0, MAX_CARD_COUNT).map(show => (
        <ShowCard key={show.id} show={show} style={{ width: cardWidth }} />
      ))}
      <Touchable
        onPress={() => navigation.navigate('Shows')}
        style={styles.listLink}
      >
        <Icon icon={Radio} color="link" />
        <Text variant="label" color="link">
          All shows
        </Text>
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  listLink: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint,
  },
}));
