import type { Context } from '../../context.ts';
import { type Database, queryRows, sql } from '../../database/query.ts';
import {
  buildNewestFirstClause,
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { loadUsers } from '../users/service.ts';
import type { AuditEntry } from './consoleSchemas.ts';

interface AuditRow extends Omit<AuditEntry, 'moderator' | 'affectedUser'> {
  moderatorId: string;
  affectedUserId: string | null;
}

/** Names and titles are joined when read, so that the log stores none to erase. */
function selectAuditPage(
  database: Database,
  query: PageQuery,
): Promise<AuditRow[]> {
  return queryRows(
    database,
    sql`
      SELECT id, moderator_id, action, subject_type, subject_id, reason, created_at,
        CASE subject_type
          WHEN 'item' THEN (SELECT title FROM items WHERE id = entry.subject_id)
          WHEN 'show' THEN (SELECT title FROM shows WHERE id = entry.subject_id)
          WHEN 'order' THEN (
            SELECT title FROM order_items WHERE order_id = entry.subject_id ORDER BY item_id LIMIT 1
          )
        END AS subject_title,
        CASE subject_type
          WHEN 'user' THEN subject_id
          WHEN 'item' THEN (SELECT seller_id FROM items WHERE id = entry.subject_id)
          WHEN 'show' THEN (SELECT host_id FROM shows WHERE id = entry.subject_id)
          WHEN 'review' THEN (SELECT author_id FROM reviews WHERE id = entry.subject_id)
          WHEN 'message' THEN (SELECT sender_id FROM messages WHERE id = entry.subject_id)
          WHEN 'show_message' THEN (SELECT sender_id FROM show_messages WHERE id = entry.subject_id)
        END AS affected_user_id
      FROM moderator_actions AS entry
      WHERE true ${buildNewestFirstClause(sql`id`, query)}
    `,
  );
}

export async function listAuditEntries(
  context: Context,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  const rows = await selectAuditPage(context.pool, query);
  const getUser = await loadUsers(context, [
    ...rows.map(row => row.moderatorId),
    ...rows.flatMap(row => row.affectedUserId ?? []),
  ]);

  return createPage(rows, query, row => ({
    ...row,
    moderator: getUser(row.moderatorId),
    affectedUser: row.affectedUserId ? getUser(row.affectedUserId) : null,
  }));
}
