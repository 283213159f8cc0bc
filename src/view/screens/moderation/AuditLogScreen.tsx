import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import {
  Column,
  Divider,
  EmptyState,
  IconTile,
  Row,
  SPACING,
  Text,
} from '../../../design-system';
import type { AuditEntry } from '../../../shared/api/generatedApi';
import { useAuditEntriesInfiniteQuery } from '../../../shared/api/moderationApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { getActionAppearance } from './auditActions';

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { label, icon, tone } = getActionAppearance(entry.action);

  return (
    <Row align="flex-start" gap="md" style={{ paddingVertical: SPACING.md }}>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible gap="xs">
        <Column>
          <Text weight="bold">{label}</Text>
          <Text variant="label" weight="medium">
            {joinDetails([entry.subjectTitle, entry.affectedUser?.username])}
          </Text>
        </Column>
        {entry.reason !== '' && (
          <Text variant="detail" color="textSecondary">
            {entry.reason}
          </Text>
        )}
        <Text variant="footnote" color="textTertiary">
          {joinDetails([
            `By ${entry.moderator.username}`,
            formatDayAndTime(entry.createdAt),
          ])}
        </Text>
      </Column>
    </Row>
  );
}

export function AuditLogScreen(): ReactElement {
  const query = useAuditEntriesInfiniteQuery(undefined);

  return (
    <Screen title="Audit log">
      <PagedList
        query={query}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <AuditRow entry={item} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="Nothing logged yet"
            message="Every moderator's decision appears here, with its reason."
          />
        }
      />
    </Screen>
  );
}
