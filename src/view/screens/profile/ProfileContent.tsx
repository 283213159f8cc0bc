import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, SPACING, TabSwitcher } from '../../../design-system';
import {
  type Review,
  useCountSearchResultsQuery,
  type User,
} from '../../../shared/api/generatedApi';
import { ProfileListings } from './ProfileListings';
import { ProfileReviews } from './ProfileReviews';
import { ProfileSummary } from './ProfileSummary';

type ProfileTab = 'listings' | 'reviews';

interface ProfileContentProps {
  user: User;
  isBlocked: boolean;
  onReportReview(review: Review): void;
}

function formatTabLabel(name: string, count = 0, isCapped = false): string {
  return count > 0 ? `${name} ${count}${isCapped ? '+' : ''}` : name;
}

export function ProfileContent({
  user,
  isBlocked,
  onReportReview,
}: ProfileContentProps): ReactElement {
  const [tab, setTab] = useState<ProfileTab>('listings');
  const { data: listings } = useCountSearchResultsQuery({ sellerId: user.id });

  const header = (
    <Column gap="sm" style={styles.header}>
      <ProfileSummary
        user={user}
        isBlocked={isBlocked}
        canBundle={!listings || listings.count > 1}
      />
      <TabSwitcher<ProfileTab>
        tabs={[
          {
            value: 'listings',
            label: formatTabLabel(
              'Listings',
              listings?.count,
              listings?.isCapped,
            ),
          },
          {
            value: 'reviews',
            label: formatTabLabel('Reviews', user.ratingCount),
          },
        ]}
        value={tab}
        onChange={setTab}
      />
    </Column>
  );

  return tab === 'listings' ? (
    <ProfileListings user={user} header={header} />
  ) : (
    <ProfileReviews user={user} header={header} onReport={onReportReview} />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
