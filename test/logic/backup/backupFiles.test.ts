import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { openBackupFile } from '../../../src/formats/backup/openBackupFile';
import { encodeMeta, readMeta } from '../../../src/formats/backup/origin';
import { mapNumberedValues, getNumberedKeys } from '../../../src/music/backup';
import { AppError } from '../../../src/types/errors';
import {
  openBytes,
  ORIGIN,
  pakOf,
  pickedFile,
  readAllSounds,
  runAtOnce,
} from '../../support/backups/files';
import { mutationsOf } from '../../support/backups/mutations';
import { rawZip } from '../../support/backups/rawZip';
import { noiseSound } from '../../support/backups/sounds';
import { liveArchive, noScenesArchive } from '../../support/projects/builders';

const PROJECT = noScenesArchive();
const SOUNDS = { 4: noiseSound(4, { name: 'k: 1.5' }), 100: noiseSound(100) };
const PAK = pakOf({ 1: PROJECT, 3: PROJECT }, SOUNDS);
const ENTRIES = Object.entries(unzipSync(PAK)).map(([name, content]) => ({
  name,
  content,
}));

const renamed = rename =>
  ENTRIES.map(entry => ({ ...entry, name: rename(entry.name) }));
const changing = (part, changes) =>
  rawZip(
    ENTRIES.map(entry =>
      entry.name.includes(part) ? { ...entry, ...changes } : entry,
    ),
  );
const blank = name => ({ name, content: '', method: 0 });
const openOne = async (bytes, name) =>
  (await openBytes(bytes, name)).backups[0];

async function expectWhole(outline) {
  expect(outline.origin).toEqual(ORIGIN);
  expect(getNumberedKeys(outline.projects)).toEqual([1, 3]);
  expect(Buffer.compare(outline.projects[3].bytes, PROJECT)).toBe(0);
  expect(await readAllSounds(outline)).toEqual({
    sounds: SOUNDS,
    damagedSounds: [],
  });
}

describe('writing', () => {
  test('entries have the official names and order, and no name is a path', () => {
    const sounds = {
      7: noiseSound(1, { name: '' }),
      12: noiseSound(2, { name: '../a\\b' }),
    };
    expect(Object.keys(unzipSync(pakOf({ 2: PROJECT }, sounds)))).toEqual([
      '/projects/P02.tar',
      '/sounds/007 sample.wav',
      '/sounds/012 .._a_b.wav',
      '/meta.json',
    ]);
  });

  test('meta.json is whole even where the origin is silent', () => {
    const silent = {
      kind: 'project',
      model: 'ep40',
      sku: null,
      baseSku: null,
      firmware: null,
      madeAt: null,
    };
    const meta = JSON.parse(Buffer.from(encodeMeta(silent, new Date(0))));
    expect(Object.values(meta)).not.toContain(null);
    expect(meta).toMatchObject({
      pak_type: 'project',
      device_sku: 'TE032AS006',
    });
  });
});

