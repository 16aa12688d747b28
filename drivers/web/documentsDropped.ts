import type { Documents } from '../../src/services/Documents';
import type { ReadableFile } from '../../src/services/FileStore';
import { Listeners } from '../../src/types/Listeners';
import { createUnreadableFile } from '../createUnreadableFile';
import { toReadableFile } from './documentsReadable';

type DragEventName = 'dragenter' | 'dragover' | 'dragleave' | 'drop';

export function watchDrops(): NonNullable<Documents['drops']> {
  const hover = new Listeners<[boolean]>();
  const dropped = new Listeners<[ReadableFile[]]>();
  // A drag enters the next element before it leaves the last.
  let elementsEntered = 0;

  function setEntered(count: number): void {
    const wasHovering = elementsEntered > 0;
    const isHovering = count > 0;
    elementsEntered = Math.max(0, count);
    if (isHovering !== wasHovering) {
      hover.emit(isHovering);
    }
  }

  onFileDrag('dragenter', () => setEntered(elementsEntered + 1));
  onFileDrag('dragleave', () => setEntered(elementsEntered - 1));
  onFileDrag('dragover', transfer => {
    transfer.dropEffect = 'copy';
  });
  onFileDrag('drop', async transfer => {
    setEntered(0);
    const files = await Promise.all(Array.from(transfer.items, filesOfItem));
    dropped.emit(files.flat());
  });
  return { onHover: hover.add, onFiles: dropped.add };
}

function onFileDrag(
  name: DragEventName,
  listener: (transfer: DataTransfer) => void,
): void {
  window.addEventListener(name, event => {
    if (event.dataTransfer?.types.includes('Files')) {
      // Left alone, the browser would open the file itself.
      event.preventDefault();
      listener(event.dataTransfer);
    }
  });
}

async function filesOfItem(item: DataTransferItem): Promise<ReadableFile[]> {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) {
    return filesUnder(entry);
  }
  const file = item.getAsFile();
  return file ? [toReadableFile(file)] : [];
}

async function filesUnder(entry: FileSystemEntry): Promise<ReadableFile[]> {
  try {
    if (entry.isFile) {
      const file = await new Promise<File>((resolve, reject) =>
        (entry as FileSystemFileEntry).file(resolve, reject),
      );
      return [toReadableFile(file)];
    }
    const entries = await visibleEntries(entry as FileSystemDirectoryEntry);
    return (await Promise.all(entries.map(filesUnder))).flat();
  } catch (error) {
    return [createUnreadableFile(entry.name, error)];
  }
}

async function visibleEntries(
  folder: FileSystemDirectoryEntry,
): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  let more: FileSystemEntry[];
  do {
    more = await new Promise((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    entries.push(...more);
  } while (more.length > 0);
  return entries
    .filter(entry => !entry.name.startsWith('.'))
    .sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));
}
