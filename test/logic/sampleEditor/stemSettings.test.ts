import { sliceAudio } from '../../../src/music/sampleEdit/clip';
import { createSampleEdit } from '../../../src/music/sampleEdit/createSampleEdit';
import { planRender } from '../../../src/music/sampleEdit/renderPlan';
import { createStemsSubject } from '../../../src/screens/samples/editor/save/saveSubjects';
import { createCrop } from './scenario';

/** The stem of frames 10 to 90 of a sound with `settings`. */
function buildStemSound(settings, changes = {}) {
  const original = {
    name: 'strings',
    audio: { sampleRate: 8000, channels: [new Float32Array(100)] },
    settings,
  };
  const edit = {
    ...createSampleEdit(original),
    ...createCrop(original, 10, 90),
    ...changes,
  };
  const { range } = edit.clip;
  const stem = { name: 'other', audio: sliceAudio(original.audio, range) };
  const { sounds } = createStemsSubject(
    { original, edit, plan: planRender(edit) },
    { extraction: { range }, selectedStems: [stem] },
  );
  return sounds[0];
}

test('a stem keeps the loop of its sound', () => {
  const { settings } = buildStemSound({
    'sound.loopstart': 30,
    'sound.loopend': 70,
  });
  expect(settings).toMatchObject({
    'sound.loopstart': 20,
    'sound.loopend': 60,
  });
});

test('a stem keeps the default trim of its sound', () => {
  const { settings } = buildStemSound({ 'sample.start': 30, 'sample.end': 70 });
  expect(settings).toMatchObject({ 'sample.start': 20, 'sample.end': 60 });
});

test('a stem gets the corrected root note', () => {
  const { settings } = buildStemSound(
    { 'sound.rootnote': 45 },
    { rootNote: 47 },
  );
  expect(settings['sound.rootnote']).toBe(47);
});

test('a stem gets the corrected key', () => {
  const key = { key: 2, mode: 'minor', confidence: null };
  expect(buildStemSound({}, { key }).key).toEqual(key);
});
