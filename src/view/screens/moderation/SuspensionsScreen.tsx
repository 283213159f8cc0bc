import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  EmptyState,
  SkeletonCards,
  Text,
} from '../../../design-system';
import {
  useLiftSuspensionMutation,
  type User,
} from '../../../shared/api/generatedApi';
import { useSuspensionsInfiniteQuery } from '../../../shared/api/moderationApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { CardSeparator } from './CardSeparator';
import { MemberLink } from './MemberLink';
import { useReasonSheet } from './useReasonSheet';

export function SuspensionsScreen(): ReactElement {
  const query = useSuspensionsInfiniteQuery(undefined);
  const [liftSuspension] = useLiftSuspensionMutation();
  const reasonSheet = useReasonSheet();

  function confirmLift({ id, username }: User): void {
    reasonSheet.open({
      subjectId: id,
      title: 'Lift this suspension?',
      message: `${username} can sign in again, and their listings go back on sale.`,
      confirmLabel: 'Restore account',
      successMessage: 'Suspension lifted',
      isShownToMember: true,
      sendReason: reason =>
        liftSuspension({ id, reasonBody: { reason } }).unwrap(),
    });
  }

  return (
    <Screen title="Suspended members">
      <PagedList
        query={query}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<SkeletonCards heights={[168, 168]} />}
        renderItem={({ item: { user, reason, createdAt } }) => (
          <Card>
            <Column gap="md">
              <MemberLink
                user={user}
                subtitle={`Suspended · ${formatDayAndTime(createdAt)}`}
              />
              <Text>{reason}</Text>
              <Button
                label="Lift suspension"
                accessibilityLabel={`Lift the suspension of ${user.username}`}
                variant="secondary"
                size="small"
                onPress={() => confirmLift(user)}
              />
            </Column>
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={UserCheck}
            title="No one is suspended"
            message="You can suspend a member from a report about them."
          />
        }
      />
      {reasonSheet.sheet}
    </Screen>
  );
}
