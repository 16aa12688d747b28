import {
  encodePcmChunk,
  getFrameSize,
  PEAK_WINDOW_FRAME_COUNT,
  type PcmChunk,
  type PcmFormat,
} from '../../formats/pcm/stereoPcm';
import { wavHeader } from '../../formats/wav/writeWav';
import type { StereoAudio } from '../../services/AudioEngine';
import type { FileStore, SeekableFileWriter } from '../../services/FileStore';
import type { WavFileInfo } from '../../storage/BounceRecord';
import type { Frames, Hertz } from '../../types/units';
import { writeAndClose } from '../files/writeAndClose';

export const BOUNCE_SAMPLE_RATE: Hertz = 48000;
/** Two hours. Longer 24-bit files exceed 2 GiB, which many programs cannot read. */
export const MAX_FRAME_COUNT: Frames = 2 * 60 * 60 * BOUNCE_SAMPLE_RATE;

const SILENCE_BLOCK_FRAME_COUNT: Frames = 2 ** 16;
const WAVEFORM_POINT_COUNT = 256;

export interface WavFileSettings extends PcmFormat {
  path: string;
}

/** Streams stereo audio to a WAV file, and collects its peak and waveform. */
export class WavFileWriter {
  frameCount: Frames = 0;
  private readonly peakRuns: {
    startFrame: Frames;
    peaks: readonly number[];
  }[] = [];

  private constructor(
    private readonly output: SeekableFileWriter,
    private readonly settings: WavFileSettings,
  ) {}

  /** Lets `writeAudio` fill the file. If it rejects, no file is left. */
  static async writeFile(
    files: Pick<FileStore, 'create'>,
    settings: WavFileSettings,
    writeAudio: (writer: WavFileWriter) => Promise<void>,
  ): Promise<WavFileInfo> {
    const output = await files.create(settings.path);
    const writer = new WavFileWriter(output, settings);
    await writeAndClose(output, async () => {
      await output.append(writer.encodeHeader());
      await writeAudio(writer);
      await output.overwrite(0, writer.encodeHeader());
    });
    return writer.getInfo();
  }

  appendAudio(audio: StereoAudio): Promise<void> {
    return this.appendChunks([encodePcmChunk(audio, this.settings)]);
  }

  /** Appends chunks that are already in the file's format. */
  appendChunks(chunks: readonly PcmChunk[]): Promise<void> {
    for (const { pcm, peaks } of chunks) {
      this.peakRuns.push({ startFrame: this.frameCount, peaks });
      this.frameCount += pcm.length / getFrameSize(this.settings.bitDepth);
    }
    return this.output.appendChunks(chunks.map(chunk => chunk.pcm));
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

  private reducePeaks(): number[] {
    const windowCount = Math.max(
      1,
      Math.floor(this.frameCount / PEAK_WINDOW_FRAME_COUNT),
    );
    const points = new Array<number>(
      Math.min(WAVEFORM_POINT_COUNT, windowCount),
    ).fill(0);
    for (const { startFrame, peaks } of this.peakRuns) {
      peaks.forEach((peak, windowIndex) => {
        const frame = startFrame + windowIndex * PEAK_WINDOW_FRAME_COUNT;
        const pointIndex = Math.floor(
          (frame * points.length) / this.frameCount,
        );
        points[pointIndex] = Math.max(points[pointIndex], peak);
      });
    }
    return points;
  }

  private getInfo(): WavFileInfo {
    const { path, bitDepth } = this.settings;
    const { frameCount } = this;
    const points = this.reducePeaks();
    const sourcePeak = Math.max(...points);
    return {
      path,
      size: this.encodeHeader().length + frameCount * getFrameSize(bitDepth),
      frameCount,
      sourcePeak,
      waveform: points.map(peak =>
        peak === 0 ? 0 : Math.round((100 * peak) / sourcePeak) / 100,
      ),
    };
  }
}
