import { randomUUID } from 'node:crypto';
import type { Page } from '../../src/http/pagination.ts';
import { sendMessage } from '../../src/modules/chat/messages.ts';
import type { Message, ThreadDetail } from '../../src/modules/chat/schemas.ts';
import type { Item } from '../../src/modules/items/schemas.ts';
import type {
  CaseDecisionBody,
  CaseSummary,
} from '../../src/modules/moderation/caseSchemas.ts';
import type { ReportBody } from '../../src/modules/moderation/reportSchemas.ts';
import { type Member, signUpMember, unwrapResponse } from '../apiClient.ts';
import { completeIdentityCheck } from '../identitySteps.ts';
import { DEMO_PASSWORD } from './members.ts';
import { type SeedContext, setHoursAgo } from './seedContext.ts';

async function sendReport(reporter: Member, body: ReportBody): Promise<void> {
  await unwrapResponse(reporter.post('/reports', body));
}

function getNewestItem({ items }: SeedContext, seller: Member): Item {
  const item = items.find(({ sellerId }) => sellerId === seller.id);

  if (!item) {
    throw new Error(`no demo listing by ${seller.username}`);
  }

  return item;
}

async function seedIdentityChecks(seed: SeedContext): Promise<void> {
  const { maya_k, priya_edit, vintage_nell, finlay } = seed.members;

  for (const member of [maya_k, priya_edit, vintage_nell]) {
    await completeIdentityCheck(member, 'passed');
  }

  await completeIdentityCheck(finlay, 'needs_review');
}

async function decideProfileReport(
  { members }: SeedContext,
  target: Member,
  decision: CaseDecisionBody,
): Promise<void> {
  await sendReport(members.finlay, {
    targetType: 'user',
    targetId: target.id,
    reason: 'spam',
  });

  const { items: cases } = await unwrapResponse(
    members.sam_mod.get<Page<CaseSummary>>('/moderation/cases?queue=other'),
  );

  for (const { id } of cases) {
    await unwrapResponse(
      members.sam_mod.post(`/moderation/cases/${id}/decision`, decision),
    );
  }
}

async function seedDecidedReports(seed: SeedContext): Promise<void> {
  const spammer = await signUpMember(seed.app, 'dan_deals', DEMO_PASSWORD);
  await unwrapResponse(seed.members.jo_22.put(`/users/${spammer.id}/block`));

  await decideProfileReport(seed, seed.members.rosie_rails, {
    action: 'dismiss',
    reason: 'Inviting offers in a bio is allowed.',
  });
  await decideProfileReport(seed, spammer, {
    action: 'suspend',
    reason: "Spam and advertising aren't allowed on Rehang.",
  });
}

async function seedListingReports(seed: SeedContext): Promise<void> {
  const { ade_kicks, tomas, hana_m, rosie_rails } = seed.members;
  const target = {
    targetType: 'item',
    targetId: getNewestItem(seed, ade_kicks).id,
  } as const;

  await sendReport(tomas, {
    ...target,
    reason: 'counterfeit',
    details:
      'The stitching looks wrong for this brand, and there is no photo of the label.',
  });
  await sendReport(hana_m, { ...target, reason: 'counterfeit' });
  await sendReport(rosie_rails, {
    targetType: 'item',
    targetId: getNewestItem(seed, tomas).id,
    reason: 'misleading',
    details: "I think this is the shop's photo, not the seller's own.",
  });
}

async function seedMessageReport(seed: SeedContext): Promise<void> {
  const { ade_kicks: seller, finlay: buyer } = seed.members;
  const { id: threadId } = await unwrapResponse(
    buyer.post<ThreadDetail>('/threads', {
      itemId: getNewestItem(seed, seller).id,
    }),
  );
  const messages: [Member, string][] = [
    [buyer, 'Hi, is this still available?'],
    [seller, 'It is, but a lot of people are asking.'],
    [seller, "Pay me by bank transfer and I'll take a fiver off."],
  ];

  for (const [sender, text] of messages) {
    await sendMessage(seed.context, sender.id, {
      threadId,
      clientMessageId: randomUUID(),
      text,
    });
  }

  const { items: lastMessages } = await unwrapResponse(
    buyer.get<Page<Message>>(`/threads/${threadId}/messages?limit=1`),
  );

  for (const { id } of lastMessages) {
    await sendReport(buyer, {
      targetType: 'message',
      targetId: id,
      reason: 'scam',
    });
  }
}

export async function seedModeration(seed: SeedContext): Promise<void> {
  setHoursAgo(seed, 0.2);
  await seedIdentityChecks(seed);
  await seedDecidedReports(seed);
  await seedListingReports(seed);
  await seedMessageReport(seed);
}