describe('what opens', () => {
  test.each([
    ['our own file', PAK],
    [
      'a copy zipped on a Mac',
      rawZip([
        ...['set/', 'set/.DS_Store', '__MACOSX/set/sounds/._004 k.wav'].map(
          blank,
        ),
        ...renamed(name => `set${name}`),
      ]),
    ],
    [
      'no leading slash, and meta.json first',
      rawZip(renamed(name => name.slice(1)).reverse()),
    ],
    [
      'backslashes',
      rawZip(renamed(name => `a/b${name}`.replaceAll('/', '\\'))),
    ],
    [
      'other case',
      rawZip(
        renamed(name =>
          name.replace(/projects|sounds|wav|tar|meta/g, word =>
            word.toUpperCase(),
          ),
        ),
      ),
    ],
    [
      'a byte order mark',
      changing('meta', { content: `\ufeff${Buffer.from(ENTRIES[4].content)}` }),
    ],
    [
      'a deflated backup in a .zip',
      rawZip([{ name: 'any.bin', content: PAK }]),
    ],
    [
      'a stored backup in a .zip',
      rawZip([{ name: 'a.pak', content: PAK, method: 0 }]),
    ],
  ])('%s', async (_, bytes) => {
    const { backups, leftOut } = await openBytes(bytes, 'download.txt');
    expect([backups.length, leftOut]).toEqual([1, []]);
    await expectWhole(backups[0]);
  });

  test('each backup of a .zip opens, and what does not is named', async () => {
    const { backups, leftOut } = await openBytes(
      rawZip([
        { name: 'half.ppak', content: PAK.slice(0, 900) },
        { name: 'old/Live set.PPAK', content: PAK },
        { name: 'notes.txt', content: 'for the gig' },
        ...renamed(name => `June${name}`),
        ...renamed(name => `July${name}`),
        { name: 'July/sounds/100 copy.wav', content: 'x' },
      ]),
    );
    expect(backups.map(({ name }) => name)).toEqual([
      'June',
      'July',
      'Live set',
    ]);
    await Promise.all(backups.map(expectWhole));
    expect(leftOut).toEqual([
      { name: 'half.ppak', reason: expect.stringContaining('incomplete') },
      {
        name: 'July/sounds/100 copy.wav',
        reason: expect.stringContaining('earlier'),
      },
      { name: 'notes.txt', reason: expect.stringContaining('not part') },
    ]);
  });

  test.each([
    ['ep133', PROJECT],
    ['ep40', liveArchive()],
  ])(
    'without meta.json, an %s is told from its project',
    async (model, content) => {
      const outline = await openOne(
        rawZip([{ name: 'projects/P05.tar', content }]),
      );
      expect(outline).toMatchObject({
        meta: null,
        origin: { model, kind: 'project' },
      });
    },
  );

  test.each([
    ['P03 (2).tar', 3],
    ['ep133 loop2.tar', 1],
  ])('the bare project %s is project %i', async (name, number) => {
    const outline = await openOne(PROJECT, name);
    expect(getNumberedKeys(outline.projects)).toEqual([number]);
    expect(outline).toMatchObject({ sounds: [], origin: { kind: 'project' } });
  });

  test('the outline lists the sounds without reading them', async () => {
    const file = pickedFile(
      pakOf({ 1: PROJECT }, { 9: noiseSound(9, { size: 5e5 }) }),
    );
    const { backups } = await openBackupFile(file, runAtOnce);
    expect(backups[0].sounds).toMatchObject([{ slot: 9, name: 'noise 9' }]);
    expect(file.bytesRead).toBeLessThan(70000);
  });
});

