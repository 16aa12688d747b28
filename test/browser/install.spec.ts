import type { Page } from '@playwright/test';
import { demoContents } from '../../dev/demo/demoContents';
import { buildPak } from '../support/backups/files';
import {
  openAppAndConnect,
  openTab,
  pressButton,
} from '../support/browser/actions';
import { importFiles } from '../support/browser/backupActions';
import { Deployment } from '../support/browser/Deployment';
import { test as base, expect } from '../support/browser/fixtures';
import { openFirstSound } from '../support/browser/sampleEditor';

const TAB_NAMES = ['Scenes', 'Play', 'Samples', 'Backups', 'Device'] as const;
const CONTENTS = demoContents('ep133');
const BACKUP_BYTES = buildPak({ 1: CONTENTS.projects[1] }, {});

const test = base.extend<{ deployment: Deployment }>({
  deployment: async ({}, runTest, testInfo) => {
    const deployment = await Deployment.startServer(
      testInfo.outputPath('site'),
    );
    await runTest(deployment);
    await deployment.stopServer();
  },
  baseURL: ({ deployment }, runTest) => runTest(deployment.url),
});

test.use({ serviceWorkers: 'allow' });

function waitForServiceWorker(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function receiveUpdate(page: Page, deployment: Deployment) {
  await waitForServiceWorker(page);
  deployment.publishUpdate();
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });
  await expect(page.getByText('An update is ready')).toBeVisible();
}

function isUnloadPrevented(page: Page) {
  return page.evaluate(
    () => !dispatchEvent(new Event('beforeunload', { cancelable: true })),
  );
}

test('no request leaves the origin of the app', async ({
  bridge,
  context,
  deployment,
  page,
}) => {
  const origins = new Set<string>();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  bridge.plugSampler({ model: 'ep133', contents: CONTENTS });

  await openAppAndConnect(page);
  await importFiles(page, { 'Tour.pak': BACKUP_BYTES });
  await expect(page.getByText(/^Imported “Tour”/)).toBeVisible();
  for (const name of TAB_NAMES) {
    await openTab(page, name);
  }
  await pressButton(page, 'Settings');
  await expect(
    page.getByRole('heading', { name: 'Settings', exact: true }),
  ).toBeVisible();
  await waitForServiceWorker(page);

  expect([...origins]).toEqual([new URL(deployment.url).origin]);
});

test('starts and imports with the network off', async ({
  context,
  deployment,
  page,
}) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await page.close();
  await deployment.stopServer();
  await context.setOffline(true);

  const offlinePage = await context.newPage();
  await offlinePage.goto('/');
  await importFiles(offlinePage, { 'Tour.pak': BACKUP_BYTES });

  await expect(offlinePage.getByText(/^Imported “Tour”/)).toBeVisible();
});

test('Chromium reads the manifest, with its name and file types', async ({
  context,
  page,
}) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { name, display, file_handlers: handlers } = JSON.parse(data!);

  expect(errors).toEqual([]);
  expect({ name, display }).toEqual({ name: 'Padloft', display: 'standalone' });
  expect(Object.values(handlers[0].accept)).toContainEqual(['.pak', '.ppak']);
});

test('imports the file that the app was launched with', async ({ page }) => {
  // Only an installed app is launched with files, so the queue is a stand-in.
  await page.addInitScript(bytes => {
    const file = new File([Uint8Array.from(bytes)], 'Tour.pak');
    const files = [{ name: file.name, getFile: async () => file }];
    Object.defineProperty(window, 'launchQueue', {
      value: { setConsumer: consumer => consumer({ files }) },
    });
  }, Array.from(BACKUP_BYTES));

  await page.goto('/');

  await expect(page.getByText(/^Imported “Tour”/)).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Backups', selected: true }).first(),
  ).toBeVisible();
});

test('an update is activated when the user restarts', async ({
  deployment,
  page,
}) => {
  await page.goto('/');
  await receiveUpdate(page, deployment);

  const reload = page.waitForEvent('load');
  await pressButton(page, 'Restart Padloft');
  await reload;

  const hasWaitingWorker = await page.evaluate(
    async () => (await navigator.serviceWorker.ready).waiting !== null,
  );
  expect(hasWaitingWorker).toBe(false);
});

test('an update waits for unsaved work in the Sample Editor', async ({
  bridge,
  deployment,
  page,
}) => {
  bridge.plugSampler({ model: 'ep133', contents: CONTENTS });
  await openFirstSound(page);
  await receiveUpdate(page, deployment);
  const restartButton = page.getByRole('button', { name: 'Restart Padloft' });
  await expect(restartButton).toBeEnabled();

  await page.getByRole('slider', { name: 'Crop end' }).press('ArrowLeft');

  await expect(restartButton).toBeDisabled();
});

test.describe('during a transfer', () => {
  const STALL_SECONDS = 60;

  test.beforeEach(async ({ bridge, page }) => {
    const sampler = bridge.plugSampler({ model: 'ep133', contents: CONTENTS });
    sampler.faults.stillWorking(STALL_SECONDS, 'readPage');
    await openAppAndConnect(page);
    await openTab(page, 'Scenes');
  });

  test('closing the window asks for confirmation', async ({ page }) => {
    await expect.poll(() => isUnloadPrevented(page)).toBe(true);
  });

  test('an update waits', async ({ deployment, page }) => {
    await receiveUpdate(page, deployment);
    await expect(
      page.getByRole('button', { name: 'Restart Padloft' }),
    ).toBeDisabled();
  });
});
