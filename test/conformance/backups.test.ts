import { unzipSync } from 'fflate';
import {
  createMetaEntry,
  createProjectEntry,
  createSoundEntry,
} from '../../src/formats/backup/backupEntries';
import { encodeMeta, getOriginTarget } from '../../src/formats/backup/origin';
import {
  convertProjects,
  encodeWrite,
} from '../../src/formats/backup/restoreFiles';
import { checkProject } from '../../src/formats/project/checkProject';
import { differingMembers } from '../../src/formats/project/compareArchives';
import { encodeProject } from '../../src/formats/project/encodeProject';
import { openProject } from '../../src/formats/project/projectFile';
import {
  extractProject,
  mapNumberedValues,
  findMissingSounds,
  getNumberedEntries,
  getNumberedKeys,
} from '../../src/music/backup';
import { scenesOf } from '../../src/music/blankProject';
import { compareContents } from '../../src/music/compare/compareContents';
import { withPattern } from '../../src/music/edits/applyEdit';
import { numbersUpTo } from '../../src/music/limits';
import { planRestore } from '../../src/music/restore/planRestore';
import { framesOf } from '../../src/music/sound';
import { MODELS } from '../../src/types/ids';
import { openBytes, readAllSounds, writeZip } from '../support/backups/files';
import { applyWork, createUnit } from '../support/backups/units';
import { note, TARGETS } from '../support/projects/builders';
import { readFixture, readJsonFixture } from './fixtures';

const OFFICIAL = 'official/project.ppak';
const EP133 = 'synthetic/ep133-system.pak';
const EP40 = 'synthetic/ep40-system.pak';
const EP1320 = 'synthetic/ep1320-project.ppak';
const WHOLE = [OFFICIAL, EP133, EP40, EP1320];

const hex = bytes => Buffer.from(bytes).toString('hex');

async function importAll(path) {
  const { backups, leftOut } = await openBytes(readFixture(path), path);
  expect(leftOut).toEqual([]);
  return Promise.all(
    backups.map(async outline => ({
      outline,
      where: `in ${outline.name}`,
      model: outline.origin.model,
      projects: mapNumberedValues(outline.projects, file => file.project),
      ...(await readAllSounds(outline)),
    })),
  );
}

async function importOne(path) {
  const backups = await importAll(path);
  expect(backups).toHaveLength(1);
  return backups[0];
}

async function exported(outline, now = new Date()) {
  const target = getOriginTarget(outline.origin);
  const entries = Object.entries(outline.projects).map(([number, { bytes }]) =>
    createProjectEntry(
      number,
      checkProject(bytes, { target, original: bytes }),
    ),
  );
  for (const { slot } of outline.sounds) {
    const parts = await outline.readSound(slot);
    entries.push(createSoundEntry(slot, parts.sound, parts));
  }
  entries.push(createMetaEntry(outline.origin, now, outline.meta));
  return writeZip(entries, now);
}

describe('importing', () => {
  test.each([
    [OFFICIAL, 'project', 'ep133'],
    [EP133, 'system', 'ep133'],
    [EP40, 'system', 'ep40'],
    [EP1320, 'project', 'ep1320'],
  ])('%s holds what a separate reader found', async (path, kind, model) => {
    const expected = readJsonFixture('expected.json')[path];
    const { outline, projects, sounds } = await importOne(path);
    expect(outline.origin).toMatchObject({ kind, model });
    expect(getNumberedKeys(projects)).toEqual(
      getNumberedKeys(expected.projects),
    );
    expect(
      mapNumberedValues(sounds, sound => ({
        name: sound.name,
        rate: sound.sampleRate,
        channels: sound.channels,
        frames: framesOf(sound),
        crc: sound.crc,
      })),
    ).toEqual(expected.sounds);
  });

  test('a project names its missing sounds', async () => {
    const { projects, sounds } = await importOne(EP1320);
    const slots = findMissingSounds(projects[7], sounds).map(
      ({ slot }) => slot,
    );
    expect(slots).toEqual([100, 200, 218, 400, 500]);
  });

  test('both projects of a .zip import', async () => {
    const backups = await importAll('synthetic/two-projects.zip');
    expect(backups.map(({ outline }) => outline.name)).toEqual(['P01', 'P02']);
    expect(backups.map(({ projects }) => getNumberedKeys(projects))).toEqual([
      [1],
      [2],
    ]);
    expect(backups.map(({ sounds }) => getNumberedKeys(sounds).length)).toEqual(
      [8, 8],
    );
  });

  test('a copy zipped again on a Mac imports like the original', async () => {
    const copy = await importOne('synthetic/Rezipped Copy.PAK.zip');
    const original = extractProject(await importOne(EP133), 1);
    expect(copy.outline.name).toBe('Rezipped Copy');
    expect(original.missing.map(({ slot }) => slot)).toEqual([341]);
    expect(compareContents(copy, { ...original, where: '' }).same).toBe(true);
  });

  test('a damaged sound is named and never restored, and the rest imports', async () => {
    const backup = await importOne('synthetic/one-damaged-sound.pak');
    expect(backup.damagedSounds).toEqual([100]);
    await expect(backup.outline.readSound(100)).rejects.toThrow(
      '100 “dry snare” is damaged',
    );
    const plan = planRestore(backup, createUnit(), { kind: 'everything' });
    expect(plan.uploads.map(({ to }) => to)).toEqual([
      1, 4, 200, 218, 400, 500, 935,
    ]);
    expect(plan.messages.warnings[0]).toMatch('Sound 100 is damaged');
  });

  test.each([
    ['synthetic/cut-short.pak', 'incomplete'],
    ['synthetic/not-a-backup.pak', 'no projects or sounds'],
  ])('%s is unrecognised', async (path, cause) => {
    await expect(importAll(path)).rejects.toMatchObject({
      code: 'unrecognisedBackup',
      message: expect.stringContaining(cause),
    });
  });
});

