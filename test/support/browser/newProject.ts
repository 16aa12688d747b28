import type { Page } from '@playwright/test';
import { pressButton } from './actions';

/** Presses `buttonName` and answers the file chooser that it opens. */
export async function pickFile(
  page: Page,
  buttonName: string,
  name: string,
  bytes: Uint8Array,
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Starts on a screen that offers New Project, and ends on Scenes. */
export async function createProject(page: Page, name: string) {
  await pressButton(page, /^New Project/);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Create');
}

export async function chooseEditorAction(page: Page, name: string) {
  await pressButton(page, 'More actions');
  await page.getByRole('menuitem', { name }).click();
}
