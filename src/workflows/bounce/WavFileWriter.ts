import type { BitDepth } from '../../formats/wav/sampleFormat';
import {
  encodeStereoPcm,
  getFrameSize,
  measurePeak,
} from '../../formats/wav/stereoPcm';
import { wavHeader } from '../../formats/wav/writeWav';
import type { StereoAudio } from '../../services/AudioEngine';
import type { FileStore, SeekableFileWriter } from '../../services/FileStore';
import type { WavFileInfo } from '../../storage/BounceRecord';
import type { Frames, Hertz } from '../../types/units';

export const BOUNCE_SAMPLE_RATE: Hertz = 48000;

/** The resolution of the waveform and of silence skipping. */
const WINDOW_FRAME_COUNT: Frames = 512;
const SILENCE_BLOCK_FRAME_COUNT: Frames = 2 ** 16;
const WAVEFORM_POINT_COUNT = 256;

export interface WavFileSettings {
  path: string;
  bitDepth: BitDepth;
  gain: number;
}

export function sliceAudio(
  { left, right }: StereoAudio,
  from: Frames,
  to?: Frames,
): StereoAudio {
  return { left: left.subarray(from, to), right: right.subarray(from, to) };
}

/** Streams stereo audio to a WAV file, and measures its peak and waveform on the way. */
export class WavFileWriter {
  frameCount: Frames = 0;
  private readonly windowPeaks: { frame: Frames; peak: number }[] = [];

  private constructor(
    private readonly output: SeekableFileWriter,
    private readonly settings: WavFileSettings,
  ) {}

  /** Lets `writeAudio` fill the file. If it rejects, no file is left. */
  static async writeFile(
    files: FileStore,
    settings: WavFileSettings,
    writeAudio: (writer: WavFileWriter) => Promise<void>,
  ): Promise<WavFileInfo> {
    const output = await files.create(settings.path);
    try {
      const writer = new WavFileWriter(output, settings);
      await output.append(writer.encodeHeader());
      await writeAudio(writer);
      await output.overwrite(0, writer.encodeHeader());
      await output.close();
      return writer.getInfo();
    } catch (error) {
      await output.abort();
      throw error;
    }
  }

  appendAudio(audio: StereoAudio): Promise<void> {
    const { bitDepth, gain } = this.settings;
    const frameSize = getFrameSize(bitDepth);
    const pcm = new Uint8Array(audio.left.length * frameSize);
    for (let from = 0; from < audio.left.length; from += WINDOW_FRAME_COUNT) {
      const window = sliceAudio(audio, from, from + WINDOW_FRAME_COUNT);
      const peak = measurePeak(window);
      if (peak > 0) {
        this.windowPeaks.push({ frame: this.frameCount + from, peak });
        encodeStereoPcm(window, gain, bitDepth, pcm.subarray(from * frameSize));
      }
    }
    this.frameCount += audio.left.length;
    return this.output.append(pcm);
  }

  /** Appends silence until the file has at least `frameCount` frames. */
  async padToLength(frameCount: Frames): Promise<void> {
    const frameSize = getFrameSize(this.settings.bitDepth);
    while (this.frameCount < frameCount) {
      const blockFrameCount = Math.min(
        SILENCE_BLOCK_FRAME_COUNT,
        frameCount - this.frameCount,
      );
      this.frameCount += blockFrameCount;
      await this.output.append(new Uint8Array(blockFrameCount * frameSize));
    }
  }

  private encodeHeader(): Uint8Array {
    const { bitDepth } = this.settings;
    const size = this.frameCount * getFrameSize(bitDepth);
    return wavHeader({
      channels: 2,
      sampleRate: BOUNCE_SAMPLE_RATE,
      bitDepth,
      size,
    });
  }

  private getInfo(): WavFileInfo {
    const { path, bitDepth } = this.settings;
    const { frameCount } = this;
    const windowCount = Math.max(
      1,
      Math.floor(frameCount / WINDOW_FRAME_COUNT),
    );
    const points = new Array<number>(
      Math.min(WAVEFORM_POINT_COUNT, windowCount),
    ).fill(0);
    for (const { frame, peak } of this.windowPeaks) {
      const index = Math.floor((frame * points.length) / frameCount);
      points[index] = Math.max(points[index], peak);
    }
    const sourcePeak = Math.max(...points);
    return {
      path,
      size: this.encodeHeader().length + frameCount * getFrameSize(bitDepth),
      frameCount,
      sourcePeak,
      waveform: points.map(peak =>
        peak === 0 ? 0 : Number((peak / sourcePeak).toFixed(2)),
      ),
    };
  }
}
