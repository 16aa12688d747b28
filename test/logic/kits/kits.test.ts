import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { KIT_MANIFEST_PATH } from '../../../src/formats/kit/kitFile';
import { planDuplicateScene } from '../../../src/music/arrange/sceneEdits';
import { PAD_NUMBERS, padAt } from '../../../src/music/pads';
import { startImport } from '../../../src/state/backups/importing';
import {
  deleteKit,
  editKit,
  renameKit,
  saveNewKit,
  shareKit,
} from '../../../src/state/kits/thunks';
import { undoFromToast } from '../../../src/state/toast';
import type { KitRecord } from '../../../src/storage/KitStore';
import type { Group } from '../../../src/types/ids';
import {
  applyKitOperation,
  assignKitSound,
} from '../../../src/workflows/kits/kitRecords';
import {
  createKitSource,
  createPadSource,
  SOURCE_PROJECT_NUMBER,
} from '../../../src/workflows/kits/kitSources';
import { setPadEffect } from '../../../src/workflows/pads/padEffects';
import type { TestApp } from '../../support/app/TestApp';
import { continueLatestRestore, runRestore } from '../../support/backups/apps';
import { BEAT_PAK } from '../../support/backups/beatPak';
import { createReadableFile } from '../../support/backups/files';
import { importBytes, startOfflineApp } from '../../support/backups/library';
import { getSamplerState } from '../../support/backups/samplerState';
import { noiseSound } from '../../support/backups/sounds';
import { mutateBytes } from '../../support/fuzz/mutations';
import { listChangedMembers } from '../../support/projects/listChangedMembers';
import { connectPadsApp, KICK_ID, saveSettings } from '../pads/scenario';

const PAD_ID = { group: 'A', pad: 3 } as const;
const CLAP = noiseSound(8, { name: 'clap', size: 9000 });

/** Builds a kit with `CLAP` on `PAD_ID`, panned left. */
async function buildKit(app: TestApp) {
  const { id } = await app.run(
    saveNewKit({
      name: 'Claps',
      origin: { kind: 'empty', model: 'ep133' },
      group: 'A',
    }),
  );
  const sound = await app.clock.run(app.context.sounds.put(0, CLAP));
  const updates = [{ pad: PAD_ID, changes: { pan: -7 } }];
  await app.run(
    editKit(id, 'Edited', kit =>
      applyKitOperation(assignKitSound(kit, PAD_ID, sound), {
        kind: 'settings',
        updates,
      }),
    ),
  );
  return app.context.kits.findRecord(id)!;
}

describe('editing', () => {
  test('a kit built without a unit keeps its audio across a restart', async () => {
    const app = await startOfflineApp();
    const kit = await buildKit(app);
    await app.reload();
    expect(app.context.kits.listRecords()).toEqual([kit]);
    expect(await app.clock.run(app.context.sounds.get(kit.sounds[0]))).toEqual(
      CLAP,
    );
  });

  test('Undo brings back a deleted kit with its audio', async () => {
    const app = await startOfflineApp();
    await app.run(deleteKit(await buildKit(app)));
    await app.run(undoFromToast());
    await app.reload();
    const [{ sounds }] = app.context.kits.listRecords();
    expect(await app.clock.run(app.context.sounds.get(sounds[0]))).toEqual(
      CLAP,
    );
  });

  test('Undo reverts a rename', async () => {
    const app = await startOfflineApp();
    const { id, name } = await buildKit(app);
    await app.run(renameKit(id, 'Snaps'));
    await app.run(undoFromToast());
    expect(app.context.kits.findRecord(id)!.name).toBe(name);
  });

  test('Undo does not discard a sound that was assigned after its toast appeared', async () => {
    const app = await startOfflineApp();
    const { id, sounds } = await buildKit(app);
    await app.run(renameKit(id, 'Snaps'));
    await app.run(
      editKit(id, null, kit =>
        assignKitSound(kit, { group: 'A', pad: 4 }, sounds[0]),
      ),
    );
    const expectedKit = app.context.kits.findRecord(id);
    await app.run(undoFromToast());
    expect(app.context.kits.findRecord(id)).toEqual(expectedKit);
  });

  test("replacing a sound keeps the MIDI note from the user's template", async () => {
    const app = await startOfflineApp();
    const notes = PAD_NUMBERS.map(pad => 20 + pad);
    const templates = [{ id: 'low', name: 'Low', notes }];
    const kit = applyKitOperation(await buildKit(app), {
      kind: 'settings',
      updates: PAD_NUMBERS.map(pad => ({
        pad: { group: 'A', pad },
        changes: { root: notes[pad - 1] },
      })),
    });
    const sound = await app.clock.run(app.context.sounds.put(0, noiseSound(9)));
    const { pads } = assignKitSound(kit, PAD_ID, sound, templates);
    expect(pads.A.map(({ root }) => root)).toEqual(notes);
  });

  test('clearing a pad drops its sound from the kit', async () => {
    const kit = await buildKit(await startOfflineApp());
    expect(
      applyKitOperation(kit, { kind: 'clear', pads: [PAD_ID] }).sounds,
    ).toEqual([]);
  });
});

