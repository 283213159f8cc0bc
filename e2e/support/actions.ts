import type { Locator, Page } from '@playwright/test';
import { type Member, PHOTO_PATH } from './api';

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function fillField(scope: Page | Locator, name: string, text: string) {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Screens under the top one stay mounted, so a text query must skip them. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

/** Answers the open "Add photos" sheet from the gallery. */
export async function choosePhotos(page: Page, paths = [PHOTO_PATH]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(paths);
}

/** Starts on Welcome. */
export async function signIn(page: Page, { username, password }: Member) {
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email or username', username);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function submitSearch(page: Page, text: string) {
  await fillField(page, 'Search', text);
  await page.keyboard.press('Enter');
}

export function getItemCards(page: Page) {
  return page.getByRole('link', { name: /delivered/ });
}

/** The provider's page in the preview's in-app browser. */
export function getHostedPage(page: Page) {
  return page.getByTitle('Secure page').contentFrame().locator('body');
}

/** Resolves once the app has noticed, and so has closed its socket. */
export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await getVisibleText(page, "You're offline").waitFor();
}
