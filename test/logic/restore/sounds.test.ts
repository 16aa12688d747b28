import { convertProjects } from '../../../src/formats/backup/restoreFiles';
import { openProject } from '../../../src/formats/project/projectFile';
import { extractProject } from '../../../src/music/backup';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { padAt, slotsUsed } from '../../../src/music/pads';
import { planRestore } from '../../../src/music/restore/planRestore';
import { filterBySourceSizes } from '../../../src/music/restore/request';
import {
  BASS,
  BEAT,
  BEAT_BACKUP,
  KICK,
  SNARE,
  SNARE_PAD,
  VOICE,
} from '../../support/backups/music';
import { zonesAt } from '../../support/backups/sounds';
import { applyWork, createUnit } from '../../support/backups/units';
import {
  liveArchive,
  padsWith,
  projectWith,
  TARGETS,
} from '../../support/projects/builders';
import { rawArchive, rawPad } from '../../support/projects/rawArchives';

const PROJECT = { kind: 'project', from: 1 };
const EVERYTHING = { kind: 'everything' };
const REPLACE = { kind: 'everything', replace: true };

const createProjectUsingSlot = slot =>
  projectWith({ pads: padsWith({ D: { 1: { slot } } }) });
const replaceSnare = sound => ({
  ...BEAT_BACKUP,
  sounds: { ...BEAT_BACKUP.sounds, 100: sound },
});
const getUploadSlots = ({ uploads }) => uploads.map(({ to }) => to);
const getSnarePad = ({ writes }) => padAt(writes[0].result, SNARE_PAD);

describe('where sounds go', () => {
  test('one that is on the unit is reused, whatever its slot, name and defaults', () => {
    const copy = {
      ...SNARE,
      name: 'x',
      settings: { 'sound.loopstart': -1, 'sound.pan': 3 },
    };
    const plan = planRestore(
      BEAT_BACKUP,
      createUnit({ sounds: { 55: copy } }),
      {
        ...PROJECT,
        to: 4,
      },
    );
    expect(getUploadSlots(plan)).toEqual([1, 400]);
    expect(plan.writes).toMatchObject([
      { base: 'backup', from: 1, to: 4, repointed: [SNARE_PAD] },
    ]);
    expect(plan.messages).toMatchObject({
      changes: [
        'Project 1 goes onto the sampler as project 4.',
        'Sounds 001 “kick” and 400 “bass” go onto the sampler.',
        '1 pad follows its sound to another slot.',
      ],
      alreadyThere: [
        'Sound 100 “snare” is already on the sampler, in slot 055.',
      ],
    });
  });

  test.each([
    ['audio', { crc: 5 }],
    ['size', { size: 202 }],
    ['channels', { channels: 2 }],
    ['rate', { sampleRate: 22050 }],
    ['loop', { settings: { 'sound.loopstart': 0, 'sound.loopend': 9 } }],
    ['zones', { settings: zonesAt(60) }],
  ])('one with other %s is not', (_, changes) => {
    const unit = createUnit({ sounds: { 100: { ...SNARE, ...changes } } });
    expect(getSnarePad(planRestore(BEAT_BACKUP, unit, PROJECT)).slot).toBe(101);
  });

  test('an empty slot that another project names is not free', () => {
    const unit = createUnit({
      projects: {
        2: createProjectUsingSlot(100),
        3: createProjectUsingSlot(101),
      },
    });
    const plan = planRestore(BEAT_BACKUP, unit, PROJECT);
    expect(getUploadSlots(plan)).toEqual([1, 102, 400]);
    expect(slotsUsed(plan.writes[0].result)).toEqual([1, 102, 400]);
  });

  test('a deleted sound that is asked for goes back under the pads that played it', () => {
    const request = { kind: 'sounds', sounds: [100] };
    const plan = planRestore(
      BEAT_BACKUP,
      createUnit({ projects: { 1: BEAT } }),
      request,
    );
    expect(plan.messages.changes).toEqual([
      'Sound 100 “snare” goes onto the sampler.',
      'Pad A8 of project 1 will play again.',
      'Scenes 2 and 3 of project 1 will sound different.',
    ]);
    const unitWithOtherReference = createUnit({
      projects: { 1: BEAT, 2: createProjectUsingSlot(100) },
    });
    expect(
      getUploadSlots(planRestore(BEAT_BACKUP, unitWithOtherReference, request)),
    ).toEqual([101]);
  });

  test('with every slot taken it is refused', () => {
    const sounds = { ...Array(1000).fill({ size: 2 }), 0: undefined };
    expect(
      planRestore(BEAT_BACKUP, createUnit({ sounds }), PROJECT).refusal.code,
    ).toBe('limit');
  });

  test("only sounds of the backup's sizes need describing", () => {
    const listed = [{ size: SNARE.size }, { size: 6 }];
    expect(filterBySourceSizes(listed, BEAT_BACKUP)).toEqual([listed[0]]);
  });
});

