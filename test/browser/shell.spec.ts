import {
  expectNoAxeViolations,
  openAppAndConnect,
  openTab,
  pressButton,
  waitUntilConnected,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';

test('each tab opens with its own title and no accessibility violation', async ({
  page,
}) => {
  await page.goto('/');

  for (const name of [
    'Scenes',
    'Play',
    'Samples',
    'Backups',
    'Device',
  ] as const) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText([name]);
    await expect(page).toHaveTitle(`${name} · Padloft`);
  }
  // This also detects a focusable control in a hidden tab.
  await expectNoAxeViolations(page);
});

test('Settings opens from the header, and Back returns to the tab', async ({
  page,
}) => {
  const title = page.getByRole('heading', { level: 1 });
  await page.goto('/');

  await pressButton(page, 'Settings');
  await expect(title).toHaveText(['Settings']);
  await pressButton(page, 'Back');
  await expect(title).toHaveText(['Device']);
});

test('a connected unit reconnects after a reload', async ({ page, bridge }) => {
  bridge.plugSampler();
  await openAppAndConnect(page);
  await bridge.waitUntilIdle();

  await page.reload();

  await waitUntilConnected(page);
});
