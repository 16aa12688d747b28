import { demoContents } from '../../../dev/demo/demoContents';
import { getSamplerState } from '../../support/backups/samplerState';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  pressButton,
} from '../../support/browser/actions';
import { importFiles } from '../../support/browser/backupActions';
import { expect, test } from '../../support/browser/fixtures';

const RESTORED_MEMBER = '2/patterns/a02';

test('Acceptance check 8: restoring one pattern of an extracted project changes only that pattern', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({ contents: demoContents('ep133') });
  const pak = sampler.toBackup();
  const backedUp = getSamplerState(sampler);
  sampler.switchProject(2);
  sampler.record('A', 1, [{ pad: 3, tick: 7 }]);
  sampler.record('A', 2, [{ pad: 3, tick: 7 }]);
  sampler.saveNow();
  const before = getSamplerState(sampler);
  expect(before.members[RESTORED_MEMBER]).not.toBe(
    backedUp.members[RESTORED_MEMBER],
  );

  await openAppAndConnect(page);
  await importFiles(page, { 'Gig.pak': pak });
  await expect(page.getByText('Imported “Gig”')).toBeVisible();
  await pressButton(page, /^Gig,/);
  await pressButton(page, /^Project 2,/);
  await pressButton(page, 'Extract project');
  await expect(page.getByText('From “Project 2 from Gig”')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Pattern A02/ }).click();
  await pressButton(page, 'Restore 1 pattern');
  await expect(
    page.getByText('Pattern A02 of project 2 is replaced.'),
  ).toBeVisible();
  await expectNoAxeViolations(page);
  expect(sampler.counters.writePages).toBe(0);
  await pressButton(page, 'Restore');
  await expect(page.getByText('Restored pattern A02.')).toBeVisible();

  expect(getSamplerState(sampler)).toEqual({
    sounds: before.sounds,
    members: {
      ...before.members,
      [RESTORED_MEMBER]: backedUp.members[RESTORED_MEMBER],
    },
  });
  expect(sampler.openProject).toBe(2);
});
