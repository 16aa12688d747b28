import { createDecodeError } from '../../../drivers/mediaErrors';
import type { FileStore, ReadableFile } from '../../../src/services/FileStore';
import type { MediaConverter } from '../../../src/services/MediaConverter';

/** Encodes by copying, and decodes by looking up `audioTracks`. The browser tests run real codecs. */
export class TestMediaConverter implements MediaConverter {
  readonly calls: { method: keyof MediaConverter; inputPath: string }[] = [];
  /** By file name. Null is a video without audio, and a file that is not listed is undecodable. */
  readonly audioTracks = new Map<
    string,
    { duration: number; wav: Uint8Array } | null
  >();

  constructor(private readonly files: FileStore) {}

  async encodeM4a(inputPath: string, outputPath: string) {
    this.calls.push({ method: 'encodeM4a', inputPath });
    await this.files.write(outputPath, await this.files.read(inputPath));
  }

  async readAudioDuration({ name }: ReadableFile) {
    if (!this.audioTracks.has(name)) {
      throw createDecodeError(name);
    }
    return this.audioTracks.get(name)?.duration ?? null;
  }

  async extractAudio({ name }: ReadableFile, outputPath: string) {
    this.calls.push({ method: 'extractAudio', inputPath: name });
    await this.files.write(outputPath, this.audioTracks.get(name)!.wav);
  }
}
