import type { Page } from '@playwright/test';
import { openTab } from './actions';
import { pickFiles } from './samples';

/** Presses Import in Backups and picks `files`, which are keyed by file name. */
export async function importFiles(
  page: Page,
  files: Record<string, Uint8Array>,
) {
  await openTab(page, 'Backups');
  await pickFiles(page, 'Import', files);
}
