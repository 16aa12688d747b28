import { changeEvents } from '../../../src/music/edits/changes';
import { listPadNotes } from '../../../src/music/edits/padEvents';
import { buildBulkUpdates } from '../../../src/music/padEdits/padUpdates';
import { padAt, withPad } from '../../../src/music/pads';
import { BUILT_IN_TEMPLATES } from '../../../src/music/tuning/noteTemplates';
import { restoreVersion } from '../../../src/state/projects/earlierVersions';
import { undo } from '../../../src/state/projects/staging';
import type { PadId } from '../../../src/types/ids';
import { createPadSource } from '../../../src/workflows/kits/kitSources';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import { buildCheckedPlan } from '../../../src/workflows/restore/previewRestore';
import type { TestApp } from '../../support/app/TestApp';
import {
  connectApp,
  continueLatestRestore,
  interruptAtStep,
  loadPreview,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import { hits } from '../../support/backups/music';
import { noiseSound } from '../../support/backups/sounds';
import {
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';
import { runOperation } from '../pads/scenario';

const DRUM_PAD: PadId = { group: 'A', pad: 1 };
const MELODY_PAD: PadId = { group: 'A', pad: 2 };
const UNPLAYED_PAD: PadId = { group: 'A', pad: 3 };
const DRUM_TEMPLATE = BUILT_IN_TEMPLATES.find(({ id }) => id === 'drums')!;
const TEMPLATE_DRUM_ROOT = DRUM_TEMPLATE.notes[0];
const KIT_DRUM_ROOT = 31;
const KIT_UNPLAYED_ROOT = 45;

const PROJECT = projectWith({
  pads: padsWith({ A: { 1: { slot: 1 }, 2: { slot: 2 }, 3: { slot: 1 } } }),
  patterns: {
    A01: hits(DRUM_PAD.pad, 0, 192),
    A02: {
      bars: 1,
      events: [60, 63].map((pitch, tick) => note({ pad: 2, tick, pitch })),
    },
  },
  scenes: [scene([1, 1, 1, 1]), scene([2, 1, 1, 1])],
});
const UNIT = {
  projects: { 1: PROJECT },
  sounds: { 1: noiseSound(1), 2: noiseSound(2) },
};
const KIT = {
  projects: {
    1: projectWith({
      pads: padsWith({
        A: {
          1: { slot: 11, root: KIT_DRUM_ROOT },
          2: { slot: 12, root: 41 },
          3: { slot: 11, root: KIT_UNPLAYED_ROOT },
        },
      }),
    }),
  },
  sounds: {
    11: noiseSound(11),
    12: noiseSound(12, { settings: { 'sound.rootnote': 41 } }),
  },
};
const GROUP_REQUEST = { kind: 'parts', from: 1, groups: ['A'] } as const;

let app: TestApp;

beforeEach(async () => {
  app = await connectApp(UNIT);
});

async function loadKit() {
  await runRestore(app, await storeSource(app, KIT), GROUP_REQUEST);
}

function applyDrumTemplate() {
  const pads = [DRUM_PAD, MELODY_PAD, UNPLAYED_PAD];
  const updates = buildBulkUpdates(app.draft.staged, pads, {}, DRUM_TEMPLATE);
  return runOperation(app, { kind: 'settings', updates });
}

function stageHit(id: PadId, interval = 0) {
  return app.stage(project => {
    const hit = note({
      pad: id.pad,
      tick: 300,
      pitch: padAt(project, id).root + interval,
    });
    const changes = [changeEvents(project, 'A01', [], [hit])];
    return { title: 'Added a note', detail: '', changes };
  });
}

function listPitches(id: PadId, project = app.draft.stored) {
  return listPadNotes(project, id).map(({ pitch }) => pitch);
}

describe.each([
  ['default roots', async () => {}],
  ['a note template', applyDrumTemplate],
])('a kit load over pads with %s', (_name, setRoots) => {
  beforeEach(() => setRoots());

  test('keeps plain hits at the root', async () => {
    await loadKit();
    expect(listPitches(DRUM_PAD)).toEqual([KIT_DRUM_ROOT, KIT_DRUM_ROOT]);
  });

  test('keeps a melody in its key', async () => {
    await loadKit();
    expect(listPitches(MELODY_PAD)).toEqual([36, 39]);
  });

  test('is undone without losing a later take in a shifted pattern', async () => {
    const before = listPitches(MELODY_PAD);
    await loadKit();
    app.sampler.record('A', 2, [{ pad: MELODY_PAD.pad, tick: 96, pitch: 43 }]);
    await continueLatestRestore(app, 'revert');
    expect(listPitches(MELODY_PAD)).toEqual([...before, before[0] + 7]);
  });

  test('is redone without losing a later take in a shifted pattern', async () => {
    const { root } = padAt(app.draft.stored, MELODY_PAD);
    await loadKit();
    await continueLatestRestore(app, 'revert');
    app.sampler.record('A', 2, [
      { pad: MELODY_PAD.pad, tick: 96, pitch: root + 7 },
    ]);
    await continueLatestRestore(app, 'apply');
    expect(listPitches(MELODY_PAD)).toEqual([36, 39, 43]);
  });
});

test('the plan names the pads whose notes shift', async () => {
  const preview = await loadPreview(
    app,
    await storeSource(app, KIT),
    GROUP_REQUEST,
  );
  expect(buildCheckedPlan(preview, GROUP_REQUEST).messages.changes).toContain(
    'Pads A7 and A8 have another root note, so their notes shift to stay in tune.',
  );
});

test('Undo moves hits that were recorded after the load to the old root', async () => {
  await loadKit();
  app.sampler.record('A', 1, [
    { pad: UNPLAYED_PAD.pad, tick: 96, pitch: KIT_UNPLAYED_ROOT },
  ]);
  await continueLatestRestore(app, 'revert');
  expect(listPitches(UNPLAYED_PAD)).toEqual([60]);
});

describe('a staged edit', () => {
  test('that adds a hit follows a kit load', async () => {
    await stageHit(UNPLAYED_PAD);
    await loadKit();
    expect(listPitches(UNPLAYED_PAD, app.draft.staged)).toEqual([
      KIT_UNPLAYED_ROOT,
    ]);
  });

  test('that removes a note still removes it after a kit load', async () => {
    await app.stage(project => {
      const [first] = listPadNotes(project, MELODY_PAD);
      const changes = [changeEvents(project, 'A02', [first], [])];
      return { title: 'Removed a note', detail: '', changes };
    });
    await loadKit();
    expect(listPitches(MELODY_PAD, app.draft.staged)).toEqual([39]);
  });

  test('follows the Undo of a kit load', async () => {
    await loadKit();
    await stageHit(DRUM_PAD);
    await continueLatestRestore(app, 'revert');
    expect(listPitches(DRUM_PAD, app.draft.staged)).toEqual([60, 60, 60]);
  });

  test.each(['Writing Project 1', 'Checking Project 1'])(
    'shifts once if the cable is pulled at "%s"',
    async step => {
      await stageHit(UNPLAYED_PAD);
      interruptAtStep(app, step, () => app.cable.unplug(app.sampler));
      await loadKit();
      await app.reconnect();
      await continueLatestRestore(app, 'apply');
      expect(listPitches(UNPLAYED_PAD, app.draft.staged)).toEqual([
        KIT_UNPLAYED_ROOT,
      ]);
    },
  );

  test('that makes a melody of plain hits keeps its key after a kit load', async () => {
    await stageHit(DRUM_PAD, 3);
    await loadKit();
    expect(listPitches(DRUM_PAD, app.draft.staged)).toEqual([36, 36, 39]);
  });

  test('that makes a melody of plain hits has its old pitches after Undo', async () => {
    await stageHit(DRUM_PAD, 3);
    await loadKit();
    await continueLatestRestore(app, 'revert');
    expect(listPitches(DRUM_PAD, app.draft.staged)).toEqual([60, 60, 63]);
  });

  test('whose note would leave the MIDI range changes its octave', async () => {
    await stageHit(MELODY_PAD, -40);
    await loadKit();
    expect(listPitches(MELODY_PAD, app.draft.staged)).toEqual([8, 36, 39]);
  });

  test('follows the roots of an earlier version', async () => {
    await applyDrumTemplate();
    await stageHit(DRUM_PAD);
    const [version] = await listEarlierVersions(app.context);
    await app.run(restoreVersion(version));
    expect(listPitches(DRUM_PAD, app.draft.staged)).toEqual([60, 60, 60]);
  });
});

describe('a kit load that was written but not read back', () => {
  beforeEach(async () => {
    await stageHit(UNPLAYED_PAD);
    interruptAtStep(app, 'Checking Project 1', () =>
      app.cable.unplug(app.sampler),
    );
    await loadKit();
  });

  test('stages nothing if the staged edit is undone before the reconnect', async () => {
    await app.run(undo());
    await app.reconnect();
    expect(app.draft.edits).toEqual([]);
  });

  test('shifts a hit that is staged before the reconnect', async () => {
    await stageHit(DRUM_PAD);
    await app.reconnect();
    expect(listPitches(DRUM_PAD, app.draft.staged)).toEqual(
      Array(3).fill(KIT_DRUM_ROOT),
    );
  });

  test('shifts a staged hit although the unit has a newer take', async () => {
    app.sampler.switchProject(1);
    app.sampler.record('A', 2, [{ pad: MELODY_PAD.pad, tick: 96, pitch: 43 }]);
    app.sampler.saveNow();
    await app.reconnect();
    expect(listPitches(MELODY_PAD)).toEqual([36, 39, 43]);
    expect(listPitches(UNPLAYED_PAD, app.draft.staged)).toEqual([
      KIT_UNPLAYED_ROOT,
    ]);
  });
});

test('a restored pattern follows a note template that was applied since the backup', async () => {
  const patterns = { A03: hits(DRUM_PAD.pad, 48) };
  const backup = { ...UNIT, projects: { 1: { ...PROJECT, patterns } } };
  await applyDrumTemplate();
  await runRestore(app, await storeSource(app, backup), {
    kind: 'parts',
    from: 1,
    patterns: ['A03'],
  });
  expect(app.draft.stored.patterns.A03!.events).toMatchObject([
    { pitch: TEMPLATE_DRUM_ROOT },
  ]);
});

describe('restoring the pads of a backup gives a melody its old pitches', () => {
  async function restorePads() {
    await runRestore(app, await storeSource(app, UNIT), GROUP_REQUEST);
  }

  test('after a note template', async () => {
    await applyDrumTemplate();
    await restorePads();
    expect(listPitches(MELODY_PAD)).toEqual([60, 63]);
  });

  test('after a change of root on the unit', async () => {
    const pad = { ...padAt(PROJECT, MELODY_PAD), root: 55 };
    app = await connectApp({
      ...UNIT,
      projects: { 1: withPad(PROJECT, MELODY_PAD, pad) },
    });
    await restorePads();
    expect(listPitches(MELODY_PAD)).toEqual([60, 63]);
  });
});

test('an uploaded sound without a root note leaves a template’s melody as it is', async () => {
  await applyDrumTemplate();
  const expected = listPitches(MELODY_PAD);
  const sound = await app.context.sounds.put(20, noiseSound(20));
  const source = await createPadSource(
    app.context,
    app.draft.staged,
    MELODY_PAD,
    sound,
    'ep133',
  );
  await runRestore(app, source, { kind: 'parts', from: 1, pads: [MELODY_PAD] });
  expect(app.sampler.pad(1, MELODY_PAD).slot).toBe(20);
  expect(listPitches(MELODY_PAD)).toEqual(expected);
});
