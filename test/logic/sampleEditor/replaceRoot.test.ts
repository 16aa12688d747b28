import { changeEvents } from '../../../src/music/edits/changes';
import type { TestApp } from '../../support/app/TestApp';
import { connectApp, continueLatestRestore } from '../../support/backups/apps';
import { hits } from '../../support/backups/music';
import { getSamplerState } from '../../support/backups/samplerState';
import {
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';
import {
  createCrop,
  openSlot,
  prepareSave,
  RAMP,
  renderSound,
  SLOT,
} from './scenario';

const NEW_ROOT = 57;
const PLAYED_PAD = { group: 'A', pad: 1 } as const;
const PROJECT = projectWith({
  pads: padsWith({
    A: {
      1: { slot: SLOT, trimLength: 2000 },
      2: { slot: SLOT, trimLength: 2000, root: 36 },
      3: { slot: SLOT, trimLength: 2000, root: NEW_ROOT },
    },
    B: {
      1: { slot: SLOT, trimLength: 1000 },
      2: { slot: SLOT, trimStart: 1000, trimLength: 1000 },
    },
    C: { 1: { slot: SLOT, trimStart: 1200, trimLength: 600 } },
  }),
  patterns: { A01: hits(PLAYED_PAD.pad, 0) },
  scenes: [scene()],
});

let app: TestApp;

beforeEach(async () => {
  app = await connectApp({
    projects: { 1: PROJECT },
    sounds: { [SLOT]: RAMP },
  });
});

async function replaceRoot(cropStart = 0) {
  const { sound, replaceTarget: target } = await openSlot(app);
  const { result, frameMap } = await renderSound(
    app,
    sound,
    createCrop(sound, cropStart, 2000),
  );
  const settings = { ...result.settings, 'sound.rootnote': NEW_ROOT };
  await prepareSave(app, [{ ...result, settings }], {
    kind: 'replace',
    target,
    frameMap,
  })();
}

function listRecordedPitches() {
  return app.sampler.storedNotes(1, 'A', 1).map(({ pitch }) => pitch);
}

describe('a Replace with a new root note', () => {
  test('moves a pad and its hit to that root', async () => {
    await replaceRoot();
    expect(app.sampler.pad(1, PLAYED_PAD).root).toBe(NEW_ROOT);
    expect(listRecordedPitches()).toEqual([NEW_ROOT]);
  });

  test('leaves a pad that has its own MIDI note', async () => {
    await replaceRoot();
    expect(app.sampler.pad(1, { group: 'A', pad: 2 }).root).toBe(36);
  });

  test('leaves a slice', async () => {
    await replaceRoot();
    expect(app.sampler.pad(1, { group: 'B', pad: 1 }).root).toBe(60);
  });

  test('is undone exactly, even on a pad that already had that root', async () => {
    const expected = getSamplerState(app.sampler);
    await replaceRoot();
    await continueLatestRestore(app, 'revert');
    expect(getSamplerState(app.sampler)).toEqual(expected);
  });

  test('is undone for a hit that was recorded since', async () => {
    await replaceRoot();
    app.sampler.record('A', 1, [
      { pad: PLAYED_PAD.pad, tick: 96, pitch: NEW_ROOT },
    ]);
    await continueLatestRestore(app, 'revert');
    expect(listRecordedPitches()).toEqual([60, 60]);
  });
});

test('the Undo of a crop with a new root note gives a staged melody its old pitches', async () => {
  const melody = [60, 64].map((pitch, tick) => note({ pad: 1, tick, pitch }));
  await app.stage(project => ({
    title: 'Added notes',
    detail: '',
    changes: [changeEvents(project, 'C01', [], melody)],
  }));
  await replaceRoot(1200);
  await continueLatestRestore(app, 'revert');
  expect(app.draft.staged.patterns.C01!.events).toEqual(melody);
});
