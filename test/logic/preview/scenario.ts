import { padName } from '../../../src/music/pads';
import type { Project } from '../../../src/music/project';
import { connect } from '../../../src/state/connection/thunks';
import { playPreview } from '../../../src/state/preview';
import type { PreviewTarget } from '../../../src/workflows/preview/PreviewState';
import { TestApp } from '../../support/app/TestApp';
import { findOnsets } from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';
import { createContents } from '../../support/audio/previewProject';

export const DRUMS: PreviewTarget = { passage: { kind: 'scene', scene: 1 } };
export const DRUMS_AND_BASS: PreviewTarget = {
  passage: { kind: 'scene', scene: 2 },
};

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
