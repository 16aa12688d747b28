import type { Locator, Page } from '@playwright/test';
import type { FakeSampler } from '../../dev/sampler/FakeSampler';
import { createContents } from '../support/audio/previewProject';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  openTab,
  pressButton,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getPad } from '../support/browser/pads';
import { getStep, openScene, pressStep } from '../support/browser/sceneEditor';

/** Longer than any test, so that a job which waits for the unit stays running. */
const STALL_SECONDS = 600;

/** Each function opens its screen and returns a control at the bottom of it. */
const SCREENS = [
  {
    name: 'Pads',
    tabName: 'Device',
    async openScreen(page: Page) {
      await pressButton(page, /^Pads/);
      return getPad(page, 'A0');
    },
  },
  {
    name: 'the scene editor',
    tabName: 'Scenes',
    async openScreen(page: Page) {
      await openScene(page, 1);
      return getStep(page, 16);
    },
  },
  {
    name: 'Play',
    tabName: 'Play',
    async openScreen(page: Page) {
      await openTab(page, 'Play');
      return page.getByRole('button', { name: 'Key C4' });
    },
  },
  {
    name: 'a kit',
    tabName: 'Backups',
    async openScreen(page: Page) {
      await openTab(page, 'Backups');
      await pressButton(page, 'New kit');
      await pressButton(page, 'Save');
      return getPad(page, 'A0');
    },
  },
] as const;

let sampler: FakeSampler;

test.beforeEach(async ({ page, bridge }) => {
  sampler = bridge.plugSampler({ contents: createContents() });
  await openAppAndConnect(page);
  await bridge.waitUntilIdle();
});

/** Waits until `control` is stable and not covered. */
async function getSettledBox(control: Locator) {
  await control.click({ trial: true });
  return control.boundingBox();
}

/** Starts a backup that never ends from another tab, then returns to `tabName`. */
async function startStalledBackup(
  page: Page,
  tabName: (typeof SCREENS)[number]['tabName'],
) {
  const isBackupsTab = tabName === 'Backups';
  await openTab(page, isBackupsTab ? 'Device' : 'Backups');
  await pressButton(page, /^Back up/);
  sampler.faults.stillWorking(STALL_SECONDS);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: /^Back up/ }).click();
  await openTab(page, tabName);
  await page.getByRole('progressbar', { name: /^Backing up/ }).waitFor();
}

for (const { name, tabName, openScreen } of SCREENS) {
  test(`a running job moves no control of ${name}`, async ({ page }) => {
    const control = await openScreen(page);
    const expectedBox = await getSettledBox(control);

    await startStalledBackup(page, tabName);

    expect(await getSettledBox(control)).toEqual(expectedBox);
  });
}

test('a running commit moves no control of the scene editor', async ({
  page,
}) => {
  await openScene(page, 1);
  await pressStep(page, 2);
  const expectedBox = await getSettledBox(getStep(page, 16));

  sampler.faults.stillWorking(STALL_SECONDS);
  await pressButton(page, 'Commit');
  await page.getByRole('progressbar', { name: /^Committing/ }).waitFor();

  expect(await getSettledBox(getStep(page, 16))).toEqual(expectedBox);
});

test('a job in the header can be cancelled', async ({ page, isMobile }) => {
  await startStalledBackup(page, 'Play');

  if (isMobile) {
    await pressButton(page, 'Show progress');
  }
  await pressButton(page, 'Cancel');

  await expect(page.getByText('Stopping at a safe point')).toBeVisible();
});

test('a job in the header has no accessibility violation', async ({ page }) => {
  await startStalledBackup(page, 'Play');
  await expectNoAxeViolations(page);
});
