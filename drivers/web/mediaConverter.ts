import type { FileStore } from '../../src/services/FileStore';
import type { MediaConverter } from '../../src/services/MediaConverter';
import { createDecodeError, createEncodeError } from '../mediaErrors';
import { storedFile } from './files';

export function createWebMediaConverter(files: FileStore): MediaConverter {
  async function convertFile(
    inputPath: string,
    outputPath: string,
    format: 'm4a' | 'wav',
  ): Promise<void> {
    // The codecs are over a megabyte, so they load on first use.
    const { transcodeAudio } = await import('./transcodeAudio');
    const bytes = await transcodeAudio(await storedFile(inputPath), format);
    await files.write(outputPath, bytes);
  }

  return {
    encodeM4a: (wavPath, outputPath) =>
      convertFile(wavPath, outputPath, 'm4a').catch(error => {
        throw createEncodeError(error);
      }),
    extractAudio: (inputPath, wavPath) =>
      convertFile(inputPath, wavPath, 'wav').catch(error => {
        throw createDecodeError(error);
      }),
  };
}
