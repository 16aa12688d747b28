import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { seededRandom } from '../../../bench/harness/random';
import { PIECE_SIZE } from '../../../drivers/native/disk';
import { NativeFiles } from '../../../drivers/native/files';
import { PhoneDisk } from './PhoneDisk';

const OLD = Uint8Array.of(1, 2, 3);
const STORAGE_ERROR = { code: 'storage' };

let disk;
let files;
const startApp = () => new NativeFiles(disk, disk.safeguards);

beforeEach(() => {
  disk = new PhoneDisk();
  files = startApp();
});
afterEach(() => disk.erase());

test('pieces of any size, even unawaited, replace a file in order', async () => {
  const sizes = fc.constantFrom(0, 1, 2, PIECE_SIZE, 2 * PIECE_SIZE + 1);
  const property = fc.asyncProperty(
    fc.array(sizes, { maxLength: 4 }),
    async lengths => {
      const pieces = lengths.map(seededRandom(1).bytes);
      const writer = await files.create('content/ab/cd');
      await Promise.all([...pieces.map(writer.append), writer.close()]);
      const stored = await files.read('content/ab/cd');
      expect(Buffer.concat(pieces).equals(stored)).toBe(true);
      expect(disk.fileCount()).toBe(1);
    },
  );
  await fc.assert(property, { numRuns: 25 });
  expect(disk.largestPiece).toBe(PIECE_SIZE);
});

test('a full disk keeps the old file, even if the writer is then closed', async () => {
  await files.write('song', OLD);
  const writer = await files.create('song');
  disk.room = PIECE_SIZE;
  await expect(writer.append(new Uint8Array(PIECE_SIZE + 1))).rejects.toThrow(
    'no room left',
  );
  disk.room = Infinity;
  await expect(writer.append(OLD)).rejects.toMatchObject(STORAGE_ERROR);
  await expect(writer.close()).rejects.toMatchObject(STORAGE_ERROR);
  expect(await files.read('song')).toEqual(OLD);
  expect(disk.fileCount()).toBe(1);
});

test('an aborted file never appears', async () => {
  const writer = await files.create('song');
  writer.append(OLD);
  await writer.abort();
  await expect(writer.append(OLD)).rejects.toMatchObject(STORAGE_ERROR);
  await expect(writer.close()).rejects.toMatchObject(STORAGE_ERROR);
  expect(disk.fileCount()).toBe(0);
});

test('the next start clears what a killed app was writing', async () => {
  await files.write('song', OLD);
  await (await files.create('song')).append(Uint8Array.of(9));
  expect(await startApp().read('song')).toEqual(OLD);
  expect(disk.fileCount()).toBe(1);
});

test('lists and removes files, and takes missing ones calmly', async () => {
  await files.write('content/a', OLD);
  await files.write('content/inner/b', OLD);
  expect(await files.list('content')).toEqual([{ name: 'a', size: 3 }]);
  await files.remove('content/a');
  await files.remove('content/a');
  expect(await files.sizeOf('content/a')).toBeNull();
  expect(await files.list('nowhere')).toEqual([]);
  await expect(files.read('content/a')).rejects.toThrow('missing');
});

test.each(['', '/song', '../song', 'content/..'])(
  'refuses the path "%s"',
  async path => {
    await files.write('content/a', OLD);
    await expect(files.write(path, OLD)).rejects.toMatchObject(STORAGE_ERROR);
    await expect(files.remove(path)).rejects.toMatchObject(STORAGE_ERROR);
    expect(disk.fileCount()).toBe(1);
  },
);

test('digests with SHA-256 and leaves nothing behind', async () => {
  const digests = ['abc', ''].map(text => files.digest(strToU8(text)));
  expect(await Promise.all(digests)).toEqual([
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855',
  ]);
  expect(disk.fileCount()).toBe(0);
});

test('overwrite replaces bytes that were already appended', async () => {
  const writer = await files.create('bounces/take');
  await writer.append(Uint8Array.of(1, 2, 3));
  await writer.overwrite(1, Uint8Array.of(9));
  await writer.close();
  expect(await files.read('bounces/take')).toEqual(Uint8Array.of(1, 9, 3));
});

test('a chunk that recurs is appended each time', async () => {
  const chunk = Uint8Array.of(1, 2);
  const writer = await files.create('bounces/stem');
  await writer.appendChunks([chunk, Uint8Array.of(3), chunk]);
  await writer.close();
  expect(await files.read('bounces/stem')).toEqual(
    Uint8Array.of(1, 2, 3, 1, 2),
  );
});
