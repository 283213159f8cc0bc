import { raw, type Sql, sql } from '../../database/query.ts';

/** No longer than the shortest identifier, so masking never breaks a length constraint. */
const MASK = '***';

/** Matches any of `identifiers` as whole words, however it is spaced. */
function buildIdentifierPattern(identifiers: string[]): string {
  const alternatives = identifiers
    .filter(identifier => identifier.replace(/\s/g, '').length >= MASK.length)
    .map(identifier =>
      identifier.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\s+/g, '\\s*'),
    );

  return `(?<!\\w)(${alternatives.join('|')})(?!\\w)`;
}

/**
 * Masks the user's identifiers in the text that other users keep, whoever typed
 * it: a chat can hold an address, and a review a name.
 */
export function buildMaskingStatements(
  userId: string,
  identifiers: string[],
): Sql[] {
  const pattern = buildIdentifierPattern(identifiers);
  const isParty = sql`buyer_id = ${userId} OR seller_id = ${userId}`;
  const orderIds = sql`SELECT id FROM orders WHERE ${isParty}`;
  const isInOrder = sql`order_id IN (${orderIds})`;
  const isAboutUser = sql`
    id IN (
      SELECT id FROM notifications WHERE path IN (
        SELECT '/threads/' || id FROM threads WHERE ${isParty}
        UNION ALL
        SELECT '/orders/' || id || suffix
        FROM orders, unnest(ARRAY['', '/claim']) AS suffix
        WHERE ${isParty}
      )
      UNION ALL
      SELECT id FROM notifications
      WHERE listing_photo ->> 'id' IN (SELECT id FROM photos WHERE owner_id = ${userId})
    )
  `;

  const targets: [table: string, column: string, condition: Sql][] = [
    [
      'messages',
      'text',
      sql`thread_id IN (SELECT id FROM threads WHERE ${isParty})`,
    ],
    ['reviews', 'text', isInOrder],
    ['order_items', 'title', isInOrder],
    ['claims', 'details', isInOrder],
    ['claims', 'response_text', isInOrder],
    ['claims', 'decision_reason', isInOrder],
    [
      'moderator_actions',
      'reason',
      sql`subject_type = 'order' AND subject_id IN (${orderIds})`,
    ],
    ['notifications', 'title', isAboutUser],
    ['notifications', 'body', isAboutUser],
  ];

  return targets.map(
    ([table, column, condition]) => sql`
      UPDATE ${raw(table)}
      SET ${raw(column)} = regexp_replace(${raw(column)}, ${pattern}, ${MASK}, 'gi')
      WHERE ${condition} AND ${raw(column)} ~* ${pattern}
    `,
  );
}
