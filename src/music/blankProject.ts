import { FADER_PARAMETERS } from './faders';
import { byGroup } from './groups';
import { BLANK_PAD, PAD_NUMBERS } from './pads';
import type { Project, Scene } from './project';
import { FOUR_FOUR } from './time';

/** What an unused project slot holds. */
export const BLANK_PROJECT: Project = {
  tempo: 120,
  swing: 0,
  newPatternBars: 2,
  scale: 0,
  key: 0,
  faders: byGroup(() => ({
    parameter: 0,
    resting: FADER_PARAMETERS.map(() => null),
  })),
  effects: null,
  pads: byGroup(() => PAD_NUMBERS.map(() => BLANK_PAD)),
  patterns: {},
  scenes: [],
  selectedScene: 1,
  sceneLabels: {},
  song: null,
  hasLiveLoops: false,
};

const ONLY_SCENE: readonly Scene[] = [
  { patterns: byGroup(() => 1), signature: FOUR_FOUR },
];

/** The scenes to show and play. A project that stores none plays each group's first pattern. */
export function scenesOf(project: Pick<Project, 'scenes'>): readonly Scene[] {
  return project.scenes.length > 0 ? project.scenes : ONLY_SCENE;
}
