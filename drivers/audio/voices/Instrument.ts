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
import { StretchedSource } from './StretchedSource';
import { selectZone, buildZones, type Zone } from './zones';

/** A note's parameters, including the fader values sampled at its start. */
export interface NoteOn {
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
const MAX_PITCH_SHIFT = 72;
/** About 90 seconds, which fits the `stretches` cache. */
const MAX_STRETCHED_LENGTH: Frames = 2 ** 22;
/** A smaller length change is not worth the stretching artefacts. */
const MIN_LENGTH_CHANGE: Frames = 32;

let lastId = 0;

/** An immutable pair of pad and sound, so `id` is safe to use in cache keys. */
export class Instrument {
  readonly id = ++lastId;
  private readonly zones: Zone[];

  constructor(
    readonly pad: Pad,
    private readonly sound: Sound,
    readonly sampleRate: Hertz,
    readonly caches: Caches,
  ) {
    this.zones = buildZones(pad, sound);
  }

  isSameAs(pad: Pad, sound: Sound): boolean {
    return (
      sound.pcm === this.sound.pcm &&
      equal(pad, this.pad) &&
      equal(sound, this.sound)
    );
  }

  /** Source frames per output frame. */
  getStep(zone: Zone, pitch: number): number {
    return (
      (this.getSpeed(zone, pitch) * this.sound.sampleRate) / this.sampleRate
    );
  }

  /** The zone for the note's pitch, stretched according to the pad's time mode. */
  selectZone(noteOn: NoteOn): Zone {
    const zone = selectZone(this.zones, noteOn.pitch);
    const targetLength = this.getStretchedLength(zone, noteOn);
    if (targetLength === null || zone.source.length === 0) {
      return zone;
    }
    // The source is read at `speed`, so its length is scaled to keep the duration.
    const speed = this.getSpeed(zone, noteOn.pitch + noteOn.bend);
    const length = Math.round(targetLength * noteOn.timeFactor * speed);
    return Math.abs(length - zone.source.length) < MIN_LENGTH_CHANGE
      ? zone
      : this.stretchZone(zone, clamp(length, 1, MAX_STRETCHED_LENGTH));
  }

  private getSpeed(zone: Zone, pitch: number): number {
    const semitones = pitch - zone.root + this.pad.pitch;
    return 2 ** (clamp(semitones, -MAX_PITCH_SHIFT, MAX_PITCH_SHIFT) / 12);
  }

  private getStretchedLength(zone: Zone, noteOn: NoteOn): Frames | null {
    const { timeMode, tempo, stretchBars } = this.pad;
    if (timeMode === 'bars') {
      const ticks = stretchBars * noteOn.barLength;
      return ticksToSeconds(ticks, noteOn.tempo) * this.sound.sampleRate;
    }
    // Real pads hold 0 for a sound whose tempo is unknown.
    return timeMode === 'tempo' && tempo > 0
      ? (zone.source.length * tempo) / noteOn.tempo
      : null;
  }

  private stretchZone(zone: Zone, length: Frames): Zone {
    const { stretches } = this.caches;
    const cacheKey = `${this.id} ${zone.index} ${length}`;
    let source = stretches.get(cacheKey);
    if (!source) {
      source = new StretchedSource(zone.source, this.sound.sampleRate, length);
      stretches.set(cacheKey, source, 2 * source.channels * length);
    }
    const ratio = length / zone.source.length;
    const loop = zone.loop && {
      from: Math.round(zone.loop.from * ratio),
      to: Math.round(zone.loop.to * ratio),
    };
    return { ...zone, source, loop };
  }
}
