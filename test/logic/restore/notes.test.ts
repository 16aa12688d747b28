import { withPattern } from '../../../src/music/edits/applyEdit';
import { BLANK_PAD, withPad } from '../../../src/music/pads';
import { getPatternIds } from '../../../src/music/restore/assignPatterns';
import { describeRestoredSelection } from '../../../src/music/restore/describeSelection';
import { planRestore } from '../../../src/music/restore/planRestore';
import {
  BEAT,
  BEAT_BACKUP,
  hits,
  KICK_PAD,
  SNARE_PAD,
  VOICE,
} from '../../support/backups/music';
import { applyWork, createUnit } from '../../support/backups/units';
import { projectWith, scene } from '../../support/projects/builders';

const NEW_TAKE = hits(2, 7);
const EDITED = withPattern(BEAT, 'A02', NEW_TAKE);

const createUnitWithProjects = projects =>
  createUnit({ projects, sounds: { ...BEAT_BACKUP.sounds, 7: VOICE } });
const planParts = (projects, parts, backup = BEAT_BACKUP) =>
  planRestore(backup, createUnitWithProjects(projects), {
    kind: 'parts',
    from: 1,
    ...parts,
  });

describe('a pattern', () => {
  test('goes back where it came from, and nothing else changes', () => {
    const existing = withPattern(EDITED, 'B01', NEW_TAKE);
    const { writes, uploads, messages } = planParts(
      { 1: existing },
      { patterns: ['A02'] },
    );
    expect(uploads).toEqual([]);
    expect(writes.map(({ result }) => result)).toEqual([
      withPattern(BEAT, 'B01', NEW_TAKE),
    ]);
    expect(messages).toEqual({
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
    expect(planParts({ 1: BEAT }, { patterns: ['A02'] })).toMatchObject({
      nothingToDo: true,
      duration: 0,
      messages: { alreadyThere: ['Pattern A02 is already in project 1.'] },
    });
  });

  test('can go to a free number, which no scene names', () => {
    const existing = {
      ...EDITED,
      scenes: [...BEAT.scenes, scene([3, 1, 1, 1])],
    };
    const { messages } = planParts(
      { 1: existing },
      { patterns: ['A02'], numbers: 'free' },
    );
    expect(messages.changes).toEqual([
      'Pattern A02 goes into project 1 as pattern A04.',
    ]);
  });

  test('replaces nothing in another project unless asked to', () => {
    const parts = { to: 2, patterns: ['A02'] };
    expect(planParts({ 2: EDITED }, parts).messages.replaced).toEqual([]);
    expect(
      planParts({ 2: EDITED }, { ...parts, numbers: 'own' }).writes[0].result,
    ).toEqual(BEAT);
  });

  test('offers the old sounds of just the changed pads that it plays', () => {
    const other = { ...BLANK_PAD, slot: 7 };
    const newKick = withPad(BEAT, KICK_PAD, other);
    const projects = { 1: withPad(newKick, SNARE_PAD, other) };
    expect(planParts(projects, { patterns: ['A02'] })).toMatchObject({
      writes: [],
      oldSounds: [
        {
          pad: SNARE_PAD,
          words:
            'Pad A8 plays 100 “snare” in the backup and 007 “voice” on the sampler.',
        },
      ],
    });
    const taken = planParts(projects, {
      patterns: ['A02'],
      includeOldSounds: true,
    });
    expect(taken.writes[0].result).toEqual(newKick);

    const without = { ...BEAT_BACKUP, sounds: {} };
    expect(
      planParts(projects, { patterns: ['A02'] }, without).oldSounds,
    ).toEqual([]);
  });
});

describe('a scene', () => {
  test('leaves alone a pattern that another scene uses', () => {
    const { writes, changedScenes } = planParts({ 1: EDITED }, { scenes: [2] });
    expect(writes[0].result).toEqual({
      ...withPattern(EDITED, 'A03', BEAT.patterns.A02),
      scenes: [BEAT.scenes[0], scene([3, 1, 1, 1]), BEAT.scenes[2]],
    });
    expect(changedScenes).toEqual([{ project: 1, scenes: [2] }]);
  });

  test('is not also listed as a scene that will sound different', () => {
    expect(planParts({ 1: EDITED }, { scenes: [2] }).messages.changes).toEqual([
      'Scene 2 goes into project 1.',
    ]);
  });

  test('restored with all that share its pattern gives the project as it was', () => {
    expect(
      planParts({ 1: EDITED }, { scenes: [3, 2] }).writes[0].result,
    ).toEqual(BEAT);
  });

  test('leaves alone a pattern that no scene uses', () => {
    const existing = { ...EDITED, scenes: [scene(), scene()], song: [1] };
    expect(
      planParts({ 1: existing }, { scenes: [2] }).writes[0].result.patterns.A02,
    ).toBe(NEW_TAKE);
  });

  test('becomes scene 1 of an unused project', () => {
    const { writes, messages } = planParts({}, { to: 5, scenes: [3] });
    expect(writes[0].result.scenes).toEqual([BEAT.scenes[2]]);
    expect(messages.replaced).toEqual([]);
  });

  test('past the last one is added at the end, once', () => {
    const longer = { ...BEAT, scenes: [scene(), ...BEAT.scenes] };
    const backup = { ...BEAT_BACKUP, projects: { 1: longer } };
    const unit = createUnitWithProjects({ 1: { ...BEAT, scenes: [scene()] } });
    const first = planParts(unit.projects, { scenes: [3, 4] }, backup);
    expect(first.writes[0].result).toEqual(BEAT);
    const { projects } = applyWork(first, unit);
    expect(planParts(projects, { scenes: [3, 4] }, backup).nothingToDo).toBe(
      true,
    );
  });
});

describe('loops that start by themselves', () => {
  const projects = { 1: projectWith({ hasLiveLoops: true }) };

  test.each([{ patterns: ['A01'] }, { scenes: [1] }])(
    'end with %j, and the plan says so',
    parts => {
      expect(planParts(projects, parts)).toMatchObject({
        endsLiveLoops: true,
        writes: [{ result: { hasLiveLoops: false } }],
        messages: { warnings: [expect.stringContaining('no longer start')] },
      });
    },
  );

  test("go on with a group's pads", () => {
    expect(planParts(projects, { groups: ['A'] })).toMatchObject({
      endsLiveLoops: false,
      writes: [{ result: { hasLiveLoops: true } }],
    });
  });
});

describe('refusals', () => {
  const allPatterns = Object.fromEntries(
    getPatternIds('A').map(id => [id, NEW_TAKE]),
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
  ])('%s', (expectedText, existing, parts) => {
    expect(planParts({ 2: existing }, { to: 2, ...parts })).toMatchObject({
      refusal: { message: expect.stringContaining(expectedText) },
      writes: [],
      nothingToDo: false,
    });
  });
});

test('a scene brings its sounds into an empty project by default', () => {
  const { writes } = planParts({}, { scenes: [1], to: 2 });
  expect(writes[0].result.pads.A[0].slot).toBe(1);
});

test('a scene that goes into a project of another tempo gets a warning', () => {
  const { messages } = planParts(
    { 1: { ...EDITED, tempo: 93.5 } },
    { scenes: [2] },
  );
  expect(messages.warnings).toEqual([
    'Project 1 stays at 93.5 BPM. In the backup, the tempo is 120.',
  ]);
});

test('a pad that the source leaves empty is listed as emptied', () => {
  const existing = withPad(
    BEAT,
    { group: 'C', pad: 1 },
    { ...BLANK_PAD, slot: 7 },
  );
  const { messages } = planParts({ 1: existing }, { groups: ['C'] });
  expect(messages.replaced).toEqual(['Pad C7 of project 1 is emptied.']);
});

test('a scene gives its tempo to an empty project', () => {
  const backup = { ...BEAT_BACKUP, projects: { 1: { ...BEAT, tempo: 93.5 } } };
  const { writes } = planParts({}, { scenes: [1], to: 2 }, backup);
  expect(writes[0].result.tempo).toBe(93.5);
});

test('empty pads are not listed as already there', () => {
  const { messages } = planParts({}, { groups: ['A'] });
  expect(messages.changes).toContain('Pads A7 and A8 go into project 1.');
  expect(messages.alreadyThere).not.toContainEqual(
    expect.stringMatching(/^Pad/),
  );
});

test.each([
  [{ scenes: [2] }, 'scene 2'],
  [{ scenes: [2], numbers: 'free' }, 'scene 2 as scene 4'],
  [{ scenes: [2], to: 4 }, 'scene 2 to project 4 as scene 1'],
  [{ patterns: ['A02'], numbers: 'free' }, 'pattern A02 as pattern A03'],
  [{ patterns: ['A02'], to: 4, numbers: 'own' }, 'pattern A02 to project 4'],
])('a restore of %j is reported as "%s"', (parts, expected) => {
  const { writes } = planParts({ 1: EDITED, 4: projectWith({}) }, parts);
  const selection = { kind: 'parts', from: 1, ...parts };
  expect(describeRestoredSelection(selection, writes)).toBe(expected);
});
