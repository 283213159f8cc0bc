import { executeStatement, sql } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';

export interface ModeratorAction {
  moderatorId: string;
  /** Stable snake_case, such as `claim_refunded`. */
  action: string;
  /** The kind of record that `subjectId` identifies, such as `order` or `item`. */
  subjectType: string;
  subjectId: string;
  reason: string;
}

/** Takes the action's own transaction, so that no action commits without its log entry. */
export async function logModeratorAction(
  transaction: Transaction,
  { moderatorId, action, subjectType, subjectId, reason }: ModeratorAction,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      INSERT INTO moderator_actions
        (moderator_id, action, subject_type, subject_id, reason, created_at)
      VALUES (${moderatorId}, ${action}, ${subjectType}, ${subjectId}, ${reason}, ${now})
    `,
  );
}
