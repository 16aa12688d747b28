import fc from 'fast-check';
import {
  ARPEGGIO_MODES,
  ARPEGGIO_RATES,
} from '../../../src/music/arpeggio/arpeggio';
import { buildChord } from '../../../src/music/chords/chords';
import { listSoundingPitches } from '../../support/play/playProject';
import { createKey, MAJOR, startInstrument } from './scenario';

/** Longer than the arpeggiator's lookahead. */
const SETTLED_DELAY_MS = 80;

const inputId = fc.constantFrom('first', 'second', 'third');
const pressAction = fc.record({
  type: fc.constant('press'),
  inputId,
  key: fc
    .tuple(fc.constantFrom(57, 60, 64, 67), fc.nat(2))
    .map(([root, inversion]) => createKey(root, inversion)),
});
const releaseAction = fc.record({ type: fc.constant('release'), inputId });
const arpeggio = fc.record({
  mode: fc.constantFrom(...ARPEGGIO_MODES),
  rate: fc.constantFrom(...ARPEGGIO_RATES),
  octaveCount: fc.integer({ min: 1, max: 3 }),
});
const settingsAction = fc.record({
  type: fc.constant('changeSettings'),
  changes: fc.oneof(
    fc.record({ intervals: fc.constantFrom([0], MAJOR, [0, 3, 7, 10]) }),
    fc.record({ arpeggio: fc.option(arpeggio, { freq: 2 }) }),
    fc.record({ isHoldEnabled: fc.boolean() }),
    fc.record({ channel: fc.constantFrom(1, 3) }),
  ),
});
const interruptionAction = fc.record({
  type: fc.constantFrom(
    'loseFocus',
    'leaveApp',
    'changeTab',
    'replug',
    'transfer',
  ),
});
const timedAction = fc.tuple(
  fc.oneof(
    { arbitrary: pressAction, weight: 3 },
    releaseAction,
    { arbitrary: settingsAction, weight: 2 },
    interruptionAction,
  ),
  fc.constantFrom(0, 10, SETTLED_DELAY_MS, 300),
);

/** Drives an instrument, and models which keys are down. */
async function startPerformance() {
  const { app, instrument, link, clock, sampler } = await startInstrument();
  const downKeys = new Map();
  const settings = { intervals: MAJOR, arpeggio: null };
  const handlers = {
    press(action) {
      instrument.pressKey(action.inputId, action.key);
      downKeys.set(action.inputId, action.key);
    },
    release(action) {
      instrument.releaseKey(action.inputId);
      downKeys.delete(action.inputId);
    },
    changeSettings({ changes }) {
      instrument.updateSettings(changes);
      Object.assign(settings, changes);
    },
    loseFocus() {
      app.services.host.physicalKeys.emit({ type: 'cancel' });
      downKeys.clear();
    },
    leaveApp() {
      app.services.host.setInFront(false);
      downKeys.clear();
    },
    changeTab() {
      instrument.deactivate();
      instrument.activate();
      downKeys.clear();
    },
    async replug() {
      app.cable.unplug(sampler);
      downKeys.clear();
      await clock.advance(100);
      await app.reconnect();
    },
    async transfer() {
      await clock.run(link.readProject(1));
      await app.settle();
    },
  };

  /** The pitches that must be sounding. An arpeggio or a waiting unit requires none. */
  function listHeldPitches() {
    if (settings.arpeggio || link.notesReadyAt() > clock.now() - 100) {
      return [];
    }
    return [...downKeys.values()].flatMap(key =>
      buildChord(key.root, settings.intervals, key.inversion),
    );
  }

  /** Releases only the keys that the model has down, so that a key which survived an interruption hangs. */
  async function releaseDownKeys() {
    downKeys.forEach((_, id) => instrument.releaseKey(id));
    instrument.updateSettings({ isHoldEnabled: false });
    await clock.advance(1000);
  }

  return { clock, sampler, handlers, listHeldPitches, releaseDownKeys };
}

test('no sequence of actions leaves a note hanging or cuts a held one', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(timedAction, { maxLength: 60, size: 'max' }),
      async actions => {
        const { clock, sampler, handlers, listHeldPitches, releaseDownKeys } =
          await startPerformance();
        for (const [action, delayMs] of actions) {
          await handlers[action.type](action);
          await clock.advance(delayMs);
          const heldPitches =
            delayMs >= SETTLED_DELAY_MS ? listHeldPitches() : [];
          expect(listSoundingPitches(sampler)).toEqual(
            expect.arrayContaining(heldPitches),
          );
        }
        await releaseDownKeys();
        expect(sampler.hangingNotes).toEqual([]);
        expect(sampler.crashes).toEqual([]);
      },
    ),
    { numRuns: 30 },
  );
}, 60_000);
