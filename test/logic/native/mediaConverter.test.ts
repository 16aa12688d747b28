import { strFromU8, strToU8 } from 'fflate';
import { NativeFiles } from '../../../drivers/native/files';
import { createNativeMediaConverter } from '../../../drivers/native/mediaConverter';
import { PhoneDisk } from './PhoneDisk';

let fs;
let files;
const media = {
  encodeM4a: jest.fn(),
  extractAudio: jest.fn(),
  readAudioDuration: jest.fn(),
};
const PICKED_FILE = { name: 'clip.mov', absolutePath: '/caches/copies/1.mov' };
const createConverter = () =>
  createNativeMediaConverter({ fs, media, safeguards: fs.safeguards });

beforeEach(async () => {
  fs = new PhoneDisk();
  files = new NativeFiles(fs, fs.safeguards);
  await files.write('bounces/input', strToU8('audio'));
});
afterEach(() => fs.erase());

test('the module’s output appears at the output path', async () => {
  media.encodeM4a.mockImplementation(fs.copyFile);
  await createConverter().encodeM4a('bounces/input', 'scratch/output');
  expect(strFromU8(await files.read('scratch/output'))).toBe('audio');
});

test('a failed conversion leaves no partial file', async () => {
  media.extractAudio.mockImplementation(async (_inputPath, outputPath) => {
    await fs.writeFile(outputPath, 'partial');
    throw new Error('No audio track');
  });
  await expect(
    createConverter().extractAudio(PICKED_FILE, 'scratch/output', {}),
  ).rejects.toMatchObject({ code: 'unrecognisedFile' });
  expect(fs.fileCount()).toBe(1);
});

test.each([
  [12.5, 12.5],
  [-1, null],
])('a module duration of %d is reported as %p', async (duration, expected) => {
  media.readAudioDuration.mockResolvedValue(duration);
  expect(await createConverter().readAudioDuration(PICKED_FILE)).toBe(expected);
  expect(media.readAudioDuration).toHaveBeenLastCalledWith(
    PICKED_FILE.absolutePath,
  );
});
