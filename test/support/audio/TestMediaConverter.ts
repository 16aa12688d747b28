import type { FileStore } from '../../../src/services/FileStore';
import type { MediaConverter } from '../../../src/services/MediaConverter';

/** Copies the input unchanged and logs each call. The browser tests run real codecs. */
export class TestMediaConverter implements MediaConverter {
  readonly calls: { method: keyof MediaConverter; inputPath: string }[] = [];

  constructor(private readonly files: FileStore) {}

  async encodeM4a(inputPath: string, outputPath: string) {
    this.calls.push({ method: 'encodeM4a', inputPath });
    await this.files.write(outputPath, await this.files.read(inputPath));
  }

  async extractAudio(inputPath: string, outputPath: string) {
    this.calls.push({ method: 'extractAudio', inputPath });
    await this.files.write(outputPath, await this.files.read(inputPath));
  }
}
