import type { Note } from '../../../src/music/project';
import type { PadNumber } from '../../../src/types/ids';
import type { Frames, Ticks } from '../../../src/types/units';
import type { Span } from '../Line';
import {
  pitchFaderSemitones,
  timeFaderFactor,
  tuneFaderSemitones,
} from '../response';
import type { Strike } from '../voices/Instrument';
import { Voice } from '../voices/Voice';
import { controlFrames, type GroupFaders } from './GroupFaders';
import type { KitPad } from './kit';
import type { Cue, Slice } from './Transport';

interface Playing {
  pad: PadNumber;
  voice: Voice;
  /** Overlap is judged in ticks, where notes that only touch are not rounded into each other. */
  heldUntil: Ticks;
}

/** Starts, ties, chokes and bends the notes of one group. */
export class GroupVoices {
  kit: readonly KitPad[] = [];
  private playing: Playing[] = [];
  private wasBending = false;

  constructor(private readonly faders: GroupFaders) {}

  /** Notes that are ringing fade over to their pad's new sound, and in or out with its mute. */
  changeKit(kit: readonly KitPad[], frame: Frames): void {
    this.kit = kit;
    for (const note of this.playing.filter(({ voice }) => !voice.isCut)) {
      const { instrument } = kit[note.pad - 1];
      if (instrument !== note.voice.instrument) {
        note.voice.cut(frame);
        if (instrument) {
          const voice = note.voice.replayOn(instrument);
          this.tune(voice, frame);
          this.playing.push({ ...note, voice });
        }
      }
    }
    for (const { pad, voice } of this.playing) {
      voice.setHeard(kit[pad - 1].isHeard, frame);
    }
  }

  /** Takes in a slice's notes. The faders must have taken in its points already. */
  play(slice: Slice, cues: readonly Cue[]): void {
    this.playing = this.playing.filter(({ voice }) => voice.end > slice.from);
    this.playing.forEach(({ voice }) => voice.forgetPast());
    const tunings = this.tuningFrames(slice);
    const tuneUpTo = (frame: Frames): void => {
      while (tunings.length > 0 && tunings[0] <= frame) {
        this.playing.forEach(({ voice }) => this.tune(voice, tunings[0]));
        tunings.shift();
      }
    };
    for (const cue of cues) {
      if (cue.event.kind === 'note' && cue.event.pad <= this.kit.length) {
        tuneUpTo(cue.frame);
        this.strike(cue.event, cue, slice);
      }
    }
    tuneUpTo(slice.to);
  }

  soundingIn(span: Span): Voice[] {
    return this.playing
      .map(({ voice }) => voice)
      .filter(voice => voice.soundsIn(span));
  }

  private tuningFrames(span: Span): Frames[] {
    const { PTC, TUNE, MOD } = this.faders.lines;
    const isBending =
      PTC.movesIn(span) || TUNE.movesIn(span) || !MOD.restsAt(0, span);
    const settling = this.wasBending ? [span.from] : [];
    this.wasBending = isBending;
    return isBending ? [span.from, ...controlFrames(span)] : settling;
  }

  private tune(voice: Voice, frame: Frames): void {
    voice.tune(frame, this.bendAt(frame), this.faders.lines.MOD.at(frame));
  }

  private bendAt(frame: Frames): number {
    const { PTC, TUNE } = this.faders.lines;
    return (
      pitchFaderSemitones(PTC.at(frame)) + tuneFaderSemitones(TUNE.at(frame))
    );
  }

  private strike(note: Note, { frame, elapsed }: Cue, slice: Slice): void {
    const { instrument, isHeard } = this.kit[note.pad - 1];
    const held = Math.round(note.length * slice.framesPerTick);
    const heldUntil = elapsed + note.length;
    const tied = this.playing.find(
      other =>
        other.pad === note.pad &&
        instrument?.pad.playMode === 'legato' &&
        other.heldUntil > elapsed &&
        other.voice.end > frame &&
        !other.voice.isCut,
    );
    if (tied) {
      tied.heldUntil = Math.max(tied.heldUntil, heldUntil);
      tied.voice.tieTo(note.pitch, frame + held);
      this.tune(tied.voice, frame);
      return;
    }
    this.playing
      .filter(other => this.chokes(note, other))
      .forEach(({ voice }) => voice.cut(frame));
    if (instrument) {
      const strike = this.strikeOf(note, frame, slice);
      const voice = new Voice(instrument, strike, held, isHeard);
      this.playing.push({ pad: note.pad, voice, heldUntil });
    }
  }

  private chokes(note: Note, { pad, voice }: Playing): boolean {
    if (pad !== note.pad) {
      return (
        this.kit[pad - 1].inMuteGroup && this.kit[note.pad - 1].inMuteGroup
      );
    }
    return (
      voice.instrument.pad.playMode !== 'key' || voice.pitch === note.pitch
    );
  }

  private strikeOf(note: Note, frame: Frames, slice: Slice): Strike {
    const { VEL, TIM, ATK, REL } = this.faders.lines;
    return {
      frame,
      pitch: note.pitch,
      velocity: note.velocity * VEL.at(frame),
      bend: this.bendAt(frame),
      timeFactor: timeFaderFactor(TIM.at(frame)),
      attackFader: ATK.at(frame),
      releaseFader: REL.at(frame),
      tempo: slice.tempo,
      barLength: slice.barLength,
    };
  }
}
