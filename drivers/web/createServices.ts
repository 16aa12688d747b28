import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MidiAccess } from '../../src/services/MidiAccess';
import type { Services } from '../../src/services/Services';
import { createDeviceLink } from '../sampler/createDeviceLink';
import { DirectorySyncStore } from '../sync/DirectorySyncStore';
import { systemClock } from '../systemClock';
import { createWebAudioEngine } from './audioEngine';
import { createWebAudioInput } from './audioInput';
import { createWebAudioOutput } from './audioOutput';
import { createWebBackupCodec } from './backupCodec';
import { createWebDatabase } from './database';
import { createWebDocuments } from './documents';
import { createWebFiles } from './files';
import { createWebHost } from './host';
import { keepFilesAlive } from './keepFilesAlive';
import { createWebMediaConverter } from './mediaConverter';
import { createStemModelRunner } from './stemModel/createStemModelRunner';
import { createWebSyncDirectory } from './syncDirectory';
import { createWindowLock } from './windowLock';

export function createWebServices(midi: MidiAccess): Services {
  const clock = systemClock;
  const files = createWebFiles();
  keepFilesAlive();
  const directory = createWebSyncDirectory();
  return {
    audioEngine: createWebAudioEngine(),
    backupCodec: createWebBackupCodec(clock),
    audioInput: createWebAudioInput(clock),
    audioOutput: createWebAudioOutput(clock),
    clock,
    createLink: journal => createDeviceLink({ midi, clock, journal }),
    database: createWebDatabase(),
    documents: createWebDocuments(),
    files,
    host: createWebHost(),
    // The default instance writes to localStorage synchronously, so an immediate reload loses nothing.
    keyValues: AsyncStorage,
    mediaConverter: createWebMediaConverter(files),
    stemModelRunner: createStemModelRunner(),
    sync: directory && {
      store: new DirectorySyncStore({
        directory,
        clock,
        files,
        keyValues: AsyncStorage,
      }),
      picker: directory,
    },
    windowLock: createWindowLock(),
  };
}
