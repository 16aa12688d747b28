import JSZip from 'jszip';
import { createUnitOptions } from '../support/bounce/beat';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  pressButton,
} from '../support/browser/actions';
import {
  downloadFile,
  openBounceScreen,
  runBounce,
} from '../support/browser/bounce';
import { expect, test } from '../support/browser/fixtures';

test.skip(({ isMobile }) => isMobile, 'The flows are the same at every size.');

test.describe('with a unit', () => {
  test.beforeEach(async ({ page, bridge }) => {
    bridge.plugSampler(createUnitOptions());
    await openAppAndConnect(page);
  });

  test('the form and the result have no accessibility violation', async ({
    page,
  }) => {
    await openBounceScreen(page);
    await expectNoAxeViolations(page);
    await runBounce(page);
    await expectNoAxeViolations(page);
  });

  test('Share all downloads one ZIP, without the silent files if asked', async ({
    page,
  }) => {
    await openBounceScreen(page);
    await runBounce(page);
    await pressButton(page, 'Share all');
    await page
      .getByRole('switch', { name: 'Leave out 45 silent files' })
      .click();
    const { bytes } = await downloadFile(page, /^Share as WAV/);

    const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
    expect(Object.keys(zip.files)).toEqual([
      'A7 kick 120bpm.wav',
      'A8 snare 120bpm.wav',
      'B7 bass 120bpm.wav',
    ]);
  });

  test('a bounce is renamed, plays after a reload, and is deleted', async ({
    page,
    bridge,
  }) => {
    await openBounceScreen(page);
    await page.getByRole('radio', { name: /^Stereo/ }).click();
    await runBounce(page);
    await pressButton(page, 'More for this bounce');
    await page.getByRole('menuitem', { name: 'Rename' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Night bus');
    await pressButton(page, 'Save');
    await expect(
      page.getByRole('heading', { name: /Night bus/ }),
    ).toBeVisible();

    await bridge.waitUntilIdle();
    await page.reload();
    await openBounceScreen(page);
    await pressButton(page, /^Night bus/);
    await Promise.all([
      page.getByRole('button', { name: 'Stop Mix' }).waitFor(),
      pressButton(page, 'Play Mix'),
    ]);

    await pressButton(page, 'More for this bounce');
    await page.getByRole('menuitem', { name: 'Delete' }).click();
    await pressButton(page, 'Delete');
    await expect(page.getByText('No bounces yet')).toBeVisible();
  });
});
