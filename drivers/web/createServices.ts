import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MidiAccess } from '../../src/services/MidiAccess';
import type { Services } from '../../src/services/Services';
import { createAudioEngine } from '../audio/createAudioEngine';
import { createDeviceLink } from '../sampler/createDeviceLink';
import { systemClock } from '../systemClock';
import { createBackupCodec } from '../work/createBackupCodec';
import { createWebAudioInput } from './audioInput';
import { createWebAudioOutput } from './audioOutput';
import { createWebDatabase } from './database';
import { createWebDocuments } from './documents';
import { createWebFiles } from './files';
import { createWebHost } from './host';
import { createWebMediaConverter } from './mediaConverter';
import { createStemModelRunner } from './stemModel/createStemModelRunner';
import { createWindowLock } from './windowLock';
import { createWorkerRunner } from './workerRunner';
import { startWorker } from './workerStart';

export function createWebServices(midi: MidiAccess): Services {
  const clock = systemClock;
  const files = createWebFiles();
  const workRunner = createWorkerRunner(startWorker);
  return {
    audioEngine: createAudioEngine(workRunner),
    backupCodec: createBackupCodec(workRunner, clock),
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
    windowLock: createWindowLock(),
  };
}
