import { demoContents } from '../../dev/demo/demoContents';
import { buildPak } from '../support/backups/files';
import { BASS, BEAT, KICK, SNARE } from '../support/backups/music';
import { getSamplerState } from '../support/backups/samplerState';
import { noiseSound } from '../support/backups/sounds';
import {
  openAppAndConnect,
  openTab,
  pressButton,
} from '../support/browser/actions';
import { importFiles } from '../support/browser/backupActions';
import { expect, test } from '../support/browser/fixtures';
import { archiveOf } from '../support/projects/builders';

const UNIT = {
  projects: { 1: demoContents('ep133').projects[1] },
  sounds: { 200: noiseSound(21) },
};
/** The three sounds take six pages, so this page belongs to the project. */
const CUT_PAGE = 12;
const PAK = buildPak(
  { 1: archiveOf(BEAT) },
  { 1: KICK, 100: SNARE, 400: BASS },
);

async function openRestorePlan(page) {
  await openAppAndConnect(page);
  await importFiles(page, { 'Gig.pak': PAK });
  await expect(page.getByText('Imported “Gig”')).toBeVisible();
  await pressButton(page, /^Gig,/);
  await pressButton(page, 'Restore everything');
  await expect(
    page.getByText('Project 1 goes onto the sampler.'),
  ).toBeVisible();
}

test.describe('on a phone', () => {
  test.skip(({ isMobile }) => !isMobile);

  test('a restore cut during a project write resumes after a reload, and can be undone', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents: UNIT });
    const before = getSamplerState(sampler);
    await openRestorePlan(page);
    sampler.faults.countMessage = () =>
      sampler.counters.writePages === CUT_PAGE;
    await pressButton(page, 'Restore');
    await expect(
      page.getByRole('dialog').getByText(/Do not open Project 1/),
    ).toBeVisible();

    await page.reload();
    sampler.faults.countMessage = () => false;
    sampler.restart();
    bridge.cable.plug(sampler);
    await pressButton(page, 'Restarted');
    await pressButton(page, 'Resume');
    await expect(page.getByText('Restored everything.')).toBeVisible();
    expect(sampler.storedNotes(1, 'A', 2)).toHaveLength(2);

    await pressButton(page, /^Recent restores/);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Undo' })
      .click();
    await expect(page.getByText('Restore undone.')).toBeVisible();
    expect(getSamplerState(sampler)).toEqual(before);
  });

  test('a failed Resume is reported only by the notice', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents: UNIT });
    await openRestorePlan(page);
    sampler.faults.cutAtRequest('writePage', 1);
    await pressButton(page, 'Restore');
    await page.getByRole('dialog').getByText('Restore not finished').waitFor();
    await pressButton(page, 'Close');
    await openTab(page, 'Device');
    sampler.restart();
    bridge.cable.plug(sampler);
    await pressButton(page, 'Restarted');
    sampler.faults.cutAtRequest('writePage', 1);

    await pressButton(page, 'Resume');

    const screen = page.getByRole('main');
    await expect(screen).toContainText('Connect the sampler to go on.');
    // The timeout is shorter than the toast's own.
    await expect(
      screen.getByRole('status').filter({ hasText: 'was disconnected' }),
    ).toHaveCount(0, { timeout: 3000 });
  });
});

test.describe('on a desktop', () => {
  test.skip(({ isMobile }) => isMobile);
  test.use({ skipsBackupOffer: false });

  test('the first write offers a backup, which is also saved in the chosen folder', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents: UNIT });
    await page.addInitScript(() => {
      window.showDirectoryPicker = async () =>
        (await navigator.storage.getDirectory()).getDirectoryHandle('Music', {
          create: true,
        });
    });
    await openRestorePlan(page);
    await pressButton(page, 'Restore');
    const offer = page.getByRole('dialog', { name: /^Back up everything/ });
    await offer.getByRole('button', { name: /^Choose a folder/ }).click();
    await expect(offer.getByText('Copies go in “Music”')).toBeVisible();
    await pressButton(page, 'Back up first');
    await expect(page.getByText('Restored everything.')).toBeVisible();

    expect(sampler.soundSlots()).toEqual([1, 100, 200, 400]);
    const fileNames = await page.evaluate(async () =>
      Array.fromAsync((await window.showDirectoryPicker()).keys()),
    );
    expect(fileNames.sort()).toEqual(['EP-133 backup.pak', 'Gig.pak']);
  });
});
