import { unzipSync } from 'fflate';
import {
  createMetaEntry,
  createProjectEntry,
  createSoundEntry,
} from '../../src/formats/backup/backupEntries';
import { encodeMeta, getOriginTarget } from '../../src/formats/backup/origin';
import { checkProject } from '../../src/formats/project/checkProject';
import {
  extractProject,
  mapNumberedValues,
  findMissingSounds,
  getNumberedKeys,
} from '../../src/music/backup';
import { compareContents } from '../../src/music/compare/compareContents';
import { planRestore } from '../../src/music/restore/planRestore';
import { framesOf } from '../../src/music/sound';
import { readSound, writeZip } from '../support/backups/files';
import { createUnit } from '../support/backups/units';
import { readFixture, readJsonFixture } from './fixtures';
import { exportBackup } from '../../src/state/backups/exporting';
import { importBytes, startOfflineApp } from '../support/backups/library';
import {
  EP1320,
  EP133,
  EP40,
  importAll,
  importOne,
  INTACT_BACKUPS,
  OFFICIAL,
  toHex,
} from './backupFixtures';

async function exportOutline(outline, now) {
  const target = getOriginTarget(outline.origin);
  const entries = Object.entries(outline.projects).map(([number, { bytes }]) =>
    createProjectEntry(
      number,
      checkProject(bytes, { target, original: bytes }),
    ),
  );
  for (const outlined of outline.sounds) {
    const parts = await readSound(outlined);
    entries.push(createSoundEntry(outlined.slot, parts.sound, parts));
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
  const listEntries = zip =>
    Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, toHex(bytes)]);

  test.each(INTACT_BACKUPS)(
    '%s comes out with the same entries and content',
    async path => {
      const app = await startOfflineApp();
      const [{ id }] = await importBytes(app, readFixture(path));
      await app.reload();
      await app.run(exportBackup(id));
      expect(listEntries(app.services.documents.shared[0].bytes)).toEqual(
        listEntries(readFixture(path)),
      );
    },
  );

  test("a meta.json of our own is the official tool's, byte for byte", async () => {
    const { outline } = await importOne(OFFICIAL);
    expect(toHex(encodeMeta(outline.origin, new Date()))).toBe(
      toHex(outline.meta),
    );
  });

  test("an entry is framed as the official tool's", async () => {
    // All but the packed size, which is the compressor's, and the local time.
    const getFramingBytes = bytes => {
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
      ].map(([from, to]) => toHex(zip.subarray(from, to)));
    };
    const official = readFixture(OFFICIAL);
    const ticks = Buffer.from(official).readBigUInt64LE(68);
    const time = new Date(Number(ticks / 10000n) + Date.UTC(1601, 0));
    const { outline } = await importOne(OFFICIAL);
    expect(getFramingBytes(await exportOutline(outline, time))).toEqual(
      getFramingBytes(official),
    );
  });
});
