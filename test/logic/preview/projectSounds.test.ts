import { contentPath } from '../../../src/storage/ContentStore';
import type { WorkOptions } from '../../../src/types/work';
import { createSine } from '../../support/audio/tones';
import { SOUND } from '../../support/audio/previewProject';
import { PreviewApp } from './scenario';

let app: PreviewApp;

function loadSounds(slots: number[], options?: WorkOptions) {
  return app.clock.run(
    app.context.projectSounds.load(app.record, slots, options),
  );
}

beforeEach(async () => {
  app = await PreviewApp.create();
});

test('a deleted slot is omitted', async () => {
  expect([...(await loadSounds([1, 2, 77])).keys()]).toEqual([1, 2]);
});

test('progress increases to 1', async () => {
  const values: number[] = [];
  await loadSounds([1, 2], { onProgress: value => values.push(value) });
  expect(values).toEqual([...values].sort((a, b) => a - b));
  expect(values.at(-1)).toBe(1);
});

test('an unchanged sound is not downloaded again after a reload', async () => {
  await loadSounds([1]);
  await app.reload();
  app.sampler.resetCounters();
  expect((await loadSounds([1])).get(1)?.pcm).toEqual(SOUND.pcm);
  expect(app.sampler.counters.readPages).toBe(0);
});

test('a sound that was replaced on the unit is downloaded again', async () => {
  const replacement = createSine(440, 0.02, { sampleRate: 46875 });
  await loadSounds([1]);
  app.sampler.setSound(1, replacement);
  expect((await loadSounds([1])).get(1)?.pcm).toEqual(replacement.pcm);
});

test('a damaged cache file is repaired from the unit', async () => {
  await loadSounds([1]);
  const { content } = app.context.soundCache.lastSeen(
    app.record.home!.serial,
    1,
  )!;
  await app.services.files.write(contentPath(content!), Uint8Array.of(1, 2));
  await app.reload();
  expect((await loadSounds([1])).get(1)?.pcm).toEqual(SOUND.pcm);
});

test('a project without a unit uses its own sounds', async () => {
  const { sounds, projectSounds } = app.context;
  const record = {
    home: null,
    sounds: [await app.clock.run(sounds.put(2, SOUND))],
  };
  expect(await app.clock.run(projectSounds.load(record, [1, 2]))).toEqual(
    new Map([[2, SOUND]]),
  );
});