describe('exporting', () => {
  const entriesOf = zip =>
    Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, hex(bytes)]);

  test.each(WHOLE)(
    '%s comes out with the same entries and content',
    async path => {
      const { outline } = await importOne(path);
      expect(entriesOf(await exported(outline))).toEqual(
        entriesOf(readFixture(path)),
      );
    },
  );

  test("a meta.json of our own is the official tool's, byte for byte", async () => {
    const { outline } = await importOne(OFFICIAL);
    expect(hex(encodeMeta(outline.origin, new Date()))).toBe(hex(outline.meta));
  });

  test("an entry is framed as the official tool's", async () => {
    // All but the packed size, which is the compressor's, and the local time.
    const framing = bytes => {
      const zip = Buffer.from(bytes);
      const directory = zip.readUInt32LE(zip.length - 6);
      const end = 92 + zip.readUInt32LE(directory + 20);
      return [
        [0, 10],
        [14, 92],
        [end, end + 4],
        [end + 8, end + 22],
        [directory, directory + 12],
        [directory + 16, directory + 20],
        [directory + 24, directory + 108],
        [zip.length - 22, zip.length - 6],
      ].map(([from, to]) => hex(zip.subarray(from, to)));
    };
    const official = readFixture(OFFICIAL);
    const ticks = Buffer.from(official).readBigUInt64LE(68);
    const time = new Date(Number(ticks / 10000n) + Date.UTC(1601, 0));
    const { outline } = await importOne(OFFICIAL);
    expect(framing(await exported(outline, time))).toEqual(framing(official));
  });
});

describe('restoring', () => {
  test('one pattern of an extracted project changes no other member', async () => {
    const system = await importOne(EP133);
    const original = system.outline.projects[1];
    const edited = ['A02', 'B01'].reduce(
      (project, id) => withPattern(project, id, { bars: 1, events: [note()] }),
      original.project,
    );
    const held = openProject(encodeProject(edited, original, TARGETS.ep133));
    const plan = planRestore(
      { ...extractProject(system, 1), model: 'ep133' },
      createUnit({
        projects: { ...system.projects, 1: held.project },
        sounds: system.sounds,
      }),
      { kind: 'parts', from: 1, patterns: ['A02'] },
    );
    expect(plan).toMatchObject({
      uploads: [],
      oldSounds: [],
      writes: [{ to: 1 }],
    });
    expect(plan.changedScenes).toEqual([{ project: 1, scenes: [2, 3] }]);
    const files = { backup: {}, unit: { 1: held } };
    const { bytes } = encodeWrite(plan.writes[0], files, TARGETS.ep133);
    expect(differingMembers(bytes, held.bytes)).toEqual(['patterns/a02']);
    expect(differingMembers(bytes, original.bytes)).toEqual(['patterns/b01']);
  });

  const pairings = WHOLE.flatMap(path => MODELS.map(model => [path, model]));

  test.each(pairings)('all of %s goes to an empty %s', async (path, model) => {
    const imported = await importOne(path);
    const converted = convertProjects(
      imported.outline.projects,
      TARGETS[model],
    );
    const backup = { ...imported, ...converted };
    const unit = createUnit({ model });
    const plan = planRestore(backup, unit, { kind: 'everything' });
    const after = applyWork(plan, unit);
    for (const write of plan.writes) {
      const files = { backup: converted.files, unit: {} };
      const { bytes } = encodeWrite(write, files, TARGETS[model]);
      after.projects[write.to] = openProject(bytes).project;
      if (model === imported.model) {
        expect(hex(bytes)).toBe(hex(imported.outline.projects[write.to].bytes));
      }
    }
    expect(getNumberedKeys(after.sounds)).toEqual(
      getNumberedKeys(backup.sounds),
    );
    expect(planRestore(backup, after, { kind: 'everything' }).nothingToDo).toBe(
      true,
    );
  });

  test.each([EP133, EP40])(
    'the scenes of each project of %s go into each other, once',
    async path => {
      const backup = await importOne(path);
      const { model, projects, sounds, outline } = backup;
      const unit = createUnit({ model, projects, sounds });
      const files = { backup: outline.projects, unit: outline.projects };
      for (const [from, source] of getNumberedEntries(projects)) {
        for (const to of getNumberedKeys(projects)) {
          const scenes = numbersUpTo(scenesOf(source).length);
          const request = {
            kind: 'parts',
            from,
            to,
            scenes,
            withOldSounds: true,
          };
          const plan = planRestore(backup, unit, request);
          const after = applyWork(plan, unit);
          for (const write of plan.writes) {
            const { bytes } = encodeWrite(write, files, TARGETS[model]);
            after.projects[to] = openProject(bytes).project;
          }
          expect(planRestore(backup, after, request).nothingToDo).toBe(true);
        }
      }
    },
  );
});