describe('damage', () => {
  const kinds = [{ crc: 1 }, { content: 'something else' }, { size: 2e7 }];

  test.each(kinds)('a sound with %j costs only itself', async changes => {
    const outline = await openOne(changing('004', changes));
    expect(await readAllSounds(outline)).toEqual({
      sounds: { 100: SOUNDS[100] },
      damagedSounds: [4],
    });
    await expect(outline.readSound(4)).rejects.toThrow(
      '004 “k: 1.5” is damaged',
    );
  });

  test.each(kinds)('a project with %j costs only itself', async changes => {
    const { projects, damagedProjects } = await openOne(
      changing('P01', changes),
    );
    expect([getNumberedKeys(projects), damagedProjects]).toEqual([[3], [1]]);
  });

  test.each(kinds)('a meta.json with %j costs only itself', async changes => {
    const outline = await openOne(changing('meta', changes));
    expect(outline).toMatchObject({
      meta: null,
      origin: { kind: 'system', model: 'ep133' },
    });
  });

  test('neither a failed read nor Cancel passes for damage', async () => {
    const file = pickedFile(PAK);
    const { backups } = await openBackupFile(file, runAtOnce);
    file.read = () =>
      Promise.reject(new AppError('storage', 'The drive has gone.'));
    await expect(backups[0].readSound(4)).rejects.toMatchObject({
      code: 'storage',
    });

    const cancel = () =>
      Promise.reject(new AppError('cancelled', 'Cancelled.'));
    await expect(openBackupFile(pickedFile(PAK), cancel)).rejects.toMatchObject(
      { code: 'cancelled' },
    );
  });

  test.each([
    ['backup', PAK],
    ['.zip', rawZip([{ name: 'a.pak', content: PAK }])],
  ])(
    'a mutated %s gives nothing wrong, and loses nothing silently',
    (_, bytes) => {
      const check = async ({ backups, leftOut }) => {
        const [outline] = backups;
        const { sounds, damagedSounds } = await readAllSounds(outline);
        for (const { pcm } of Object.values(sounds)) {
          expect([SOUNDS[4].crc, SOUNDS[100].crc]).toContain(crc32(pcm));
        }
        for (const file of Object.values(outline.projects)) {
          expect(Buffer.compare(file.bytes, PROJECT)).toBe(0);
        }
        if (leftOut.length === 0) {
          const names = mapNumberedValues(sounds, ({ name }) => ({ name }));
          expect(SOUNDS).toMatchObject(names);
          expect([
            ...[sounds, outline.projects].flatMap(getNumberedKeys),
            ...damagedSounds,
            ...outline.damagedProjects,
          ]).toHaveLength(4);
        }
      };
      const refused = error =>
        expect(['unrecognisedBackup', 'limit']).toContain(error.code);
      return fc.assert(
        fc.asyncProperty(mutationsOf(bytes), mutated =>
          openBytes(mutated).then(check, refused),
        ),
        { numRuns: 500 },
      );
    },
  );

  test('a mutated meta.json gives an origin that can be written again, or none', () => {
    fc.assert(
      fc.property(mutationsOf(encodeMeta(ORIGIN, new Date())), bytes => {
        let origin;
        try {
          origin = readMeta(bytes);
        } catch (error) {
          expect(error.code).toBe('unrecognisedBackup');
        }
        const again = origin && readMeta(encodeMeta(origin, new Date(0)));
        expect(again?.model).toBe(origin?.model);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('what is refused', () => {
  const otherModel = JSON.stringify({
    info: 'teenage engineering - pak file',
    device_name: 'EP-9000',
    device_sku: 'TE032AS099',
    base_sku: 'TE032AS001',
  });

  test.each([
    ['is empty', new Uint8Array(0)],
    ['is not a backup', new Uint8Array(4096)],
    ['is not a backup', ENTRIES[2].content],
    ['is incomplete', PAK.slice(0, PAK.length / 2)],
    ['is incomplete', PROJECT.slice(0, 2048)],
    ['no projects or sounds', rawZip([])],
    ['no projects or sounds', rawZip([{ name: 'meta.json', content: '{}' }])],
    [
      'no projects or sounds',
      rawZip([{ name: 'game/sounds/1.wav', content: 'x' }]),
    ],
    ['is damaged', rawZip([{ ...ENTRIES[0], crc: 1 }])],
    [
      '“/projects/P03.tar” is locked with a password',
      changing('P03', { flags: 1 }),
    ],
    ['compressed in a way', changing('100', { method: 9 })],
    ['does not know: EP-9000', changing('meta', { content: otherModel })],
  ])('saying "%s"', async (cause, bytes) => {
    await expect(openBytes(bytes)).rejects.toMatchObject({
      code: 'unrecognisedBackup',
      message: expect.stringContaining(cause),
    });
  });

  const twice = content => rawZip(['a', 'b'].map(name => ({ name, content })));
  const withFiles = amount =>
    rawZip([...ENTRIES, ...Array(amount - 5).fill(blank('x'))]);

  test.each([
    ['512 MB', changing('100', { size: 513e6 })],
    ['512 MB', twice(changing('100', { size: 3e8 }))],
    ['32 MB of projects', changing('P0', { size: 2e7 })],
    ['5,000 files', withFiles(5001)],
    ['5,000 files', twice(withFiles(2500))],
  ])('more than %s', async (amount, bytes) => {
    await expect(openBytes(bytes)).rejects.toMatchObject({
      code: 'limit',
      message: expect.stringContaining(amount),
    });
  });

  test('but not exactly 5,000 files', async () => {
    await expectWhole(await openOne(withFiles(5000)));
  });
});
