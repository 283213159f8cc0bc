import type { Locator, Page } from '@playwright/test';
import { PHOTO_PATH } from './api';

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
