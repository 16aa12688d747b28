import fc from 'fast-check';
import { assignSlices } from '../../../src/music/chop/slicePads';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { listPadNotes } from '../../../src/music/edits/padEvents';
import { planCopyPattern } from '../../../src/music/notes/patternEdits';
import { applyPadOperation } from '../../../src/music/padEdits/padOperation';
import { buildBulkUpdates } from '../../../src/music/padEdits/padUpdates';
import { ALL_PADS, padAt } from '../../../src/music/pads';
import type { Project } from '../../../src/music/project';
import { BUILT_IN_TEMPLATES } from '../../../src/music/tuning/noteTemplates';
import type { PadId } from '../../../src/types/ids';
import { noiseSound, zonesAt } from '../../support/backups/sounds';
import {
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';

const PAD: PadId = { group: 'A', pad: 1 };
const OTHER_PAD: PadId = { group: 'B', pad: 1 };
const NEW_SLOT = 2;
const OWN_TEMPLATE = {
  id: 'own',
  name: 'Own',
  notes: [50, 51, 52, 53, 54, 55, 56, 57, 58, 59, 61, 62],
};

function createSound(seed: number, root: number) {
  return noiseSound(seed, { settings: { 'sound.rootnote': root } });
}

/** `PAD` plays `intervals` around `oldRoot`. `OTHER_PAD` has the new sound. */
function createScenario({ oldRoot, newRoot, intervals, template = null }) {
  const tuning = {
    sounds: { 1: createSound(1, oldRoot), [NEW_SLOT]: createSound(2, newRoot) },
    templates: [OWN_TEMPLATE],
  };
  const events = intervals.map((interval, tick) =>
    note({ pad: PAD.pad, tick, pitch: oldRoot + interval }),
  );
  const recorded = projectWith({
    pads: padsWith({
      A: { 1: { slot: 1, root: oldRoot } },
      B: { 1: { slot: NEW_SLOT, root: newRoot } },
    }),
    patterns: { A01: { bars: 1, events } },
    scenes: [scene()],
  });
  const updates = buildBulkUpdates(recorded, ALL_PADS, {}, template);
  const project = applyPadOperation(
    recorded,
    { kind: 'settings', updates },
    tuning,
  );
  return { project, tuning };
}

function listPitches(project: Project, id = PAD) {
  return listPadNotes(project, id).map(({ pitch }) => pitch);
}

/** The pitches that the unit plays, given that each sound is at its root note. */
function listSoundingPitches(project: Project, { sounds }, id: PadId) {
  const { slot, root } = padAt(project, id);
  const soundRoot = sounds[slot].settings['sound.rootnote'];
  return listPitches(project, id).map(pitch => pitch - root + soundRoot);
}

function assignNewSound(project: Project, tuning) {
  const sound = tuning.sounds[NEW_SLOT];
  return applyPadOperation(
    project,
    { kind: 'assign', pad: PAD, slot: NEW_SLOT, sound },
    tuning,
  );
}

const anyRoot = fc.oneof(fc.constant(60), fc.integer({ min: 30, max: 90 }));
const anyTemplate = fc.constantFrom(null, OWN_TEMPLATE, ...BUILT_IN_TEMPLATES);
const anyMelody = fc.uniqueArray(fc.integer({ min: -12, max: 12 }), {
  minLength: 2,
});

function createScenarioArbitrary(intervals: fc.Arbitrary<number[]>) {
  return fc
    .record({
      oldRoot: anyRoot,
      newRoot: anyRoot,
      template: anyTemplate,
      intervals,
    })
    .map(createScenario);
}

describe.each([
  { name: 'a sound is assigned', changeSound: assignNewSound },
  {
    name: 'the pad is cleared and a sound is assigned',
    changeSound: (project, tuning) =>
      assignNewSound(
        applyPadOperation(project, { kind: 'clear', pads: [PAD] }, tuning),
        tuning,
      ),
  },
  {
    name: 'another pad is copied',
    changeSound: (project, tuning) =>
      applyPadOperation(
        project,
        { kind: 'copy', from: OTHER_PAD, to: [PAD] },
        tuning,
      ),
  },
  {
    name: 'two pads swap without their notes',
    changeSound: (project, tuning) =>
      applyPadOperation(
        project,
        { kind: 'move', from: OTHER_PAD, to: PAD, includesNotes: false },
        tuning,
      ),
  },
  {
    name: 'the pattern is copied to another group',
    changeSound: (project, tuning) =>
      applyEdit(project, planCopyPattern(project, 'A01', 'B01', tuning)!),
    playedPad: OTHER_PAD,
  },
])('when $name', ({ changeSound, playedPad = PAD }) => {
  test('plain hits play the new sound unshifted', () =>
    fc.assert(
      fc.property(
        createScenarioArbitrary(fc.constant([0, 0])),
        ({ project, tuning }) => {
          const result = changeSound(project, tuning);
          const { root } = padAt(result, playedPad);
          expect(listPitches(result, playedPad)).toEqual([root, root]);
        },
      ),
    ));

  test('a melody sounds the same, but for whole octaves', () =>
    fc.assert(
      fc.property(createScenarioArbitrary(anyMelody), ({ project, tuning }) => {
        const before = listSoundingPitches(project, tuning, PAD);
        const result = changeSound(project, tuning);
        const after = listSoundingPitches(result, tuning, playedPad);
        const octaveCount = Math.round((after[0] - before[0]) / 12);
        expect(after).toEqual(before.map(pitch => pitch + 12 * octaveCount));
      }),
    ));
});

describe('a melody', () => {
  test('follows a bass into its octave', () => {
    const { project, tuning } = createScenario({
      oldRoot: 60,
      newRoot: 29,
      intervals: [0, 3],
    });
    expect(listPitches(assignNewSound(project, tuning))).toEqual([24, 27]);
  });

  test('stays in an octave that already suits the new sound', () => {
    const { project, tuning } = createScenario({
      oldRoot: 60,
      newRoot: 72,
      intervals: [10, 14],
    });
    expect(listPitches(assignNewSound(project, tuning))).toEqual([70, 74]);
  });

  test('keeps its octave on a multi-sample', () => {
    const { project, tuning } = createScenario({
      oldRoot: 36,
      newRoot: 60,
      intervals: [0, 3],
    });
    tuning.sounds[NEW_SLOT] = noiseSound(2, { settings: zonesAt(36, 60) });
    expect(listPitches(assignNewSound(project, tuning))).toEqual([36, 39]);
  });

  test('keeps its note names if its pad was tuned by hand', () => {
    const { project, tuning } = createScenario({
      oldRoot: 57,
      newRoot: 60,
      intervals: [0, 3],
    });
    tuning.sounds[1] = noiseSound(1);
    expect(listPitches(assignNewSound(project, tuning))).toEqual([57, 60]);
  });

  test('keeps its note names on the slices of a scale that matches a template', () => {
    const { project, tuning } = createScenario({
      oldRoot: 69,
      newRoot: 60,
      intervals: [0, 3],
    });
    const assignment = {
      slices: [
        { from: 0, to: 10 },
        { from: 10, to: 20 },
      ],
      pads: [PAD, { ...PAD, pad: 2 }],
      roots: [69, 70],
      inMuteGroup: false,
    };
    const result = assignSlices(project, 3, noiseSound(3), assignment, tuning);
    expect(listPitches(result)).toEqual([69, 72]);
  });
});

test('a sound without a root note leaves a pad its template’s MIDI note', () => {
  const { project, tuning } = createScenario({
    oldRoot: 60,
    newRoot: 60,
    intervals: [0],
    template: OWN_TEMPLATE,
  });
  expect(padAt(assignNewSound(project, tuning), PAD).root).toBe(50);
});
