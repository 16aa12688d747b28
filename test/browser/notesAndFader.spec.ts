import { recordsOf } from '../../dev/sampler/archive/patternRecords';
import type { FakeSampler } from '../../dev/sampler/FakeSampler';
import { expectNoAxeViolations, pressButton } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import {
  getRollPoint,
  getSurface,
  openEditorTab,
  tapPoint,
} from '../support/browser/pianoRoll';
import { dragPointer, getPoint } from '../support/browser/pointer';
import { commitEdits, expectEditCount } from '../support/browser/sceneEditor';
import { note } from '../support/projects/builders';

const LVL = 0;
const LPF = 3;

/** Decodes the fader records of pattern A01 from the sampler's bytes. */
function getStoredPoints(sampler: FakeSampler, parameter: number) {
  return recordsOf(sampler.projectFiles(1)['patterns/a01'])
    .filter(record => record[2] === 1 && record[3] === parameter)
    .map(record => ({
      tick: record[0] + 256 * record[1],
      value: record[5] + 256 * record[6],
    }));
}

test('a tap in Notes opens that pad in Pitch, where an edit is committed', async ({
  page,
  bridge,
}) => {
  const sampler = await openEditorTab(page, bridge, {
    tab: 'Notes',
    events: [note()],
  });
  const { x } = await getPoint(getSurface(page, 'All notes'));
  const rowLabel = (await page.getByText('B7 keys').boundingBox())!;
  await expectNoAxeViolations(page);

  await tapPoint(page, { x, y: rowLabel.y + rowLabel.height / 2 });
  await tapPoint(page, await getRollPoint(page, 204, 'A4'));
  await commitEdits(page);

  expect(sampler.storedNotes(1, 'B', 1)).toMatchObject([
    { pad: 1, tick: 0, pitch: 67 },
    { pad: 1, tick: 192, pitch: 69 },
  ]);
});

test('draws, ramps and erases automation, and commits it', async ({
  page,
  bridge,
}) => {
  const sampler = await openEditorTab(page, bridge, {
    tab: 'Fader',
    events: [note()],
  });
  const lane = getSurface(page, '\\w+ automation');
  const dragInLane = async (from: [number, number], to: [number, number]) =>
    dragPointer(
      page,
      await getPoint(lane, ...from),
      await getPoint(lane, ...to),
    );

  await dragInLane([0.258, 0.97], [0.492, 0.97]);
  await pressButton(page, /^Parameter/);
  await page.getByText('LPF Low-pass').click();
  await pressButton(page, 'Line tool');
  await dragInLane([0.25, 0.97], [0.75, 0.03]);
  await pressButton(page, 'Erase tool');
  await dragInLane([0.4, 0.5], [0.6, 0.5]);
  await expectEditCount(page, 3);
  await commitEdits(page);

  const ramp = getStoredPoints(sampler, LPF);
  expect(getStoredPoints(sampler, LVL)).toEqual([
    { tick: 96, value: 0 },
    { tick: 192, value: 32767 },
  ]);
  expect([ramp[0], ramp.at(-1)]).toEqual([
    { tick: 96, value: 0 },
    { tick: 282, value: 32767 },
  ]);
  expect(ramp.filter(({ tick }) => tick > 156 && tick < 228)).toEqual([]);
});

test('the resting level is labelled outside the automation lane', async ({
  page,
  bridge,
}) => {
  await openEditorTab(page, bridge, { tab: 'Fader', events: [note()] });

  const labelBox = await page.getByLabel('Rests at 127').boundingBox();
  const laneBox = await getSurface(page, 'LVL automation').boundingBox();

  expect(labelBox.x + labelBox.width).toBeLessThanOrEqual(laneBox.x);
});
