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
import type { SyncContext } from './sync/SyncContext';
import { SyncEngine } from './sync/SyncEngine';
import { FreshReadings } from './unit/FreshReadings';
import { TransferGuard } from './unit/TransferGuard';

export async function openContext(services: Services): Promise<Context> {
  const records = await openRecords(services);
  const units = await UnitStore.open(records);
  const link = services.createLink(units);
  const jobs = new JobRunner(services.clock, services.host);
  const sounds = new SoundStore(records);
  const soundCache = await SoundCache.open(records, sounds);
  const saveRetrier = new SaveRetrier(services.clock);
  const drafts = await Drafts.open(records, records.contents, saveRetrier);
  const projectSounds = new ProjectSounds(link, soundCache, sounds);
  const overrideStore = await PadOverrideStore.open(records);
  const padOverrides = new PadOverrides(link, overrideStore, services.clock);
  const bounces = new BounceStore(records, services.files);
  const inputMonitor = new InputMonitor(services.audioInput, link);
  const recordings = await openRecordingStore(records);
  const player = new Player(services);
  const previewContext = { services, link, drafts, projectSounds, player };
  const preview = new Preview(previewContext);
  const clockFollower = new ClockFollower(link, services.clock);
  const uploadQueue = new UploadQueue();
  records.contents.retainFiles(id => uploadQueue.hasContent(id));
  const context: SyncContext = {
    services,
    link,
    clockFollower,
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
    padOverrides,
    padSetups: await openPadSetupStore(records),
    bounces,
    inputMonitor,
    takeRecorder: new TakeRecorder({
      bounces,
      inputMonitor,
      link,
      padOverrides,
      services,
    }),
    recordings,
    sampleRecorder: new SampleRecorder({
      inputMonitor,
      recordings,
      saveRetrier,
      services,
      sounds,
    }),
    uploadQueue,
    sounds,
    soundCache,
    projectSounds,
    unitThumbnails: new UnitThumbnails(link, records, services.clock),
    kits: await openKitStore(records),
    midiPatterns: await openMidiPatternStore(records),
    noteTemplates: await openNoteTemplateStore(records),
    player,
    preview,
    noteAudition: new NoteAudition(previewContext),
    chordPresets: await openChordPresetStore(records),
    instrument: new Instrument({
      services,
      link,
      clockFollower,
      preview,
      drafts,
    }),
    preferenceCopies: await openPreferenceCopyStore(records),
  };
  const sync = services.sync && new SyncEngine(context, services.sync.store);
  return { ...context, sync };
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
