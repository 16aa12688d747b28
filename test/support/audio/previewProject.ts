import type { Project } from '../../../src/music/project';
import {
  archiveOf,
  note,
  padsWith,
  projectWith,
  scene,
} from '../projects/builders';
import { createConstant } from './tones';

export const KICK = note({ tick: 0, pad: 10 });
export const SNARE = note({ tick: 96, pad: 7, velocity: 80 });
const BASS = note({ tick: 192, pad: 1, pitch: 55 });
export const SOUND = createConstant(0.02, { sampleRate: 46875 });

/** One bar lasts two seconds. MIDI can carry group A, but not the pitch of group B's note. */
export const PROJECT = projectWith({
  tempo: 120,
  pads: padsWith({
    A: { 10: { slot: 1 }, 7: { slot: 2 } },
    B: { 1: { slot: 3 } },
  }),
  patterns: {
    A01: { bars: 1, events: [KICK, SNARE] },
    B01: { bars: 1, events: [] },
    B02: { bars: 1, events: [BASS] },
    C01: { bars: 1, events: [] },
    D01: { bars: 1, events: [] },
  },
  scenes: [scene([1, 1, 1, 1]), scene([1, 2, 1, 1])],
  song: [1, 2],
});

export function createContents(project: Project = PROJECT) {
  return {
    projects: { 1: archiveOf(project) },
    sounds: {
      1: SOUND,
      2: createConstant(0.021, { sampleRate: 46875 }),
      3: createConstant(0.022, { sampleRate: 46875 }),
    },
  };
}