describe('a pad whose sound the backup lacks', () => {
  const backup = replaceSnare(undefined);
  const occupied = { sounds: { 100: VOICE } };
  const playing = 'will play the sampler’s sound 100 “voice”';

  test.each([
    ['will be silent', {}, {}, 100],
    [
      'will be left empty rather than play the sampler’s sound 100 “voice”',
      occupied,
      {},
      0,
    ],
    [playing, occupied, { useUnitsSounds: true }, 100],
    [playing, { ...occupied, projects: { 1: BEAT } }, {}, 100],
  ])('%s', (expectedText, unit, options, slot) => {
    const plan = planRestore(backup, createUnit(unit), {
      ...PROJECT,
      to: 2,
      ...options,
    });
    expect(getSnarePad(plan).slot).toBe(slot);
    expect(plan.messages.warnings).toEqual([
      `Sound 100 is not in the backup, so pad A8 of project 2 ${expectedText}.`,
    ]);
  });

  test("keeps an EP-1320's factory sound", () => {
    const unit = createUnit({ ...occupied, model: 'ep1320' });
    expect(
      getSnarePad(planRestore({ ...backup, model: 'ep1320' }, unit, PROJECT))
        .slot,
    ).toBe(100);
  });
});

describe('another model or firmware', () => {
  test('an EP-133 gets a multi-sample as a plain sound, trimmed and tuned to one note', () => {
    const backup = replaceSnare({ ...SNARE, settings: zonesAt(45, 57, 69) });
    const plan = planRestore(backup, createUnit(), PROJECT);
    expect(plan.uploads[1].sound.settings).toEqual({ 'sound.playmode': 'key' });
    expect(getSnarePad(plan)).toMatchObject({
      trimStart: 10,
      trimLength: 10,
      pitch: 3,
    });
    expect(plan.messages.warnings).toEqual([
      expect.stringContaining('is a multi-sample'),
    ]);

    const onEp40 = planRestore(backup, createUnit({ model: 'ep40' }), PROJECT);
    expect(onEp40.uploads[1].sound).toEqual(backup.sounds[100]);
    expect(onEp40.writes[0].result).toBe(BEAT);
  });

  test('a sound too long for older firmware is named and left out', () => {
    const backup = replaceSnare({ ...SNARE, size: 30 * 46875 * 2 });
    const plan = planRestore(
      backup,
      createUnit({ firmware: '2.0.5' }),
      PROJECT,
    );
    expect(getUploadSlots(plan)).toEqual([1, 400]);
    expect(plan.messages.warnings[0]).toMatch(
      '100 “snare” is longer than the 20 seconds',
    );
    expect(
      getUploadSlots(planRestore(backup, createUnit(), PROJECT)),
    ).toContain(100);
  });

  test('a name is made one that a unit takes', () => {
    const backup = replaceSnare({ ...SNARE, name: 'Café "live" at the docks' });
    expect(
      planRestore(backup, createUnit(), PROJECT).uploads[1].sound.name,
    ).toBe('Cafe live at the');
  });

  test('pads that lose the same feature share one warning', () => {
    const loopPad = rawPad(29, { 1: 7, 23: 3 });
    const archive = rawArchive({
      'pads/a/p01': loopPad,
      'pads/a/p02': loopPad,
    });
    const converted = convertProjects(
      { 1: openProject(archive) },
      TARGETS.ep133,
    );
    const backup = { ...converted, model: 'ep40', sounds: { 7: VOICE } };
    const request = { kind: 'parts', from: 1, groups: ['A'] };
    expect(
      planRestore(backup, createUnit(), request).messages.warnings,
    ).toEqual(['Loop mode needs an EP-40, so pads A7 and A8 will play once.']);
  });

  test('only the losses of what is restored are listed', () => {
    const converted = convertProjects(
      { 1: openProject(liveArchive()) },
      TARGETS.ep133,
    );
    const backup = { ...converted, model: 'ep40', sounds: { 500: VOICE } };
    const getWarnings = request =>
      planRestore(backup, createUnit(), request).messages.warnings;
    expect(getWarnings(PROJECT)).toHaveLength(3);
    expect(getWarnings({ kind: 'parts', from: 1, groups: ['B'] })).toEqual([
      'Supertone needs an EP-40, so pad B1 will be empty.',
    ]);
  });
});

