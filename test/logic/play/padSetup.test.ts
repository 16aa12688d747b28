import fc from 'fast-check';
import {
  getPadReadiness,
  planPadSetup,
  suggestPad,
} from '../../../src/music/chords/padReadiness';
import { applyPadUpdates } from '../../../src/music/padEdits/padUpdates';
import { ALL_PADS, padAt } from '../../../src/music/pads';
import { setUpPad, undoPadSetup } from '../../../src/state/play/thunks';
import { findActiveSetup } from '../../../src/workflows/play/padSetups';
import type { TestApp } from '../../support/app/TestApp';
import { listNoteOns, PLAY_PROJECT } from '../../support/play/playProject';
import { saveSettings } from '../pads/scenario';
import { createKey, startInstrument } from './scenario';

const B7 = { group: 'B', pad: 1 } as const;

/** Gives the first pads a sound and these channels. */
function buildProject(channels: number[]) {
  const updates = channels.map((midiChannel, index) => ({
    pad: ALL_PADS[index],
    changes: { slot: 1, midiChannel },
  }));
  return applyPadUpdates(PLAY_PROJECT, updates, {});
}

async function setUpB7() {
  const scenario = await startInstrument();
  const { app, sampler } = scenario;
  const originalPad = sampler.pad(1, B7);
  await app.run(
    setUpPad(app.record.home!, B7, planPadSetup(app.draft.stored, B7, false)!),
  );
  return { ...scenario, originalPad };
}

function findSetup(app: TestApp) {
  return findActiveSetup(
    app.context.padSetups.listRecords(),
    { home: app.record.home!, pad: B7 },
    padAt(app.draft.stored, B7),
  );
}

test('suggests the pad that is ready', () => {
  expect(suggestPad(PLAY_PROJECT)).toEqual({ group: 'C', pad: 1 });
});

test('a pad that shares its channel is not ready', () => {
  expect(
    getPadReadiness(buildProject([3]), { group: 'C', pad: 1 }, false),
  ).toMatchObject({ route: 'shared', isReady: false });
});

test('a set-up for KEYS leaves the channel unchanged', () => {
  expect(planPadSetup(PLAY_PROJECT, B7, true)).toEqual({
    playMode: 'key',
    release: 15,
  });
});

test('there is no set-up while channels 2 to 16 are taken', () => {
  const channels = Array.from({ length: 15 }, (_, index) => index + 2);
  expect(
    planPadSetup(buildProject([0, ...channels]), ALL_PADS[0], false),
  ).toBeNull();
});

test('a planned set-up makes the pad ready', () => {
  const [pad] = ALL_PADS;
  fc.assert(
    fc.property(
      fc.array(fc.nat(16), { minLength: 1, maxLength: 12 }),
      channels => {
        const project = buildProject(channels);
        const changes = planPadSetup(project, pad, false)!;
        const result = applyPadUpdates(project, [{ pad, changes }], {});
        expect(getPadReadiness(result, pad, false).isReady).toBe(true);
      },
    ),
  );
});

test('after a set-up, a chord plays only that pad', async () => {
  const { app, instrument, clock, sampler } = await setUpB7();
  instrument.updateSettings({
    channel: getPadReadiness(app.draft.stored, B7, false).channel,
  });
  instrument.pressKey('first', createKey(60));
  await clock.advance(200);
  expect(listNoteOns(sampler).flatMap(note => note.hits)).toEqual(
    [60, 64, 67].map(pitch => ({ ...B7, pitch })),
  );
});

test('undoing a set-up restores every field of the pad', async () => {
  const { app, sampler, originalPad } = await setUpB7();
  expect(sampler.pad(1, B7)).not.toEqual(originalPad);
  await app.run(undoPadSetup(findSetup(app)!));
  expect(sampler.pad(1, B7)).toEqual(originalPad);
});

test('a set-up can be undone after a restart', async () => {
  const { app, instrument, sampler, originalPad } = await setUpB7();
  instrument.deactivate();
  await app.reload();
  await app.settle();
  await app.run(undoPadSetup(findSetup(app)!));
  expect(sampler.pad(1, B7)).toEqual(originalPad);
});

test('one undo reverts a set-up that was made in two steps', async () => {
  const { app, sampler, originalPad } = await setUpB7();
  await app.run(setUpPad(app.record.home!, B7, { midiChannel: 9 }));
  await app.run(undoPadSetup(findSetup(app)!));
  expect(sampler.pad(1, B7)).toEqual(originalPad);
});

test('an undo restores a value that was set on the unit after the project was read', async () => {
  const { app, link, sampler } = await startInstrument();
  await app.clock.run(link.changePad(1, B7, { 'envelope.release': 90 }));
  await app.run(
    setUpPad(app.record.home!, B7, { playMode: 'key', release: 15 }),
  );
  await app.run(undoPadSetup(findSetup(app)!));
  expect(sampler.pad(1, B7).release).toBe(90);
});

test('there is no undo once the pad has been given another channel', async () => {
  const { app } = await setUpB7();
  await saveSettings(app, [B7], { midiChannel: 12 });
  expect(findSetup(app)).toBeNull();
});
