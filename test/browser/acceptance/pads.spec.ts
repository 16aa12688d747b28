import { demoContents } from '../../../dev/demo/demoContents';
import { padMember } from '../../../src/formats/project/members/names';
import { ALL_PADS, padName } from '../../../src/music/pads';
import { openTab, pressButton } from '../../support/browser/actions';
import { expect, test } from '../../support/browser/fixtures';
import {
  connectAndOpenPads,
  getPad,
  openPadForm,
} from '../../support/browser/pads';

const PAN_OFFSET = 18;

test('Acceptance check 7: a kit created in Backups without a device is saved and listed', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Backups');
  await pressButton(page, 'New kit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Dusty drums');
  await pressButton(page, 'Save');
  await expect(getPad(page, 'A7')).toBeVisible();

  await page.reload();
  await openTab(page, 'Backups');
  await expect(
    page.getByRole('button', { name: /^Dusty drums, Kit/ }),
  ).toBeVisible();
});

test('Acceptance check 9: Bulk Settings changes only the pan byte of six selected pads', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({ contents: demoContents('ep133') });
  const expectedFiles = sampler.projectFiles(1);
  await connectAndOpenPads(page);

  await page.getByRole('switch', { name: 'Select several' }).click();
  for (const id of ALL_PADS.slice(0, 6)) {
    await getPad(page, padName(id)).click();
    expectedFiles[padMember(id)][PAN_OFFSET] = 16;
  }
  await expect(page.getByText('6 selected')).toBeVisible();
  await openPadForm(page, 'Bulk Settings');
  await page.getByRole('slider', { name: 'Pan' }).press('End');
  await pressButton(page, 'Apply');

  await expect(
    page.getByText('Saved pads A7, A8, A9, A4, A5 and A6'),
  ).toBeVisible();
  expect(sampler.projectFiles(1)).toEqual(expectedFiles);
});
