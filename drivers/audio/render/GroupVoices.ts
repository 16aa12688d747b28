import type { FrameRange } from '../../../src/music/frameRange';
import type { Note } from '../../../src/music/project';
import type { PadNumber } from '../../../src/types/ids';
import type { Frames, Ticks } from '../../../src/types/units';
import {
  getPitchFaderSemitones,
  getTimeFaderFactor,
  getTuneFaderSemitones,
} from '../response';
import type { NoteOn } from '../voices/Instrument';
import { Voice } from '../voices/Voice';
import { listGridFrames } from './controlFrames';
import type { GroupFaders } from './GroupFaders';
import type { PadState } from './padStates';
import type { ScheduledEvent, Slice } from './Transport';

interface ActiveNote {
  pad: PadNumber;
  voice: Voice;
  /** In ticks, because rounding to frames could make adjacent notes overlap. */
  heldUntil: Ticks;
}

/** Allocates one group's voices, and applies legato, chokes and pitch changes. */
export class GroupVoices {
  padStates: readonly PadState[] = [];
  private activeNotes: ActiveNote[] = [];
  private lastPitchFrame: Frames = 0;

  constructor(private readonly faders: GroupFaders) {}

  /** Crossfades active voices to their pad's new instrument, and applies mutes. */
  setPadStates(padStates: readonly PadState[], frame: Frames): void {
    this.padStates = padStates;
    for (const note of this.activeNotes.filter(({ voice }) => !voice.isCut)) {
      const { instrument } = padStates[note.pad - 1];
      if (instrument !== note.voice.instrument) {
        note.voice.cut(frame);
        if (instrument) {
          const voice = note.voice.cloneForInstrument(instrument);
          this.updatePitch(voice, frame);
          this.activeNotes.push({ ...note, voice });
        }
      }
    }
    for (const { pad, voice } of this.activeNotes) {
      voice.setAudible(padStates[pad - 1].isAudible, frame);
    }
  }

  /** Call after the slice's fader points have been applied. */
  applyEvents(slice: Slice, events: readonly ScheduledEvent[]): void {
    this.activeNotes = this.activeNotes.filter(
      ({ voice }) => voice.end > slice.from,
    );
    this.activeNotes.forEach(({ voice }) => voice.discardHistory());
    const pitchFrames = this.listPitchFrames(slice);
    const updatePitchUpTo = (frame: Frames): void => {
      while (pitchFrames.length > 0 && pitchFrames[0] <= frame) {
        this.activeNotes.forEach(({ voice }) =>
          this.updatePitch(voice, pitchFrames[0]),
        );
        pitchFrames.shift();
      }
    };
    for (const scheduled of events) {
      if (
        scheduled.event.kind === 'note' &&
        scheduled.event.pad <= this.padStates.length
      ) {
        updatePitchUpTo(scheduled.frame);
        this.startNote(scheduled.event, scheduled, slice);
      }
    }
    updatePitchUpTo(slice.to);
  }

  getAudibleVoices(range: FrameRange): Voice[] {
    return this.activeNotes
      .map(({ voice }) => voice)
      .filter(voice => voice.isAudibleIn(range));
  }

  /** The grid is anchored to the bar, not the slice, so that seeking by bars yields the same source positions. */
  private listPitchFrames(slice: Slice): Frames[] {
    const { PTC, TUNE, MOD } = this.faders.positions;
    // A glide that ended after the previous grid frame still needs one update.
    const range = { from: this.lastPitchFrame, to: slice.to };
    const isBending =
      PTC.isRampingIn(range) ||
      TUNE.isRampingIn(range) ||
      !MOD.isConstantAt(0, range);
    const frames = isBending ? listGridFrames(slice, slice.anchorFrame) : [];
    this.lastPitchFrame = frames[frames.length - 1] ?? this.lastPitchFrame;
    return frames;
  }

  private updatePitch(voice: Voice, frame: Frames): void {
    voice.updatePitch(
      frame,
      this.getBendAt(frame),
      this.faders.positions.MOD.getValueAt(frame),
    );
  }

  private getBendAt(frame: Frames): number {
    const { PTC, TUNE } = this.faders.positions;
    return (
      getPitchFaderSemitones(PTC.getValueAt(frame)) +
      getTuneFaderSemitones(TUNE.getValueAt(frame))
    );
  }

  private startNote(
    note: Note,
    { frame, elapsed }: ScheduledEvent,
    slice: Slice,
  ): void {
    const { instrument, isAudible } = this.padStates[note.pad - 1];
    const heldFrames = Math.round(note.length * slice.framesPerTick);
    const heldUntil = elapsed + note.length;
    const tied = this.activeNotes.find(
      other =>
        other.pad === note.pad &&
        instrument?.pad.playMode === 'legato' &&
        other.heldUntil > elapsed &&
        other.voice.end > frame &&
        !other.voice.isCut,
    );
    if (tied) {
      tied.heldUntil = Math.max(tied.heldUntil, heldUntil);
      tied.voice.continueLegato(note.pitch, frame + heldFrames);
      this.updatePitch(tied.voice, frame);
      return;
    }
    this.activeNotes
      .filter(other => this.isChokedBy(note, other))
      .forEach(({ voice }) => voice.cut(frame));
    if (instrument) {
      const noteOn = this.buildNoteOn(note, frame, slice);
      const voice = new Voice(instrument, noteOn, heldFrames, isAudible);
      this.activeNotes.push({ pad: note.pad, voice, heldUntil });
    }
  }

  private isChokedBy(note: Note, { pad, voice }: ActiveNote): boolean {
    if (pad !== note.pad) {
      return (
        this.padStates[pad - 1].inMuteGroup &&
        this.padStates[note.pad - 1].inMuteGroup
      );
    }
    return (
      voice.instrument.pad.playMode !== 'key' || voice.pitch === note.pitch
    );
  }

  private buildNoteOn(note: Note, frame: Frames, slice: Slice): NoteOn {
    const { VEL, TIM, ATK, REL } = this.faders.positions;
    return {
      frame,
      pitch: note.pitch,
      velocity: note.velocity * VEL.getValueAt(frame),
      bend: this.getBendAt(frame),
      timeFactor: getTimeFaderFactor(TIM.getValueAt(frame)),
      attackFader: ATK.getValueAt(frame),
      releaseFader: REL.getValueAt(frame),
      tempo: slice.tempo,
      barLength: slice.barLength,
    };
  }
}
