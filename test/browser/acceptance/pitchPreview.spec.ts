import { pressButton } from '../../support/browser/actions';
import { expect, test } from '../../support/browser/fixtures';
import {
  getRollPoint,
  getStoredNotes,
  KEYS_CHANNEL,
  openEditorTab,
} from '../../support/browser/pianoRoll';
import { dragPointer } from '../../support/browser/pointer';
import {
  commitEdits,
  expectEditCount,
} from '../../support/browser/sceneEditor';
import { note } from '../../support/projects/builders';
import { listChangedMembers } from '../../support/projects/listChangedMembers';

test('Acceptance check 1: Preview plays a changed pitch, and the unit is unchanged until Commit', async ({
  page,
  bridge,
}) => {
  const sampler = await openEditorTab(page, bridge, {
    tab: 'Pitch',
    events: [note({ tick: 96, length: 48 })],
  });
  const originalMembers = sampler.projectFiles(1);
  const listPlayedPitches = () =>
    sampler.notes
      .filter(
        ({ channel, velocity }) => channel === KEYS_CHANNEL && velocity > 0,
      )
      .map(received => received.note);

  await dragPointer(
    page,
    await getRollPoint(page, 120, 'C4'),
    await getRollPoint(page, 120, 'E4'),
  );
  await expectEditCount(page, 1);
  await pressButton(page, 'Preview');
  // The drag auditions the new pitch at most once, so two in a row come from Preview.
  await expect
    .poll(() => listPlayedPitches().slice(-2), { timeout: 60_000 })
    .toEqual([64, 64]);
  expect(listChangedMembers(originalMembers, sampler.projectFiles(1))).toEqual(
    [],
  );

  await commitEdits(page);
  expect(listChangedMembers(originalMembers, sampler.projectFiles(1))).toEqual([
    'patterns/a01',
  ]);
  expect(getStoredNotes(sampler)).toEqual([[96, 64, 48]]);
});
