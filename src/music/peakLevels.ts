import type { Frames } from '../types/units';
import type { Steps } from '../types/work';
import type { FrameRange } from './frameRange';
import { PCM_FULL_SCALE, type Sound } from './sound';

/** The lowest and highest sample of each run of `framesPerPeak` frames. */
interface PeakLevel {
  framesPerPeak: number;
  lows: ArrayLike<number>;
  highs: ArrayLike<number>;
}

/** Peaks at several resolutions, so that drawing costs the same at any zoom. */
export interface PeakLevels {
  frameCount: Frames;
  /** The sample value that is drawn at full height. */
  fullScale: number;
  /** For each sample array, its levels from fine to coarse. */
  tracks: PeakLevel[][];
}

/** 16-bit PCM, or one array of samples from -1 to 1 per channel. */
export type PeakSource =
  Pick<Sound, 'pcm' | 'channels'> | { channels: readonly Float32Array[] };

/** For the level made from the samples. A longer run finds new extremes less often, so fewer branches are mispredicted. */
const FIRST_REDUCTION_FACTOR = 64;
const REDUCTION_FACTOR = 8;
const PEAKS_PER_STEP = 256;

function* reduceLevel(level: PeakLevel, factor: number): Steps<PeakLevel> {
  const peakCount = Math.ceil(level.lows.length / factor);
  const lows = new Float32Array(peakCount);
  const highs = new Float32Array(peakCount);
  for (let index = 0; index < peakCount; index++) {
    const start = index * factor;
    const { low, high } = scanLevel(level, start, start + factor);
    lows[index] = low;
    highs[index] = high;
    if (index % PEAKS_PER_STEP === 0) {
      yield index / peakCount;
    }
  }
  return { framesPerPeak: level.framesPerPeak * factor, lows, highs };
}

/** The result always includes zero. `end` is exclusive. */
function scanLevel(
  { lows, highs }: PeakLevel,
  start: number,
  end: number,
): { low: number; high: number } {
  const boundedEnd = Math.min(end, lows.length);
  let low = 0;
  let high = 0;
  for (let index = start; index < boundedEnd; index++) {
    low = lows[index] < low ? lows[index] : low;
    high = highs[index] > high ? highs[index] : high;
  }
  return { low, high };
}

function* buildTracks(
  sampleArrays: readonly ArrayLike<number>[],
  frameCount: Frames,
): Steps<PeakLevel[][]> {
  const tracks: PeakLevel[][] = [];
  for (const samples of sampleArrays) {
    let level: PeakLevel = {
      framesPerPeak: frameCount / Math.max(1, samples.length),
      lows: samples,
      highs: samples,
    };
    const levels = [level];
    let factor = FIRST_REDUCTION_FACTOR;
    while (level.lows.length > factor) {
      level = yield* reduceLevel(level, factor);
      levels.push(level);
      factor = REDUCTION_FACTOR;
    }
    tracks.push(levels);
  }
  return tracks;
}

export function* buildPeakLevels(source: PeakSource): Steps<PeakLevels> {
  if ('pcm' in source) {
    // Copied, because an Int16Array needs an even byte offset.
    const { buffer } = new Uint8Array(source.pcm);
    const samples = new Int16Array(buffer, 0, source.pcm.length >> 1);
    const frameCount = Math.floor(samples.length / source.channels);
    return {
      frameCount,
      fullScale: PCM_FULL_SCALE,
      tracks: yield* buildTracks([samples], frameCount),
    };
  }
  const frameCount = source.channels[0].length;
  return {
    frameCount,
    fullScale: 1,
    tracks: yield* buildTracks(source.channels, frameCount),
  };
}

/** A single coarse level from thumbnail `peaks`, to draw until the audio is loaded. */
export function convertThumbnailToLevels(
  peaks: Float32Array,
  frameCount: Frames,
): PeakLevels {
  const level = {
    framesPerPeak: frameCount / Math.max(1, peaks.length),
    lows: peaks.map(peak => -peak),
    highs: peaks,
  };
  return { frameCount, fullScale: 1, tracks: [[level]] };
}

/** The extremes, from -1 to 1, of the peaks that overlap frames `from` to `to`. */
export function getPeakRange(
  { tracks, fullScale }: PeakLevels,
  from: Frames,
  to: Frames,
): { low: number; high: number } {
  const ranges = tracks.map(levels => {
    const level =
      levels.filter(({ framesPerPeak }) => framesPerPeak <= to - from).pop() ??
      levels[0];
    return scanLevel(
      level,
      Math.floor(from / level.framesPerPeak),
      Math.ceil(to / level.framesPerPeak),
    );
  });
  return {
    low: Math.max(-1, Math.min(...ranges.map(range => range.low)) / fullScale),
    high: Math.min(1, Math.max(...ranges.map(range => range.high)) / fullScale),
  };
}

/** The level, from 0 to 1, of each of `peakCount` equal parts of `range`. */
export function getThumbnailPeaks(
  levels: PeakLevels,
  { from, to }: FrameRange,
  peakCount: number,
): number[] {
  const framesPerPeak = (to - from) / peakCount;
  return Array.from({ length: peakCount }, (_, index) => {
    const start = from + index * framesPerPeak;
    const { low, high } = getPeakRange(levels, start, start + framesPerPeak);
    return Math.max(high, -low);
  });
}
