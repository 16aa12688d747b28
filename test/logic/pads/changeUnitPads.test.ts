import { seededRandom } from '../../../bench/harness/random';
import { openProject } from '../../../src/formats/project/projectFile';
import { changeEvents } from '../../../src/music/edits/changes';
import { countPadNotes } from '../../../src/music/edits/padEvents';
import { ALL_PADS, padAt } from '../../../src/music/pads';
import type { Pad } from '../../../src/music/project';
import { disconnect } from '../../../src/state/connection/thunks';
import { retryProjectWrite } from '../../../src/state/projects/committing';
import { undoFromToast } from '../../../src/state/toast';
import type { PadId } from '../../../src/types/ids';
import {
  PAD_EFFECTS,
  setPadEffect,
  type PadEffect,
} from '../../../src/workflows/pads/padEffects';
import { refreshPads } from '../../../src/workflows/pads/storedPads';
import type { TestApp } from '../../support/app/TestApp';
import { interruptAtStep } from '../../support/backups/apps';
import { note } from '../../support/projects/builders';
import {
  answerStopPrompts,
  connectPadsApp,
  EMPTY_ID,
  KICK_ID,
  runOperation,
  saveSettings,
  SNARE_ID,
  SUPERTONE_ID,
} from './scenario';

const MOVE_KICK = {
  kind: 'move',
  from: KICK_ID,
  to: EMPTY_ID,
  includesNotes: true,
} as const;

let app: TestApp;
let originalBytes: Uint8Array;

beforeEach(async () => {
  app = await connectPadsApp();
  originalBytes = app.sampler.projectBytes(1);
  app.sampler.resetCounters();
});

function toggleEffect(effect: PadEffect, pads: PadId[], isOn: boolean) {
  return setPadEffect(
    app.context.padOverrides,
    app.record.home!,
    effect,
    pads,
    isOn,
  );
}

function readUnitProject() {
  return openProject(app.sampler.projectBytes(1)).project;
}

