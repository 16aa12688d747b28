import * as fs from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as picker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import { AppRegistry, AppState, Platform, TextInput } from 'react-native';
import {
  AudioContext,
  AudioManager,
  AudioRecorder,
} from 'react-native-audio-api';
import { isTablet } from 'react-native-device-info';
import haptics from 'react-native-haptic-feedback';
import * as permissions from 'react-native-permissions';
import shareSheet from 'react-native-share';
import type { MidiAccess } from '../../src/services/MidiAccess';
import type { Services } from '../../src/services/Services';
import keys from '../../src/specs/NativeKeys';
import media from '../../src/specs/NativeMedia';
import midiModule from '../../src/specs/NativeMidi';
import openedFiles from '../../src/specs/NativeOpenedFiles';
import safeguards from '../../src/specs/NativeSafeguards';
import syncDirectoryModule from '../../src/specs/NativeSyncDirectory';
import { createAudioEngine } from '../audioEngine/createAudioEngine';
import { createDeviceLink } from '../sampler/createDeviceLink';
import { DirectorySyncStore } from '../sync/DirectorySyncStore';
import { systemClock } from '../systemClock';
import { createBackupCodec } from '../work/createBackupCodec';
import { createSlicedRunner } from '../work/slicedRunner';
import { NativeAudioInput } from './audioInput';
import { createNativeAudioOutput } from './audioOutput';
import { createNativeDatabase } from './database';
import { createNativeDocuments } from './documents';
import { NativeFiles } from './files';
import { createNativeHost } from './host';
import { createNativeMediaConverter } from './mediaConverter';
import { NativeMidiAccess } from './midi';
import { createNativeSyncDirectory } from './syncDirectory';

export function createNativeMidi(): MidiAccess {
  return new NativeMidiAccess(midiModule, systemClock);
}

export function createNativeServices(midi: MidiAccess): Services {
  const clock = systemClock;
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  const files = new NativeFiles(fs, safeguards);
  const workRunner = createSlicedRunner(clock);
  const keyValues = createAsyncStorage('padloft-settings');
  const directory = createNativeSyncDirectory({
    nativeModule: syncDirectoryModule,
    picker,
    keyValues,
  });
  return {
    audioEngine: createAudioEngine(workRunner),
    backupCodec: createBackupCodec(workRunner, clock),
    audioInput: new NativeAudioInput({
      system,
      clock,
      permissions,
      media,
      audioManager: AudioManager,
      createRecorder: () => new AudioRecorder(),
    }),
    audioOutput: createNativeAudioOutput(
      { createGraph: () => new AudioContext(), audioManager: AudioManager },
      clock,
    ),
    clock,
    createLink: journal => createDeviceLink({ midi, clock, journal }),
    database: createNativeDatabase(files),
    documents: createNativeDocuments({ fs, openedFiles, picker, shareSheet }),
    files,
    host: createNativeHost({
      system,
      isTablet: isTablet(),
      isTyping: () => Boolean(TextInput.State.currentlyFocusedInput()),
      appRegistry: AppRegistry,
      appState: AppState,
      haptics,
      keepAwake,
      keys,
      safeguards,
    }),
    keyValues,
    mediaConverter: createNativeMediaConverter({ fs, media, safeguards }),
    stemModelRunner: null,
    sync: {
      store: new DirectorySyncStore({ directory, clock, files, keyValues }),
      picker: directory,
    },
    windowLock: null,
  };
}
