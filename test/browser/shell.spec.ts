import {
  expectNoAxeViolations,
  openAppAndConnect,
  openTab,
  pressButton,
  waitUntilConnected,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { createProject } from '../support/browser/newProject';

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

test('a keyboard can scroll the list of shortcuts', async ({
  page,
  isMobile,
}) => {
  test.skip(isMobile, 'Needs a keyboard');
  await page.setViewportSize({ width: 1400, height: 520 });
  await page.goto('/');
  await createProject(page, 'Night bus');
  await pressButton(page, /^Scene 1,/);
  await pressButton(page, 'Keyboard shortcuts');
  const list = page.getByRole('group', { name: 'Shortcuts' });

  await list.press('End');

  await expect(list.getByRole('heading').first()).not.toBeInViewport();
});
