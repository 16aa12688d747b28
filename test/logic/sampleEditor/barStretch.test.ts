import { writeWav } from '../../../src/formats/wav/writeWav';
import { createClip, sliceAudio } from '../../../src/music/sampleEdit/clip';
import { createSampleEdit } from '../../../src/music/sampleEdit/createSampleEdit';
import { buildOutputSettings } from '../../../src/music/sampleEdit/outputSettings';
import { planRender } from '../../../src/music/sampleEdit/renderPlan';
import type { SampleEdit } from '../../../src/music/sampleEdit/SampleEdit';
import { distributeZones } from '../../../src/music/sampleEdit/zones';
import { createStemsSubject } from '../../../src/screens/samples/editor/save/saveSubjects';
import { importSoundRange } from '../../../src/workflows/samples/importSound';
import { openAudioFile } from '../../../src/workflows/samples/openAudioFile';
import { createReadableFile } from '../../support/backups/files';
import { connectEditorApp, createCrop, RAMP } from './scenario';

const LOOP = {
  name: 'loop',
  audio: { sampleRate: 8000, channels: [new Float32Array(100)] },
  settings: { 'time.mode': 'bar' },
};

function getTimeMode(changes: Partial<SampleEdit>) {
  const edit = { ...createSampleEdit(LOOP), ...changes };
  return buildOutputSettings(LOOP, edit, planRender(edit))['time.mode'];
}

describe('a sound that is stretched to bars', () => {
  test('keeps the stretch without a crop', () => {
    expect(getTimeMode({})).toBe('bar');
  });

  test('loses the stretch with a crop', () => {
    expect(getTimeMode(createCrop(LOOP, 0, 50))).toBe('off');
  });

  test('loses the stretch in a mix of the stems of a crop', () => {
    const mix = sliceAudio(LOOP.audio, { from: 0, to: 50 });
    expect(getTimeMode({ clip: createClip(mix) })).toBe('off');
  });

  test('loses the stretch in a multi-sample', () => {
    const clip = createClip(LOOP.audio);
    const zones = distributeZones(
      [48, 60].map(root => ({ name: 'note', clip, root, loop: null })),
    );
    expect(getTimeMode({ zones })).toBe('off');
  });

  test.each([
    [100, 'bar'],
    [50, 'off'],
  ])(
    'gives a stem of %i of its 100 frames time mode %s',
    (frameCount, expected) => {
      const edit = {
        ...createSampleEdit(LOOP),
        ...createCrop(LOOP, 0, frameCount),
      };
      const { range } = edit.clip;
      const stem = { name: 'drums', audio: sliceAudio(LOOP.audio, range) };
      const { sounds } = createStemsSubject(
        { original: LOOP, edit, plan: planRender(edit) },
        { extraction: { range }, selectedStems: [stem] },
      );
      expect(sounds[0].settings['time.mode']).toBe(expected);
    },
  );

  test('loses the stretch when it is cropped for an upload', async () => {
    const { clock, context } = await connectEditorApp();
    const wav = writeWav({ ...RAMP, settings: LOOP.settings });
    const source = await clock.run(
      openAudioFile(context.services, createReadableFile(wav, 'loop.wav'), {}),
    );
    const { info } = await clock.run(
      importSoundRange(context, source, { from: 0, to: 1000 }, {}),
    );
    expect(info.settings['time.mode']).toBe('off');
  });
});
