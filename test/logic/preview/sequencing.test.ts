import { sleep } from '../../../src/workflows/sleep';
import { note } from '../../support/projects/builders';
import { add, doubleBass, move } from '../commit/scenario';
import { SNARE, SOUND } from '../../support/audio/previewProject';
import { DRUMS, DRUMS_AND_BASS, PreviewApp } from './scenario';

let app: PreviewApp;

beforeEach(async () => {
  app = await PreviewApp.create();
});

afterEach(() => {
  app.preview.stop();
  expect(app.sampler.crashes).toEqual([]);
});

test('a scene loops on the unit', async () => {
  await app.playPreview(DRUMS, 3000);
  expect(app.describeUnitNotes()).toEqual([
    'A.@0',
    'A1@500',
    'A.@2000',
    'A1@2500',
  ]);
});

test('a note keeps its velocity and length', async () => {
  await app.playPreview({ ...DRUMS, startTick: 96 }, 500);
  const [noteOn, noteOff] = app.sampler.notes;
  expect(noteOn.velocity).toBe(80);
  expect(noteOff.at - noteOn.at).toBeCloseTo(125);
});

test('staged edits play without any write or transfer', async () => {
  const storedBytes = app.sampler.projectBytes(1);
  await app.stage(move(SNARE, 192));
  app.sampler.resetCounters();
  await app.playPreview(DRUMS, 1500);
  expect(app.describeUnitNotes()).toEqual(['A.@0', 'A1@1000']);
  expect(app.sampler.counters).toMatchObject({
    writePages: 0,
    readPages: 0,
    projectSwitches: 0,
  });
  expect(Buffer.compare(app.sampler.projectBytes(1), storedBytes)).toBe(0);
});

test('an edit behind the playhead is heard on the next pass', async () => {
  await app.playPreview(DRUMS, 1000);
  await app.stage(move(SNARE, 48));
  await app.clock.advance(2000);
  expect(app.describeUnitNotes()).toEqual([
    'A.@0',
    'A1@500',
    'A.@2000',
    'A1@2250',
  ]);
});

test('an edit to a rendered group is heard on the next pass', async () => {
  await app.playPreview(DRUMS_AND_BASS, 1000);
  await app.stage(add(note({ tick: 48, pad: 1, pitch: 50 }), 'B02'));
  await app.clock.advance(2500);
  const [{ at: startTime }] = app.getNoteOns();
  const offsets = app
    .getAudioOnsetTimes()
    .map(time => Math.round(time - startTime));
  expect(offsets).toEqual([1000, 2250, 3000]);
});

test('a scene that is lengthened while playing loops at its new end', async () => {
  await app.playPreview(DRUMS, 1000);
  await app.stage(doubleBass);
  await app.clock.advance(2100);
  const [{ at: startTime }] = app.getNoteOns();
  expect(app.preview.getTickAtTime(startTime + 3000)).toBeCloseTo(576);
});

test('the stored version plays without the edits, and stays in time', async () => {
  await app.stage(move(SNARE, 48));
  await app.playPreview(DRUMS, 1000);
  app.preview.updateMix({ version: 'stored' });
  await app.clock.advance(2000);
  expect(app.describeUnitNotes()).toEqual([
    'A.@0',
    'A1@250',
    'A.@2000',
    'A1@2500',
  ]);
});

test('a loop range repeats only its own notes', async () => {
  await app.playPreview({ ...DRUMS, loopRange: { from: 96, to: 192 } }, 1200);
  expect(app.describeUnitNotes()).toEqual(['A1@0', 'A1@500', 'A1@1000']);
});

test('seeking continues from the new tick', async () => {
  await app.playPreview(DRUMS, 1000);
  app.preview.seek(96);
  await app.clock.advance(100);
  expect(app.describeUnitNotes()).toEqual(['A.@0', 'A1@500', 'A1@1000']);
});

test('clock times map to ticks on both sides of the loop point', async () => {
  await app.playPreview(DRUMS, 2400);
  const [{ at: startTime }] = app.getNoteOns();
  expect(app.preview.getTickAtTime(startTime + 1875)).toBeCloseTo(360);
  expect(app.preview.getTickAtTime(startTime + 2250)).toBeCloseTo(48);
});

test('rendered audio stays in time with MIDI while the audio clock drifts', async () => {
  app.services.audioOutput.clockRatio = 1.001;
  await app.playPreview(DRUMS_AND_BASS, 31_200);
  const lastSnareTime = app.getNoteOns().at(-1)!.at;
  const lastBassTime = app.getAudioOnsetTimes().at(-1)!;
  expect(Math.abs(lastBassTime - lastSnareTime - 500)).toBeLessThan(2);
});

describe('stopping', () => {
  beforeEach(async () => {
    await app.stage(add(note({ tick: 24, pad: 10, length: 350 })));
    await app.playPreview(DRUMS_AND_BASS, 800);
    expect(app.sampler.hangingNotes).toHaveLength(1);
  });

  test.each<[string, () => unknown]>([
    ['Stop', () => app.preview.stop()],
    ['moving to the background', () => app.services.host.setInFront(false)],
    ['Disconnect', () => app.clock.run(app.context.link.disconnect())],
    ['Commit', () => app.commit()],
    [
      'playing a sound',
      () =>
        app.clock.run(
          app.context.player.play('a', () => ({ kind: 'sound', sound: SOUND })),
        ),
    ],
    [
      'removing the project',
      () => app.clock.run(app.context.drafts.remove(app.record.id)),
    ],
    [
      'unplugging and reconnecting',
      async () => {
        app.cable.unplug(app.sampler);
        await app.clock.run(sleep(app.clock, 1000));
        await app.reconnect();
      },
    ],
  ])('%s ends every note and releases the output', async (_, interrupt) => {
    await interrupt();
    await app.clock.advance(250);
    expect(app.preview.getState().status).toBe('idle');
    expect(app.sampler.hangingNotes).toEqual([]);
    expect(app.services.audioOutput.openSinks).toHaveLength(0);
    expect(app.services.host.wakeLocks).toBe(0);
  });
});
