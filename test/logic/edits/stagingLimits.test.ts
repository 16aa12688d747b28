import { MAX_ARCHIVE_SIZE } from '../../../src/formats/project/archive';
import { assertEditFits } from '../../../src/formats/project/assertEditFits';
import { changePattern } from '../../../src/music/edits/changes';
import { ALL_PADS, BLANK_PAD, withPad } from '../../../src/music/pads';
import { archiveOf, note } from '../../support/projects/builders';
import { add, appWithBeat, BEAT, move, plan } from '../commit/scenario';

function createPattern(eventCount: number) {
  return { bars: 1, events: Array(eventCount).fill(note()) };
}

/** `BEAT` with a sound on every pad, 60,000 events in A01 and `eventCount` in B01. */
function createLargeProject(eventCount: number) {
  const patterns = {
    A01: createPattern(60_000),
    B01: createPattern(eventCount),
  };
  return ALL_PADS.reduce(
    (project, pad) => withPad(project, pad, { ...BLANK_PAD, slot: 1 }),
    { ...BEAT, patterns },
  );
}

function planFill(id: 'A01' | 'B01', eventCount: number) {
  return plan(project => changePattern(project, id, createPattern(eventCount)));
}

test('an edit that leaves the archive just under 1 MB is accepted', () => {
  const project = createLargeProject(0);
  const freeSize =
    MAX_ARCHIVE_SIZE - archiveOf(createLargeProject(57_000)).length;

  expect(freeSize).toBeGreaterThan(0);
  expect(freeSize).toBeLessThan(8000);
  expect(() =>
    assertEditFits(project, planFill('B01', 57_000)(project)),
  ).not.toThrow();
});

test('an edit that takes the archive past 1 MB is refused when it is staged', async () => {
  const app = await appWithBeat();
  await app.stage(planFill('A01', 60_000));

  expect(await app.stage(planFill('B01', 58_000))).toBe(false);
  expect(app.state.toast.shown?.message).toContain('1 MB');
  expect(app.draft.edits).toHaveLength(1);
});

test('a project over the limit can still be shrunk', () => {
  const project = createLargeProject(65_000);

  expect(() =>
    assertEditFits(project, planFill('B01', 64_000)(project)),
  ).not.toThrow();
});

test('a note is refused in a pattern that has 65,535 events', () => {
  const project = { ...BEAT, patterns: { A01: createPattern(65_535) } };

  expect(() =>
    assertEditFits(project, add(note({ tick: 1 }))(project)),
  ).toThrow('Pattern A01');
});

test('an edit that does not apply is not reported as staged', async () => {
  const app = await appWithBeat();
  const absentNote = note({ tick: 5 });

  expect(await app.stage(move(absentNote, 7))).toBe(false);
});
