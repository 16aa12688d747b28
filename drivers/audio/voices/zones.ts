import { clamp, MAX_PITCH } from '../../../src/music/limits';
import type { Pad } from '../../../src/music/project';
import type { Sound, SoundRegion } from '../../../src/music/sound';
import type { Frames, MidiPitch } from '../../../src/types/units';
import type { Span } from '../Line';
import { looped, reversed, tapeOf, type Tape } from './tape';

/** What a pad plays over a range of keys. Only a multi-sample has more than one. */
export interface Zone {
  index: number;
  lowest: MidiPitch;
  highest: MidiPitch;
  root: MidiPitch;
  tape: Tape;
  /** The part of the tape that repeats while a note is held. */
  loop: Span | null;
}

const SHORTEST_LOOP: Frames = 8;

function regionsOf(pad: Pad, { settings }: Sound): SoundRegion[] {
  if (settings['sample.mode'] === 'multi' && settings.regions?.length) {
    return settings.regions;
  }
  const trimmed: SoundRegion = {
    'sample.start': pad.trimStart,
    // A pad that was given a sound but no trim plays all of it.
    'sample.end': pad.trimStart + (pad.trimLength || Infinity),
    'sample.lokey': 0,
    'sample.hikey': MAX_PITCH,
    'sound.rootnote': pad.root,
    'sound.loopstart': settings['sound.loopstart'] ?? -1,
    'sound.loopend': settings['sound.loopend'] ?? -1,
  };
  return [trimmed];
}

function within(bounds: Span, from: Frames, to: Frames): Span {
  const first = clamp(Math.floor(from), bounds.from, bounds.to);
  return { from: first, to: clamp(Math.floor(to), first, bounds.to) };
}

function loopOf(pad: Pad, region: SoundRegion, trim: Span): Span | null {
  const { 'sound.loopstart': start, 'sound.loopend': end } = region;
  const own = within(trim, start, end);
  const hasOwn = start >= 0 && own.to - own.from >= SHORTEST_LOOP;
  const loops = hasOwn ? pad.playMode !== 'oneshot' : pad.playMode === 'loop';
  if (!loops) {
    return null;
  }
  const { from, to } = hasOwn ? own : trim;
  return pad.timeMode === 'reverse'
    ? { from: trim.to - to, to: trim.to - from }
    : { from: from - trim.from, to: to - trim.from };
}

export function zonesOf(pad: Pad, sound: Sound): Zone[] {
  const frames = Math.floor(sound.pcm.length / (2 * sound.channels));
  const whole = { from: 0, to: frames };
  return regionsOf(pad, sound).map((region, index) => {
    const trim = within(whole, region['sample.start'], region['sample.end']);
    const tape = tapeOf(sound, trim);
    return {
      index,
      lowest: region['sample.lokey'],
      highest: region['sample.hikey'],
      root: region['sound.rootnote'],
      tape: pad.timeMode === 'reverse' ? reversed(tape) : tape,
      loop: loopOf(pad, region, trim),
    };
  });
}

/** The zone whose keys hold the pitch, or else the nearest. */
export function zoneFor(zones: readonly Zone[], pitch: MidiPitch): Zone {
  const distance = (zone: Zone): number =>
    Math.max(0, zone.lowest - pitch, pitch - zone.highest);
  return zones.reduce((best, zone) =>
    distance(zone) < distance(best) ? zone : best,
  );
}

/** The zone's tape, with its loop repeated often enough to reach a position. */
export function heldTo({ tape, loop }: Zone, position: number): Tape {
  if (!loop || loop.to - loop.from < SHORTEST_LOOP || position <= loop.to) {
    return tape;
  }
  const returns = Math.ceil((position - loop.to) / (loop.to - loop.from));
  return looped(tape, loop, returns);
}
