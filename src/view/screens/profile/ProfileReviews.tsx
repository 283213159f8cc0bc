import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  IconButton,
  SkeletonCards,
  SPACING,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useUserReviewsInfiniteQuery } from '../../../shared/api/discoveryApi';
import type { Review, User } from '../../../shared/api/generatedApi';
import { PagedList } from '../../elements/PagedList';
import { ReviewCard } from '../../elements/ReviewCard';

interface ProfileReviewsProps {
  user: User;
  header: ReactElement;
  onReport(review: Review): void;
}

export function ProfileReviews({
  user,
  header,
  onReport,
}: ProfileReviewsProps): ReactElement {
  const account = useAccount();
  const query = useUserReviewsInfiniteQuery(user.id);

  return (
    <PagedList
      query={query}
      ListHeaderComponent={header}
      hasTallHeader
      renderItem={({ item: review }) => (
        <View style={styles.cell}>
          <ReviewCard
            review={review}
            actions={
              review.authorId !== account.id && (
                <IconButton
                  icon={Flag}
                  accessibilityLabel={`Report ${review.author.username}'s review`}
                  variant="plain"
                  onPress={() => onReport(review)}
                />
              )
            }
          />
        </View>
      )}
      skeleton={<SkeletonCards heights={[112, 112, 112]} />}
      emptyState={
        <EmptyState
          icon={Star}
          title="No reviews yet"
          message="Buyers and sellers review each other after every order."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: SPACING.md } });
