import { withPad, withPattern } from '../../../src/music/edits/applyEdit';
import { BLANK_PAD } from '../../../src/music/pads';
import { patternIdsOf } from '../../../src/music/restore/placePatterns';
import { planRestore } from '../../../src/music/restore/planRestore';
import {
  BEAT,
  BEAT_BACKUP,
  hits,
  KICK_PAD,
  SNARE_PAD,
  VOICE,
} from '../../support/backups/music';
import { carryOut, unitWith } from '../../support/backups/units';
import { projectWith, scene } from '../../support/projects/builders';

const NEW_TAKE = hits(2, 7);
const EDITED = withPattern(BEAT, 'A02', NEW_TAKE);

const holding = projects =>
  unitWith({ projects, sounds: { ...BEAT_BACKUP.sounds, 7: VOICE } });
const plan = (projects, parts, backup = BEAT_BACKUP) =>
  planRestore(backup, holding(projects), { kind: 'parts', from: 1, ...parts });

describe('a pattern', () => {
  test('goes back where it came from, and nothing else changes', () => {
    const held = withPattern(EDITED, 'B01', NEW_TAKE);
    const { writes, uploads, words } = plan({ 1: held }, { patterns: ['A02'] });
    expect(uploads).toEqual([]);
    expect(writes.map(({ result }) => result)).toEqual([
      withPattern(BEAT, 'B01', NEW_TAKE),
    ]);
    expect(words).toEqual({
      changes: [
        'Pattern A02 goes into project 1.',
        'Scenes 2 and 3 of project 1 will sound different.',
      ],
      replaced: ['Pattern A02 of project 1 is replaced.'],
      alreadyThere: [],
      warnings: [],
    });
  });

  test('that is already there needs nothing', () => {
    expect(plan({ 1: BEAT }, { patterns: ['A02'] })).toMatchObject({
      nothingToDo: true,
      duration: 0,
      words: { alreadyThere: ['Pattern A02 is already in project 1.'] },
    });
  });

  test('can go to a free number, which no scene names', () => {
    const held = { ...EDITED, scenes: [...BEAT.scenes, scene([3, 1, 1, 1])] };
    const { words } = plan({ 1: held }, { patterns: ['A02'], numbers: 'free' });
    expect(words.changes).toEqual([
      'Pattern A02 goes into project 1 as pattern A04.',
    ]);
  });

  test('replaces nothing in another project unless asked to', () => {
    const parts = { to: 2, patterns: ['A02'] };
    expect(plan({ 2: EDITED }, parts).words.replaced).toEqual([]);
    expect(
      plan({ 2: EDITED }, { ...parts, numbers: 'own' }).writes[0].result,
    ).toEqual(BEAT);
  });

  test('offers the old sounds of just the changed pads that it plays', () => {
    const other = { ...BLANK_PAD, slot: 7 };
    const newKick = withPad(BEAT, KICK_PAD, other);
    const projects = { 1: withPad(newKick, SNARE_PAD, other) };
    expect(plan(projects, { patterns: ['A02'] })).toMatchObject({
      writes: [],
      oldSounds: [
        {
          pad: SNARE_PAD,
          words:
            'Pad A8 plays 100 “snare” in the backup and 007 “voice” on the sampler.',
        },
      ],
    });
    const taken = plan(projects, { patterns: ['A02'], withOldSounds: true });
    expect(taken.writes[0].result).toEqual(newKick);

    const without = { ...BEAT_BACKUP, sounds: {} };
    expect(plan(projects, { patterns: ['A02'] }, without).oldSounds).toEqual(
      [],
    );
  });
});

describe('a scene', () => {
  test('leaves alone a pattern that another scene uses', () => {
    const { writes, changedScenes } = plan({ 1: EDITED }, { scenes: [2] });
    expect(writes[0].result).toEqual({
      ...withPattern(EDITED, 'A03', BEAT.patterns.A02),
      scenes: [BEAT.scenes[0], scene([3, 1, 1, 1]), BEAT.scenes[2]],
    });
    expect(changedScenes).toEqual([{ project: 1, scenes: [2] }]);
  });

  test('restored with all that share its pattern gives the project as it was', () => {
    expect(plan({ 1: EDITED }, { scenes: [3, 2] }).writes[0].result).toEqual(
      BEAT,
    );
  });

  test('leaves alone a pattern that no scene uses', () => {
    const held = { ...EDITED, scenes: [scene(), scene()], song: [1] };
    expect(
      plan({ 1: held }, { scenes: [2] }).writes[0].result.patterns.A02,
    ).toBe(NEW_TAKE);
  });

  test('becomes scene 1 of an unused project', () => {
    const { writes, words } = plan({}, { to: 5, scenes: [3] });
    expect(writes[0].result.scenes).toEqual([BEAT.scenes[2]]);
    expect(words.replaced).toEqual([]);
  });

  test('past the last one is added at the end, once', () => {
    const longer = { ...BEAT, scenes: [scene(), ...BEAT.scenes] };
    const backup = { ...BEAT_BACKUP, projects: { 1: longer } };
    const unit = holding({ 1: { ...BEAT, scenes: [scene()] } });
    const first = plan(unit.projects, { scenes: [3, 4] }, backup);
    expect(first.writes[0].result).toEqual(BEAT);
    const { projects } = carryOut(first, unit);
    expect(plan(projects, { scenes: [3, 4] }, backup).nothingToDo).toBe(true);
  });
});

describe('loops that start by themselves', () => {
  const projects = { 1: projectWith({ hasLiveLoops: true }) };

  test.each([{ patterns: ['A01'] }, { scenes: [1] }])(
    'end with %j, and the plan says so',
    parts => {
      expect(plan(projects, parts)).toMatchObject({
        endsLiveLoops: true,
        writes: [{ result: { hasLiveLoops: false } }],
        words: { warnings: [expect.stringContaining('no longer start')] },
      });
    },
  );

  test("go on with a group's pads", () => {
    expect(plan(projects, { groups: ['A'] })).toMatchObject({
      endsLiveLoops: false,
      writes: [{ result: { hasLiveLoops: true } }],
    });
  });
});

describe('refusals', () => {
  const allPatterns = Object.fromEntries(
    patternIdsOf('A').map(id => [id, NEW_TAKE]),
  );

  test.each([
    [
      'All 99 patterns of group A',
      { ...BEAT, patterns: allPatterns },
      { patterns: ['A01'] },
    ],
    [
      'All 99 patterns of group A',
      { ...BEAT, patterns: allPatterns },
      { scenes: [1] },
    ],
    [
      'at most 99 scenes',
      { ...BEAT, scenes: Array(99).fill(scene()) },
      { scenes: [2] },
    ],
    ['cannot be read', undefined, { scenes: [1] }],
    ['has no scene 4', BEAT, { scenes: [4] }],
    ['has no project 8', BEAT, { from: 8 }],
  ])('%s', (words, held, parts) => {
    expect(plan({ 2: held }, { to: 2, ...parts })).toMatchObject({
      refusal: { message: expect.stringContaining(words) },
      writes: [],
      nothingToDo: false,
    });
  });
});
