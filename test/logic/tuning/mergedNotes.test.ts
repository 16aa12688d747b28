import fc from 'fast-check';
import { withPattern } from '../../../src/music/edits/applyEdit';
import type { Pad, Project } from '../../../src/music/project';
import { mergeParts } from '../../../src/music/restore/mergeParts';
import { planRestore } from '../../../src/music/restore/planRestore';
import type { PadId, PatternId } from '../../../src/types/ids';
import { noiseSound, zonesAt } from '../../support/backups/sounds';
import { createUnit } from '../../support/backups/units';
import { note, padsWith, projectWith } from '../../support/projects/builders';

const PAD: PadId = { group: 'A', pad: 1 };
const SOUNDS = {
  1: noiseSound(1),
  2: noiseSound(2, { settings: { 'sound.rootnote': 41 } }),
  3: noiseSound(3, { settings: { 'sound.rootnote': 69 } }),
  4: noiseSound(4, { settings: zonesAt(48, 60) }),
};
const TUNING = { sounds: SOUNDS, templates: [] };

/** By pad number. */
type GroupPads = Record<number, Partial<Pad>>;

const PIANO: GroupPads = { 1: { slot: 1, root: 60 } };
const BASS: GroupPads = { 1: { slot: 2, root: 41 } };
const LEAD: GroupPads = { 1: { slot: 3, root: 69 } };
const MULTI_SAMPLE: GroupPads = { 1: { slot: 4, root: 60 } };
const SUPERTONE: GroupPads = { 1: { slot: 1002, root: 60, knobs: [1, 2] } };
const DRUM_TEMPLATE: GroupPads = { 1: { slot: 1, root: 54 }, 2: { root: 51 } };

function buildPattern(pitches: number[]) {
  const events = pitches.map((pitch, tick) =>
    note({ pad: PAD.pad, tick, pitch }),
  );
  return { bars: 1, events };
}

function buildProject(pads: GroupPads, patterns: Project['patterns'] = {}) {
  return projectWith({ pads: padsWith({ A: pads }), patterns });
}

/** Restores `PAD` and every pattern of `source`. */
function restoreParts(original: Project, source: Project) {
  const { writes } = planRestore(
    { projects: { 1: source }, sounds: SOUNDS },
    createUnit({ model: 'ep40', projects: { 1: original }, sounds: SOUNDS }),
    {
      kind: 'parts',
      from: 1,
      pads: [PAD],
      patterns: Object.keys(source.patterns) as PatternId[],
    },
  );
  return writes[0]?.result ?? original;
}

function addTake(project: Project) {
  const { bars, events } = project.patterns.A01!;
  const take = note({ pad: 9, tick: 96 });
  return withPattern(project, 'A01', { bars, events: [...events, take] });
}

const anyPads = fc.constantFrom(
  PIANO,
  BASS,
  LEAD,
  MULTI_SAMPLE,
  SUPERTONE,
  DRUM_TEMPLATE,
);
const anyPattern = fc
  .array(fc.constantFrom(41, 54, 60, 63, 69), { minLength: 1, maxLength: 5 })
  .map(buildPattern);

test('the undo of a restored pad keeps a later take in a shifted pattern', () =>
  fc.assert(
    fc.property(anyPads, anyPads, anyPattern, (oldPads, newPads, A01) => {
      const original = buildProject(oldPads, { A01 });
      const restored = restoreParts(original, buildProject(newPads));
      expect(mergeParts(restored, original, addTake(restored), TUNING)).toEqual(
        {
          project: addTake(original),
          hasConflict: false,
        },
      );
    }),
  ));

test('the undo of a restored pad and pattern leaves an unshifted pattern as it is', () => {
  const original = buildProject(PIANO, {
    A01: buildPattern([60, 63, 67, 65]),
    A02: buildPattern([60, 63]),
  });
  const source = buildProject(LEAD, {
    A01: buildPattern([71, 73, 74, 78, 80]),
  });
  const restored = restoreParts(original, source);
  expect(mergeParts(restored, original, restored, TUNING)?.project).toEqual(
    original,
  );
});

test('the undo of a loaded pad leaves an edited melody in its octave', () => {
  const original = buildProject(PIANO, { A01: buildPattern([70, 74]) });
  const loaded = restoreParts(original, buildProject(LEAD));
  const edited = buildPattern([71, 72]);
  const current = withPattern(loaded, 'A01', edited);
  expect(
    mergeParts(loaded, original, current, TUNING)?.project.patterns.A01,
  ).toEqual(edited);
});

describe('the undo of a loaded pad whose notes have all been replaced', () => {
  function getMergedPattern(oldPitches: number[], laterPitches: number[]) {
    const original = buildProject(PIANO, { A01: buildPattern(oldPitches) });
    const loaded = restoreParts(original, buildProject(BASS));
    const current = withPattern(loaded, 'A01', buildPattern(laterPitches));
    return mergeParts(loaded, original, current, TUNING)?.project.patterns.A01;
  }

  test('keeps the key of a melody that replaced plain hits', () => {
    expect(getMergedPattern([60, 60], [36, 39])).toEqual(
      buildPattern([60, 63]),
    );
  });

  test('moves plain hits that replaced a melody to the old root', () => {
    expect(getMergedPattern([60, 63], [41, 41])).toEqual(
      buildPattern([60, 60]),
    );
  });
});
