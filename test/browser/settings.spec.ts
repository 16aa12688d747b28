import type { Page } from '@playwright/test';
import {
  expectNoAxeViolations,
  openTab,
  pressButton,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { createProject } from '../support/browser/newProject';

/** A test cannot operate the system's picker, so an origin-private directory replaces it. */
async function openAppWithPicker(page: Page) {
  await page.addInitScript(() => {
    const showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('Music', {
        create: true,
      });
    Object.assign(window, { showDirectoryPicker });
  });
  await page.goto('/');
}

async function enableSync(page: Page) {
  await page.getByRole('switch', { name: /^Sync across/ }).click();
  await expect(page.getByText(/^Synced at/)).toBeVisible();
}

/** Erases the app's databases and settings, and keeps the origin-private directory. */
async function reinstallApp(page: Page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb,local_storage',
  });
  await page.goto('/');
}

test.skip(
  ({ isMobile }) => !isMobile,
  'These journeys do not depend on the layout.',
);

test('a project and a theme reach a new install through the sync directory', async ({
  page,
}) => {
  const theme = page.getByRole('radio', { name: 'EP-40 theme' });
  await openAppWithPicker(page);
  await createProject(page, 'Night bus');
  await expect(
    page.getByRole('tab', { name: 'Scenes', selected: true }),
  ).toBeVisible();
  await pressButton(page, 'Settings');
  await expect(page.getByText(/projects [1-9]\d* kB/)).toBeVisible();
  await theme.click();
  await enableSync(page);

  await reinstallApp(page);
  await pressButton(page, 'Settings');
  await expect(theme).not.toBeChecked();
  await enableSync(page);
  await expect(theme).toBeChecked();
  await expectNoAxeViolations(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Scenes');
  await page
    .getByRole('button', { name: /^Choose project/ })
    .first()
    .click();
  await expect(page.getByRole('dialog').getByText('Night bus')).toBeVisible();
});

test('a refused directory pauses sync until Resume', async ({ page }) => {
  await openAppWithPicker(page);
  await pressButton(page, 'Settings');
  await enableSync(page);
  await page.evaluate(() => {
    const { prototype } = FileSystemDirectoryHandle;
    const { getDirectoryHandle } = prototype;
    Object.assign(prototype, {
      getDirectoryHandle: () =>
        Promise.reject(new DOMException('', 'NotAllowedError')),
      async requestPermission() {
        prototype.getDirectoryHandle = getDirectoryHandle;
        return 'granted';
      },
    });
  });
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(page.getByText('Sync paused')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Settings, sync paused');
  await pressButton(page, 'Resume');
  await expect(page.getByText(/^Synced at/)).toBeVisible();
});

test('default pad settings persist across a reload', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Default pad settings/);
  await page.getByRole('radio', { name: 'Legato' }).click();
  await pressButton(page, 'Done');

  await page.goto('/');
  await pressButton(page, 'Settings');
  await expect(
    page.getByRole('button', { name: /^Default pad settings.*Legato/ }),
  ).toBeVisible();
});
