import { readFrames, type AudioFile } from '../../formats/pcm/AudioFile';
import { measureChannelPeak } from '../../formats/pcm/stereoPcm';
import type { Frames } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import type { FrameSource } from '../playback/Playable';
import { downmixToStereo } from './readAudio';

const PEAK_COUNT = 160;
const FRAMES_PER_PEAK: Frames = 4096;

/** Reads a short window for each peak, so the cost does not grow with the file. */
export async function readOverviewPeaks(
  file: AudioFile,
  signal: AbortSignal,
): Promise<number[]> {
  const peaks: number[] = [];
  for (let index = 0; index < PEAK_COUNT; index++) {
    throwIfCancelled(signal);
    const start = Math.floor((index * file.frameCount) / PEAK_COUNT);
    const channels = await readFrames(
      file,
      start,
      Math.min(FRAMES_PER_PEAK, file.frameCount - start),
    );
    peaks.push(Math.max(...channels.map(measureChannelPeak)));
  }
  return peaks;
}

export function createFileFrameSource(file: AudioFile): FrameSource {
  return {
    sampleRate: Math.round(file.sampleRate),
    frameCount: file.frameCount,
    async readFrames(startFrame, frameCount) {
      const [left, right = left] = downmixToStereo(
        await readFrames(file, startFrame, frameCount),
      );
      return { left, right };
    },
  };
}
