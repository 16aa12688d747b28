import { padName } from '../../../src/music/pads';
import type { Project } from '../../../src/music/project';
import { connect } from '../../../src/state/connection/thunks';
import { playPreview } from '../../../src/state/preview';
import type { PreviewTarget } from '../../../src/workflows/preview/PreviewState';
import { TestApp } from '../../support/app/TestApp';
import { findOnsets } from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';
import { createConstant } from '../../support/audio/tones';
import {
  archiveOf,
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';

export const KICK = note({ tick: 0, pad: 10 });
export const SNARE = note({ tick: 96, pad: 7, velocity: 80 });
export const BASS = note({ tick: 192, pad: 1, pitch: 55 });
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

export const DRUMS: PreviewTarget = { passage: { kind: 'scene', scene: 1 } };
export const DRUMS_AND_BASS: PreviewTarget = {
  passage: { kind: 'scene', scene: 2 },
};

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

/** The app with the real audio engine and a connected unit. */
export class PreviewApp extends TestApp {
  static async create(project?: Project) {
    const app = new PreviewApp({ contents: createContents(project) });
    await app.start();
    Object.assign(app.services, { audioEngine: engine });
    app.services.audioOutput.sampleRate = 8000;
    await app.run(connect());
    await app.settle();
    return app;
  }

  get preview() {
    return this.context.preview;
  }

  async playPreview(target: PreviewTarget, durationMs: number) {
    this.running.store.dispatch(playPreview(target));
    await this.clock.advance(durationMs);
  }

  getNoteOns() {
    return this.sampler.notes.filter(({ velocity }) => velocity > 0);
  }

  /** Each note that the unit received, as `pad@milliseconds` from the first one. */
  describeUnitNotes() {
    const noteOns = this.getNoteOns();
    return noteOns.map(
      ({ hits, at }) =>
        `${hits.map(padName)}@${Math.round(at - noteOns[0].at)}`,
    );
  }

  /** The clock times of the onsets in the app's audio. */
  getAudioOnsetTimes() {
    return this.services.audioOutput.sinks
      .filter(sink => sink.blocks.length > 0)
      .flatMap(sink =>
        findOnsets(sink.getSamples()).map(index =>
          sink.getFrameTime(sink.blocks[0].frame + index),
        ),
      );
  }
}