describe('everything', () => {
  const backup = { ...BEAT_BACKUP, projects: { 1: BEAT, 2: BLANK_PROJECT } };
  const unit = createUnit({
    projects: { 2: createProjectUsingSlot(1) },
    sounds: {
      1: { ...VOICE, size: 3e6 },
      400: { ...BASS, name: 'low', settings: { 'sound.pan': 4 } },
    },
  });

  test('keeps newer projects and sounds', () => {
    const plan = planRestore(backup, unit, EVERYTHING);
    expect(plan).toMatchObject({
      removals: [],
      updates: [],
      writes: [{ to: 1 }],
    });
    expect(plan.messages.warnings).toEqual([
      'Project 2 has no music in the backup, so the sampler keeps its own.',
    ]);
  });

  test("or replaces the unit's contents, sending only what differs", () => {
    const plan = planRestore(backup, unit, REPLACE);
    expect(plan.removals).toEqual([1]);
    expect(getUploadSlots(plan)).toEqual([1, 100]);
    expect(plan.updates).toEqual([
      { slot: 400, changes: { name: 'bass', 'sound.pan': 0 } },
    ]);
    expect(applyWork(plan, unit).projects).toMatchObject(backup.projects);
  });

  test('replacing spares what is damaged in the backup', () => {
    const damaged = {
      ...replaceSnare(undefined),
      damagedSounds: [100],
      damagedProjects: [2],
    };
    const existing = createUnit({
      projects: { 2: createProjectUsingSlot(7) },
      sounds: { 7: VOICE, 100: SNARE },
    });
    expect(planRestore(damaged, existing, REPLACE)).toMatchObject({
      removals: [],
      writes: [{ to: 1 }],
    });
  });

  test('short memory is refused with the shortfall and the way out', () => {
    const large = replaceSnare({ ...SNARE, size: 2e6 });
    const full = { ...unit, freeBytes: 5e5 };
    const { refusal, memory } = planRestore(large, full, EVERYTHING);
    expect(refusal.code).toBe('notEnoughMemory');
    expect(refusal.message).toMatch(
      /needs 1.6 MB more.*replace the sampler’s contents/,
    );
    expect(planRestore(large, full, REPLACE).refusal).toBeNull();
    const justEnough = { ...unit, freeBytes: memory.needed };
    expect(planRestore(large, justEnough, EVERYTHING).refusal).toBeNull();
  });
});

test('a long sound is reckoned at about the 88 kB a second that a unit takes', () => {
  const backup = replaceSnare({ ...SNARE, size: 1.76e6 });
  const { duration } = planRestore(backup, createUnit(), {
    kind: 'sounds',
    sounds: [100],
  });
  expect(duration / 20).toBeCloseTo(1, 1);
});

test('an extracted project has just the sounds that it uses, and names the missing', () => {
  const system = {
    projects: { 1: createProjectUsingSlot(7), 3: BEAT },
    sounds: { 1: KICK, 7: VOICE, 400: BASS },
  };
  expect(extractProject(system, 3)).toEqual({
    projects: { 3: BEAT },
    sounds: { 1: KICK, 400: BASS },
    missing: [{ slot: 100, pads: [SNARE_PAD] }],
  });
  expect(extractProject(system, 2)).toBeNull();
});
