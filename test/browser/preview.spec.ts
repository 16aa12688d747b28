import type { FakeSampler } from '../../dev/sampler/FakeSampler';
import { createContents } from '../support/audio/previewProject';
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
import { expect, test } from '../support/browser/fixtures';

let sampler: FakeSampler;

test.beforeEach(async ({ page, bridge, isMobile }) => {
  test.skip(!isMobile, 'Playback does not depend on the layout.');
  sampler = bridge.plugSampler({ contents: createContents() });
  await installAudioProbe(page);
  await openAppAndConnect(page);
  await openTab(page, 'Scenes');
  await pressButton(page, 'Preview');
});

test('Preview plays on the unit and from the app until the screen is left', async ({
  page,
}) => {
  await expect(page.getByText('A on the unit · B from the app')).toBeVisible();
  await expect.poll(() => sampler.notes.length).toBeGreaterThan(0);
  const audibleSeconds = await getAudibleSeconds(page);
  await expect
    .poll(() => getAudibleSeconds(page))
    .toBeGreaterThan(audibleSeconds);

  await openTab(page, 'Device');
  await openTab(page, 'Scenes');

  await expect(
    page.getByRole('button', { name: 'Preview', exact: true }),
  ).toBeVisible();
  await expect.poll(() => sampler.hangingNotes).toEqual([]);
  expect(sampler.counters.writePages).toBe(0);
});

test('the mixer solos a group', async ({ page }) => {
  await pressButton(page, 'Mixer');
  await pressButton(page, 'Solo B');

  await expect(
    page
      .getByRole('dialog')
      .getByText('Playing B from the app (pitched notes)'),
  ).toBeVisible();
  await expectNoAxeViolations(page);
});

test('fetched sounds play after a reload without the unit', async ({
  page,
  bridge,
}) => {
  await expect.poll(() => getAudibleSeconds(page)).toBeGreaterThan(0.2);
  bridge.cable.unplug(sampler);
  await page.reload();
  await openTab(page, 'Scenes');
  await pressButton(page, 'Preview');

  await expect(page.getByText(/the unit is not connected/)).toBeVisible();
  await expect.poll(() => getAudibleSeconds(page)).toBeGreaterThan(0);
});
