import fc from 'fast-check';
import { createIdentityMap } from '../../../src/music/frameMap';
import { remapPadTrims } from '../../../src/music/sampleEdit/padTrims';
import { replayPadChange } from '../../../src/music/sampleEdit/replayPadChange';
import type { SampleEdit } from '../../../src/music/sampleEdit/SampleEdit';
import { changeUnitPads } from '../../../src/state/pads/changeUnitPads';
import { resumeRestore } from '../../../src/state/restore/thunks';
import { moveSamples } from '../../../src/state/samples/library';
import { RestoreStore } from '../../../src/storage/RestoreStore';
import type { TestApp } from '../../support/app/TestApp';
import {
  continueLatestRestore,
  interruptAtStep,
} from '../../support/backups/apps';
import { getSamplerState } from '../../support/backups/samplerState';
import { padsWith, projectWith } from '../../support/projects/builders';
import { EMPTY_ID, runOperation, saveSettings } from '../pads/scenario';
import {
  connectEditorApp,
  createCrop,
  openSlot,
  prepareReplace,
  SLOT,
  WHOLE_PAD,
} from './scenario';

let app: TestApp;

beforeEach(async () => {
  app = await connectEditorApp();
});

async function replaceSound(changes: Partial<SampleEdit>, slot = SLOT) {
  const replace = await prepareReplace(app, await openSlot(app, slot), changes);
  await replace();
}

function moveSound() {
  return app.run(
    moveSamples(app.record.home!.serial, { slots: [SLOT], firstSlot: 300 }),
  );
}

function undoJournal(kind: string) {
  const { id } = app.state.restores.summaries.find(
    summary => summary.kind === kind,
  )!;
  return app.run(resumeRestore({ restoreId: id, direction: 'revert' }));
}

function assignSoundInProject(number: number) {
  const { serial } = app.record.home!;
  const { info } = app.context.soundCache.lastSeen(serial, SLOT)!;
  return app.run(
    changeUnitPads(
      { serial, number },
      { kind: 'assign', pad: EMPTY_ID, slot: SLOT, sound: info },
    ),
  );
}

describe('after a repitch from 2,000 to 1,000 frames', () => {
  beforeEach(() => replaceSound({ repitchOctaves: 1 }));

  test('Undo gives the whole sound to a pad that was copied since', async () => {
    await runOperation(app, { kind: 'copy', from: WHOLE_PAD, to: [EMPTY_ID] });
    await undoJournal('replace');
    expect(app.sampler.pad(1, EMPTY_ID).trimLength).toBe(2000);
  });

  test('Undo converts a trim that was set since', async () => {
    await saveSettings(app, [WHOLE_PAD], { trimStart: 100, trimLength: 300 });
    await undoJournal('replace');
    expect(app.sampler.pad(1, WHOLE_PAD)).toMatchObject({
      trimStart: 200,
      trimLength: 600,
    });
  });

  test('Undo keeps a volume that was set since', async () => {
    await saveSettings(app, [WHOLE_PAD], { volume: 33 });
    await undoJournal('replace');
    expect(app.sampler.pad(1, WHOLE_PAD)).toMatchObject({
      volume: 33,
      trimLength: 2000,
    });
  });

  test('Redo converts the trim of a pad that got the sound after Undo', async () => {
    await undoJournal('replace');
    await assignSoundInProject(3);
    await continueLatestRestore(app, 'apply');
    expect(app.sampler.pad(3, EMPTY_ID).trimLength).toBe(1000);
  });

  test('an interrupted Undo converts each trim once', async () => {
    await saveSettings(app, [WHOLE_PAD], { trimStart: 100, trimLength: 300 });
    await assignSoundInProject(8);
    interruptAtStep(app, 'Writing Project 5', job =>
      app.context.jobs.cancel(job.id),
    );
    await undoJournal('replace');
    expect(app.state.restores.summaries[0].status).toBe('unfinished');
    await app.reload();
    await undoJournal('replace');
    expect(app.sampler.pad(1, WHOLE_PAD).trimLength).toBe(600);
    expect(app.sampler.pad(8, EMPTY_ID).trimLength).toBe(2000);
  });

  test('a journal without frame maps can be undone', async () => {
    const store = new RestoreStore(app.context.records);
    const [summary] = app.state.restores.summaries;
    const journal = await store.readJournal(
      (await store.readRecord(summary.id))!,
    );
    delete journal.frameMaps;
    await store.writeRecord(await store.buildRecord(summary, journal));
    await undoJournal('replace');
    expect(app.sampler.pad(1, WHOLE_PAD).trimLength).toBe(2000);
  });
});

test('Undo keeps a trim that the sound was cropped to', async () => {
  await saveSettings(app, [WHOLE_PAD], { trimLength: 1300 });
  await replaceSound(createCrop((await openSlot(app)).sound, 0, 1300));
  await undoJournal('replace');
  expect(app.sampler.pad(1, WHOLE_PAD).trimLength).toBe(1300);
});

test('any trim returns exactly through any crop', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(999), fc.integer({ min: 1, max: 1000 }))
    .map(([from, length]) => ({ from, to: from + length }));
  fc.assert(
    fc.property(rangeArbitrary, rangeArbitrary, ({ from, to }, sourceRange) => {
      const whole = createIdentityMap(2000);
      const cropped = { ...createIdentityMap(333), sourceRange };
      const original = projectWith({
        pads: padsWith({
          A: { 1: { slot: SLOT, trimStart: from, trimLength: to - from } },
        }),
      });
      const replaced = remapPadTrims(original, SLOT, {
        previous: whole,
        next: cropped,
        frameCount: 333,
      });
      const reverted = replayPadChange(
        replaced,
        SLOT,
        { previous: cropped, next: whole, frameCount: 2000 },
        { before: replaced, after: original },
      );
      expect(reverted).toEqual(original);
    }),
  );
});

describe('a Replace and a move of one sound', () => {
  test('the Replace is not undone before a later move', async () => {
    await replaceSound({ isNormalized: true });
    await moveSound();
    await undoJournal('replace');
    expect(app.state.toast.shown?.message).toMatch('Undo that move first');
  });

  test('the move is not undone before a later Replace', async () => {
    await moveSound();
    await replaceSound({ isNormalized: true }, 300);
    await undoJournal('move');
    expect(app.sampler.pad(1, WHOLE_PAD).slot).toBe(300);
  });

  test('are undone from the newest', async () => {
    const expected = getSamplerState(app.sampler);
    await replaceSound({ repitchOctaves: 1 });
    await moveSound();
    await undoJournal('move');
    await undoJournal('replace');
    expect(getSamplerState(app.sampler)).toEqual(expected);
  });
});