describe('capturing', () => {
  const captureSnapshot = (app: TestApp) =>
    app.run(
      saveNewKit({
        name: 'Live',
        origin: { kind: 'project', id: app.record.id },
        group: null,
      }),
    );

  test('a snapshot has the sounds of the unit', async () => {
    const { sounds } = await captureSnapshot(await connectPadsApp());
    expect(sounds.map(sound => sound.info.name)).toEqual(['kick', 'snare']);
  });

  test('a snapshot has the true volume of a muted pad', async () => {
    const app = await connectPadsApp();
    await app.clock.run(
      setPadEffect(
        app.context.padOverrides,
        app.record.home!,
        'mute',
        [KICK_ID],
        true,
      ),
    );
    expect((await captureSnapshot(app)).pads.A[0].volume).toBe(80);
  });

  test('is refused offline if a sound was never downloaded', async () => {
    const app = await connectPadsApp();
    app.cable.unplug(app.sampler);
    await app.settle();
    await expect(captureSnapshot(app)).rejects.toMatchObject({
      code: 'noDevice',
    });
  });

  test('a kit from a backup has only the sounds of its group', async () => {
    const app = await startOfflineApp();
    const [{ id, projectNumbers }] = await importBytes(app, BEAT_PAK);
    const kit = await app.run(
      saveNewKit({
        name: 'Drums',
        origin: { kind: 'backup', id, number: projectNumbers[0] },
        group: 'A',
      }),
    );
    expect(kit.sounds.map(sound => sound.info.name)).toEqual(['kick', 'snare']);
  });
});

describe('loading', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await connectPadsApp();
  });

  async function loadKit(group: Group, to = 1) {
    const source = await app.clock.run(
      createKitSource(app.context, await buildKit(app)),
    );
    return runRestore(app, source, {
      kind: 'parts',
      from: SOURCE_PROJECT_NUMBER,
      to,
      groups: [group],
    });
  }

  test('puts the pad and its sound on any group of any project', async () => {
    await loadKit('D', 4);
    const { slot, pan } = app.sampler.pad(4, { group: 'D', pad: 3 });
    expect([pan, app.sampler.sound(slot)!.pcm]).toEqual([-7, CLAP.pcm]);
  });

  test('is reported as a load', async () => {
    await loadKit('D');
    expect(app.state.toast.shown!.message).toBe('Loaded the pads of group D.');
  });

  test('reuses a sound that is already on the unit', async () => {
    await loadKit('C');
    await loadKit('D');
    expect(app.sampler.soundSlots()).toHaveLength(3);
  });

  test('writes nothing if memory is short', async () => {
    app.sampler.setFreeBytes(4092);
    app.sampler.resetCounters();
    expect(await loadKit('C')).toMatchObject({
      failure: { code: 'notEnoughMemory' },
    });
    expect(app.sampler.counters.writePages).toBe(0);
  });

  test('is undone', async () => {
    const expected = getSamplerState(app.sampler);
    await loadKit('A');
    await app.run(undoFromToast());
    expect(getSamplerState(app.sampler)).toEqual(expected);
  });

  describe('Undo after later work', () => {
    const TAKE = [{ tick: 48, pad: 3 }];

    test('keeps a take that the unit has not saved yet', async () => {
      await loadKit('A');
      app.sampler.record('A', 2, TAKE);
      await continueLatestRestore(app, 'revert');
      expect(app.sampler.pad(1, PAD_ID).slot).toBe(0);
      expect(app.sampler.storedNotes(1, 'A', 2)).toMatchObject(TAKE);
    });

    test('keeps a new scene without asking', async () => {
      await loadKit('A');
      await app.stage(project => planDuplicateScene(project, 1, 'shared'));
      await app.commit();
      await continueLatestRestore(app, 'revert');
      expect(app.sampler.pad(1, PAD_ID).slot).toBe(0);
      expect(app.draft.stored.scenes).toHaveLength(2);
    });

    test('asks before it replaces a loaded pad that was edited', async () => {
      await loadKit('A');
      await saveSettings(app, [PAD_ID], { volume: 55 });
      await continueLatestRestore(app, 'revert');
      expect(app.state.restores.conflict).toMatchObject({ projects: [1] });
      expect(app.sampler.pad(1, PAD_ID).volume).toBe(55);
    });

    test('keeps a take when the user agrees to replace an edited pad', async () => {
      await loadKit('A');
      await saveSettings(app, [PAD_ID], { volume: 55 });
      app.sampler.record('A', 2, TAKE);
      await continueLatestRestore(app, 'revert', true);
      expect(app.sampler.pad(1, PAD_ID).slot).toBe(0);
      expect(app.sampler.storedNotes(1, 'A', 2)).toMatchObject(TAKE);
    });

    test('keeps a loaded sound that was renamed', async () => {
      await loadKit('A');
      const { slot } = app.sampler.pad(1, PAD_ID);
      await app.clock.run(
        app.context.link.changeSample(slot, { name: 'snap' }),
      );
      await continueLatestRestore(app, 'revert');
      expect(app.sampler.soundSlots()).toContain(slot);
    });
  });

  test('a file assigned to one pad changes only that pad', async () => {
    const filesBefore = app.sampler.projectFiles(1);
    const sound = await app.clock.run(app.context.sounds.put(0, CLAP));
    const source = await app.clock.run(
      createPadSource(app.context, app.draft.staged, KICK_ID, sound, 'ep40'),
    );
    await runRestore(app, source, {
      kind: 'parts',
      from: SOURCE_PROJECT_NUMBER,
      pads: [KICK_ID],
    });
    expect(
      listChangedMembers(filesBefore, app.sampler.projectFiles(1)),
    ).toEqual(['pads/a/p01']);
    expect(app.sampler.sound(padAt(app.draft.stored, KICK_ID).slot)!.name).toBe(
      'clap',
    );
  });
});

