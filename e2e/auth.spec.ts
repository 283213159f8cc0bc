import { fillField, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new member of an empty app is invited to list an item', async ({
  openApp,
}) => {
  const page = await openApp();

  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', 'sam@example.com');
  await fillField(page, 'Username', 'sam_01');
  await fillField(page, 'Password', 'correct horse');
  await page.getByRole('checkbox', { name: "I'm 13 or over" }).click();
  await page
    .getByRole('checkbox', { name: 'I accept the terms of use' })
    .click();
  await pressButton(page, 'Create account');

  await expect(
    page.getByRole('button', { name: 'List your first item' }),
  ).toBeVisible();
});

test('a session survives a restart', async ({ createMember, openApp }) => {
  const member = await createMember('maya_k');
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email or username', ' Maya_K ');
  await fillField(page, 'Password', member.password);
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a revoked session returns the device to Welcome', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember('maya_k');
  const page = await openApp(member);
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await member.post('/auth/logout');

  await expect(
    getVisibleText(page, 'Good clothes deserve another outing.'),
  ).toBeVisible();
});
