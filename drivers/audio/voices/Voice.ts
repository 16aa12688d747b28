import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, MidiPitch } from '../../../src/types/units';
import { edgesOf, type Layer } from '../layers';
import { Line, type Span } from '../Line';
import {
  QUICK_FADE,
  sideGain,
  velocityGain,
  vibratoSemitones,
  volumeGain,
} from '../response';
import { copyInto, silence } from '../stereo';
import { envelopeOf, silentFrom } from './envelope';
import { playHit, playTape } from './hits';
import type { Instrument, Strike } from './Instrument';
import { Playhead } from './Playhead';
import { heldTo, type Zone } from './zones';
import type { Tape } from './tape';

const FULL_PAN = 16;

/** One sounding note. It keeps time without being rendered, so a muted or skipped one costs little. */
export class Voice {
  pitch: MidiPitch;
  isCut = false;
  private readonly zone: Zone;
  private readonly playhead: Playhead;
  private readonly quickFade: Frames;
  /** 1 while its pad is wanted and 0 while it is muted. Like the envelope, it runs by age. */
  private readonly presence: Line;
  private envelope: Line;
  private tape: Tape;
  private knownName: string | null = null;

  constructor(
    readonly instrument: Instrument,
    readonly strike: Strike,
    private held: Frames,
    isHeard: boolean,
  ) {
    const { pad, sampleRate } = instrument;
    this.pitch = strike.pitch;
    this.zone = instrument.zoneFor(strike);
    this.playhead = new Playhead(
      instrument.stepFor(this.zone, strike.pitch + strike.bend),
    );
    this.quickFade = Math.round(QUICK_FADE * sampleRate);
    this.presence = new Line(isHeard ? 1 : 0);
    this.envelope = envelopeOf(pad, strike, held, sampleRate);
    this.tape = this.unrollLoop();
  }

  /** The same note at the same age on an edited pad, muted so that it can be faded in. */
  replayOn(instrument: Instrument): Voice {
    const strike = { ...this.strike, pitch: this.pitch };
    return new Voice(instrument, strike, this.held, false);
  }

  /** Carries on into an overlapping note, whose pitch the next `tune` takes up. */
  tieTo(pitch: MidiPitch, releaseFrame: Frames): void {
    const { pad, sampleRate } = this.instrument;
    this.pitch = pitch;
    this.held = Math.max(this.held, this.ageAt(releaseFrame));
    this.envelope = envelopeOf(pad, this.strike, this.held, sampleRate);
    this.tape = this.unrollLoop();
    this.knownName = null;
  }

  tune(frame: Frames, bend: number, vibratoDepth: number): void {
    const { instrument, playhead } = this;
    const age = this.ageAt(frame);
    const vibrato = vibratoSemitones(vibratoDepth, age / instrument.sampleRate);
    const step = instrument.stepFor(this.zone, this.pitch + bend + vibrato);
    if (step !== playhead.step && frame < this.end) {
      playhead.changeSpeed(age, step);
      this.tape = age < this.loopsUntil ? this.unrollLoop() : this.tape;
      this.knownName = null;
    }
  }

  cut(frame: Frames): void {
    const age = this.ageAt(frame);
    this.isCut = true;
    if (age + this.quickFade < silentFrom(this.envelope)) {
      this.envelope.rampTo(0, age, this.quickFade);
      this.knownName = null;
    }
  }

  setHeard(isHeard: boolean, frame: Frames): void {
    const level = isHeard ? 1 : 0;
    if (level !== this.presence.target) {
      this.presence.rampTo(level, this.ageAt(frame), this.quickFade);
    }
  }

  /** The first frame after its last sound. */
  get end(): Frames {
    const runsOut = this.playhead.ageAt(this.tape.length);
    return this.strike.frame + Math.min(runsOut, silentFrom(this.envelope));
  }

  soundsIn(span: Span): boolean {
    const ages = this.agesIn(span);
    return ages.to > ages.from && !this.presence.restsAt(0, ages);
  }

  /** The same for two voices, or two spans of one length, only if they sound alike. */
  nameIn(span: Span): string {
    const age = this.ageAt(span.from);
    this.knownName ??= `${this.hitName} ${this.strike.velocity} ${this.envelope.name}`;
    const moves = this.playhead.hasKeptItsSpeed ? '' : this.playhead.name;
    const fade = this.presence.restsFrom > age ? this.presence.name : '';
    return `${age} ${this.knownName} ${moves} ${fade}`;
  }

  /** Does a little of any slow work that the span needs, and says whether all is done. */
  windThrough(span: Span): boolean {
    return this.tape.windTo(this.playhead.positionAt(this.ageAt(span.to)));
  }

  layerIn(span: Span): Layer {
    const { envelope, presence, strike } = this;
    const { volume, pan } = this.instrument.pad;
    const loudness = volumeGain(volume) * velocityGain(strike.velocity);
    const left = loudness * sideGain(-pan / FULL_PAN);
    const right = loudness * sideGain(pan / FULL_PAN);
    const ages = this.agesIn(span);
    const corners = envelope.cornersIn(ages).concat(presence.cornersIn(ages));
    const gains = edgesOf(ages, corners).map(age => {
      const level = envelope.at(age) * presence.at(age);
      const frame = strike.frame + age;
      return { frame, left: left * level, right: right * level };
    });
    return { audio: this.play(ages), gains };
  }

  forgetPast(): void {
    this.playhead.forgetPastSpeeds();
  }

  private play(ages: Span): StereoAudio {
    const { playhead, tape } = this;
    if (playhead.hasKeptItsSpeed) {
      const { hits } = this.instrument.caches;
      return playHit(hits, this.hitName, tape, playhead.step, ages);
    }
    const audio = silence(ages.to - ages.from, tape.channels);
    for (const { age, position, step, frames } of playhead.runsIn(ages)) {
      copyInto(audio, age - ages.from, playTape(tape, position, step, frames));
    }
    return audio;
  }

  private get hitName(): string {
    const { instrument, zone, tape, playhead } = this;
    return `${instrument.id} ${zone.index} ${zone.tape.length} ${tape.length} ${playhead.step}`;
  }

  /** A loop lasts through a release's fade. With no fade, it is left when the note ends. */
  private get loopsUntil(): Frames {
    const fadedOut = silentFrom(this.envelope);
    // The margins keep a note of just the loop's length from starting another pass.
    return Number.isFinite(fadedOut)
      ? fadedOut + this.quickFade
      : this.held - this.quickFade;
  }

  private unrollLoop(): Tape {
    return heldTo(this.zone, this.playhead.positionAt(this.loopsUntil));
  }

  private ageAt(frame: Frames): Frames {
    return frame - this.strike.frame;
  }

  private agesIn({ from, to }: Span): Span {
    return {
      from: Math.max(0, this.ageAt(from)),
      to: this.ageAt(Math.min(to, this.end)),
    };
  }
}
