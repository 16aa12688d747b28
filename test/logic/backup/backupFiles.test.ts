import { unzipSync } from 'fflate';
import { openBackupFile } from '../../../src/formats/backup/openBackupFile';
import { encodeMeta } from '../../../src/formats/backup/origin';
import { getNumberedKeys } from '../../../src/music/backup';
import {
  openBytes,
  buildPak,
  createReadableFile,
  SYNCHRONOUS_CODEC,
} from '../../support/backups/files';
import { buildRawZip } from '../../support/backups/rawZip';
import { noiseSound } from '../../support/backups/sounds';
import { liveArchive } from '../../support/projects/builders';
import {
  buildModifiedPak,
  createEmptyEntry,
  ENTRIES,
  expectCompleteBackup,
  openFirstBackup,
  PAK,
  PROJECT,
  renameEntries,
} from './samplePak';

describe('writing', () => {
  test('entries have the official names and order, and no name is a path', () => {
    const sounds = {
      7: noiseSound(1, { name: '' }),
      12: noiseSound(2, { name: '../a\\b' }),
    };
    expect(Object.keys(unzipSync(buildPak({ 2: PROJECT }, sounds)))).toEqual([
      '/projects/P02.tar',
      '/sounds/007 sample.wav',
      '/sounds/012 .._a_b.wav',
      '/meta.json',
    ]);
  });

  test('meta.json has every key even if the origin has unknown values', () => {
    const sparseOrigin = {
      kind: 'project',
      model: 'ep40',
      sku: null,
      baseSku: null,
      firmware: null,
      madeAt: null,
    };
    const meta = JSON.parse(Buffer.from(encodeMeta(sparseOrigin, new Date(0))));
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
      buildRawZip([
        ...['set/', 'set/.DS_Store', '__MACOSX/set/sounds/._004 k.wav'].map(
          createEmptyEntry,
        ),
        ...renameEntries(name => `set${name}`),
      ]),
    ],
    [
      'no leading slash, and meta.json first',
      buildRawZip(renameEntries(name => name.slice(1)).reverse()),
    ],
    [
      'backslashes',
      buildRawZip(renameEntries(name => `a/b${name}`.replaceAll('/', '\\'))),
    ],
    [
      'other case',
      buildRawZip(
        renameEntries(name =>
          name.replace(/projects|sounds|wav|tar|meta/g, word =>
            word.toUpperCase(),
          ),
        ),
      ),
    ],
    [
      'a byte order mark',
      buildModifiedPak('meta', {
        content: `\ufeff${Buffer.from(ENTRIES[4].content)}`,
      }),
    ],
    [
      'a deflated backup in a .zip',
      buildRawZip([{ name: 'any.bin', content: PAK }]),
    ],
    [
      'a stored backup in a .zip',
      buildRawZip([{ name: 'a.pak', content: PAK, method: 0 }]),
    ],
  ])('%s', async (_, bytes) => {
    const { backups, skippedFiles } = await openBytes(bytes, 'download.txt');
    expect([backups.length, skippedFiles]).toEqual([1, []]);
    await expectCompleteBackup(backups[0]);
  });

  test('each backup of a .zip opens, and what does not is named', async () => {
    const { backups, skippedFiles } = await openBytes(
      buildRawZip([
        { name: 'half.ppak', content: PAK.slice(0, 900) },
        { name: 'old/Live set.PPAK', content: PAK },
        { name: 'notes.txt', content: 'for the gig' },
        ...renameEntries(name => `June${name}`),
        ...renameEntries(name => `July${name}`),
        { name: 'July/sounds/100 copy.wav', content: 'x' },
      ]),
    );
    expect(backups.map(({ name }) => name)).toEqual([
      'June',
      'July',
      'Live set',
    ]);
    await Promise.all(backups.map(expectCompleteBackup));
    expect(skippedFiles).toEqual([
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
    'without meta.json, an %s is inferred from its project',
    async (model, content) => {
      const outline = await openFirstBackup(
        buildRawZip([{ name: 'projects/P05.tar', content }]),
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
    const outline = await openFirstBackup(PROJECT, name);
    expect(getNumberedKeys(outline.projects)).toEqual([number]);
    expect(outline).toMatchObject({ sounds: [], origin: { kind: 'project' } });
  });

  test('the outline lists the sounds without reading them', async () => {
    const file = createReadableFile(
      buildPak({ 1: PROJECT }, { 9: noiseSound(9, { size: 5e5 }) }),
    );
    const { backups } = await openBackupFile(file, SYNCHRONOUS_CODEC);
    expect(backups[0].sounds).toMatchObject([{ slot: 9, name: 'noise 9' }]);
    expect(file.bytesRead).toBeLessThan(70000);
  });
});
