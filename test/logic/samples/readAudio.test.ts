import { createInterleavedReader } from '../../../src/formats/pcm/interleavedFrames';
import { openSound } from '../../../src/formats/pcm/openSound';
import { createFloatEncoding } from '../../../src/formats/pcm/sampleEncodings';
import { readAudio } from '../../../src/workflows/samples/readAudio';
import { createReadableFile } from '../../support/backups/files';
import { noiseSound, samplesOf } from '../../support/backups/sounds';
import { VirtualClock } from '../../support/VirtualClock';

test('a range of several blocks has every frame in order', async () => {
  const range = { from: 3, to: 600001 };
  const sound = noiseSound(1, { size: 4 * (range.to + 5), channels: 2 });
  const expected = samplesOf(sound).slice(2 * range.from, 2 * range.to);
  const { channels } = await readAudio(new VirtualClock(), openSound(sound), {
    range,
  });
  const mismatchIndex = expected.findIndex(
    (value, index) => channels[index % 2][index >> 1] !== value / 32768,
  );
  expect(channels[0].length).toBe(range.to - range.from);
  expect(mismatchIndex).toBe(-1);
});

test('a centre channel is added to both sides', async () => {
  const file = createReadableFile(
    new Uint8Array(Float32Array.of(0, 0, 1).buffer),
  );
  const reader = createInterleavedReader(
    { file, offset: 0, size: file.size, channelCount: 3 },
    createFloatEncoding(4, true),
  );
  const { channels } = await readAudio(new VirtualClock(), {
    ...reader,
    sampleRate: 44100,
    settings: {},
  });
  expect(channels).toEqual([
    Float32Array.of(Math.SQRT1_2),
    Float32Array.of(Math.SQRT1_2),
  ]);
});

test('a failed read stops the others', async () => {
  const error = new Error('Read failed');
  const waitForTimer = () => new Promise(resolve => setImmediate(resolve));
  const decodeFrames = jest.fn(waitForTimer).mockRejectedValueOnce(error);
  const file = {
    sampleRate: 44100,
    channelCount: 1,
    frameCount: 2e6,
    settings: {},
    decodeFrames,
  };
  await expect(readAudio(new VirtualClock(), file)).rejects.toBe(error);
  decodeFrames.mockClear();
  await waitForTimer();
  expect(decodeFrames).not.toHaveBeenCalled();
});
