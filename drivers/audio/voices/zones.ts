import type { FrameRange } from '../../../src/music/frameRange';
import { clamp, MAX_PITCH } from '../../../src/music/limits';
import type { Pad } from '../../../src/music/project';
import type { Sound, SoundRegion } from '../../../src/music/sound';
import type { Frames, MidiPitch } from '../../../src/types/units';
import {
  loopSource,
  reverseSource,
  createPcmSource,
  type PcmSource,
} from './pcmSource';

/** What a pad plays over a range of keys. Only a multi-sample has more than one. */
export interface Zone {
  index: number;
  lowest: MidiPitch;
  highest: MidiPitch;
  root: MidiPitch;
  source: PcmSource;
  /** The range of `source` that repeats while a note is held. */
  loop: FrameRange | null;
}

const MIN_LOOP_LENGTH: Frames = 8;

function getRegions(pad: Pad, { settings }: Sound): SoundRegion[] {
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

function clampRange(bounds: FrameRange, from: Frames, to: Frames): FrameRange {
  const first = clamp(Math.floor(from), bounds.from, bounds.to);
  return { from: first, to: clamp(Math.floor(to), first, bounds.to) };
}

function getLoopRange(
  pad: Pad,
  region: SoundRegion,
  trim: FrameRange,
): FrameRange | null {
  const { 'sound.loopstart': start, 'sound.loopend': end } = region;
  const soundLoop = clampRange(trim, start, end);
  const hasSoundLoop =
    start >= 0 && soundLoop.to - soundLoop.from >= MIN_LOOP_LENGTH;
  const isLooping = hasSoundLoop
    ? pad.playMode !== 'oneshot'
    : pad.playMode === 'loop';
  if (!isLooping) {
    return null;
  }
  const { from, to } = hasSoundLoop ? soundLoop : trim;
  return pad.timeMode === 'reverse'
    ? { from: trim.to - to, to: trim.to - from }
    : { from: from - trim.from, to: to - trim.from };
}

export function buildZones(pad: Pad, sound: Sound): Zone[] {
  const frames = Math.floor(sound.pcm.length / (2 * sound.channels));
  const whole = { from: 0, to: frames };
  return getRegions(pad, sound).map((region, index) => {
    const trim = clampRange(
      whole,
      region['sample.start'],
      region['sample.end'],
    );
    const source = createPcmSource(sound, trim);
    return {
      index,
      lowest: region['sample.lokey'],
      highest: region['sample.hikey'],
      root: region['sound.rootnote'],
      source: pad.timeMode === 'reverse' ? reverseSource(source) : source,
      loop: getLoopRange(pad, region, trim),
    };
  });
}

/** The zone whose key range contains `pitch`, or else the nearest one. */
export function selectZone(zones: readonly Zone[], pitch: MidiPitch): Zone {
  const getDistance = (zone: Zone): number =>
    Math.max(0, zone.lowest - pitch, pitch - zone.highest);
  return zones.reduce((best, zone) =>
    getDistance(zone) < getDistance(best) ? zone : best,
  );
}

/** The zone's source, with its loop repeated often enough to reach `position`. */
export function unrollZoneLoop(
  { source, loop }: Zone,
  position: number,
): PcmSource {
  if (!loop || loop.to - loop.from < MIN_LOOP_LENGTH || position <= loop.to) {
    return source;
  }
  const returns = Math.ceil((position - loop.to) / (loop.to - loop.from));
  return loopSource(source, loop, returns);
}
