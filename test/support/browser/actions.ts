import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

type TabName = 'Device' | 'Scenes' | 'Play' | 'Samples' | 'Backups';

export function openTab(page: Page, name: TabName) {
  return page
    .getByRole('tablist', { name: 'Padloft' })
    .getByRole('tab', { name })
    .click();
}

/** Presses the button whose accessible name equals `name`, or matches it if it is a pattern. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function waitUntilConnected(page: Page) {
  return expect(
    page.getByRole('status', { name: / connected$/ }),
  ).toBeVisible();
}

/** Loads the app and presses Connect on the Device screen. */
export async function openAppAndConnect(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Connect');
  await waitUntilConnected(page);
}

export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const summaries = violations.map(({ id, nodes }) => ({
    id,
    elements: nodes.map(node => node.html),
  }));
  expect(summaries).toEqual([]);
}
