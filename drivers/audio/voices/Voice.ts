import { sliceSamples } from '../../../src/formats/pcm/stereoPcm';
import { DECLICK_FADE } from '../../../src/music/envelopeTimes';
import type { FrameRange } from '../../../src/music/frameRange';
import { MAX_PAN } from '../../../src/music/limits';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, MidiPitch } from '../../../src/types/units';
import { listBoundaries, type Layer } from '../layers';
import { RampedValue } from '../RampedValue';
import {
  getPanGain,
  getVelocityGain,
  getVibratoSemitones,
  getVolumeGain,
} from '../response';
import { createSilence } from '../stereo';
import { buildEnvelope, getEnvelopeEnd } from './envelope';
import { resampleCached, resampleInto } from './resampling';
import type { Instrument, NoteOn } from './Instrument';
import { ReadCursor } from './ReadCursor';
import { unrollZoneLoop, type Zone } from './zones';
import type { PcmSource } from './pcmSource';

/** One note. Its state advances without rendering, so muted and skipped voices are cheap. */
export class Voice {
  pitch: MidiPitch;
  isCut = false;
  private readonly zone: Zone;
  private readonly cursor: ReadCursor;
  private readonly declickFrames: Frames;
  /** 1 while the pad is audible and 0 while it is muted. Indexed by age, like the envelope. */
  private readonly muteGain: RampedValue;
  private envelope: RampedValue;
  private source: PcmSource;
  private cachedKey: string | null = null;

  constructor(
    readonly instrument: Instrument,
    readonly noteOn: NoteOn,
    private heldFrames: Frames,
    isAudible: boolean,
  ) {
    const { pad, sampleRate } = instrument;
    this.pitch = noteOn.pitch;
    this.zone = instrument.selectZone(noteOn);
    this.cursor = new ReadCursor(
      instrument.getStep(this.zone, noteOn.pitch + noteOn.bend),
    );
    this.declickFrames = Math.round(DECLICK_FADE * sampleRate);
    this.muteGain = new RampedValue(isAudible ? 1 : 0);
    this.envelope = buildEnvelope(pad, noteOn, heldFrames, sampleRate);
    this.source = this.unrollLoop();
  }

  /** The clone starts muted, so that it can be faded in. */
  cloneForInstrument(instrument: Instrument): Voice {
    const noteOn = { ...this.noteOn, pitch: this.pitch };
    return new Voice(instrument, noteOn, this.heldFrames, false);
  }

  /** Extends the voice to `releaseFrame`. The next `updatePitch` applies `pitch`. */
  continueLegato(pitch: MidiPitch, releaseFrame: Frames): void {
    const { pad, sampleRate } = this.instrument;
    this.pitch = pitch;
    this.heldFrames = Math.max(this.heldFrames, this.getAgeAt(releaseFrame));
    this.envelope = buildEnvelope(
      pad,
      this.noteOn,
      this.heldFrames,
      sampleRate,
    );
    this.source = this.unrollLoop();
    this.cachedKey = null;
  }

  updatePitch(frame: Frames, bend: number, vibratoDepth: number): void {
    const { instrument, cursor } = this;
    const age = this.getAgeAt(frame);
    const vibrato = getVibratoSemitones(
      vibratoDepth,
      age / instrument.sampleRate,
    );
    const step = instrument.getStep(this.zone, this.pitch + bend + vibrato);
    if (step !== cursor.step && frame < this.end) {
      cursor.changeSpeed(age, step);
      this.source = age < this.loopsUntil ? this.unrollLoop() : this.source;
      this.cachedKey = null;
    }
  }

  cut(frame: Frames): void {
    const age = this.getAgeAt(frame);
    this.isCut = true;
    if (age + this.declickFrames < getEnvelopeEnd(this.envelope)) {
      this.envelope.rampTo(0, age, this.declickFrames);
      this.cachedKey = null;
    }
  }

  setAudible(isAudible: boolean, frame: Frames): void {
    const level = isAudible ? 1 : 0;
    if (level !== this.muteGain.target) {
      this.muteGain.rampTo(level, this.getAgeAt(frame), this.declickFrames);
    }
  }

