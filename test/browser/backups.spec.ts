import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { BEAT_PAK } from '../support/backups/beatPak';
import { buildPak } from '../support/backups/files';
import { BEAT, KICK } from '../support/backups/music';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  openTab,
  pressButton,
} from '../support/browser/actions';
import {
  getAudibleSeconds,
  installAudioProbe,
} from '../support/browser/audioProbe';
import { importFiles } from '../support/browser/backupActions';
import { expect, test } from '../support/browser/fixtures';
import { archiveOf } from '../support/projects/builders';

async function importBeat(page) {
  await importFiles(page, { 'Gig.pak': BEAT_PAK });
  await expect(page.getByText('Imported “Gig”')).toBeVisible();
}

async function chooseAction(page, name: RegExp) {
  await pressButton(page, 'Backup actions');
  await page.getByRole('menuitem', { name }).click();
}

test.describe('on a phone', () => {
  test.skip(({ isMobile }) => !isMobile);

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await importBeat(page);
    await pressButton(page, /^Gig,/);
  });

  test('a project is extracted, and Restore asks for a device', async ({
    page,
  }) => {
    await pressButton(page, /^Project 2,/);
    await pressButton(page, 'Extract project');
    await expect(page.getByText('From “Project 2 from Gig”')).toBeVisible();
    await page.getByRole('checkbox', { name: /^Pattern A02/ }).click();
    await expectNoAxeViolations(page);
    await pressButton(page, 'Restore 1 pattern');
    await expect(
      page.getByRole('dialog').getByText('Connect a device'),
    ).toBeVisible();
  });

  test('a deleted backup comes back with Undo, and survives a reload', async ({
    page,
  }) => {
    await chooseAction(page, /^Delete/);
    await expect(page.getByText('No backups yet')).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(page.getByRole('button', { name: /^Gig,/ })).toBeVisible();
    await page.reload();
    await openTab(page, 'Backups');
    await pressButton(page, /^Gig,/);

    const download = page.waitForEvent('download');
    await chooseAction(page, /^Export/);
    const bytes = new Uint8Array(readFileSync(await (await download).path()));
    expect(unzipSync(bytes)).toEqual(unzipSync(BEAT_PAK));
  });

  test('a copy opens in the scene editor, and is exported from Scenes', async ({
    page,
  }) => {
    await pressButton(page, /^Project 2,/);
    await pressButton(page, 'Open a copy');
    await expect(page.getByRole('tab', { name: 'Steps' })).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'More for this project');
    const download = page.waitForEvent('download');
    await page.getByRole('menuitem', { name: /^Export project/ }).click();
    expect((await download).suggestedFilename()).toBe(
      'Project 2 from Gig (copy).ppak',
    );
  });
});

test.describe('on a desktop', () => {
  test.skip(({ isMobile }) => isMobile);

  test('a file dropped on another tab is imported and shown', async ({
    page,
  }) => {
    await page.goto('/');
    await openTab(page, 'Scenes');
    const dataTransfer = await page.evaluateHandle(
      bytes => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([Uint8Array.from(bytes)], 'Gig.pak'));
        return transfer;
      },
      [...BEAT_PAK],
    );
    await page.dispatchEvent('body', 'dragenter', { dataTransfer });
    await expect(page.getByText('Drop to import')).toBeVisible();
    await page.dispatchEvent('body', 'drop', { dataTransfer });
    await expect(
      page.getByRole('checkbox', { name: /^Sound 100 snare/ }),
    ).toBeVisible();
    await expectNoAxeViolations(page);
  });

  test('an import takes the selection, and a press takes it back', async ({
    page,
  }) => {
    await page.goto('/');
    await importBeat(page);
    await pressButton(page, /^Gig,/);
    await importFiles(page, { 'Drums.pak': buildPak({}, { 1: KICK }) });
    await expect(page.getByRole('heading', { name: 'Drums' })).toBeVisible();
    await pressButton(page, /^Gig,/);
    await expect(page.getByRole('heading', { name: 'Gig' })).toBeVisible();
  });

  test('search finds a sound inside a backup', async ({ page }) => {
    await page.goto('/');
    await importFiles(page, {
      'Gig.pak': BEAT_PAK,
      'Drums.pak': buildPak({}, { 1: KICK }),
    });
    await expect(page.getByText('Imported 2 items')).toBeVisible();
    await page.getByRole('searchbox', { name: /^Search backups/ }).fill('VOI');
    await expect(page.getByRole('button', { name: /^Drums,/ })).toBeHidden();
    await pressButton(page, /Has 500 “voice”/);
    await expect(page.getByRole('checkbox')).toHaveAccessibleName(
      /^Sound 500 voice/,
    );
  });

  test('each part of a project is audible without a unit', async ({ page }) => {
    await installAudioProbe(page);
    await page.goto('/');
    await importBeat(page);
    await pressButton(page, /^Project 2,/);
    const controls = [
      ['Patterns', /^Pad A7/],
      ['Sounds', 'Play sound 100 snare'],
      ['Patterns', 'Play pattern A02'],
      ['Scenes', 'Play scene 3'],
      ['Scenes', 'Play stereo mix'],
    ] as const;
    for (const [tab, button] of controls) {
      await page
        .getByRole('tablist', { name: 'Parts of the project' })
        .getByRole('tab', { name: tab })
        .click();
      await expect(page.getByRole('button', { name: /^Stop/ })).toBeHidden();
      const secondsBefore = await getAudibleSeconds(page);
      await pressButton(page, button);
      await expect
        .poll(() => getAudibleSeconds(page), String(button))
        .toBeGreaterThan(secondsBefore);
    }
  });

  test('a press on the mix plays from that position', async ({ page }) => {
    const threeMinuteSong = { ...BEAT, song: Array(90).fill(1) };
    await page.goto('/');
    await importFiles(page, {
      'Gig.pak': buildPak({ 2: archiveOf(threeMinuteSong) }, { 1: KICK }),
    });
    await expect(page.getByText('Imported “Gig”')).toBeVisible();
    await pressButton(page, /^Project 2,/);
    const scrubber = page.getByRole('slider', { name: 'Position in the mix' });
    await scrubber.click();
    await expect(scrubber).toHaveAttribute('aria-valuetext', /^1:[34]/);
  });

  test('a backup is compared with the unit', async ({ page, bridge }) => {
    const projects = { 2: archiveOf({ ...BEAT, tempo: 90 }) };
    bridge.plugSampler({
      model: 'ep133',
      contents: { projects, sounds: { 1: KICK } },
    });
    await openAppAndConnect(page);
    await importBeat(page);
    await pressButton(page, /^Compare/);
    await pressButton(page, /^The unit/);
    await expect(
      page.getByText(
        'The tempo is 120 BPM in this backup and 90 BPM on the unit.',
      ),
    ).toBeVisible();
    await expect(
      page.getByText('Sound 100 “snare” is only in this backup.'),
    ).toBeVisible();
  });
});
