import fc from 'fast-check';
import { planNewScene } from '../../../src/music/arrange/sceneEdits';
import { findBarsRequest } from '../../../src/music/bars/findBarsRequest';
import { planBars, type BarsOperation } from '../../../src/music/bars/planBars';
import { draftOf } from '../../../src/music/edits/draft';
import { mergeTakes } from '../../../src/music/recording/mergeTakes';
import { planCopyPattern } from '../../../src/music/edits/patternEdits';
import { MAX_PATTERNS, numbersUpTo } from '../../../src/music/limits';
import { patternId } from '../../../src/music/patterns';
import type { EditPlan } from '../../../src/state/projects/planning';
import { keepBoth } from '../../../src/state/projects/staging';
import { GROUPS } from '../../../src/types/ids';
import { TestApp } from '../../support/app/TestApp';
import { createContents, PROJECT } from '../../support/audio/previewProject';
import { note, scene } from '../../support/projects/builders';

const BAR_TICKS = 384;
const TAKE_PAD = 7;
const TWO_BARS = { bars: 2, events: [note({ tick: 0, pad: 10 })] };
const ORIGINAL = {
  ...PROJECT,
  patterns: { A01: TWO_BARS, B01: TWO_BARS, C01: TWO_BARS, D01: TWO_BARS },
  scenes: [scene([1, 1, 1, 1])],
  song: [1],
};

function planSceneBars(operation: BarsOperation): EditPlan {
  return project => planBars(project, { scene: 1 }, operation);
}

/** Stages `plans`, records a note at `takeTick` of A01 on the unit, keeps both and commits. */
async function commitBoth(takeTick: number, ...plans: EditPlan[]) {
  const app = await TestApp.connected({ contents: createContents(ORIGINAL) });
  for (const plan of plans) {
    await app.stage(plan);
  }
  app.sampler.record('A', 1, [{ tick: takeTick, pad: TAKE_PAD }]);
  await app.commit();
  const [conflict] = app.draft.conflicts;
  await app.run(keepBoth(conflict.id, mergeTakes(app.draft, conflict)!));
  await app.commit();
  expect(app.draft.edits).toEqual([]);
  return app;
}

function getTakeTicks({ sampler }: TestApp, patternNumber: number) {
  return sampler
    .storedNotes(1, 'A', patternNumber)
    .filter(({ pad }) => pad === TAKE_PAD)
    .map(({ tick }) => tick);
}

test('a take under a staged Double plays twice', async () => {
  const app = await commitBoth(100, planSceneBars({ kind: 'double' }));

  expect(getTakeTicks(app, 1)).toEqual([100, 2 * BAR_TICKS + 100]);
});

test('a take after a removed bar moves with its own bar', async () => {
  const app = await commitBoth(
    BAR_TICKS + 100,
    planSceneBars({ kind: 'remove', barIndex: 0 }),
  );

  expect(getTakeTicks(app, 1)).toEqual([100]);
});

test('a take inside a removed bar is copied to a free pattern', async () => {
  const app = await commitBoth(
    100,
    planSceneBars({ kind: 'remove', barIndex: 0 }),
  );

  expect(getTakeTicks(app, 1)).toEqual([]);
  expect(getTakeTicks(app, 2)).toEqual([100]);
});

test('the copy avoids a pattern that a later edit uses', async () => {
  const app = await commitBoth(
    100,
    project => planCopyPattern(project, 'A09', 'A01'),
    planNewScene,
  );

  expect(app.draft.stored.scenes[1].patterns.A).toBe(2);
  expect(getTakeTicks(app, 3)).toEqual([100]);
});

test('there is no merge when the group has no free pattern', () => {
  const edit = { id: '1', ...planCopyPattern(ORIGINAL, 'A09', 'A01')! };
  const take = { bars: 2, events: [note({ pad: TAKE_PAD })] };
  const patterns = Object.fromEntries(
    numbersUpTo(MAX_PATTERNS).map(number => [patternId('A', number), take]),
  );
  const draft = draftOf({ ...ORIGINAL, patterns }, [edit]);

  expect(mergeTakes(draft, edit)).toBeNull();
});

test('findBarsRequest recovers the arguments of any Double, Insert or Remove', () => {
  const operations = fc.oneof(
    fc.constant({ kind: 'double' }),
    fc.record({
      kind: fc.constantFrom('insert', 'remove'),
      barIndex: fc.nat(1),
    }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(undefined, ...GROUPS),
      operations,
      (group, operation) => {
        const target = { scene: 1, group };
        const edit = planBars(ORIGINAL, target, operation)!;

        expect(findBarsRequest(ORIGINAL, edit)).toEqual({ target, operation });
      },
    ),
  );
});
