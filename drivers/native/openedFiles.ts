import type { Documents } from '../../src/services/Documents';
import type { ReadableFile } from '../../src/services/FileStore';
import type { OpenedFile, Spec } from '../../src/specs/NativeOpenedFiles';
import { splitFileName } from '../../src/text/fileNames';
import { failingAs } from '../../src/text/storageErrors';
import { createUnreadableFile } from '../createUnreadableFile';
import { readRange, removeIfThere, type FileSystem } from './disk';

export async function openLocalCopy(
  fs: FileSystem,
  path: string,
  name: string,
): Promise<ReadableFile> {
  const { size } = await fs.stat(path);
  return {
    name,
    size,
    absolutePath: path,
    read: (offset, length) =>
      failingAs('document', () =>
        readRange(fs, { path, size }, offset, length),
      ),
  };
}

export function watchOpenedFiles(
  fs: FileSystem,
  openedFiles: Spec,
  createCopyPath: () => Promise<string>,
): Documents['onOpened'] {
  /** Access to another app's file is temporary, and a content URI cannot be read in ranges. */
  async function copyFile({
    location,
    name,
    isTemporary,
  }: OpenedFile): Promise<ReadableFile> {
    try {
      const path = (await createCopyPath()) + splitFileName(name).extension;
      await fs.copyFile(location, path);
      if (isTemporary) {
        await removeIfThere(fs, location).catch(console.warn);
      }
      return await openLocalCopy(fs, path, name);
    } catch (error) {
      return createUnreadableFile(name, error);
    }
  }

  return listener => {
    const deliverFiles = async (): Promise<void> => {
      const queuedFiles = await openedFiles.takeFiles();
      if (queuedFiles.length > 0) {
        listener(await Promise.all(queuedFiles.map(copyFile)));
      }
    };
    const subscription = openedFiles.onFilesQueued(deliverFiles);
    deliverFiles();
    return () => subscription.remove();
  };
}
