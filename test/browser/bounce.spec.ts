import JSZip from 'jszip';
import { parseMidi } from 'midi-file';
import { buildPak } from '../support/backups/files';
import { BEAT, BEAT_SOUNDS, createUnitOptions } from '../support/bounce/beat';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  openTab,
  pressButton,
} from '../support/browser/actions';
import { importFiles } from '../support/browser/backupActions';
import {
  downloadFile,
  openBounceScreen,
  runBounce,
} from '../support/browser/bounce';
import { expect, test } from '../support/browser/fixtures';
import { archiveOf } from '../support/projects/builders';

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

  test('a scene exports MIDI from the Scenes tab', async ({ page }) => {
    await openTab(page, 'Scenes');
    await pressButton(page, 'More for scene 2');
    const { name, bytes } = await downloadFile(page, 'Export MIDI', 'menuitem');

    const events = parseMidi(bytes).tracks.flat();
    expect(name).toBe('Project 1 - Scene 2 120bpm.mid');
    expect(events.filter(event => event.type === 'noteOn')).toHaveLength(2);
  });

  test('the Song editor opens Bounce on the song', async ({ page }) => {
    await openTab(page, 'Scenes');
    await pressButton(page, 'Edit song');
    await pressButton(page, 'Bounce or export');
    await page.getByRole('menuitem', { name: 'Bounce' }).click();

    await expect(
      page.getByRole('button', { name: 'Scene or song, Song' }),
    ).toBeVisible();
  });
});

test('a backup’s project is bounced without a unit', async ({ page }) => {
  await page.goto('/');
  await importFiles(page, {
    'Gig.pak': buildPak({ 1: archiveOf(BEAT) }, BEAT_SOUNDS),
  });
  await pressButton(page, /^Project 1/);
  await pressButton(page, 'Bounce mix');
  await runBounce(page);

  await expect(
    page.getByRole('button', { name: 'Play Mix', exact: true }),
  ).toBeVisible();
});
