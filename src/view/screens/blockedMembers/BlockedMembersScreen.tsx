import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  Divider,
  EmptyState,
  Row,
  showToast,
  SPACING,
} from '../../../design-system';
import { getErrorMessage } from '../../../shared/api/apiError';
import { useBlockedUsersInfiniteQuery } from '../../../shared/api/chatApi';
import {
  type User,
  useUnblockUserMutation,
} from '../../../shared/api/generatedApi';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { SplitRow } from '../../elements/SplitRow';
import { Username } from '../../elements/Username';

export function BlockedMembersScreen(): ReactElement {
  const query = useBlockedUsersInfiniteQuery(undefined);
  const [unblockUser, request] = useUnblockUserMutation();

  async function submitUnblock(user: User): Promise<void> {
    const { error } = await unblockUser({ id: user.id });
    showToast(getErrorMessage(error) ?? `You've unblocked ${user.username}`);
  }

  return (
    <Screen title="Blocked members">
      <PagedList
        query={query}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: user }) => (
          <Row gap="md" style={{ paddingVertical: SPACING.md }}>
            <Avatar name={user.username} imageUrl={user.avatarUrl} />
            <SplitRow
              trailing={
                <Button
                  label="Unblock"
                  accessibilityLabel={`Unblock ${user.username}`}
                  variant="secondary"
                  size="small"
                  isLoading={
                    request.isLoading && request.originalArgs?.id === user.id
                  }
                  onPress={() => submitUnblock(user)}
                />
              }
            >
              <Username user={user} />
            </SplitRow>
          </Row>
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="No one is blocked"
            message="You can block a member from their profile or from your chat with them."
          />
        }
      />
    </Screen>
  );
}
