import type { Locator, Page } from '@playwright/test';
import { openAppAndConnect, pressButton } from './actions';

export function getPad(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name: `Pad ${name},` });
}

export async function connectAndOpenPads(page: Page) {
  await openAppAndConnect(page);
  await pressButton(page, /^Pads/);
  await getPad(page, 'A7').waitFor();
}

/** The button exists only where the form is a sheet. A wide window already shows it in the inspector. */
export async function openPadForm(
  page: Page,
  name: 'Pad Detail' | 'Bulk Settings',
) {
  if (page.viewportSize()!.width < 1100) {
    await pressButton(page, name);
  }
}
