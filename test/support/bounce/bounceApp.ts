import { selectBounces } from '../../../src/state/bounce/slice';
import { loadBounces, runBounce } from '../../../src/state/bounce/thunks';
import type {
  BounceOptions,
  BounceRecord,
} from '../../../src/storage/BounceRecord';
import type { BounceRequest } from '../../../src/workflows/bounce/BounceRequest';
import { TestApp } from '../app/TestApp';
import { parseStereoWav } from '../audio/parseStereoWav';
import { engine } from '../audio/renders';
import { BEAT, BEAT_SOUNDS, createUnitOptions } from './beat';

/** A connected app with the real audio engine. */
export async function startBounceApp(project = BEAT, sounds = BEAT_SOUNDS) {
  const app = await TestApp.connected(createUnitOptions(project, sounds));
  Object.assign(app.services, { audioEngine: engine });
  return app;
}

/** A request for scene 1 of the chosen project: by default, 24-bit pad stems with tails. */
export function createBounceRequest(
  app: TestApp,
  options: Partial<BounceOptions> = {},
): BounceRequest {
  const sounds = app.state.sounds[app.record.home!.serial] ?? {};
  return {
    score: {
      title: 'Beat',
      project: app.draft.staged,
      passage: { kind: 'scene', scene: 1 },
      sounds,
    },
    soundOwner: app.record,
    stagedEditCount: 0,
    options: {
      target: 'pads',
      isRealTime: false,
      ending: 'tails',
      bitDepth: 24,
      includesEffect: false,
      ...options,
    },
  };
}

export function bounceScene(
  app: TestApp,
  options: Partial<BounceOptions> = {},
) {
  return app.run(runBounce(createBounceRequest(app, options)));
}

export async function listSavedBounces(app: TestApp) {
  await app.run(loadBounces());
  return selectBounces(app.state);
}

export function getStem(record: BounceRecord, label: string) {
  return record.stems.find(stem => stem.label === label)!;
}

export function readStemAudio(
  app: TestApp,
  record: BounceRecord,
  label: string,
) {
  return parseStereoWav(
    app.storage.files.stored.get(getStem(record, label).file!.path)!,
  );
}

export function listBounceFiles(app: TestApp) {
  return [...app.storage.files.stored.keys()].filter(path =>
    path.startsWith('bounces/'),
  );
}

export function cancelRunningJob(app: TestApp) {
  app.context.jobs.cancel(app.state.jobs[0].id);
}
