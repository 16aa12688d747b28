import fc from 'fast-check';
import { getNumberedKeys } from '../../../src/music/backup';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { compareContents } from '../../../src/music/compare/compareContents';
import { withPattern } from '../../../src/music/edits/applyEdit';
import { padAt, withPad } from '../../../src/music/pads';
import { anyContents } from '../../support/backups/arbitraries';
import {
  BASS,
  BEAT,
  BEAT_BACKUP,
  hits,
  KICK,
  SNARE,
  SNARE_PAD,
  VOICE,
} from '../../support/backups/music';
import { faderPoint, note, scene } from '../../support/projects/builders';

const compare = (first, second) =>
  compareContents(
    { ...first, where: 'in the backup' },
    { ...second, where: 'on the sampler' },
  );
const compareWithBackup = changes =>
  compare(BEAT_BACKUP, { ...BEAT_BACKUP, ...changes });
const changeSnarePad = changes =>
  withPad(BEAT, SNARE_PAD, { ...padAt(BEAT, SNARE_PAD), ...changes });

describe('projects', () => {
  const editedPattern = {
    bars: 2,
    events: [
      faderPoint(),
      note({ pad: 2, tick: 96, velocity: 1 }),
      note({ tick: 400 }),
    ],
  };

  test.each([
    [
      'The tempo is 120 BPM in the backup and 93.5 BPM on the sampler.',
      { ...BEAT, tempo: 93.5 },
      { part: 'tempo' },
    ],
    [
      'The settings differ in swing and key.',
      { ...BEAT, swing: 3, key: 2 },
      { fields: ['swing', 'key'] },
    ],
    [
      'The song first differs at position 2.',
      { ...BEAT, song: [1, 3, 2] },
      { part: 'song' },
    ],
    [
      'Scene 4 is only on the sampler.',
      { ...BEAT, scenes: [...BEAT.scenes, scene()] },
      { status: 'onlySecond' },
    ],
    [
      'Scene 1 has B01, 4/4 in the backup and B02, 7/8 on the sampler.',
      {
        ...BEAT,
        scenes: [
          scene([1, 2, 1, 1], { numerator: 7, denominator: 8 }),
          ...BEAT.scenes.slice(1),
        ],
      },
      { scene: 1 },
    ],
    [
      'Pattern B02 is only in the backup.',
      withPattern(BEAT, 'B02', null),
      { status: 'onlyFirst' },
    ],
    [
      'Pattern C09 is only on the sampler.',
      withPattern(BEAT, 'C09', hits(1, 0)),
      { pattern: 'C09' },
    ],
    [
      'Pattern A02: 1 bar in the backup and 2 bars on the sampler; 1 note changed; 1 note only in the backup; 1 note and 1 fader point only on the sampler.',
      withPattern(BEAT, 'A02', editedPattern),
      { status: 'changed' },
    ],
    [
      'Pad A8 differs in volume and pan.',
      changeSnarePad({ volume: 5, pan: 1 }),
      { fields: ['volume', 'pan'] },
    ],
    [
      'Pad A8 plays 100 “snare” in the backup and nothing on the sampler.',
      changeSnarePad({ slot: 0 }),
      { pad: SNARE_PAD, fields: ['sound'] },
    ],
  ])('%s', (description, project, expected) => {
    expect(compareWithBackup({ projects: { 1: project } })).toMatchObject({
      summary: 'Differences in 1 project.',
      projects: [
        {
          project: 1,
          status: 'changed',
          differences: [{ ...expected, description }],
        },
      ],
    });
  });

  test('empty patterns and unused projects are no difference', () => {
    const projectWithEmptyPattern = withPattern(BEAT, 'D01', hits(1));
    expect(
      compareWithBackup({
        projects: { 1: projectWithEmptyPattern, 2: BLANK_PROJECT },
      }).same,
    ).toBe(true);
  });

  test('a project that one side lacks is one line', () => {
    const { projects } = compareWithBackup({
      projects: { 1: BLANK_PROJECT, 2: BEAT },
    });
    expect(projects.map(({ description }) => description)).toEqual([
      'Project 1 is only in the backup.',
      'Project 2 is only on the sampler.',
    ]);
  });

  test.each([
    ['sound', 100, { 100: VOICE }],
    ['slot', 7, { 7: SNARE }],
  ])(
    'a pad is compared by the sound that it plays: %s',
    (field, slot, sounds) => {
      const { projects } = compareWithBackup({
        projects: { 1: changeSnarePad({ slot }) },
        sounds: { 1: KICK, 400: BASS, ...sounds },
      });
      expect(projects[0].differences).toMatchObject([{ fields: [field] }]);
    },
  );
});

describe('sounds', () => {
  const compareSoundTables = (first, second) =>
    compare({ projects: {}, sounds: first }, { projects: {}, sounds: second })
      .sounds;
  const spelledOut = { 'sound.loopstart': -1, 'sound.bpm': 0, 'sound.bars': 1 };

  test.each([
    ['same', 'is the same', { 5: { ...KICK, settings: spelledOut } }],
    [
      'renamed',
      'is called “boom” on the sampler',
      { 5: { ...KICK, name: 'boom' } },
    ],
    ['changed', 'differs in audio', { 5: { ...KICK, crc: 1 } }],
    [
      'changed',
      'differs in pan',
      { 5: { ...KICK, settings: { 'sound.pan': 2 } } },
    ],
    ['moved', 'is in slot 020 on the sampler', { 20: KICK }],
    ['onlyFirst', 'is only in the backup', {}],
  ])('%s: %s', (status, description, second) => {
    expect(compareSoundTables({ 5: KICK }, second)).toMatchObject([
      { status, description: `Sound 005 “kick” ${description}.` },
    ]);
  });

  test('two sounds that swapped slots are both reported as moved', () => {
    expect(
      compareSoundTables({ 1: KICK, 2: SNARE }, { 1: SNARE, 2: KICK }),
    ).toMatchObject([
      { status: 'moved', first: 1, second: 2 },
      { status: 'moved', first: 2, second: 1 },
    ]);
  });

  test('an unnamed sound is not renamed by being saved as "sample"', () => {
    const [{ status }] = compareSoundTables(
      { 1: { ...KICK, name: 'sample' } },
      { 1: { ...KICK, name: '' } },
    );
    expect(status).toBe('same');
  });
});

describe('properties', () => {
  test('contents equal themselves', () => {
    fc.assert(
      fc.property(anyContents, contents => compare(contents, contents).same),
    );
  });

  test('each sound of each side is reported once', () => {
    fc.assert(
      fc.property(anyContents, anyContents, (a, b) => {
        const { sounds } = compare(a, b);
        const getSlots = side =>
          sounds.flatMap(sound => sound[side] ?? []).sort();
        expect(getSlots('first')).toEqual(getNumberedKeys(a.sounds));
        expect(getSlots('second')).toEqual(getNumberedKeys(b.sounds));
      }),
    );
  });

  test('swapping the sides reports the same parts', () => {
    const getParts = ({ projects }) =>
      projects.map(({ differences }) => differences.map(({ part }) => part));
    fc.assert(
      fc.property(anyContents, anyContents, (a, b) => {
        expect(getParts(compare(b, a))).toEqual(getParts(compare(a, b)));
      }),
    );
  });
});
