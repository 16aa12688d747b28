import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { pressButton } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { connectAndOpenSamples, pickUploads } from '../support/browser/samples';

const TONE_FREQUENCY = 440;
/** The fixed level of ffmpeg's sine source. */
const TONE_AMPLITUDE = 1 / 8;
const VIDEO_INPUT = '-f lavfi -i color=size=64x64:duration=1 -c:v mpeg4';

function getToneInput(sampleRate: number) {
  return `-f lavfi -i sine=frequency=${TONE_FREQUENCY}:sample_rate=${sampleRate}:duration=1`;
}

function encodeFile(name: string, options: string) {
  const path = test.info().outputPath(name);
  execFileSync('ffmpeg', ['-v', 'error', ...options.split(' '), path]);
  return readFileSync(path);
}

function measureTone({ pcm, channels, sampleRate }) {
  const samples = new Int16Array(Uint8Array.from(pcm).buffer).filter(
    (_, index) => index % channels === 0,
  );
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, frame) => {
    const phase = (2 * Math.PI * TONE_FREQUENCY * frame) / sampleRate;
    real += sample * Math.cos(phase);
    imaginary += sample * Math.sin(phase);
  });
  return {
    sampleRate,
    duration: samples.length / sampleRate,
    onset: samples.findIndex(sample => Math.abs(sample) > 1000) / sampleRate,
    amplitude: (2 * Math.hypot(real, imaginary)) / sampleRate / 32768,
  };
}

test('MP3, M4A, FLAC, MP4 and MOV files each upload with their audio', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({});
  await connectAndOpenSamples(page);
  await pickUploads(page, {
    'a.mp3': encodeFile('a.mp3', `${getToneInput(44100)} -b:a 320k`),
    'b.m4a': encodeFile('b.m4a', getToneInput(44100)),
    'c.flac': encodeFile('c.flac', `${getToneInput(96000)} -sample_fmt s32`),
    'd.mp4': encodeFile('d.mp4', `${getToneInput(48000)} ${VIDEO_INPUT}`),
    'e.MOV': encodeFile('e.mov', `${getToneInput(44100)} ${VIDEO_INPUT}`),
    'f.mov': encodeFile(
      'f.mov',
      `${getToneInput(48000)} ${VIDEO_INPUT} -c:a pcm_s16be`,
    ),
  });
  await pressButton(page, 'Upload 6 sounds');
  await expect(page.getByRole('dialog').getByText('6 uploaded')).toBeVisible({
    timeout: 60_000,
  });

  expect(
    sampler.soundSlots().map(slot => measureTone(sampler.sound(slot))),
  ).toEqual(
    [44100, 44100, 46875, 46875, 44100, 46875].map(sampleRate => ({
      sampleRate,
      duration: expect.closeTo(1, 1),
      onset: expect.closeTo(0, 2),
      amplitude: expect.closeTo(TONE_AMPLITUDE, 2),
    })),
  );
});

test('a silent video, an empty file and damaged files are explained while the rest upload', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({});
  const m4a = encodeFile('good.m4a', getToneInput(22050));
  await connectAndOpenSamples(page);
  await pickUploads(page, {
    'silent.mp4': encodeFile('silent.mp4', VIDEO_INPUT),
    'empty.mp3': new Uint8Array(0),
    'truncated.m4a': m4a.subarray(0, m4a.length / 2),
    'text.flac': Buffer.from('This is not audio.'),
    'good.m4a': m4a,
  });
  await pressButton(page, 'Upload 1 sound');

  await expect(page.getByText('In slot 001, checked')).toBeVisible();
  await expect(page.getByText('This video has no sound.')).toBeVisible();
  await expect(page.getByText('This file is empty.')).toBeVisible();
  await expect(page.getByText(/^This file is damaged/)).toHaveCount(2);
  expect(sampler.sound(1).name).toBe('good');
});
