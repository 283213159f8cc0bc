import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  Row,
  Tag,
  Text,
} from '../../../design-system';
import {
  useDecideVerificationMutation,
  type VerificationCase,
  type VerificationDecisionBody,
} from '../../../shared/api/generatedApi';
import { useVerificationCasesInfiniteQuery } from '../../../shared/api/moderationApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { formatCount } from '../../../shared/utils/text';
import { Screen } from '../../elements/Screen';
import { describeMember } from './describeMember';
import { MemberLink } from './MemberLink';
import { QueueList } from './QueueList';
import { QUEUES } from './queues';
import { type ReasonPrompt, useReasonSheet } from './useReasonSheet';

type Outcome = VerificationDecisionBody['outcome'];

const PROMPTS: Record<Outcome, ReasonPrompt> = {
  approve: {
    title: 'Approve this check?',
    message: 'The member gets the Verified badge straight away.',
    confirmLabel: 'Approve check',
    successMessage: 'Check approved',
    templates: {
      'Photos match':
        'I compared the selfie with the document, and they match.',
    },
  },
  reject: {
    title: 'Reject this check?',
    message: 'The member stays unverified and can try again.',
    confirmLabel: 'Reject check',
    successMessage: 'Check rejected',
    isDestructive: true,
    isShownToMember: true,
    templates: {
      'No match': "Your selfie doesn't match the photo on your document.",
      Unreadable:
        "We couldn't read your document. Please try again in good light.",
    },
  },
};

interface VerificationCardProps {
  verification: VerificationCase;
  onDecide(outcome: Outcome): void;
}

function VerificationCard({
  verification,
  onDecide,
}: VerificationCardProps): ReactElement {
  const { id, user, reason, previousFailureCount, createdAt } = verification;

  return (
    <Card>
      <Column gap="md">
        <MemberLink user={user} subtitle={describeMember(user)} />
        <Divider />
        <Column gap="sm" align="flex-start">
          <Tag
            label={
              previousFailureCount === 0
                ? 'First attempt'
                : formatCount(previousFailureCount, 'failed attempt')
            }
            tone={previousFailureCount === 0 ? 'neutral' : 'warning'}
          />
          <Text>{reason ?? 'The identity provider gave no reason.'}</Text>
          <Text variant="caption" color="textSecondary" selectable>
            {`${formatDayAndTime(createdAt)}. The documents are in the provider's dashboard, under reference ${id}.`}
          </Text>
        </Column>
        <Row gap="sm">
          <Button
            label="Reject"
            accessibilityLabel={`Reject ${user.username}`}
            variant="secondary"
            size="small"
            isFlexible
            onPress={() => onDecide('reject')}
          />
          <Button
            label="Approve"
            accessibilityLabel={`Approve ${user.username}`}
            size="small"
            isFlexible
            onPress={() => onDecide('approve')}
          />
        </Row>
      </Column>
    </Card>
  );
}

export function VerificationQueueScreen(): ReactElement {
  const query = useVerificationCasesInfiniteQuery(undefined);
  const [decideVerification] = useDecideVerificationMutation();
  const reasonSheet = useReasonSheet();

  function confirmDecision(id: string, outcome: Outcome): void {
    reasonSheet.open({
      ...PROMPTS[outcome],
      subjectId: id,
      sendReason: reason =>
        decideVerification({
          id,
          verificationDecisionBody: { outcome, reason },
        }).unwrap(),
    });
  }

  return (
    <Screen title={QUEUES.verifications.title}>
      <QueueList
        queue="verifications"
        query={query}
        renderCard={verification => (
          <VerificationCard
            verification={verification}
            onDecide={outcome => confirmDecision(verification.id, outcome)}
          />
        )}
      />
      {reasonSheet.sheet}
    </Screen>
  );
}
