import fc from 'fast-check';
import { getLastBar } from '../../../src/music/midi/midiSong';
import {
  keepTakeAsPattern,
  recordNotes,
} from '../../../src/state/recording/thunks';
import { NoteRecorder } from '../../../src/workflows/recording/NoteRecorder';
import { KICK, PROJECT, SNARE } from '../../support/audio/previewProject';
import { decodeMidi } from '../../support/midiFiles';
import { note } from '../../support/projects/builders';
import { PreviewApp } from '../preview/scenario';

const TICK_MS = 2000 / 384;
const KICK_PAD = { group: 'A', pad: 10 };
const DEFAULT_OPTIONS = {
  hasCountIn: false,
  hasMetronome: false,
  isOverdub: true,
  quantiseSnap: 'off',
};

/** Records scene 1. Ticks count from the first kick that the unit receives, which is what a player hears. */
async function startRecording(options = {}, project = PROJECT) {
  const app = await PreviewApp.create(project);
  const recorder = new NoteRecorder(app.context);
  const request = {
    sceneNumber: 1,
    group: 'A',
    options: { ...DEFAULT_OPTIONS, ...options },
  };
  const result = app.running.store.dispatch(recordNotes(recorder, request));
  await app.clock.advance(200);
  const startTime = app.getNoteOns()[0].at;
  const advanceToTick = tick =>
    app.clock.advance(startTime + tick * TICK_MS - app.clock.now());
  return {
    app,
    recorder,
    advanceToTick,
    getClickTicks: () =>
      app.services.audioOutput.sinks.flatMap(sink =>
        sink.blocks.map(({ frame }) =>
          Math.abs(
            Math.round((sink.getFrameTime(frame) - startTime) / TICK_MS),
          ),
        ),
      ),
    async hitUnitPad(tick, pad = KICK_PAD) {
      await advanceToTick(tick);
      app.sampler.pressPad(pad, 90);
      await app.clock.advance(10);
    },
    stopRecording() {
      recorder.stopTake();
      return app.clock.run(result);
    },
  };
}

function listRecordedTicks(app, id = 'A01') {
  return app.draft.staged.patterns[id].events
    .filter(({ velocity }) => velocity === 90)
    .map(({ tick }) => tick);
}

test('the unit’s pads land on the ticks at which they were played, in any pass', async () => {
  const ticksArbitrary = fc.uniqueArray(fc.nat(380), {
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(ticksArbitrary, async ticks => {
      const { app, hitUnitPad, stopRecording } = await startRecording();
      for (const [index, tick] of ticks.entries()) {
        await hitUnitPad((index + 1) * 384 + tick);
      }
      await stopRecording();
      expect(listRecordedTicks(app)).toEqual([...ticks].sort((a, b) => a - b));
    }),
    { numRuns: 8 },
  );
});

test('an on-screen pad held across the loop point keeps its tick and length', async () => {
  const { app, recorder, advanceToTick, stopRecording } =
    await startRecording();
  await advanceToTick(371);
  recorder.pressPad(KICK_PAD, 90, app.clock.now());
  await advanceToTick(421);
  recorder.releasePad(KICK_PAD, app.clock.now());
  await stopRecording();
  expect(app.draft.staged.patterns.A01.events).toEqual([
    KICK,
    SNARE,
    note({ tick: 371, length: 50, velocity: 90 }),
  ]);
});

test('a take in two groups is one staged edit', async () => {
  const { app, hitUnitPad, stopRecording } = await startRecording();
  await hitUnitPad(100);
  await hitUnitPad(200, { group: 'B', pad: 1 });
  await stopRecording();
  expect(app.draft.edits).toMatchObject([
    {
      title: 'Recorded 2 notes',
      changes: [{ pattern: 'A01' }, { pattern: 'B01' }],
    },
  ]);
});

test('a pattern shorter than its scene wraps the take', async () => {
  const project = {
    ...PROJECT,
    patterns: { ...PROJECT.patterns, B01: { bars: 2, events: [] } },
  };
  const { app, hitUnitPad, stopRecording } = await startRecording({}, project);
  await hitUnitPad(384 + 50);
  await stopRecording();
  expect(listRecordedTicks(app)).toEqual([50]);
});

test('quantise moves a note to the nearest grid line', async () => {
  const { app, hitUnitPad, stopRecording } = await startRecording({
    quantiseSnap: '1/16',
  });
  await hitUnitPad(187);
  await stopRecording();
  expect(listRecordedTicks(app)).toEqual([192]);
});

test('a note is heard in the next pass before it is staged', async () => {
  const { app, hitUnitPad, advanceToTick } = await startRecording();
  await hitUnitPad(192);
  await advanceToTick(700);
  expect(app.describeUnitNotes()).toContain('A.@3000');
  expect(app.draft.edits).toEqual([]);
});

test('without overdub the take replaces the pattern’s notes', async () => {
  const project = {
    ...PROJECT,
    patterns: {
      ...PROJECT.patterns,
      B01: { bars: 1, events: [note({ pad: 1 })] },
    },
  };
  const { app, hitUnitPad, stopRecording } = await startRecording(
    { isOverdub: false },
    project,
  );
  await hitUnitPad(192);
  await stopRecording();
  expect(app.draft.staged.patterns.A01.events).toMatchObject([{ tick: 192 }]);
});

test('a hit during the count-in is not recorded', async () => {
  const { app, hitUnitPad, stopRecording } = await startRecording({
    hasCountIn: true,
  });
  await hitUnitPad(200);
  await stopRecording();
  expect(app.draft.edits).toEqual([]);
});

test('the count-in clicks for one bar', async () => {
  const { advanceToTick, getClickTicks } = await startRecording({
    hasCountIn: true,
  });
  await advanceToTick(800);
  expect(getClickTicks()).toEqual([0, 96, 192, 288]);
});

test('the metronome clicks on every beat across the loop point', async () => {
  const { advanceToTick, getClickTicks } = await startRecording({
    hasMetronome: true,
  });
  await advanceToTick(490);
  expect(getClickTicks()).toEqual([0, 96, 192, 288, 384, 480]);
});

test('unplugging the unit stages the take', async () => {
  const { app, hitUnitPad } = await startRecording();
  await hitUnitPad(200);
  app.cable.unplug(app.sampler);
  await app.settle();
  expect(listRecordedTicks(app)).toEqual([200]);
});

describe('a kept take', () => {
  async function recordAndKeepHit(project = PROJECT) {
    const { app, hitUnitPad, stopRecording } = await startRecording(
      {},
      project,
    );
    await hitUnitPad(200);
    await app.run(
      keepTakeAsPattern(await stopRecording(), 'Take', { 1: { name: 'kick' } }),
    );
    const [{ content }] = app.context.midiPatterns.listRecords();
    return decodeMidi(await app.context.content.get(content));
  }

  test('holds only the notes that were played', async () => {
    expect((await recordAndKeepHit()).tracks).toMatchObject([
      { name: 'A-dot kick', notes: [{ tick: 200, velocity: 90 }] },
    ]);
  });

  test('has the length of its pattern in a longer scene', async () => {
    const patterns = {
      ...PROJECT.patterns,
      A01: { bars: 2, events: [KICK] },
      B01: { bars: 8, events: [] },
    };
    expect(getLastBar(await recordAndKeepHit({ ...PROJECT, patterns }))).toBe(
      2,
    );
  });
});
