import { executeStatement, sql } from '../../src/database/query.ts';
import { type Member, signUpMember } from '../apiClient.ts';
import type { DevApp } from '../buildDevApp.ts';
import { DEMO_MEMBERS, DEMO_PASSWORD } from './members.ts';
import { type SeedContext, setHoursAgo } from './seedContext.ts';

export async function seedMembers(
  devApp: DevApp,
): Promise<SeedContext['members']> {
  const members: Record<string, Member> = {};
  setHoursAgo(devApp, 60 * 24);

  for (const { username, role, bio } of DEMO_MEMBERS) {
    const member = await signUpMember(devApp.app, username, DEMO_PASSWORD);
    members[username] = member;

    await executeStatement(
      devApp.context.pool,
      sql`UPDATE users SET role = ${role}, bio = ${bio}, email_verified = true WHERE id = ${member.id}`,
    );
  }

  return members as SeedContext['members'];
}
