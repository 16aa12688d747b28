import { expect, type Page } from '@playwright/test';
import { createPlayContents } from '../play/playProject';
import { openAppAndConnect, openTab } from './actions';
import type { MidiBridge } from './MidiBridge';
import { getPoint, pressPointer } from './pointer';

export function expectPadStatus(page: Page, status: string) {
  return expect(
    page.getByRole('button', { name: /^Pad to play/ }),
  ).toContainText(status, { timeout: 60_000 });
}

/** Opens Play on a sampler whose pad C7 is ready, and waits until it accepts notes. */
export async function openPlayTab(page: Page, bridge: MidiBridge) {
  const sampler = bridge.plugSampler({ contents: createPlayContents() });
  await openAppAndConnect(page);
  await openTab(page, 'Play');
  await bridge.waitUntilIdle();
  await expectPadStatus(page, 'Ready');
  return sampler;
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function getKeyPoint(page: Page, pitchName: string, yFraction = 0.8) {
  return getPoint(
    page.getByRole('button', { name: `Key ${pitchName}` }),
    0.5,
    yFraction,
  );
}

export async function holdKey(page: Page, pitchName: string) {
  return pressPointer(page, await getKeyPoint(page, pitchName));
}

export async function tapKey(page: Page, pitchName: string) {
  const pointer = await holdKey(page, pitchName);
  await pointer.release();
}
