import type { FileStore } from '../../src/services/FileStore';
import type { MediaConverter } from '../../src/services/MediaConverter';
import { throwIfCancelled } from '../../src/types/work';
import { createDecodeError, createEncodeError } from '../mediaErrors';
import { storedFile } from './files';

/** The codecs are over a megabyte, so they load on first use. */
export function createWebMediaConverter(files: FileStore): MediaConverter {
  return {
    async encodeM4a(wavPath, outputPath) {
      try {
        const { encodeM4a } = await import('./encodeM4a');
        await files.write(
          outputPath,
          await encodeM4a(await storedFile(wavPath)),
        );
      } catch (error) {
        throw createEncodeError(error);
      }
    },

    async readAudioDuration(file) {
      try {
        const { readAudioDuration } = await import('./decodeMedia');
        return await readAudioDuration(file);
      } catch (error) {
        throw createDecodeError(error);
      }
    },

    async extractAudio(file, wavPath, options) {
      const writer = await files.create(wavPath);
      try {
        const { extractAudio } = await import('./decodeMedia');
        await extractAudio(file, writer, options);
        await writer.close();
      } catch (error) {
        await writer.abort();
        throwIfCancelled(options.signal);
        throw createDecodeError(error);
      }
    },
  };
}
