import {
  FULL_QUALITY,
  type UploadFormat,
} from '../../music/samples/uploadFormat';
import type { StoredSound } from '../../storage/SoundStore';
import type { Failure } from '../../types/errors';
import type { ContentId, Slot } from '../../types/ids';
import { Listeners } from '../../types/Listeners';
import { SerialQueue } from '../../types/SerialQueue';
import type { Frames } from '../../types/units';
import { newId } from '../stamps';
import type { AudioSource } from './openAudioFile';
import { renameStoredSound } from './renameStoredSound';
import type { UploadStatus } from './UploadStatus';

export interface OversizedStatus {
  state: 'tooLong';
  source: AudioSource;
  maxFrameCount: Frames;
}

export type ItemStatus =
  | { state: 'preparing' }
  | { state: 'unreadable'; failure: Failure }
  | OversizedStatus
  | { state: 'ready'; sound: StoredSound; attemptedSlot?: Slot }
  | (UploadStatus & { sound: StoredSound });

export interface UploadItem {
  id: string;
  title: string;
  status: ItemStatus;
}

export interface UploadQueueState {
  items: readonly UploadItem[];
  isSheetOpen: boolean;
  firstSlot: Slot;
  format: UploadFormat;
  /** Why the latest batch stopped. */
  failure: Failure | null;
}

const EMPTY_QUEUE: UploadQueueState = {
  items: [],
  isSheetOpen: false,
  firstSlot: 1,
  format: FULL_QUALITY,
  failure: null,
};

function closeSource(status: ItemStatus): void {
  if (status.state === 'tooLong') {
    status.source.close();
  }
}

/** The files on their way to the unit. It holds open files, so it is not in the Redux store. */
export class UploadQueue {
  /** Decodes one batch of files at a time, which bounds memory use. */
  readonly decodeQueue = new SerialQueue();
  private readonly changes = new Listeners();
  private state = EMPTY_QUEUE;

  readonly onChange = this.changes.add;
  readonly getState = (): UploadQueueState => this.state;

  updateState(changes: Partial<UploadQueueState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  /** Opens the sheet, and returns the ids of the new items. */
  addItems(titles: readonly string[]): string[] {
    const newItems = titles.map((title): UploadItem => ({
      id: newId(),
      title,
      status: { state: 'preparing' },
    }));
    this.updateState({
      items: [...this.state.items, ...newItems],
      isSheetOpen: true,
    });
    return newItems.map(({ id }) => id);
  }

  hasItem(id: string): boolean {
    return this.state.items.some(item => item.id === id);
  }

  hasContent(contentId: ContentId): boolean {
    return this.state.items.some(
      ({ status }) => 'sound' in status && status.sound.content === contentId,
    );
  }

  /** The user may have removed item `id` while it was being prepared. */
  setStatus(id: string, status: ItemStatus): void {
    if (!this.hasItem(id)) {
      closeSource(status);
      return;
    }
    this.updateState({
      items: this.state.items.map(item =>
        item.id === id ? { ...item, status } : item,
      ),
    });
  }

  /** Sets the name that the item's sound gets on the unit. Does nothing unless the item is ready. */
  renameSound(id: string, name: string): void {
    const status = this.state.items.find(item => item.id === id)?.status;
    if (status?.state === 'ready') {
      this.setStatus(id, {
        ...status,
        sound: renameStoredSound(status.sound, name),
      });
    }
  }

  /** An emptied queue closes its sheet and forgets its options. */
  removeItems(shouldRemove: (item: UploadItem) => boolean): void {
    for (const { status } of this.state.items.filter(shouldRemove)) {
      closeSource(status);
    }
    const items = this.state.items.filter(item => !shouldRemove(item));
    this.updateState(items.length > 0 ? { items } : EMPTY_QUEUE);
  }
}

export interface PendingUpload {
  id: string;
  sound: StoredSound;
  attemptedSlot?: Slot;
}

/** The items that the next batch uploads. */
export function listPendingUploads(
  items: readonly UploadItem[],
): PendingUpload[] {
  return items.flatMap(({ id, status }) =>
    status.state === 'ready' || status.state === 'refused'
      ? [{ id, ...status }]
      : [],
  );
}
