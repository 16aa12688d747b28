import { buildOutputSettings } from '../../../src/music/sampleEdit/outputSettings';
import { planRender } from '../../../src/music/sampleEdit/renderPlan';
import type {
  EditableSound,
  SampleEdit,
} from '../../../src/music/sampleEdit/SampleEdit';
import { createSampleEdit } from '../../../src/music/sampleEdit/createSampleEdit';
import { createSaveProgress } from '../../../src/state/sampleEditor/SaveRequest';
import { saveSounds } from '../../../src/state/sampleEditor/saveSounds';
import { loadSource } from '../../../src/workflows/sampleEditor/loadSource';
import { renderEdit } from '../../../src/workflows/sampleEditor/renderEdit';
import type { TestApp } from '../../support/app/TestApp';
import { createSound } from '../../support/audio/tones';
import { connectApp } from '../../support/backups/apps';
import { padsWith, projectWith } from '../../support/projects/builders';

export const SLOT = 7;
export const WHOLE_PAD = { group: 'A', pad: 1 } as const;
export const TRIMMED_PAD = { group: 'B', pad: 2 } as const;

/** 2,000 frames, each with a different value. */
export const RAMP = createSound(0.1, time => 5 * time, {
  name: 'ramp',
  sampleRate: 20000,
  settings: { 'sound.pan': -4, 'sound.loopstart': 600, 'sound.loopend': 1000 },
});

export function connectEditorApp(model = 'ep133') {
  const projects = {
    1: projectWith({
      pads: padsWith({ A: { 1: { slot: SLOT, trimLength: 2000, root: 64 } } }),
    }),
    5: projectWith({
      pads: padsWith({
        B: { 2: { slot: SLOT, trimStart: 800, trimLength: 400 } },
      }),
    }),
  };
  return connectApp({ projects, sounds: { [SLOT]: RAMP } }, model);
}

export function openSlot(app: TestApp, slot = SLOT) {
  const { serial } = app.record.home;
  return app.clock.run(loadSource(app.context, { kind: 'unit', serial, slot }));
}

export function createCrop({ audio }: EditableSound, from: number, to: number) {
  return { clip: { audio, startFrame: 0, range: { from, to } } };
}

export async function renderSound(
  app: TestApp,
  sound: EditableSound,
  changes: Partial<SampleEdit> = {},
) {
  const edit = { ...createSampleEdit(sound), ...changes };
  const plan = planRender(edit);
  const { audio } = await app.clock.run(renderEdit(app.context, plan));
  const settings = buildOutputSettings(sound, edit, plan);
  const frameMap = edit.zones.length > 0 ? null : plan.parts[0].frameMap;
  return { result: { ...sound, audio, settings }, frameMap, plan };
}

/** Returns a function that runs the save. Calling it again is a Retry. */
export function prepareSave(
  app: TestApp,
  sounds: EditableSound[],
  destination,
) {
  const progress = createSaveProgress();
  return () => app.run(saveSounds({ sounds, destination }, progress));
}

export async function prepareReplace(
  app: TestApp,
  { sound, replaceTarget },
  changes: Partial<SampleEdit>,
) {
  const { result, frameMap } = await renderSound(app, sound, changes);
  return prepareSave(app, [result], {
    kind: 'replace',
    target: replaceTarget,
    frameMap,
  });
}
