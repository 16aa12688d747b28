import type { Page } from '@playwright/test';
import { createContents } from '../support/audio/previewProject';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  pressButton,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import {
  expectEditCount,
  openScene,
  pressStep,
} from '../support/browser/sceneEditor';

const UNSAVED_HINT = 'Not saved. Keep Padloft open';
const ERROR_TITLE = 'This screen could not be shown';

/** Makes every IndexedDB write fail. Returns a function that reverts this. */
async function simulateFullDisk(page: Page) {
  const originalPut = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
    return put;
  });
  return () =>
    originalPut.evaluate(put => {
      IDBObjectStore.prototype.put = put;
    });
}

function isUnloadPrevented(page: Page) {
  return page.evaluate(() => {
    const event = new Event('beforeunload', { cancelable: true });
    window.dispatchEvent(event);
    return event.defaultPrevented;
  });
}

test.describe('with an edit staged on a full disk', () => {
  test.use({ skipsBackupOffer: false });
  let freeDisk: () => Promise<void>;

  test.beforeEach(async ({ page, bridge }) => {
    bridge.plugSampler({ contents: createContents() });
    await openAppAndConnect(page);
    await openScene(page, 1);
    await bridge.waitUntilIdle();
    freeDisk = await simulateFullDisk(page);
    await pressStep(page, 2);
    await expectEditCount(page, 1);
  });

  test('the edit is marked as not saved until space is freed', async ({
    page,
  }) => {
    await expect(page.getByText(UNSAVED_HINT).last()).toBeVisible();
    await freeDisk();
    await expect(page.getByText(UNSAVED_HINT)).toHaveCount(0);
  });

  test('closing the window needs confirmation until space is freed', async ({
    page,
  }) => {
    await expect.poll(() => isUnloadPrevented(page)).toBe(true);
    await freeDisk();
    await expect.poll(() => isUnloadPrevented(page)).toBe(false);
  });

  test('only a dialog reports the failure of the first backup', async ({
    page,
  }) => {
    await pressButton(page, 'Commit');
    await pressButton(page, 'Back up first');

    await expect(
      page.getByRole('dialog', { name: 'The backup did not finish' }),
    ).toContainText('phone or computer');
    // Does not retry, because a toast would time out by itself.
    expect(await page.getByText(/phone or computer/).count()).toBe(1);
  });
});

test('a screen that failed to download opens on Try again', async ({
  page,
  consoleErrors,
}) => {
  await page.route(/SettingsScreen.*\.js$/, route => route.abort());
  await page.goto('/');
  await pressButton(page, 'Settings');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(ERROR_TITLE);
  await expectNoAxeViolations(page);
  // The failed download and React's report of it are expected.
  consoleErrors.length = 0;

  await page.unrouteAll();
  await pressButton(page, 'Try again');

  await expect(
    page.getByRole('heading', { name: 'Settings', level: 1 }),
  ).toBeVisible();
});

test('the startup failure screen has no accessibility violation', async ({
  page,
}) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('', 'UnknownError');
    };
  });
  await page.goto('/');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Padloft could not open',
  );
  await expectNoAxeViolations(page);
});

test('the screen of a second window has no accessibility violation', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Device');
  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByRole('heading', { level: 1 })).toHaveText(
    'Padloft is open in another window',
  );
  await expectNoAxeViolations(secondPage);
});
