import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { pressButton } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { connectAndOpenSamples, pickUploads } from '../support/browser/samples';

const TONE_FREQUENCY = 440;
/** The fixed level of ffmpeg's sine source. */
const TONE_AMPLITUDE = 1 / 8;
const VIDEO_INPUT = '-f lavfi -i color=size=64x64:duration=1 -c:v libx264';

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

test('files saved in less common ways upload with their audio', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({});
  const input = getToneInput(16000);
  const coverArt =
    '-f lavfi -i color=size=64x64:duration=0.04 -map 0 -map 1 -c:v png -disposition:v attached_pic';
  await connectAndOpenSamples(page);
  await pickUploads(page, {
    'rf64.wav': encodeFile('rf64.wav', `${input} -rf64 always`),
    'broadcast.wav': encodeFile(
      'bwf.wav',
      `${input} -c:a pcm_s24le -write_bext 1`,
    ),
    'piped.wav': execFileSync(
      'ffmpeg',
      `-v error ${input} -c:a pcm_f32le -f wav -`.split(' '),
    ),
    'really an mp3.wav': encodeFile('renamed.mp3', `${input} -b:a 160k`),
    'cover art.flac': encodeFile('cover.flac', `${input} ${coverArt}`),
    'no extension': encodeFile('plain.aiff', input),
    'surround.mp4': encodeFile(
      'surround.mp4',
      `${input} ${VIDEO_INPUT} -af pan=5.1|FC=1.414*c0`,
    ),
    'fragmented.mp4': encodeFile(
      'fragmented.mp4',
      `${input} ${VIDEO_INPUT} -movflags frag_keyframe+empty_moov`,
    ),
  });
  await pressButton(page, 'Upload 8 sounds');
  await expect(page.getByRole('dialog').getByText('8 uploaded')).toBeVisible({
    timeout: 60_000,
  });

  const amplitudes = sampler
    .soundSlots()
    .map(slot => measureTone(sampler.sound(slot)).amplitude);
  expect(amplitudes).toEqual(Array(8).fill(expect.closeTo(TONE_AMPLITUDE, 1)));
});

test('a sound format that the browser cannot decode is not called damaged', async ({
  page,
  bridge,
}) => {
  bridge.plugSampler({});
  await connectAndOpenSamples(page);
  await pickUploads(page, {
    'dolby.mp4': encodeFile('dolby.mp4', `${getToneInput(48000)} -c:a ac3`),
  });
  await expect(page.getByText(/cannot decode the sound/)).toBeVisible();
});
