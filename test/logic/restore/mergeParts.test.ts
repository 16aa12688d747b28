import fc from 'fast-check';
import { planMakeUnique } from '../../../src/music/arrange/makeUnique';
import {
  planDeleteScene,
  planDuplicateScene,
  planLabelScene,
  planMoveScene,
} from '../../../src/music/arrange/sceneEdits';
import { applyEdit, withPattern } from '../../../src/music/edits/applyEdit';
import type { Edit } from '../../../src/music/edits/edit';
import {
  applyPadOperation,
  type PadOperation,
} from '../../../src/music/padEdits/padOperation';
import { padAt, replacePads } from '../../../src/music/pads';
import type { Project } from '../../../src/music/project';
import { mergeParts } from '../../../src/music/restore/mergeParts';
import { BUILT_IN_TEMPLATES } from '../../../src/music/tuning/noteTemplates';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import type { PadId } from '../../../src/types/ids';
import { hits } from '../../support/backups/music';
import { noiseSound, zonesAt } from '../../support/backups/sounds';
import {
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';

type Step = (project: Project) => Project;

const A_PADS = [1, 2, 3].map((pad): PadId => ({ group: 'A', pad }));
const B_PADS = [1, 2].map((pad): PadId => ({ group: 'B', pad }));
const [FIRST_PAD] = A_PADS;
const DRUM_TEMPLATE = BUILT_IN_TEMPLATES.find(({ id }) => id === 'drums')!;

/** Gives each of `pads` one note, on a tick of its own. */
function buildPattern(pads: PadId[], firstTick: number) {
  const events = pads.map(({ pad }) =>
    note({ pad, tick: firstTick + pad, pitch: 58 + pad }),
  );
  return { bars: 1, events };
}

const ORIGINAL = projectWith({
  pads: padsWith({
    A: { 1: { slot: 1 }, 2: { slot: 2, root: 55 }, 3: { slot: 3 } },
    B: { 1: { slot: 4 }, 2: { slot: 5 } },
  }),
  patterns: {
    A01: buildPattern(A_PADS, 0),
    A02: buildPattern(A_PADS, 10),
    B01: buildPattern(B_PADS, 20),
    B02: buildPattern(B_PADS, 30),
  },
  scenes: [scene([1, 1, 1, 1]), scene([2, 1, 1, 1]), scene([2, 2, 1, 1])],
  song: [1, 2, 3],
});

function mergeUndo(restored: Project, current: Project) {
  return mergeParts(restored, ORIGINAL, current, NO_TUNING_DATA);
}

function applySteps(project: Project, steps: Step[]) {
  return steps.reduce((result, step) => step(result), project);
}

function createEditStep(planEdit: (project: Project) => Edit | null): Step {
  return project => {
    const edit = planEdit(project);
    return edit ? applyEdit(project, edit)! : project;
  };
}

function createPadStep(operation: PadOperation, sounds = {}): Step {
  return project =>
    applyPadOperation(project, operation, { sounds, templates: [] });
}

/** Changes the root in the app, which transposes the pad's notes. */
function createRootStep(pad: PadId, root: number, sounds = {}) {
  const updates = [{ pad, changes: { root } }];
  return createPadStep({ kind: 'settings', updates }, sounds);
}

/** Changes the root as the unit does, without the pad's notes. */
function setRootOnUnit(project: Project, pad: PadId, root: number) {
  return replacePads(project, [pad], id => ({ ...padAt(project, id), root }));
}

function createAssignStep(pad: PadId, root: number) {
  const sound = noiseSound(1, { settings: { 'sound.rootnote': root } });
  return createPadStep({ kind: 'assign', pad, slot: 100 + pad.pad, sound });
}

/** Changes no notes, like a stored journal that predates note shifts. */
function loadPads(project: Project, pads: PadId[], root: number) {
  return replacePads(project, pads, id => ({
    ...padAt(project, id),
    slot: 100 + id.pad,
    root,
  }));
}

const anyRoot = fc.integer({ min: 53, max: 62 });
const anyPad = fc.constantFrom(...A_PADS, ...B_PADS);
const anySceneNumber = fc.integer({ min: 1, max: 2 });

const anyRootChange = fc
  .tuple(anyPad, anyRoot)
  .map(([pad, root]) => createRootStep(pad, root));

function createSwapArbitrary(pads: PadId[]) {
  return fc
    .subarray(pads, { minLength: 2, maxLength: 2 })
    .map(([from, to]) =>
      createPadStep({ kind: 'move', from, to, includesNotes: true }),
    );
}

/** Touches only the first two scenes, and leaves at least two. */
const anyRenumbering = fc.oneof(
  fc.constant(createEditStep(project => planMoveScene(project, 1, 2))),
  anySceneNumber.map(number =>
    createEditStep(project => planDuplicateScene(project, number, 'shared')),
  ),
  anySceneNumber.map(number =>
    createEditStep(project =>
      project.song!.length > 2 ? planDeleteScene(project, number) : null,
    ),
  ),
  anySceneNumber.map(number =>
    createEditStep(project =>
      planLabelScene(project, number, { name: 'Later', colour: null }),
    ),
  ),
);

const anyMakeUnique = anySceneNumber.map(number =>
  createEditStep(project => planMakeUnique(project, number)),
);

function createStepsArbitrary(...steps: fc.Arbitrary<Step>[]) {
  return fc.array(fc.oneof(...steps), { minLength: 1, maxLength: 6 });
}

describe.each([
  {
    name: 'pads',
    anyRestored: fc
      .tuple(fc.subarray(A_PADS, { minLength: 1 }), anyRoot)
      .map(([pads, root]) => loadPads(ORIGINAL, pads, root)),
    anySteps: createStepsArbitrary(
      createSwapArbitrary([...A_PADS, ...B_PADS]),
      anyRenumbering,
      anyMakeUnique,
    ),
  },
  {
    name: 'pads that shifted their notes',
    anyRestored: fc
      .tuple(
        fc.subarray(A_PADS, { minLength: 1 }),
        fc.integer({ min: 24, max: 96 }),
      )
      .map(([pads, root]) =>
        applySteps(
          ORIGINAL,
          pads.map(pad => createAssignStep(pad, root)),
        ),
      ),
    anySteps: createStepsArbitrary(
      createSwapArbitrary([...A_PADS, ...B_PADS]),
      anyRenumbering,
      anyMakeUnique,
    ),
  },
  {
    name: 'a pattern',
    anyRestored: fc
      .subarray(A_PADS)
      .map(pads => withPattern(ORIGINAL, 'A02', buildPattern(pads, 40))),
    anySteps: createStepsArbitrary(
      createSwapArbitrary(A_PADS),
      anyRootChange,
      anyRenumbering,
    ),
  },
  {
    name: 'a scene',
    anyRestored: fc.subarray(A_PADS).map(pads => ({
      ...withPattern(ORIGINAL, 'A03', buildPattern(pads, 40)),
      scenes: [...ORIGINAL.scenes, scene([3, 1, 1, 1])],
      sceneLabels: { 4: { name: 'Restored', colour: null } },
    })),
    anySteps: createStepsArbitrary(
      createSwapArbitrary(A_PADS),
      anyRootChange,
      anyRenumbering,
    ),
  },
])('after a restore of $name and later edits', ({ anyRestored, anySteps }) => {
  test('the undo equals those edits without the restore', () =>
    fc.assert(
      fc.property(anyRestored, anySteps, (restored, steps) => {
        const current = applySteps(restored, steps);
        expect(mergeUndo(restored, current)?.project).toEqual(
          applySteps(ORIGINAL, steps),
        );
      }),
    ));

  test('a retried undo changes nothing', () =>
    fc.assert(
      fc.property(
        anyRestored,
        anySteps,
        anyRootChange,
        (restored, steps, rootChange) => {
          const current = applySteps(restored, [...steps, rootChange]);
          const { project } = mergeUndo(restored, current)!;
          expect(mergeUndo(restored, project)?.project).toEqual(project);
        },
      ),
    ));

  test('a redo reverses the undo', () =>
    fc.assert(
      fc.property(anyRestored, anySteps, (restored, steps) => {
        const current = applySteps(restored, steps);
        const { project } = mergeUndo(restored, current)!;
        expect(
          mergeParts(ORIGINAL, restored, project, NO_TUNING_DATA)?.project,
        ).toEqual(current);
      }),
    ));
});

describe('the undo of a loaded pad whose root has changed', () => {
  test.each([
    ['in the app', (project, root) => createRootStep(FIRST_PAD, root)(project)],
    ['on the unit', (project, root) => setRootOnUnit(project, FIRST_PAD, root)],
  ])('%s gives back the original', (_name, setRoot) =>
    fc.assert(
      fc.property(anyRoot, anyRoot, (loadedRoot, laterRoot) => {
        const loaded = loadPads(ORIGINAL, A_PADS, loadedRoot);
        const current = setRoot(loaded, laterRoot);
        expect(
          mergeParts(loaded, ORIGINAL, current, NO_TUNING_DATA)?.project,
        ).toEqual(ORIGINAL);
      }),
    ),
  );

  test('keeps only the later swaps', () =>
    fc.assert(
      fc.property(
        anyRoot,
        createStepsArbitrary(createSwapArbitrary([...A_PADS, ...B_PADS])),
        (root, swaps) => {
          const loaded = loadPads(ORIGINAL, A_PADS, 60);
          const steps = [createRootStep(FIRST_PAD, root), ...swaps];
          const current = applySteps(loaded, steps);
          expect(
            mergeParts(loaded, ORIGINAL, current, NO_TUNING_DATA)?.project,
          ).toEqual(applySteps(ORIGINAL, swaps));
        },
      ),
    ));

  describe('and whose only notes are a later take', () => {
    const original = { ...ORIGINAL, patterns: {} };
    const loaded = loadPads(original, A_PADS, 60);
    const melody = {
      bars: 1,
      events: [
        note({ pad: 1, pitch: 58 }),
        note({ pad: 1, tick: 9, pitch: 63 }),
      ],
    };

    function getMergedTake(current: Project, sounds = {}) {
      return mergeParts(loaded, original, current, { sounds, templates: [] })
        ?.project.patterns.A01;
    }

    test('reverts the shift of a melody by a note template', () => {
      const recorded = withPattern(loaded, 'A01', melody);
      const current = applySteps(
        recorded,
        A_PADS.map(id => createRootStep(id, DRUM_TEMPLATE.notes[id.pad - 1])),
      );
      expect(getMergedTake(current)).toEqual(melody);
    });

    test('keeps a melody whose pad was tuned on the unit', () => {
      const recorded = withPattern(loaded, 'A01', melody);
      const current = setRootOnUnit(recorded, FIRST_PAD, 67);
      expect(getMergedTake(current)).toEqual(melody);
    });

    test('keeps hits that were not transposed', () => {
      const recorded = withPattern(loaded, 'A01', hits(1, 0));
      const current = setRootOnUnit(recorded, FIRST_PAD, 67);
      expect(getMergedTake(current)).toEqual(hits(1, 0));
    });

    test('keeps the melody of a multi-sample', () => {
      const sounds = { 101: noiseSound(1, { settings: zonesAt(48, 60) }) };
      const recorded = withPattern(loaded, 'A01', melody);
      const current = createRootStep(FIRST_PAD, 67, sounds)(recorded);
      expect(getMergedTake(current, sounds)).toEqual(melody);
    });
  });
});

test('a replaced scene is reverted at its new number', () => {
  const restored = {
    ...ORIGINAL,
    scenes: [scene([1, 2, 1, 1]), ...ORIGINAL.scenes.slice(1)],
  };
  const moveScene = createEditStep(project => planMoveScene(project, 1, 3));
  expect(mergeUndo(restored, moveScene(restored))).toEqual({
    project: moveScene(ORIGINAL),
    hasConflict: true,
  });
});

test('a restored scene that equals another is not merged after a renumbering', () => {
  const restored = {
    ...ORIGINAL,
    scenes: [ORIGINAL.scenes[1], ...ORIGINAL.scenes.slice(1)],
  };
  const moveScene = createEditStep(project => planMoveScene(project, 1, 3));
  expect(mergeUndo(restored, moveScene(restored))).toBeNull();
});

test('a restored pattern is not merged after its notes moved to another group', () => {
  const restored = withPattern(ORIGINAL, 'A02', buildPattern(A_PADS, 40));
  const current = applyPadOperation(
    restored,
    { kind: 'move', from: FIRST_PAD, to: B_PADS[0], includesNotes: true },
    NO_TUNING_DATA,
  );
  expect(mergeUndo(restored, current)).toBeNull();
});
