import type { Page } from '@playwright/test';
import type { UnitContents } from '../../../dev/sampler/contents';
import type { FakeSampler } from '../../../dev/sampler/FakeSampler';
import { listChangedMembers } from '../projects/listChangedMembers';
import {
  openAppAndConnect,
  openTab,
  pressButton,
  waitUntilConnected,
} from './actions';
import { expect, test } from './fixtures';
import {
  commitEdits,
  dragSteps,
  expectEditCount,
  openScene,
} from './sceneEditor';

/** A move of one note of pad A. in pattern A01 of project 1. Steps are one-based. */
interface NoteMove {
  loadContents: () => UnitContents;
  tempo: number;
  fromStep: number;
  toStep: number;
  /** The steps from the pad's previous note to the moved one, and from that to the next. */
  expectedGaps: [number, number];
}

const PAD = 10;
const PAD_MIDI_NOTE = 36;
const TICKS_PER_STEP = 24;

/** Each pair of consecutive gaps, in steps, between the notes that the sampler received for the pad. */
function getReceivedGapPairs(sampler: FakeSampler, tempo: number) {
  const stepMs = 15_000 / tempo;
  const times = sampler.notes
    .filter(
      ({ note, channel, velocity }) =>
        note === PAD_MIDI_NOTE && channel === 1 && velocity > 0,
    )
    .map(({ at }) => at);
  const gaps = times
    .slice(1)
    .map((time, index) => Math.round((time - times[index]) / stepMs));
  return gaps.slice(1).map((gap, index) => [gaps[index], gap]);
}

export function defineStagingChecks({
  loadContents,
  tempo,
  fromStep,
  toStep,
  expectedGaps,
}: NoteMove) {
  async function stageMove(page: Page) {
    await openAppAndConnect(page);
    await openScene(page, 1);
    await pressButton(page, /^Pad A\.,/);
    await pressButton(page, 'Select tool');
    await dragSteps(page, fromStep, toStep);
    await expectEditCount(page, 1);
  }

  function expectMovedNote(sampler: FakeSampler) {
    const steps = sampler
      .storedNotes(1, 'A', 1)
      .filter(({ pad }) => pad === PAD)
      .map(({ tick }) => tick / TICKS_PER_STEP + 1);
    expect(steps).toContain(toStep);
    expect(steps).not.toContain(fromStep);
  }

  test('Acceptance check 1: Preview plays a moved note, and the unit is unchanged until Commit', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents: loadContents() });
    const originalMembers = sampler.projectFiles(1);
    await stageMove(page);

    await pressButton(page, 'Preview');
    await expect
      .poll(() => getReceivedGapPairs(sampler, tempo), { timeout: 60_000 })
      .toContainEqual(expectedGaps);
    expect(
      listChangedMembers(originalMembers, sampler.projectFiles(1)),
    ).toEqual([]);

    await commitEdits(page);
    expect(
      listChangedMembers(originalMembers, sampler.projectFiles(1)),
    ).toEqual(['patterns/a01']);
    expectMovedNote(sampler);
  });

  test('Acceptance check 2: Commit without the cable keeps the edits as "not written"', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents: loadContents() });
    const notice = page.getByRole('alert').filter({ hasText: 'not written' });
    await stageMove(page);
    await bridge.waitUntilIdle();
    bridge.cable.unplug(sampler);
    await expect(page.getByRole('status', { name: 'No device' })).toBeVisible();

    await pressButton(page, 'Commit');
    await expect(notice).toBeVisible();
    await expectEditCount(page, 1);

    await page.reload();
    await openTab(page, 'Scenes');
    await expect(notice).toBeVisible();
    await expectEditCount(page, 1);

    bridge.cable.plug(sampler);
    await waitUntilConnected(page);
    await commitEdits(page, 'Retry');
    expectMovedNote(sampler);
  });
}
