import type { Ticks } from '../../types/units';
import { MAX_FADER_LEVEL } from '../faders';

/** The interval at which the unit records a moving fader. */
export const SAMPLE_INTERVAL: Ticks = 6;

/** A change of this many levels or fewer is treated as hand jitter. */
const LEVEL_TOLERANCE = 1;

export interface FaderSample {
  tick: Ticks;
  /** 0 to 127. */
  level: number;
}

/** One sample every `SAMPLE_INTERVAL` ticks, in tick order and without gaps. */
export type Stroke = readonly FaderSample[];

/** Samples the straight line between two positions, given in either order. */
export function sampleLine(start: FaderSample, end: FaderSample): Stroke {
  const startIndex = Math.floor(start.tick / SAMPLE_INTERVAL);
  const endIndex = Math.floor(end.tick / SAMPLE_INTERVAL);
  const samples: FaderSample[] = [];
  for (
    let index = Math.min(startIndex, endIndex);
    index <= Math.max(startIndex, endIndex);
    index++
  ) {
    const progress =
      startIndex === endIndex
        ? 1
        : (index - startIndex) / (endIndex - startIndex);
    samples.push({
      tick: index * SAMPLE_INTERVAL,
      level: Math.round(start.level + progress * (end.level - start.level)),
    });
  }
  return samples;
}

/** Overwrites the part of `stroke` that the non-empty `segment` covers. */
export function extendStroke(stroke: Stroke, segment: Stroke): Stroke {
  return [
    ...stroke.filter(({ tick }) => tick < segment[0].tick),
    ...segment,
    ...stroke.filter(({ tick }) => tick > segment[segment.length - 1].tick),
  ];
}

/**
 * Keeps the samples needed to stay within `LEVEL_TOLERANCE`, and to reach the bottom, the top and
 * the final level exactly. A point holds its value, so a slope cannot be reduced to its two ends.
 */
export function thinStroke(stroke: Stroke): FaderSample[] {
  const kept = stroke.slice(0, 1);
  stroke.forEach((sample, index) => {
    const needsExactLevel =
      sample.level === 0 ||
      sample.level === MAX_FADER_LEVEL ||
      index === stroke.length - 1;
    const error = Math.abs(sample.level - kept[kept.length - 1].level);
    if (error > (needsExactLevel ? 0 : LEVEL_TOLERANCE)) {
      kept.push(sample);
    }
  });
  return kept;
}
