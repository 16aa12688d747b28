import { openBackupFile } from '../../../src/formats/backup/openBackupFile';
import { getNumberedKeys } from '../../../src/music/backup';
import { AppError } from '../../../src/types/errors';
import {
  createReadableFile,
  openBytes,
  readAllSounds,
  readSound,
  SYNCHRONOUS_CODEC,
} from '../../support/backups/files';
import { buildRawZip } from '../../support/backups/rawZip';
import {
  buildModifiedPak,
  createEmptyEntry,
  ENTRIES,
  expectCompleteBackup,
  openFirstBackup,
  PAK,
  PROJECT,
  SOUNDS,
} from './samplePak';

describe('damage', () => {
  const corruptions = [
    { crc: 1 },
    { content: 'something else' },
    { size: 2e7 },
  ];

  test.each(corruptions)(
    'a sound with %j does not affect the other entries',
    async changes => {
      const outline = await openFirstBackup(buildModifiedPak('004', changes));
      expect(await readAllSounds(outline)).toEqual({
        sounds: { 100: SOUNDS[100] },
        damagedSounds: [4],
      });
    },
  );

  test.each(corruptions)(
    'a project with %j does not affect the other entries',
    async changes => {
      const { projects, damagedProjects } = await openFirstBackup(
        buildModifiedPak('P01', changes),
      );
      expect([getNumberedKeys(projects), damagedProjects]).toEqual([[3], [1]]);
    },
  );

  test.each(corruptions)(
    'a meta.json with %j does not affect the other entries',
    async changes => {
      const outline = await openFirstBackup(buildModifiedPak('meta', changes));
      expect(outline).toMatchObject({
        meta: null,
        origin: { kind: 'system', model: 'ep133' },
      });
    },
  );

  test('an unreadable meta.json is reported', async () => {
    const { skippedFiles } = await openBytes(
      buildModifiedPak('meta', { content: '{"a": 1,}' }),
    );
    expect(skippedFiles).toMatchObject([{ name: '/meta.json' }]);
  });

  test('an I/O failure is not reported as damage', async () => {
    const file = createReadableFile(PAK);
    const { backups } = await openBackupFile(file, SYNCHRONOUS_CODEC);
    file.read = () =>
      Promise.reject(new AppError('storage', 'The drive has gone.'));
    await expect(readSound(backups[0].sounds[0])).rejects.toMatchObject({
      code: 'storage',
    });
  });

  test('a cancellation is not reported as damage', async () => {
    const cancel = () =>
      Promise.reject(new AppError('cancelled', 'Cancelled.'));
    await expect(
      openBackupFile(createReadableFile(PAK), {
        inflateEntry: cancel,
        runSteps: cancel,
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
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
    ['no projects or sounds', buildRawZip([])],
    [
      'no projects or sounds',
      buildRawZip([{ name: 'meta.json', content: '{}' }]),
    ],
    [
      'no projects or sounds',
      buildRawZip([{ name: 'game/sounds/1.wav', content: 'x' }]),
    ],
    ['is damaged', buildRawZip([{ ...ENTRIES[0], crc: 1 }])],
    [
      '“/projects/P03.tar” is locked with a password',
      buildModifiedPak('P03', { flags: 1 }),
    ],
    ['compressed in a way', buildModifiedPak('100', { method: 9 })],
    [
      'does not know: EP-9000',
      buildModifiedPak('meta', { content: otherModel }),
    ],
  ])('saying "%s"', async (cause, bytes) => {
    await expect(openBytes(bytes)).rejects.toMatchObject({
      code: 'unrecognisedBackup',
      message: expect.stringContaining(cause),
    });
  });

  const nestTwice = content =>
    buildRawZip(['a', 'b'].map(name => ({ name, content })));
  const buildPakWithEntryCount = amount =>
    buildRawZip([...ENTRIES, ...Array(amount - 5).fill(createEmptyEntry('x'))]);

  test.each([
    ['512 MB', buildModifiedPak('100', { size: 513e6 })],
    ['512 MB', nestTwice(buildModifiedPak('100', { size: 3e8 }))],
    ['32 MB of projects', buildModifiedPak('P0', { size: 2e7 })],
    ['5,000 files', buildPakWithEntryCount(5001)],
    ['5,000 files', nestTwice(buildPakWithEntryCount(2500))],
  ])('more than %s', async (amount, bytes) => {
    await expect(openBytes(bytes)).rejects.toMatchObject({
      code: 'limit',
      message: expect.stringContaining(amount),
    });
  });

  test('but not exactly 5,000 files', async () => {
    await expectCompleteBackup(
      await openFirstBackup(buildPakWithEntryCount(5000)),
    );
  });
});
