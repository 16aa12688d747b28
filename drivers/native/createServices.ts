import * as fs from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as picker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import { AppRegistry, AppState, Platform, TextInput } from 'react-native';
import { isTablet } from 'react-native-device-info';
import haptics from 'react-native-haptic-feedback';
import shareSheet from 'react-native-share';
import type { MidiAccess } from '../../src/services/MidiAccess';
import type { Services } from '../../src/services/Services';
import keys from '../../src/specs/NativeKeys';
import midiModule from '../../src/specs/NativeMidi';
import safeguards from '../../src/specs/NativeSafeguards';
import { createAudioEngine } from '../audio/createAudioEngine';
import { createDeviceLink } from '../sampler/createDeviceLink';
import { systemClock } from '../systemClock';
import { createBackupCodec } from '../work/createBackupCodec';
import { createSlicedRunner } from '../work/slicedRunner';
import { createNativeDatabase } from './database';
import { createNativeDocuments } from './documents';
import { NativeFiles } from './files';
import { createNativeHost } from './host';
import { NativeMidiAccess } from './midi';

export function createNativeMidi(): MidiAccess {
  return new NativeMidiAccess(midiModule, systemClock);
}

export function createNativeServices(midi: MidiAccess): Services {
  const clock = systemClock;
  const files = new NativeFiles(fs, safeguards);
  const workRunner = createSlicedRunner(clock);
  return {
    audioEngine: createAudioEngine(workRunner),
    backupCodec: createBackupCodec(workRunner),
    clock,
    createLink: journal => createDeviceLink({ midi, clock, journal }),
    database: createNativeDatabase(files),
    documents: createNativeDocuments({ fs, picker, shareSheet }),
    files,
    host: createNativeHost({
      system: Platform.OS === 'ios' ? 'ios' : 'android',
      isTablet: isTablet(),
      isTyping: () => Boolean(TextInput.State.currentlyFocusedInput()),
      appRegistry: AppRegistry,
      appState: AppState,
      haptics,
      keepAwake,
      keys,
      safeguards,
    }),
    keyValues: createAsyncStorage('padloft-settings'),
    windowLock: null,
  };
}
