import equal from 'fast-deep-equal';
import { clamp } from '../../../src/music/limits';
import type { Pad } from '../../../src/music/project';
import type { Sound } from '../../../src/music/sound';
import { ticksToSeconds } from '../../../src/music/time';
import type {
  Bpm,
  Frames,
  Hertz,
  MidiPitch,
  Ticks,
} from '../../../src/types/units';
import type { Caches } from '../caches';
import { StretchedTape } from './StretchedTape';
import { zoneFor, zonesOf, type Zone } from './zones';

/** A note, with all that the song and the faders settle at the moment that it starts. */
export interface Strike {
  frame: Frames;
  pitch: MidiPitch;
  velocity: number;
  /** The pitch faders, in semitones. */
  bend: number;
  /** The TIM fader's effect on a stretched length. */
  timeFactor: number;
  attackFader: number;
  releaseFader: number;
  tempo: Bpm;
  barLength: Ticks;
}

/** Six octaves either way. */
const WIDEST_SHIFT = 72;
/** About a minute and a half, which fits the cache of stretches. */
const LONGEST_STRETCH: Frames = 2 ** 22;
/** A stretch of fewer frames than this would only roughen the sound. */
const SMALLEST_STRETCH: Frames = 32;

let lastId = 0;

/** A pad with its sound. An edit to either makes a new one, so its id is safe in a cache's keys. */
export class Instrument {
  readonly id = ++lastId;
  private readonly zones: Zone[];

  constructor(
    readonly pad: Pad,
    private readonly sound: Sound,
    readonly sampleRate: Hertz,
    readonly caches: Caches,
  ) {
    this.zones = zonesOf(pad, sound);
  }

  plays(pad: Pad, sound: Sound): boolean {
    return (
      sound.pcm === this.sound.pcm &&
      equal(pad, this.pad) &&
      equal(sound, this.sound)
    );
  }

  /** How many of the sound's frames pass in one of the render's. */
  stepFor(zone: Zone, pitch: number): number {
    return (
      (this.speedFor(zone, pitch) * this.sound.sampleRate) / this.sampleRate
    );
  }

  /** The zone that a note plays, stretched as the pad's time mode asks. */
  zoneFor(strike: Strike): Zone {
    const zone = zoneFor(this.zones, strike.pitch);
    const heard = this.stretchedLength(zone, strike);
    if (heard === null || zone.tape.length === 0) {
      return zone;
    }
    // A higher note runs through its tape sooner, so it needs a longer one to stay in time.
    const speed = this.speedFor(zone, strike.pitch + strike.bend);
    const length = Math.round(heard * strike.timeFactor * speed);
    return Math.abs(length - zone.tape.length) < SMALLEST_STRETCH
      ? zone
      : this.stretchZone(zone, clamp(length, 1, LONGEST_STRETCH));
  }

  private speedFor(zone: Zone, pitch: number): number {
    const semitones = pitch - zone.root + this.pad.pitch;
    return 2 ** (clamp(semitones, -WIDEST_SHIFT, WIDEST_SHIFT) / 12);
  }

  private stretchedLength(zone: Zone, strike: Strike): Frames | null {
    const { timeMode, tempo, stretchBars } = this.pad;
    if (timeMode === 'bars') {
      const ticks = stretchBars * strike.barLength;
      return ticksToSeconds(ticks, strike.tempo) * this.sound.sampleRate;
    }
    // Real pads hold 0 for a sound whose tempo is unknown.
    return timeMode === 'tempo' && tempo > 0
      ? (zone.tape.length * tempo) / strike.tempo
      : null;
  }

  private stretchZone(zone: Zone, length: Frames): Zone {
    const { stretches } = this.caches;
    const name = `${this.id} ${zone.index} ${length}`;
    let tape = stretches.get(name);
    if (!tape) {
      tape = new StretchedTape(zone.tape, this.sound.sampleRate, length);
      stretches.set(name, tape, 2 * tape.channels * length);
    }
    const ratio = length / zone.tape.length;
    const loop = zone.loop && {
      from: Math.round(zone.loop.from * ratio),
      to: Math.round(zone.loop.to * ratio),
    };
    return { ...zone, tape, loop };
  }
}
