import type * as Picker from '@react-native-documents/picker';
import type Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import type { Documents, SharedFile } from '../../src/services/Documents';
import type { ReadableFile } from '../../src/services/FileStore';
import type { Spec as OpenedFiles } from '../../src/specs/NativeOpenedFiles';
import { safeFileName, splitFileName } from '../../src/text/fileNames';
import { failingAs } from '../../src/text/storageErrors';
import { createCancelledError } from '../../src/types/work';
import {
  folderOf,
  removeIfThere,
  temporaryPaths,
  type FileSystem,
} from './disk';
import { locate } from './files';
import { openLocalCopy, watchOpenedFiles } from './openedFiles';
import { isPickerCancellation } from './pickerErrors';

interface Libraries {
  fs: FileSystem;
  openedFiles: OpenedFiles;
  picker: typeof Picker;
  shareSheet: typeof Share;
}

export function createNativeDocuments({
  fs,
  openedFiles,
  picker,
  shareSheet,
}: Libraries): Documents {
  // An import, or the app that was shared to, may read a copy at any time, so each stays
  // until the next start.
  const copyPath = temporaryPaths(fs, `${fs.CachesDirectoryPath}/copies`);

  async function choose(): Promise<Picker.DocumentPickerResponse[]> {
    try {
      return await picker.pick({ allowMultiSelection: true });
    } catch (error) {
      if (isPickerCancellation(picker, error)) {
        return [];
      }
      throw error;
    }
  }

  /** What Android picks is a stream, perhaps from a cloud drive, and cannot be read in ranges. */
  async function copyIn({
    uri,
    name,
  }: Picker.DocumentPickerResponse): Promise<ReadableFile> {
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    const kept = decodeURIComponent(copy.localUri);
    // iOS infers a media file's container from its extension.
    const path = (await copyPath()) + splitFileName(name ?? '').extension;
    await fs.moveFile(kept, path);
    await removeIfThere(fs, folderOf(kept));
    return openLocalCopy(fs, path, name ?? 'Untitled');
  }

  /** Returns the copy's URL. The sheet shows a file's own name, and on Android it can read only the caches. */
  async function copyForSharing({ path, name }: SharedFile): Promise<string> {
    const directory = await copyPath();
    const fileName = safeFileName(name);
    await fs.mkdir(directory);
    await fs.copyFile(locate(fs, path), `${directory}/${fileName}`);
    return `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
  }

  async function openShareSheet(options: ShareOptions): Promise<void> {
    const { success } = await shareSheet.open({
      ...options,
      failOnCancel: false,
    });
    if (!success) {
      throw createCancelledError('The share sheet was dismissed.');
    }
  }

  return {
    pick: () =>
      failingAs('document', async () =>
        Promise.all((await choose()).map(copyIn)),
      ),
    share: (path, name, mimeType) =>
      failingAs('notSaved', async () => {
        const url = await copyForSharing({ path, name });
        await openShareSheet({ url, type: mimeType });
      }),
    shareAll: (files, mimeType) =>
      failingAs('notSaved', async () => {
        const urls = await Promise.all(files.map(copyForSharing));
        await openShareSheet({ urls, type: mimeType });
      }),
    drops: null,
    onOpened: watchOpenedFiles(fs, openedFiles, copyPath),
    keepFolder: null,
  };
}
