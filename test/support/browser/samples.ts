import type { Page } from '@playwright/test';
import { openAppAndConnect, openTab, pressButton } from './actions';

export async function connectAndOpenSamples(page: Page) {
  await openAppAndConnect(page);
  await openTab(page, 'Samples');
}

/** Presses Upload and picks `files`, which are keyed by file name. */
export async function pickUploads(
  page: Page,
  files: Record<string, Uint8Array>,
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Upload');
  const payloads = Object.entries(files).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  await (await chooser).setFiles(payloads);
}