describe('saving settings', () => {
  const LIVE_CHANGES: Partial<Pad> = {
    volume: 150,
    pitch: -0.25,
    pan: -3,
    attack: 9,
    release: 40,
    inMuteGroup: true,
    midiChannel: 4,
    playMode: 'legato',
    timeMode: 'bars',
    trimStart: 5,
    trimLength: 20,
  };

  test('writes every live field without switching project', async () => {
    await saveSettings(app, [KICK_ID], LIVE_CHANGES);
    expect(padAt(readUnitProject(), KICK_ID)).toMatchObject(LIVE_CHANGES);
    expect(app.sampler.counters.projectSwitches).toBe(0);
  });

  test('updates the stored project', async () => {
    await saveSettings(app, [KICK_ID], LIVE_CHANGES);
    expect(app.draft.stored).toEqual(readUnitProject());
  });

  test('keeps a value that was changed on the unit meanwhile', async () => {
    app.sampler.unit.projects.changePad(1, KICK_ID, { volume: 33 });
    await saveSettings(app, [KICK_ID], { pan: 4 });
    expect(app.sampler.pad(1, KICK_ID)).toMatchObject({ volume: 33, pan: 4 });
  });

  test('keeps the release when only the play mode changes', async () => {
    await saveSettings(app, [KICK_ID], { playMode: 'key' });
    expect(app.sampler.pad(1, KICK_ID).release).toBe(255);
  });

  test('is undone byte for byte', async () => {
    await saveSettings(app, [KICK_ID, SNARE_ID], LIVE_CHANGES);
    await app.run(undoFromToast());
    expect(app.sampler.projectBytes(1)).toEqual(originalBytes);
  });

  test('writes reverse with the project if the unit refuses the word', async () => {
    app.sampler.faults.refuseInferred = true;
    await saveSettings(app, [KICK_ID], { timeMode: 'reverse' });
    expect(padAt(readUnitProject(), KICK_ID).timeMode).toBe('reverse');
  });

  test('changes a Supertone pad once the user confirms silence', async () => {
    answerStopPrompts(app, true);
    await saveSettings(app, [SUPERTONE_ID], { pan: 4 });
    expect(padAt(readUnitProject(), SUPERTONE_ID)).toMatchObject({
      pan: 4,
      knobs: [10, 20],
    });
  });

  test('writes nothing if the user declines the Supertone prompt', async () => {
    answerStopPrompts(app, false);
    await expect(
      saveSettings(app, [KICK_ID, SUPERTONE_ID], { pan: 4 }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(app.sampler.projectBytes(1)).toEqual(originalBytes);
  });

  test('names the pad that failed and writes the others', async () => {
    answerStopPrompts(app, true);
    app.sampler.setClock(120);
    app.sampler.play();
    await app.clock.advance(100);
    await expect(
      saveSettings(app, [SUPERTONE_ID, KICK_ID], { pan: 4 }),
    ).rejects.toThrow('Pad B7 was not written');
    expect(app.sampler.pad(1, KICK_ID).pan).toBe(4);
  });

  test.each([0, 150])(
    'volume %i on a muted pad applies once it is unmuted',
    async volume => {
      await app.clock.run(toggleEffect('mute', [KICK_ID], true));
      await saveSettings(app, [KICK_ID], { volume });
      await app.settle();
      expect(app.sampler.pad(1, KICK_ID).volume).toBe(0);
      await app.clock.run(toggleEffect('mute', [KICK_ID], false));
      expect(app.sampler.pad(1, KICK_ID).volume).toBe(volume);
    },
  );
});

test('a pad changed on the unit is refreshed in the stored project', async () => {
  app.sampler.unit.projects.changePad(1, KICK_ID, { volume: 33 });
  await app.clock.run(refreshPads(app.context, app.record.home!, [KICK_ID]));
  expect(app.draft.stored).toEqual(readUnitProject());
});

describe('moving a pad with its notes', () => {
  const stageKickNote = () =>
    app.stage(project => ({
      title: 'Added a note',
      detail: '',
      changes: [
        changeEvents(project, 'A01', [], [note({ tick: 192, pad: 1 })]),
      ],
    }));

  test('includes a take that the unit has not saved yet', async () => {
    app.sampler.record('A', 1, [{ tick: 48, pad: 1 }]);
    await runOperation(app, MOVE_KICK);
    expect(countPadNotes(readUnitProject(), EMPTY_ID)).toBe(2);
  });

  test('moves staged notes without writing them', async () => {
    await stageKickNote();
    await runOperation(app, MOVE_KICK);
    await app.reload();
    expect(countPadNotes(readUnitProject(), EMPTY_ID)).toBe(1);
    expect(
      [KICK_ID, EMPTY_ID].map(id => countPadNotes(app.draft.staged, id)),
    ).toEqual([0, 2]);
  });

  test('is undone together with the change to the staged edits', async () => {
    await stageKickNote();
    const { stored, edits } = app.draft;
    await runOperation(app, MOVE_KICK);
    await app.run(undoFromToast());
    expect([readUnitProject(), app.draft.edits]).toEqual([stored, edits]);
  });

  test('moves staged notes if the unit was recorded on before the write was verified', async () => {
    await stageKickNote();
    interruptAtStep(app, 'Checking Project 1', () =>
      app.cable.unplug(app.sampler),
    );
    await expect(runOperation(app, MOVE_KICK)).rejects.toThrow();
    app.sampler.switchProject(1);
    app.sampler.record('D', 1, [{ tick: 48, pad: 1 }]);
    app.sampler.saveNow();
    await app.reconnect();
    expect(countPadNotes(app.draft.staged, EMPTY_ID)).toBe(2);
  });

  test('is not undone over a newer recording', async () => {
    await runOperation(app, MOVE_KICK);
    app.sampler.record('C', 1, [{ tick: 48, pad: 5 }]);
    await app.run(undoFromToast());
    expect(countPadNotes(readUnitProject(), EMPTY_ID)).toBe(2);
  });

  test.each(['Writing Project 1', 'Checking Project 1'])(
    'keeps the notes with their sound if the cable is cut at "%s"',
    async step => {
      await stageKickNote();
      interruptAtStep(app, step, () => app.cable.unplug(app.sampler));
      await expect(runOperation(app, MOVE_KICK)).rejects.toThrow();
      await app.reconnect();
      const kickId = ALL_PADS.find(
        id => padAt(app.draft.staged, id).slot === 1,
      )!;
      expect(countPadNotes(app.draft.staged, kickId)).toBe(2);
    },
  );
});

describe('performance effects', () => {
  test.each([
    ['mute', { volume: 0 }],
    ['pitchUp', { pitch: 10.63 }],
    ['pitchDown', { pitch: -12 }],
    ['reverse', { timeMode: 'reverse' }],
  ] as const)('%s changes the pad on the unit', async (effect, expected) => {
    await app.clock.run(toggleEffect(effect, [KICK_ID], true));
    expect(padAt(readUnitProject(), KICK_ID)).toMatchObject(expected);
  });

  test('a refused effect does not block the next one', async () => {
    app.sampler.faults.refuseInferred = true;
    await expect(
      app.clock.run(toggleEffect('reverse', [KICK_ID], true)),
    ).rejects.toThrow();
    await app.clock.run(toggleEffect('mute', [KICK_ID], true));
    expect(app.sampler.pad(1, KICK_ID).volume).toBe(0);
  });

  test('Disconnect restores the pads first', async () => {
    await app.clock.run(toggleEffect('mute', [KICK_ID], true));
    await app.run(disconnect());
    expect(app.sampler.projectBytes(1)).toEqual(originalBytes);
  });

  test('200 random toggles with random cable cuts leave every pad as it began', async () => {
    const random = seededRandom(9);
    for (let index = 0; index < 200; index++) {
      const pads = [[KICK_ID], [SNARE_ID], [KICK_ID, SNARE_ID]][
        random.integer(0, 2)
      ];
      toggleEffect(
        random.pick(PAD_EFFECTS),
        pads,
        random.integer(0, 2) > 0,
      ).catch(() => {});
      await app.clock.advance(random.integer(0, 40));
      if (random.integer(0, 14) === 0 || index === 199) {
        app.cable.unplug(app.sampler);
        await app.reconnect();
        expect(app.sampler.projectBytes(1)).toEqual(originalBytes);
      }
    }
    expect(app.sampler.crashes).toEqual([]);
  });
});

test('Retry after a cut pad change keeps a pad that was changed on the unit since', async () => {
  const { sampler } = app;
  sampler.faults.cutWriteLeaves = 'partial';
  sampler.faults.cutAtRequest('writePage', 60);
  await expect(
    runOperation(app, { kind: 'clear', pads: [SNARE_ID] }),
  ).rejects.toThrow('disconnected');
  sampler.unit.projects.changePad(1, EMPTY_ID, { slot: 77 });
  await app.reconnect();
  await app.run(retryProjectWrite(app.record.home!));

  expect(app.state.toast.shown!.message).toMatch(/make your last change again/);
  expect(sampler.pad(1, EMPTY_ID).slot).toBe(77);
  expect(sampler.storedNotes(1, 'A', 1)).toHaveLength(2);
});
