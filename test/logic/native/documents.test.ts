import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { strFromU8, strToU8 } from 'fflate';
import { createNativeDocuments } from '../../../drivers/native/documents';
import { NativeFiles } from '../../../drivers/native/files';
import { PhoneDisk } from './PhoneDisk';

const CLOUD = { 'content://1': 'kick drum', 'content://2': 'snare' };

let fs;
const shareSheet = { open: jest.fn() };
const picker = {
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    if (!(uri in CLOUD)) {
      return [{ status: 'error', copyError: 'No input stream was found' }];
    }
    const file = `${fs.CachesDirectoryPath}/${randomUUID()}/${fileName}`;
    await fs.mkdir(path.dirname(file));
    await fs.writeFile(file, CLOUD[uri]);
    return [{ status: 'success', localUri: pathToFileURL(file).href }];
  },
};
const startApp = () => createNativeDocuments({ fs, picker, shareSheet });

beforeEach(() => {
  fs = new PhoneDisk();
  shareSheet.open.mockResolvedValue({ success: true, message: 'OK' });
});
afterEach(() => fs.erase());

test('picked files of one name are read in ranges, and go at the next start', async () => {
  picker.pick.mockResolvedValue(
    Object.keys(CLOUD).map(uri => ({ uri, name: '100% take.wav' })),
  );
  const [kick, snare] = await startApp().pick();
  expect(kick).toMatchObject({ name: '100% take.wav', size: 9 });
  expect(strFromU8(await kick.read(5, 100))).toBe('drum');
  expect(strFromU8(await snare.read(0, 5))).toBe('snare');
  expect(await kick.read(2, 0)).toHaveLength(0);
  expect(await kick.read(9, 4)).toHaveLength(0);

  expect(fs.fileCount()).toBe(2);
  startApp();
  expect(fs.fileCount()).toBe(0);
});

test('backing out of the picker gives no files', async () => {
  picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await startApp().pick()).toEqual([]);
});

test('a file that cannot be fetched is an error', async () => {
  picker.pick.mockResolvedValue([{ uri: 'content://offline', name: 'a.pak' }]);
  await expect(startApp().pick()).rejects.toThrow('could not read the file');
});

test('shares a file under a safe form of its name', async () => {
  await new NativeFiles(fs, fs.safeguards).write('out/1', strToU8('music'));
  await startApp().share('out/1', 'AC/DC #1 100% é.wav', 'audio/wav');

  const [{ url, ...options }] = shareSheet.open.mock.lastCall;
  expect(options).toEqual({ type: 'audio/wav', failOnCancel: false });
  expect(path.basename(fileURLToPath(url))).toBe('AC_DC #1 100% é.wav');
  expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('music');
});

test('a dismissed share sheet is a cancellation', async () => {
  await new NativeFiles(fs, fs.safeguards).write('out/1', strToU8('music'));
  shareSheet.open.mockResolvedValue({ success: false, dismissedAction: true });
  await expect(
    startApp().share('out/1', 'mix.wav', 'audio/wav'),
  ).rejects.toMatchObject({ code: 'cancelled' });
});

test('shares several files in one sheet', async () => {
  await new NativeFiles(fs, fs.safeguards).write('out/1', strToU8('music'));
  const sharedFiles = ['A7.wav', 'A8.wav'].map(name => ({
    path: 'out/1',
    name,
  }));
  await startApp().shareAll(sharedFiles, 'audio/wav');

  const [{ urls }] = shareSheet.open.mock.lastCall;
  expect(urls.map(url => path.basename(fileURLToPath(url)))).toEqual([
    'A7.wav',
    'A8.wav',
  ]);
});
