import { planNewScene } from '../../../src/music/arrange/sceneEdits';
import { migrateBarsEdit } from '../../../src/music/bars/migrateBarsEdit';
import { planBars } from '../../../src/music/bars/planBars';
import type { BarsOperation } from '../../../src/music/edits/BarsRequest';
import { draftOf } from '../../../src/music/edits/draft';
import type { Edit } from '../../../src/music/edits/edit';
import { MAX_PATTERNS, numbersUpTo } from '../../../src/music/limits';
import { planCopyPattern } from '../../../src/music/notes/patternEdits';
import { patternId } from '../../../src/music/patterns';
import { mergeTakes } from '../../../src/music/recording/mergeTakes';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import type { EditPlan } from '../../../src/state/projects/planning';
import { keepBoth } from '../../../src/state/projects/staging';
import { enableSync } from '../../../src/state/sync';
import { TestApp } from '../../support/app/TestApp';
import { createContents, PROJECT } from '../../support/audio/previewProject';
import { note, scene } from '../../support/projects/builders';
import { startInstall, syncInstalls } from '../../support/sync/installs';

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
    project => planCopyPattern(project, 'A09', 'A01', NO_TUNING_DATA),
    planNewScene,
  );

  expect(app.draft.stored.scenes[1].patterns.A).toBe(2);
  expect(getTakeTicks(app, 3)).toEqual([100]);
});

test('there is no merge when the group has no free pattern', () => {
  const edit = {
    id: '1',
    ...planCopyPattern(ORIGINAL, 'A09', 'A01', NO_TUNING_DATA)!,
  };
  const take = { bars: 2, events: [note({ pad: TAKE_PAD })] };
  const patterns = Object.fromEntries(
    numbersUpTo(MAX_PATTERNS).map(number => [patternId('A', number), take]),
  );
  const draft = draftOf({ ...ORIGINAL, patterns }, [edit]);

  expect(mergeTakes(draft, edit)).toBeNull();
});

test('Keep both does not depend on an edit’s title', async () => {
  const app = await commitBoth(100, project => ({
    ...planSceneBars({ kind: 'double' })(project)!,
    title: 'Reworded',
  }));

  expect(getTakeTicks(app, 1)).toEqual([100, 2 * BAR_TICKS + 100]);
});

test.each([
  [
    'Doubled the bars',
    'Scene 12',
    { target: { scene: 12 }, operation: { kind: 'double' } },
  ],
  [
    'Inserted bar 1',
    'Scene 1 · group D',
    {
      target: { scene: 1, group: 'D' },
      operation: { kind: 'insert', barIndex: 0 },
    },
  ],
  [
    'Removed bar 10',
    'Scene 2',
    { target: { scene: 2 }, operation: { kind: 'remove', barIndex: 9 } },
  ],
  ['Extended by 1 bar', 'Scene 1', undefined],
  ['Removed bar 1', 'Scene 1 · take kept in A02', undefined],
])('the stored edit “%s” of “%s” is migrated', (title, detail, expected) => {
  const edit = migrateBarsEdit<Edit>({ title, detail, changes: [] });

  expect(edit.barsRequest).toEqual(expected);
});

describe.each([
  ['as version 0.2.0 stored it', { barsRequest: undefined }],
  ['with another title', { title: 'Reworded' }],
])('a Double %s', (_name, fields) => {
  const expected = { target: { scene: 1 }, operation: { kind: 'double' } };

  async function stageDouble() {
    const app = await TestApp.connected({ contents: createContents(ORIGINAL) });
    await app.stage(project => ({
      ...planSceneBars({ kind: 'double' })(project)!,
      ...fields,
    }));
    return app;
  }

  test('has its arguments after a reload', async () => {
    const app = await stageDouble();
    await app.reload();

    expect(app.draft.edits[0].barsRequest).toEqual(expected);
  });

  test('has its arguments on another install', async () => {
    const app = await stageDouble();
    await app.run(enableSync());
    await syncInstalls(app);
    const { drafts } = (await startInstall(app.syncStore)).context;

    expect(drafts.getEdits(app.record.id)[0].barsRequest).toEqual(expected);
  });
});
