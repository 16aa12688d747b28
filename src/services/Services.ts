import type { AudioEngine } from './AudioEngine';
import type { BackupCodec } from './BackupCodec';
import type { AudioInput } from './AudioInput';
import type { AudioOutput } from './AudioOutput';
import type { Clock } from './Clock';
import type { DatabasePort } from './DatabasePort';
import type { DeviceLink } from './DeviceLink';
import type { Documents } from './Documents';
import type { FileStore } from './FileStore';
import type { Host } from './Host';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaConverter } from './MediaConverter';
import type { StemModelRunner } from './StemModelRunner';
import type { SyncDirectoryPicker } from './SyncDirectory';
import type { SyncStore } from './SyncStore';
import type { TransferJournal } from './TransferJournal';
import type { WindowLock } from './WindowLock';

/** All that the app needs from outside. Each entry point builds its own. */
export interface Services {
  clock: Clock;
  host: Host;
  database: DatabasePort;
  files: FileStore;
  keyValues: KeyValueStore;
  documents: Documents;
  backupCodec: BackupCodec;
  windowLock: WindowLock | null;
  /** Called once storage is open, since the link must record an open stream there. */
  createLink(journal: TransferJournal): DeviceLink;
  audioEngine: AudioEngine;
  /** Null on phones and tablets. */
  stemModelRunner: StemModelRunner | null;
  audioInput: AudioInput;
  mediaConverter: MediaConverter;
  audioOutput: AudioOutput;
  /** Null in a browser that cannot open a directory. */
  sync: { store: SyncStore; picker: SyncDirectoryPicker } | null;
}
