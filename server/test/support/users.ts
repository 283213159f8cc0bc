import { type Member, signUpMember } from '../../dev/apiClient.ts';
import type { TestServer } from './testServer.ts';

let userCount = 0;

export function createUser(
  server: TestServer,
  username = `member_${++userCount}`,
) {
  return signUpMember(server.app, username, 'correct horse');
}

export async function grantModeratorRole(server: TestServer, user: Member) {
  await server.context.pool.query(
    "UPDATE users SET role = 'moderator' WHERE id = $1",
    [user.id],
  );
}

export async function createModerator(server: TestServer): Promise<Member> {
  const moderator = await createUser(server);
  await grantModeratorRole(server, moderator);

  return moderator;
}
