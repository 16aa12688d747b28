import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { pressButton } from './actions';

export async function openBounceScreen(page: Page) {
  await pressButton(page, /^Bounce, /);
  await expect(page.getByRole('radio', { name: /^Pad stems/ })).toBeVisible();
}

export async function selectPassage(page: Page, name: string) {
  await page.getByRole('button', { name: /^Scene or song/ }).click();
  await page.getByRole('menuitem', { name }).click();
}

/** Presses Bounce and waits for the result screen. */
export async function runBounce(page: Page) {
  await pressButton(page, 'Bounce');
  await expect(
    page.getByRole('button', { name: 'Export for a DAW' }),
  ).toBeVisible({ timeout: 60_000 });
}

/** Presses a button and returns the download that it starts. */
export async function downloadFile(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'menuitem' = 'button',
) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    page.getByRole(role, { name, exact: true }).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
