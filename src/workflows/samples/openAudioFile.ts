import { isAiff, openAiffFile } from '../../formats/aiff/openAiffFile';
import type { AudioFile } from '../../formats/pcm/AudioFile';
import { FILE_HEADER_SIZE } from '../../formats/pcm/chunkHeaders';
import { openWavFile } from '../../formats/wav/openWavFile';
import { isWav } from '../../formats/wav/wavLayout';
import { hasPadSettings } from '../../music/samples/defaultPadSettings';
import type { ReadableFile } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { splitFileName } from '../../text/fileNames';
import { formatDuration, formatSize } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { ByteCount, Hertz, Seconds } from '../../types/units';
import type { WorkOptions } from '../../types/work';
import { createScratchPath } from '../files/createScratchPath';

const MAX_FILE_SIZE: ByteCount = 2e9;
const MAX_DURATION: Seconds = 30 * 60;
const MIN_SAMPLE_RATE: Hertz = 1000;
const MAX_SAMPLE_RATE: Hertz = 768000;
const MAX_CHANNEL_COUNT = 64;
const MEDIA_FILE_NAME =
  /\.(wave?|aif[fc]?|mp3|m4a|aac|flac|ogg|opus|mp4|m4v|mov|webm)$/i;

export interface AudioSource extends AudioFile {
  /** Not yet limited to what a unit accepts. */
  name: string;
  /** Frees any temporary file. */
  close(): Promise<void>;
}

/** For routing dropped files. Opening a file goes by its content. */
export function isMediaFileName(name: string): boolean {
  return MEDIA_FILE_NAME.test(name);
}

function assertDuration(duration: Seconds): void {
  if (duration > MAX_DURATION) {
    throw new AppError(
      'limit',
      `This is ${formatDuration(duration)} long, and Padloft opens up to 30 minutes. Cut out the part that you want first.`,
    );
  }
}

function assertUsable({
  frameCount,
  sampleRate,
  channelCount,
}: AudioFile): void {
  if (frameCount === 0) {
    throw new AppError('damagedSound', 'This file holds no sound.');
  }
  if (
    sampleRate < MIN_SAMPLE_RATE ||
    sampleRate > MAX_SAMPLE_RATE ||
    channelCount > MAX_CHANNEL_COUNT
  ) {
    throw new AppError(
      'limit',
      'This file has an unusual sample rate or too many channels. Save it again at 44.1 kHz, as mono or stereo.',
    );
  }
  assertDuration(frameCount / sampleRate);
}

function createSource(
  file: ReadableFile,
  audio: AudioFile,
  close: AudioSource['close'] = async () => {},
): AudioSource {
  assertUsable(audio);
  const { stem } = splitFileName(file.name);
  // A file shared from a unit has its slot before its name.
  const name = hasPadSettings(audio.settings)
    ? stem.replace(/^\d{3} /, '')
    : stem;
  return { ...audio, name, close };
}

async function openCompressedFile(
  { files, mediaConverter }: Services,
  file: ReadableFile,
  options: WorkOptions,
): Promise<AudioSource> {
  const duration = await mediaConverter.readAudioDuration(file);
  if (duration === null) {
    throw new AppError('unrecognisedFile', 'This video has no sound.');
  }
  assertDuration(duration);
  const path = createScratchPath('wav');
  // The scratch directory is also emptied at the next start.
  const close = (): Promise<void> => files.remove(path).catch(() => {});
  try {
    await mediaConverter.extractAudio(file, path, options);
    return createSource(file, await openWavFile(await files.open(path)), close);
  } catch (error) {
    await close();
    throw error;
  }
}

/** Opens any supported audio or video file from `Documents`. Pass the result to `readAudio`, then close it. */
export async function openAudioFile(
  services: Services,
  file: ReadableFile,
  options: WorkOptions = {},
): Promise<AudioSource> {
  if (file.size === 0) {
    throw new AppError('damagedSound', 'This file is empty.');
  }
  if (file.size > MAX_FILE_SIZE) {
    throw new AppError(
      'limit',
      `This file is ${formatSize(file.size)}, and Padloft opens up to 2 GB. Cut out the part that you want first.`,
    );
  }
  const header = await file.read(0, Math.min(FILE_HEADER_SIZE, file.size));
  if (isWav(header)) {
    return createSource(file, await openWavFile(file));
  }
  if (isAiff(header)) {
    return createSource(file, await openAiffFile(file));
  }
  return openCompressedFile(services, file, options);
}
