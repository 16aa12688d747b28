import type { Documents } from '../../src/services/Documents';
import type { ReadableFile } from '../../src/services/FileStore';
import { Listeners } from '../../src/types/Listeners';
import { createUnreadableFile } from '../createUnreadableFile';
import { toReadableFile } from './documentsReadable';

interface LaunchParams {
  files: readonly FileSystemFileHandle[];
}

declare global {
  interface Window {
    /** The File Handling API, which only Chromium has. */
    launchQueue?: {
      setConsumer(consumer: (params: LaunchParams) => void): void;
    };
  }
}

function openHandle(handle: FileSystemFileHandle): Promise<ReadableFile> {
  return handle
    .getFile()
    .then(toReadableFile, error => createUnreadableFile(handle.name, error));
}

export function watchOpenedFiles(): Documents['onOpened'] {
  const queuedFiles: ReadableFile[] = [];
  const arrivals = new Listeners();
  window.launchQueue?.setConsumer(async ({ files }) => {
    const openedFiles = await Promise.all(files.map(openHandle));
    queuedFiles.push(...openedFiles);
    arrivals.emit();
  });

  return listener => {
    const deliverFiles = (): void => {
      if (queuedFiles.length > 0) {
        listener(queuedFiles.splice(0));
      }
    };
    queueMicrotask(() => arrivals.emit());
    return arrivals.add(deliverFiles);
  };
}
