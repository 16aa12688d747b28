import { MAX_VELOCITY } from '../../music/limits';
import { buildMidiRoutes, getMidiAddress } from '../../music/midiRouting';
import { isSupertone, padAt, padName } from '../../music/pads';
import { secondsToTicks } from '../../music/time';
import type { SoundsBySlot } from '../../services/AudioEngine';
import type { OutputDevice } from '../../services/AudioOutput';
import type { ProjectId, ProjectRecord } from '../../storage/ProjectStore';
import type { PadId, Slot } from '../../types/ids';
import type { MidiPitch, Milliseconds } from '../../types/units';
import { AudioFeeder } from '../playback/AudioFeeder';
import { buildPadRequest } from '../playback/padRequest';
import type { PadPlayable } from '../playback/Playable';
import { findUnitObstacle } from './previewPlan';
import type { PreviewContext } from './PreviewState';

const NOTE_DURATION: Milliseconds = 250;
/** Background reads pause this long after a note, so that the unit settles and can play the next ones. */
const RESERVATION_DURATION: Milliseconds = 10_000;
/** A note whose sound takes longer than this to fetch is no longer expected, and is skipped. */
const MAX_LATENCY: Milliseconds = 2000;

export interface AuditionedNote {
  pad: PadId;
  /** Defaults to the pad's root. */
  pitch?: MidiPitch;
  /** Defaults to the maximum. */
  velocity?: number;
  /** Skips the note rather than download its sound from the unit. */
  isCacheOnly?: boolean;
}

/** Plays single notes of a draft, also on top of a running Preview. */
export class NoteAudition {
  /** By pad name. A new note on a pad aborts the previous one. */
  private readonly controllers = new Map<string, AbortController>();

  constructor(private readonly context: PreviewContext) {}

  /** Resolves once the note has been sent to the unit, or has ended in the app. */
  async play(
    projectId: ProjectId,
    note: AuditionedNote,
    playFromApp: boolean,
  ): Promise<void> {
    const { drafts, link, player, services } = this.context;
    const { record, draft } = drafts.current(projectId);
    const project = draft.staged;
    const { root, slot } = padAt(project, note.pad);
    const { pad, pitch = root, velocity = MAX_VELOCITY } = note;
    if (slot === 0) {
      return;
    }
    player.stop();
    const obstacle = findUnitObstacle(link.status(), record.home, playFromApp);
    const routes = buildMidiRoutes(project, draft.stored);
    const address = obstacle ? null : getMidiAddress(routes, pad, pitch);
    if (address) {
      services.clock.after(RESERVATION_DURATION, link.reserveForNotes());
      const at = services.clock.now();
      if (
        link.preview([{ ...address, at, velocity, duration: NOTE_DURATION }])
      ) {
        return;
      }
    }
    if (note.isCacheOnly && !(await this.isCached(record, slot))) {
      return;
    }
    const length = secondsToTicks(NOTE_DURATION / 1000, project.tempo);
    await this.renderNote(
      record,
      { kind: 'pad', project, pad, pitch, velocity, length },
      obstacle ? 'system' : 'sampler',
    );
  }

  /** Stops the notes that the app is playing. */
  stop(): void {
    this.controllers.forEach(controller => controller.abort());
    this.controllers.clear();
  }

  private async renderNote(
    record: ProjectRecord,
    note: Omit<PadPlayable, 'sounds'>,
    device: OutputDevice,
  ): Promise<void> {
    const { audioEngine, audioOutput, clock } = this.context.services;
    const controller = new AbortController();
    this.controllers.get(padName(note.pad))?.abort();
    this.controllers.set(padName(note.pad), controller);

    const deadline = clock.now() + MAX_LATENCY;
    const pad = padAt(note.project, note.pad);
    const sounds = isSupertone(pad)
      ? new Map()
      : await this.loadSound(record, pad.slot);
    const sink = await audioOutput.open(device);
    if (controller.signal.aborted || clock.now() > deadline) {
      sink.close();
      return;
    }
    const request = buildPadRequest({ ...note, sounds }, sink.sampleRate);
    const feeder = new AudioFeeder(clock, sink, audioEngine.render(request));
    controller.signal.addEventListener('abort', () => feeder.stop());
    await feeder.play();
  }

  private async isCached(record: ProjectRecord, slot: Slot): Promise<boolean> {
    const cached = await this.context.projectSounds.loadCached(record, [slot]);
    return cached.size > 0;
  }

  private async loadSound(
    record: ProjectRecord,
    slot: Slot,
  ): Promise<SoundsBySlot> {
    const { projectSounds } = this.context;
    const cached = await projectSounds.loadCached(record, [slot]);
    return cached.size > 0 ? cached : projectSounds.load(record, [slot]);
  }
}
