import { expect, type Page } from '@playwright/test';
import { pressButton } from './actions';
import { connectAndOpenSamples } from './samples';

/** Connects, and opens the sound in slot 1 in the Sample Editor. */
export async function openFirstSound(page: Page) {
  await connectAndOpenSamples(page);
  await pressButton(page, /^Sound 001/);
  await pressButton(page, 'Open in Sample Editor');
  await expect(page.getByRole('slider', { name: 'Crop end' })).toBeVisible();
}

export function selectTool(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}
