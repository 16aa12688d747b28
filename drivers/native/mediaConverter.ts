import type { ReadableFile } from '../../src/services/FileStore';
import type { MediaConverter } from '../../src/services/MediaConverter';
import type { Spec as MediaModule } from '../../src/specs/NativeMedia';
import type { Spec as Safeguards } from '../../src/specs/NativeSafeguards';
import { createDecodeError, createEncodeError } from '../mediaErrors';
import {
  folderOf,
  removeIfThere,
  temporaryPaths,
  type FileSystem,
} from './disk';
import { locate } from './files';

interface Dependencies {
  fs: FileSystem;
  media: MediaModule;
  safeguards: Pick<Safeguards, 'replaceFile'>;
}

function getAbsolutePath({ name, absolutePath }: ReadableFile): string {
  if (absolutePath === undefined) {
    throw new Error(`${name} has no absolutePath`);
  }
  return absolutePath;
}

export function createNativeMediaConverter({
  fs,
  media,
  safeguards,
}: Dependencies): MediaConverter {
  const createTemporaryPath = temporaryPaths(
    fs,
    `${fs.DocumentDirectoryPath}/conversions`,
  );

  /** Lets `write` fill a temporary file, then renames it to `outputPath`. */
  async function writeAtomically(
    outputPath: string,
    extension: string,
    write: (temporaryPath: string) => Promise<void>,
  ): Promise<void> {
    const targetPath = locate(fs, outputPath);
    const temporaryPath = `${await createTemporaryPath()}.${extension}`;
    try {
      await write(temporaryPath);
      await fs.mkdir(folderOf(targetPath));
      await safeguards.replaceFile(temporaryPath, targetPath);
    } finally {
      await removeIfThere(fs, temporaryPath);
    }
  }

  return {
    encodeM4a: (wavPath, outputPath) =>
      writeAtomically(outputPath, 'm4a', path =>
        media.encodeM4a(locate(fs, wavPath), path),
      ).catch(error => {
        throw createEncodeError(error);
      }),
    async readAudioDuration(file) {
      try {
        const duration = await media.readAudioDuration(getAbsolutePath(file));
        return duration < 0 ? null : duration;
      } catch (error) {
        throw createDecodeError(error);
      }
    },
    extractAudio: (file, wavPath) =>
      writeAtomically(wavPath, 'wav', path =>
        media.extractAudio(getAbsolutePath(file), path),
      ).catch(error => {
        throw createDecodeError(error);
      }),
  };
}
