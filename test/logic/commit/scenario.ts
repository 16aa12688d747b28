import { openProject } from '../../../src/formats/project/projectFile';
import { planSetTempo } from '../../../src/music/arrange/sceneSettingEdits';
import {
  changeArrangement,
  changeEvents,
  changePattern,
} from '../../../src/music/edits/changes';
import type { Change } from '../../../src/music/edits/edit';
import type { Note, Project } from '../../../src/music/project';
import type { PatternId } from '../../../src/types/ids';
import { TestApp } from '../../support/app/TestApp';
import type { FakeUnitOptions } from '../../support/fakeUnit';
import {
  archiveOf,
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';

export const KICK = note({ tick: 0 });
export const SNARE = note({ tick: 96, pad: 7 });
const BASS = note({ tick: 48, pitch: 45 });

export const BEAT = projectWith({
  tempo: 93.5,
  pads: padsWith({
    A: { 10: { slot: 1 }, 7: { slot: 100 } },
    B: { 10: { slot: 400 } },
  }),
  patterns: {
    A01: { bars: 1, events: [KICK, SNARE] },
    B01: { bars: 1, events: [BASS] },
  },
  scenes: [scene([1, 1, 1, 1]), scene([1, 2, 1, 1])],
  song: [1],
});

export const plan =
  (change: (project: Project) => Change) => (project: Project) => ({
    title: 'Edited',
    detail: '',
    changes: [change(project)],
  });

export const add = (added: Note, pattern: PatternId = 'A01') =>
  plan(project => changeEvents(project, pattern, [], [added]));

export const move = (moved: Note, tick: number) =>
  plan(project => changeEvents(project, 'A01', [moved], [{ ...moved, tick }]));

export const addToSong = (number: number) =>
  plan(project =>
    changeArrangement(project, { song: [...project.song!, number] }),
  );

export const setTempo = (tempo: number) => (project: Project) =>
  planSetTempo(project, tempo);

export const doubleBass = plan(project =>
  changePattern(project, 'B01', {
    bars: 2,
    events: [BASS, { ...BASS, tick: BASS.tick + 384 }],
  }),
);

export function appWithBeat(options: FakeUnitOptions = {}) {
  return TestApp.connected({
    contents: { projects: { 1: archiveOf(BEAT, options.model) }, sounds: {} },
    ...options,
  });
}

export function projectOnUnit(app: TestApp, number = 1) {
  return openProject(app.sampler.projectBytes(number)).project;
}