  /** The first frame at which the voice is silent. */
  get end(): Frames {
    const sourceEnd = this.cursor.getAgeAt(this.source.length);
    return (
      this.noteOn.frame + Math.min(sourceEnd, getEnvelopeEnd(this.envelope))
    );
  }

  isAudibleIn(range: FrameRange): boolean {
    const ages = this.toAgeRange(range);
    return ages.to > ages.from && !this.muteGain.isConstantAt(0, ages);
  }

  /** For ranges of equal length, equal keys imply identical audio. */
  getCacheKey(range: FrameRange): string {
    const age = this.getAgeAt(range.from);
    this.cachedKey ??= `${this.prefixKey} ${this.noteOn.velocity} ${this.envelope.cacheKey}`;
    const speedKey = this.cursor.hasConstantSpeed ? '' : this.cursor.cacheKey;
    const fade = this.muteGain.settledFrame > age ? this.muteGain.cacheKey : '';
    return `${age} ${this.cachedKey} ${speedKey} ${fade}`;
  }

  /** Runs one step of lazy stretching. Returns true once `range` can be rendered. */
  prepareRange(range: FrameRange): boolean {
    return this.source.prepareUpTo(
      this.cursor.getPositionAt(this.getAgeAt(range.to)),
    );
  }

  renderLayer(range: FrameRange): Layer {
    const { envelope, muteGain, noteOn } = this;
    const { volume, pan } = this.instrument.pad;
    const gain = getVolumeGain(volume) * getVelocityGain(noteOn.velocity);
    const left = gain * getPanGain(-pan / MAX_PAN);
    const right = gain * getPanGain(pan / MAX_PAN);
    const ages = this.toAgeRange(range);
    const breakpoints = envelope
      .getBreakpointFrames(ages)
      .concat(muteGain.getBreakpointFrames(ages));
    const gains = listBoundaries(ages, breakpoints).map(age => {
      const level = envelope.getValueAt(age) * muteGain.getValueAt(age);
      const frame = noteOn.frame + age;
      return { frame, left: left * level, right: right * level };
    });
    return { audio: this.resampleAges(ages), gains };
  }

  discardHistory(): void {
    this.cursor.discardPastSpeeds();
  }

  private resampleAges(ages: FrameRange): StereoAudio {
    const { cursor, source } = this;
    if (cursor.hasConstantSpeed) {
      const { prefixes } = this.instrument.caches;
      const voice = {
        cacheKey: this.prefixKey,
        source,
        step: cursor.step,
        frameCount: this.getAgeAt(this.end),
      };
      return resampleCached(prefixes, voice, ages);
    }
    const audio = createSilence(ages.to - ages.from, source.channels);
    for (const { age, position, step, frames } of cursor.getRuns(ages)) {
      const offset = age - ages.from;
      const run = sliceSamples(audio, offset, offset + frames);
      resampleInto(run, source, position, step);
    }
    return audio;
  }

  private get prefixKey(): string {
    const { instrument, zone, source, cursor } = this;
    return `${instrument.id} ${zone.index} ${zone.source.length} ${source.length} ${cursor.step}`;
  }

  /** The age at which looping ends: after the release fade, or at note-off if there is no fade. */
  private get loopsUntil(): Frames {
    const fadedOut = getEnvelopeEnd(this.envelope);
    // The offsets stop a note of exactly the loop's length from starting another pass.
    return Number.isFinite(fadedOut)
      ? fadedOut + this.declickFrames
      : this.heldFrames - this.declickFrames;
  }

  private unrollLoop(): PcmSource {
    return unrollZoneLoop(
      this.zone,
      this.cursor.getPositionAt(this.loopsUntil),
    );
  }

  private getAgeAt(frame: Frames): Frames {
    return frame - this.noteOn.frame;
  }

  private toAgeRange({ from, to }: FrameRange): FrameRange {
    return {
      from: Math.max(0, this.getAgeAt(from)),
      to: this.getAgeAt(Math.min(to, this.end)),
    };
  }
}
