import { createDeviceLink } from '../../../drivers/sampler/createDeviceLink';
import { createBackupCodec } from '../../../drivers/work/createBackupCodec';
import { createSlicedRunner } from '../../../drivers/work/slicedRunner';
import type { Clock } from '../../../src/services/Clock';
import type { MidiAccess } from '../../../src/services/MidiAccess';
import type { Services } from '../../../src/services/Services';
import type { SyncStore } from '../../../src/services/SyncStore';
import { FixedAudioEngine } from '../audio/FixedAudioEngine';
import { TestAudioInput } from '../audio/TestAudioInput';
import { TestMediaConverter } from '../audio/TestMediaConverter';
import { TestAudioOutput } from '../audio/TestAudioOutput';
import { MemoryStorage } from '../storage/MemoryStorage';
import { MemorySyncStore } from '../sync/MemorySyncStore';
import { TestDocuments } from './TestDocuments';
import { TestHost } from './TestHost';

/** The real link and database over stand-ins for the cable, the disk and the speaker. */
export function testServices(
  clock: Clock,
  midi: MidiAccess,
  storage = new MemoryStorage(),
  syncStore: SyncStore = new MemorySyncStore(),
) {
  return {
    clock,
    host: new TestHost(),
    database: storage.database,
    files: storage.files,
    keyValues: storage.keyValues,
    documents: new TestDocuments(storage.files),
    backupCodec: createBackupCodec(createSlicedRunner(clock), clock),
    stemModelRunner: null,
    sync: {
      store: syncStore,
      picker: {
        pickDirectory: async (): Promise<string | null> => 'Music',
        requestAccess: null,
      },
    },
    windowLock: null,
    createLink: journal => createDeviceLink({ midi, clock, journal }),
    audioEngine: new FixedAudioEngine(),
    audioInput: new TestAudioInput(clock),
    mediaConverter: new TestMediaConverter(storage.files),
    audioOutput: new TestAudioOutput(clock),
  } satisfies Services;
}
