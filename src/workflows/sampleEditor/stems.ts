import { getFrameCount, type FloatAudio } from '../../music/floatAudio';
import type { FrameRange } from '../../music/frameRange';
import { buildPeakLevels, getThumbnailPeaks } from '../../music/peakLevels';
import { STEM_NAMES, type StemName } from '../../music/processing/analysis';
import { sliceAudio } from '../../music/sampleEdit/clip';
import type { ReadableFile } from '../../services/FileStore';
import { formatDuration } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { Frames, Seconds } from '../../types/units';
import type { Steps } from '../../types/work';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';

const THUMBNAIL_PEAK_COUNT = 160;
/** Five stereo stems of this duration take about 230 MB. */
const MAX_DURATION: Seconds = 120;
const FRAMES_PER_STEP: Frames = 16384;

export interface Stem {
  name: StemName;
  audio: FloatAudio;
  peaks: number[];
}

export interface Extraction {
  /** The source frames that the stems cover. */
  range: FrameRange;
  stems: Stem[];
  /** Null for the built-in separator. */
  modelName: string | null;
}

/** `model` is the user's ONNX file, or null for the built-in separator. */
export async function extractStems(
  { services }: Context,
  source: FloatAudio,
  range: FrameRange,
  model: ReadableFile | null,
  job: Job,
): Promise<Extraction> {
  const { audioEngine, stemModelRunner } = services;
  if (range.to - range.from > MAX_DURATION * source.sampleRate) {
    throw new AppError(
      'limit',
      `Stems can be extracted from up to ${formatDuration(MAX_DURATION)}. Crop the sound first.`,
    );
  }
  const mix = sliceAudio(source, range);
  const separation = job.part(0, 0.95);
  const separated =
    model && stemModelRunner
      ? await stemModelRunner.extractStems(model, mix, separation)
      : await audioEngine.extractStems(mix, separation);
  const stems: Stem[] = [];
  for (const name of STEM_NAMES) {
    const audio = separated[name];
    const levels = await services.backupCodec.runSteps(buildPeakLevels(audio), {
      signal: job.signal,
    });
    const peaks = getThumbnailPeaks(
      levels,
      { from: 0, to: levels.frameCount },
      THUMBNAIL_PEAK_COUNT,
    );
    stems.push({ name, audio, peaks });
  }
  return { range, stems, modelName: model?.name ?? null };
}

/** `stems` must not be empty. */
export function* mixStems(stems: readonly Stem[]): Steps<FloatAudio> {
  const [first, ...others] = stems.map(stem => stem.audio);
  const frameCount = getFrameCount(first);
  const channels = first.channels.map(samples => samples.slice());
  for (let start = 0; start < frameCount; start += FRAMES_PER_STEP) {
    const end = Math.min(frameCount, start + FRAMES_PER_STEP);
    for (const other of others) {
      channels.forEach((sums, channelIndex) => {
        const samples = other.channels[channelIndex];
        for (let frame = start; frame < end; frame++) {
          sums[frame] += samples[frame];
        }
      });
      yield start / frameCount;
    }
  }
  return { ...first, channels };
}
