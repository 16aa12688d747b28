import {
  parseTempo,
  planAddPattern,
  planChoosePattern,
  planSetTempo,
} from '../../../src/music/arrange/sceneSettingEdits';
import { buildConflictVersions } from '../../../src/music/edits/conflictVersions';
import {
  planClearPattern,
  planCopyPattern,
} from '../../../src/music/notes/patternEdits';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import { TestApp } from '../../support/app/TestApp';
import { rawArchive, rawScenes } from '../../support/projects/rawArchives';
import { appWithBeat, BEAT, projectOnUnit } from '../commit/scenario';

test.each([
  ['93.5', 93.5],
  [' 93,5 ', 93.5],
  ['40', 40],
  ['399', 399],
  ['39.99', null],
  ['400', null],
  ['1e2', null],
  ['', null],
])('parseTempo(%j) is %j', (text, expected) => {
  expect(parseTempo(text)).toBe(expected);
});

test('re-entering the displayed tempo stages nothing', () => {
  expect(planSetTempo({ ...BEAT, tempo: Math.fround(93.3) }, 93.3)).toBeNull();
});

test('choosing a pattern that was never edited writes it as an empty one', async () => {
  const app = await appWithBeat();
  await app.stage(project => planChoosePattern(project, 1, 'A99'));
  await app.commit();

  expect(projectOnUnit(app).scenes[0].patterns.A).toBe(99);
  expect(projectOnUnit(app).patterns.A99?.events).toEqual([]);
});

test('a group without a pattern gets a number that no scene uses', async () => {
  const scenes = rawScenes([
    [1, 1, 1, 1, 4, 4],
    [2, 0, 1, 1, 4, 4],
  ]);
  const app = await TestApp.connected({
    contents: { projects: { 1: rawArchive({ scenes }) }, sounds: {} },
  });
  await app.stage(project => planAddPattern(project, 2, 'B'));

  expect(app.draft.staged.scenes[1].patterns.B).toBe(2);
});

test('a note recorded after Clear pattern survives Commit', async () => {
  const app = await appWithBeat();
  await app.stage(project => planClearPattern(project, 'A01'));
  app.sampler.record('A', 1, [{ tick: 200, pad: 3 }]);
  await app.commit();

  expect(app.sampler.storedNotes(1, 'A', 1)).toMatchObject([
    { tick: 200, pad: 3 },
  ]);
});

test('copying over a pattern that was recorded into since offers both versions', async () => {
  const app = await appWithBeat();
  await app.stage(project =>
    planCopyPattern(project, 'A01', 'B01', NO_TUNING_DATA),
  );
  app.sampler.record('B', 1, [{ tick: 200, pad: 3 }]);
  await app.commit();
  const { theirs, ours } = buildConflictVersions(
    app.draft,
    app.draft.conflicts[0],
  );

  expect(theirs.patterns.B01?.events).toMatchObject([
    { tick: 48 },
    { tick: 200 },
  ]);
  expect(ours.patterns.B01).toEqual(BEAT.patterns.A01);
});
