import type { Services } from '../services/Services';
import { BounceStore } from '../storage/BounceStore';
import { openChordPresetStore } from '../storage/ChordPresetStore';
import { openKitStore } from '../storage/KitStore';
import { openMidiPatternStore } from '../storage/MidiPatternStore';
import { openNoteTemplateStore } from '../storage/NoteTemplateStore';
import { PadOverrideStore } from '../storage/PadOverrideStore';
import { openPadSetupStore } from '../storage/PadSetupStore';
import { openPreferenceCopyStore } from '../storage/PreferenceCopyStore';
import { openRecordingStore } from '../storage/RecordingStore';
import { openRecords } from '../storage/Records';
import { SaveRetrier } from '../storage/SaveRetrier';
import { SettingsStore } from '../storage/SettingsStore';
import { SoundStore } from '../storage/SoundStore';
import { UnitStore } from '../storage/UnitStore';
import { BackupLibrary } from './backups/BackupLibrary';
import { TakeRecorder } from './bounce/takes/TakeRecorder';
import { ClockFollower } from './clock/ClockFollower';
import type { Context } from './Context';
import type { CoreContext } from './CoreContext';
import { Drafts } from './drafts/Drafts';
import { FileReclaimer } from './FileReclaimer';
import { JobRunner } from './jobs/JobRunner';
import { PadOverrides } from './pads/PadOverrides';
import { Instrument } from './play/Instrument';
import { Player } from './playback/Player';
import { NoteAudition } from './preview/NoteAudition';
import { Preview } from './preview/Preview';
import { PrefetchGate } from './projects/PrefetchGate';
import { InputMonitor } from './recording/InputMonitor';
import { SampleRecorder } from './samples/SampleRecorder';
import { UploadQueue } from './samples/UploadQueue';
import { ProjectSounds } from './sounds/ProjectSounds';
import { SoundCache } from './sounds/SoundCache';
import { UnitThumbnails } from './sounds/UnitThumbnails';
import { SyncEngine } from './sync/SyncEngine';
import { FreshReadings } from './unit/FreshReadings';
import { TransferGuard } from './unit/TransferGuard';

async function openCoreContext(services: Services): Promise<CoreContext> {
  const records = await openRecords(services);
  const units = await UnitStore.open(records);
  const link = services.createLink(units);
  const jobs = new JobRunner(services.clock, services.host);
  const sounds = new SoundStore(records);
  const soundCache = await SoundCache.open(records, sounds);
  const saveRetrier = new SaveRetrier(services.clock);
  const drafts = await Drafts.open(records, records.contents, saveRetrier);
  const overrideStore = await PadOverrideStore.open(records);
  const uploadQueue = new UploadQueue();
  records.contents.retainFiles(id => uploadQueue.hasContent(id));
  return {
    services,
    link,
    clockFollower: new ClockFollower(link, services.clock),
    transferGuard: new TransferGuard(link, services.host),
    jobs,
    records,
    content: records.contents,
    fileReclaimer: new FileReclaimer(records.contents, jobs),
    saveRetrier,
    settings: new SettingsStore(services.keyValues),
    units,
    backups: await BackupLibrary.open(records),
    drafts,
    freshReadings: new FreshReadings(link),
    prefetchGate: new PrefetchGate(),
    padOverrides: new PadOverrides(link, overrideStore, services.clock),
    padSetups: await openPadSetupStore(records),
    bounces: new BounceStore(records, services.files),
    inputMonitor: new InputMonitor(services.audioInput, link),
    recordings: await openRecordingStore(records),
    uploadQueue,
    sounds,
    soundCache,
    projectSounds: new ProjectSounds(link, soundCache, sounds),
    unitThumbnails: new UnitThumbnails(link, records, services.clock),
    kits: await openKitStore(records),
    midiPatterns: await openMidiPatternStore(records),
    noteTemplates: await openNoteTemplateStore(records),
    player: new Player(services),
    chordPresets: await openChordPresetStore(records),
    preferenceCopies: await openPreferenceCopyStore(records),
  };
}

export async function openContext(services: Services): Promise<Context> {
  const core = await openCoreContext(services);
  const preview = new Preview(core);
  return {
    ...core,
    takeRecorder: new TakeRecorder(core),
    sampleRecorder: new SampleRecorder(core),
    preview,
    noteAudition: new NoteAudition(core),
    instrument: new Instrument({ ...core, preview }),
    sync: services.sync && new SyncEngine(core, services.sync.store),
  };
}

export async function closeContext({
  instrument,
  link,
  noteAudition,
  player,
  preview,
  records,
  saveRetrier,
  sync,
}: Context): Promise<void> {
  sync?.stopSync();
  instrument.deactivate();
  noteAudition.stop();
  player.stop();
  preview.stop();
  await link.disconnect();
  saveRetrier.stopRetries();
  await records.close();
}
