import { strFromU8 } from 'fflate';
import { createNativeDocuments } from '../../../drivers/native/documents';
import { nativeEvent } from './nativeEvent';
import { PhoneDisk } from './PhoneDisk';

let fs;
let queue;
let openedFiles;

beforeEach(() => {
  fs = new PhoneDisk();
  queue = [];
  openedFiles = {
    takeFiles: async () => queue.splice(0),
    onFilesQueued: nativeEvent(),
  };
});
afterEach(() => fs.erase());

async function queueFile(name, { isTemporary = false } = {}) {
  const directory = `${fs.DocumentDirectoryPath}/Inbox`;
  const location = `${directory}/${name}`;
  await fs.mkdir(directory);
  await fs.writeFile(location, 'music');
  queue.push({ location, name, isTemporary });
  return location;
}

function waitForFiles() {
  const documents = createNativeDocuments({ fs, openedFiles });
  return new Promise(resolve => documents.onOpened(resolve));
}

test('delivers a file that was queued before the app started', async () => {
  await queueFile('Tour.pak');
  const [file] = await waitForFiles();
  expect(file.name).toBe('Tour.pak');
  expect(strFromU8(await file.read(0, file.size))).toBe('music');
});

test('delivers a file that is opened while the app runs', async () => {
  const delivery = waitForFiles();
  await queueFile('Bass.mid');
  openedFiles.onFilesQueued.emit();
  expect(await delivery).toMatchObject([{ name: 'Bass.mid' }]);
});

test('deletes the copy that the system made', async () => {
  const location = await queueFile('Tour.pak', { isTemporary: true });
  await waitForFiles();
  expect(await fs.exists(location)).toBe(false);
});

test('keeps a file that belongs to another app', async () => {
  const location = await queueFile('Tour.pak');
  await waitForFiles();
  expect(await fs.exists(location)).toBe(true);
});

test('an unreadable file fails by name, without affecting the others', async () => {
  queue.push({ location: 'content://revoked', name: 'Old.pak' });
  await queueFile('Tour.pak');
  const [unreadableFile, readableFile] = await waitForFiles();
  expect(unreadableFile.name).toBe('Old.pak');
  await expect(unreadableFile.read(0, 4)).rejects.toThrow('could not read');
  expect(readableFile.size).toBe(5);
});
