import { expect, test } from 'vitest';
import { runCommand } from '../support/commands.ts';
import { useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const SCRIPT_PATH = 'src/commands/grantModerator.ts';
const server = useTestServer();

test('the named user becomes a moderator', async () => {
  const user = await createUser(server, 'sam_01');

  await runCommand(server, [SCRIPT_PATH, 'Sam_01']);

  expect((await user.get('/me')).body.role).toBe('moderator');
});

test('an unknown username exits with 1', async () => {
  expect(await runCommand(server, [SCRIPT_PATH, 'nobody'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No account has the username nobody.'),
  });
});

test('a database address without a user is explained in one line', async () => {
  const url = new URL(server.context.config.DATABASE_URL);
  url.username = '';

  const { stderr } = await runCommand(server, [SCRIPT_PATH, 'sam_01'], {
    DATABASE_URL: url.href,
    PGUSER: '',
    USER: '',
  });

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL .*USER:PASSWORD.*\n$/);
});
