import {
  decodeStereoPcm,
  getFrameSize,
  type BitDepth,
} from '../../formats/pcm/stereoPcm';
import type { FileStore } from '../../services/FileStore';
import type { WavFileInfo } from '../../storage/BounceRecord';
import type { FrameSource } from '../playback/Playable';
import { BOUNCE_SAMPLE_RATE } from './WavFileWriter';

/** Reads a stem's file in ranges, for playback. */
export async function openStemAudio(
  files: FileStore,
  { path, size, frameCount }: WavFileInfo,
  bitDepth: BitDepth,
): Promise<FrameSource> {
  const file = await files.open(path);
  const frameSize = getFrameSize(bitDepth);
  const dataOffset = size - frameCount * frameSize;
  return {
    sampleRate: BOUNCE_SAMPLE_RATE,
    frameCount,
    async readFrames(startFrame, count) {
      const pcm = await file.read(
        dataOffset + startFrame * frameSize,
        count * frameSize,
      );
      return decodeStereoPcm(pcm, bitDepth);
    },
  };
}
