import { demoContents } from '../../dev/demo/demoContents';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  pressButton,
  waitUntilConnected,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';

test('a project card opens Scenes, and the connection pill leads back', async ({
  page,
  bridge,
}) => {
  bridge.plugSampler({ contents: demoContents('ep133') });
  await openAppAndConnect(page);
  await expectNoAxeViolations(page);

  await pressButton(page, /^Project 2, .* BPM/);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/Scenes/);

  await pressButton(page, 'Show device');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Device');
});

test('a read cut by the cable requests a restart', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(!isMobile, 'The flow is the same at every size.');
  const sampler = bridge.plugSampler({ contents: demoContents('ep133') });
  sampler.faults.cutAtMessage(60);
  await page.goto('/');
  await pressButton(page, 'Connect');
  await expect.poll(() => bridge.cable.isPlugged(sampler)).toBe(false);

  bridge.cable.plug(sampler);
  await expect(page.getByText('Switch the EP-133 off and on')).toBeVisible();
  await bridge.waitUntilIdle();
  sampler.restart();
  await bridge.waitUntilIdle();
  await pressButton(page, 'Restarted');
  await waitUntilConnected(page);
});

test('the backup sheet loads its deferred project picker', async ({
  page,
  bridge,
}) => {
  bridge.plugSampler({ contents: demoContents('ep133') });
  await openAppAndConnect(page);

  await pressButton(page, /^Back up everything/);
  await page.getByRole('radio', { name: 'One project' }).click();
  await pressButton(page, /^Choose project/);
  await page.getByRole('menuitem', { name: /^Project 2/ }).click();

  await expect(
    page.getByRole('button', { name: 'Back up Project 2' }),
  ).toBeVisible();
});
