import type * as Picker from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import {
  MAX_SYNC_FILE_SIZE,
  type SyncDirectory,
  type SyncDirectoryPicker,
} from '../../src/services/SyncDirectory';
import type { Spec } from '../../src/specs/NativeSyncDirectory';
import { failingAs } from '../../src/text/storageErrors';
import { isPickerCancellation } from './pickerErrors';

const BOOKMARK_KEY = 'padloft.syncBookmark';

interface Dependencies {
  nativeModule: Spec;
  picker: typeof Picker;
  keyValues: KeyValueStore;
}

/** Handles `file:///…/Music/` and `content://…/tree/primary%3AMusic`. */
function getDirectoryName(uri: string): string {
  const segments = decodeURIComponent(uri).split(/[/:]/).filter(Boolean);
  return segments[segments.length - 1];
}

export function createNativeSyncDirectory({
  nativeModule,
  picker,
  keyValues,
}: Dependencies): SyncDirectory & SyncDirectoryPicker {
  async function loadBookmark(): Promise<string> {
    const bookmark = await keyValues.getItem(BOOKMARK_KEY);
    if (bookmark === null) {
      throw new Error(`${BOOKMARK_KEY} is not set`);
    }
    return bookmark;
  }

  async function pickDirectory(): Promise<string | null> {
    try {
      const response = await picker.pickDirectory({
        requestLongTermAccess: true,
      });
      if (response.bookmarkStatus === 'error') {
        throw new Error(response.bookmarkError);
      }
      await keyValues.setItem(BOOKMARK_KEY, response.bookmark);
      return getDirectoryName(response.uri);
    } catch (error) {
      if (isPickerCancellation(picker, error)) {
        return null;
      }
      throw error;
    }
  }

  return {
    pickDirectory: () => failingAs('folder', pickDirectory),
    requestAccess: null,
    listEntries: async path =>
      nativeModule.listEntries(await loadBookmark(), path),
    readFile: async path =>
      toByteArray(
        await nativeModule.readFile(
          await loadBookmark(),
          path,
          MAX_SYNC_FILE_SIZE,
        ),
      ),
    writeFile: async (path, bytes) =>
      nativeModule.writeFile(await loadBookmark(), path, fromByteArray(bytes)),
  };
}
