import type { Page } from '@playwright/test';
import { openTab, pressButton } from './actions';

/** Presses Import in Backups and picks `files`, which are keyed by file name. */
export async function importFiles(
  page: Page,
  files: Record<string, Uint8Array>,
) {
  await openTab(page, 'Backups');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import');
  const payloads = Object.entries(files).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  await (await chooser).setFiles(payloads);
}
