import { expect, type Page } from '@playwright/test';
import { openAppAndConnect, openTab, pressButton } from './actions';

export async function connectAndOpenSamples(page: Page) {
  await openAppAndConnect(page);
  await openTab(page, 'Samples');
}

/** Records at least one second, and leaves the Record sheet open. */
export async function recordTake(page: Page) {
  await pressButton(page, 'Record');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00/);
  await pressButton(page, 'Stop recording');
}

export function pickUploads(page: Page, files: Record<string, Uint8Array>) {
  return pickFiles(page, 'Upload', files);
}

/** Presses `buttonName` and picks `files`, which are keyed by file name. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Record<string, Uint8Array>,
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const payloads = Object.entries(files).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  await (await chooser).setFiles(payloads);
}