describe('the kit file', () => {
  let original: KitRecord;
  let fileBytes: Uint8Array;
  let app: TestApp;

  beforeAll(async () => {
    const exporter = await startOfflineApp();
    original = await buildKit(exporter);
    await exporter.run(shareKit(original));
    fileBytes = exporter.services.documents.shared[0].bytes;
  });

  beforeEach(async () => {
    app = await startOfflineApp();
  });

  function expectOriginalKit(kit: KitRecord) {
    const { name, kind, pads, sounds } = original;
    expect(kit).toMatchObject({ name, kind, pads, sounds });
  }

  test('imports as the kit that was shared', async () => {
    await importBytes(app, fileBytes);
    expectOriginalKit(app.context.kits.listRecords()[0]);
  });

  test('gets a numbered name if its name is in use', async () => {
    await importBytes(app, fileBytes);
    await importBytes(app, fileBytes);
    const names = app.context.kits.listRecords().map(kit => kit.name);
    expect(names.sort()).toEqual(['Claps', 'Claps 2']);
  });

  test('imports after being unpacked into a directory and zipped again', async () => {
    await importBytes(app, zipSync({ Claps: unzipSync(fileBytes) }));
    expectOriginalKit(app.context.kits.listRecords()[0]);
  });

  test('of a newer version is refused', async () => {
    await importBytes(
      app,
      zipSync({
        ...unzipSync(fileBytes),
        [KIT_MANIFEST_PATH]: strToU8('{"version":2}'),
      }),
    );
    expect(app.state.importProblems[0].failure!.message).toContain(
      'newer Padloft',
    );
  });

  test('is reported as a damaged kit when it is truncated', async () => {
    const file = createReadableFile(fileBytes.subarray(0, -30));
    await app.run(startImport([{ ...file, name: 'Claps.padkit' }]));
    expect(app.state.importProblems[0].failure!.message).toContain(
      'This kit file is damaged',
    );
  });

  test('is imported intact or not at all after any corruption', async () => {
    await fc.assert(
      fc.asyncProperty(mutateBytes(fileBytes), async bytes => {
        await app.run(startImport([createReadableFile(bytes)]));
        expect(app.state.importProblems[0]?.failure?.code).not.toBe(
          'unexpected',
        );
        for (const kit of app.context.kits.listRecords()) {
          expectOriginalKit(kit);
          await app.run(deleteKit(kit));
        }
      }),
      { numRuns: 60 },
    );
  });
});
