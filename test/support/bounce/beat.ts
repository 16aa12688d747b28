import type { UnitContents } from '../../../dev/sampler/contents';
import type { Project } from '../../../src/music/project';
import type { Sound } from '../../../src/music/sound';
import type { Model } from '../../../src/types/ids';
import { createSine } from '../audio/tones';
import {
  archiveOf,
  note,
  padsWith,
  projectWith,
  scene,
} from '../projects/builders';

export const BEAT_SOUNDS: Record<number, Sound> = {
  1: createSine(80, 0.1, { name: 'kick', sampleRate: 46875 }),
  2: createSine(900, 0.1, { name: 'snare', sampleRate: 46875 }),
  3: createSine(110, 0.5, { name: 'bass', sampleRate: 46875 }),
};

/** One bar at 120 BPM and 48 kHz. */
export const BAR_FRAME_COUNT = 96000;

const PADS = {
  A: { 1: { slot: 1, volume: 90 }, 2: { slot: 2, volume: 110 } },
  B: { 1: { slot: 3 } },
  C: { 1: { slot: 2 } },
};

/** Pads A7, A8 and B7 play, and the bass rings past the bar. C7 has a sound but no notes. */
export const BEAT = projectWith({
  tempo: 120,
  pads: padsWith(PADS),
  patterns: {
    A01: {
      bars: 1,
      events: [note({ tick: 0, pad: 1 }), note({ tick: 96, pad: 2 })],
    },
    B01: { bars: 1, events: [note({ tick: 336, pad: 1 })] },
  },
  scenes: [scene([1, 1, 1, 1]), scene([1, 2, 1, 1])],
  song: [1, 2, 1],
});

/** `BEAT` with a Supertone engine playing on pad B8. */
export const SUPERTONE_BEAT: Project = {
  ...BEAT,
  pads: padsWith({
    ...PADS,
    B: { ...PADS.B, 2: { slot: 1002, volume: 60, knobs: [10, 20] } },
  }),
  patterns: {
    ...BEAT.patterns,
    B01: {
      bars: 1,
      events: [note({ tick: 0, pad: 2 }), note({ tick: 336, pad: 1 })],
    },
  },
};

export function createUnitOptions(
  project = BEAT,
  sounds = BEAT_SOUNDS,
  model: Model = 'ep40',
) {
  const contents = {
    projects: { 1: archiveOf(project, model) },
    sounds,
  } as UnitContents;
  return { model, contents };
}
