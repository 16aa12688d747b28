import type { Page } from '@playwright/test';
import { createContents } from '../support/audio/previewProject';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  openTab,
  pressButton,
} from '../support/browser/actions';
import {
  getAudibleOutputName,
  installAudioProbe,
} from '../support/browser/audioProbe';
import { expect, test } from '../support/browser/fixtures';
import { chromiumLaunch } from '../support/chromium';

const SPEAKER_NAME = 'Fake Audio Output 1';

test.use({
  launchOptions: chromiumLaunch('--use-fake-device-for-media-stream'),
  permissions: ['microphone'],
});

async function startPreview(page: Page) {
  await openTab(page, 'Scenes');
  await pressButton(page, 'Preview');
}

test.beforeEach(async ({ page, bridge }) => {
  bridge.plugSampler({ contents: createContents() });
  await installAudioProbe(page);
  await page.goto('/');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Audio output/);
  await page.getByRole('radio', { name: SPEAKER_NAME }).click();
});

test('Preview plays through the selected speaker after a reload', async ({
  page,
}) => {
  await expectNoAxeViolations(page);
  await openAppAndConnect(page);
  await startPreview(page);
  await expect.poll(() => getAudibleOutputName(page)).toBe(SPEAKER_NAME);
});

test('Preview uses the default output while the selected speaker is not listed', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await openAppAndConnect(page);
  await startPreview(page);
  await expect.poll(() => getAudibleOutputName(page)).toBe('default');
});
