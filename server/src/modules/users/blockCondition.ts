import { type Sql, sql } from '../../database/query.ts';

/** True if either user has blocked the other. Each argument is an id or a column. */
export function buildBlockCondition(
  user: Sql | string,
  otherUser: Sql | string | undefined,
): Sql {
  return sql`
    EXISTS (
      SELECT FROM blocks
      WHERE (blocker_id, blocked_id) IN ((${user}, ${otherUser}), (${otherUser}, ${user}))
    )
  `;
}
