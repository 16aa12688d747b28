import assert from 'node:assert';
import fc from 'fast-check';
import { FakeCable } from '../../../dev/sampler/FakeCable';
import { applyDefaultPadSettings } from '../../../src/music/samples/defaultPadSettings';
import { saveNewKit } from '../../../src/state/kits/thunks';
import { loadStoredProjects } from '../../../src/state/projects/catalog';
import { deleteSamples } from '../../../src/state/samples/library';
import { startApp, type RunningApp } from '../../../src/state/startApp';
import {
  DEFAULT_SETTINGS,
  SETTINGS_KEY,
  SettingsStore,
  type Settings,
} from '../../../src/storage/SettingsStore';
import { MODELS } from '../../../src/types/ids';
import { setPadEffect } from '../../../src/workflows/pads/padEffects';
import { testServices } from '../app/testServices';
import { KICK_PAD } from '../backups/music';
import { noiseSound } from '../backups/sounds';
import { buildNoteEdit, startStudio } from '../faults/studio';
import { MemoryKeyValues } from '../storage/MemoryKeyValues';
import { MemoryStorage } from '../storage/MemoryStorage';
import { VirtualClock } from '../VirtualClock';
import { assertUsableSound } from './audioTargets';
import type { FuzzTarget } from './FuzzTarget';
import { mutateJsonBytes } from './mutations';

const STORED_SETTINGS = {
  ...DEFAULT_SETTINGS,
  themeOverride: 'ep40',
  lastProjectId: 'a',
};

/** Storage with a row in most tables. */
async function buildStorage() {
  const app = await startStudio();
  const { id, home } = app.record;
  await app.commit();
  await app.stage(project => buildNoteEdit(project, 72));
  await app.run(
    saveNewKit({ name: 'Kit', origin: { kind: 'project', id }, group: 'A' }),
  );
  await app.run(deleteSamples(home!.serial, [7]));
  await app.clock.run(
    setPadEffect(app.context.padOverrides, home!, 'mute', [KICK_PAD], true),
  );
  return app.storage;
}

function mutateRow(storage: MemoryStorage, key: string) {
  const [table, row] = JSON.parse(storage.database.stored.get(key)!);
  return mutateJsonBytes(JSON.parse(row.json)).map(bytes => {
    const json = Buffer.from(bytes).toString();
    function createStorage() {
      const copy = new MemoryStorage();
      copy.copyFrom(storage);
      copy.database.stored.set(key, JSON.stringify([table, { ...row, json }]));
      return copy;
    }
    return { table, json, createStorage };
  });
}

export const STORAGE_TARGETS: FuzzTarget[] = [
  {
    name: 'stored settings',
    createInputs: () => mutateJsonBytes(STORED_SETTINGS),
    async parse(bytes) {
      const keyValues = new MemoryKeyValues();
      keyValues.stored.set(SETTINGS_KEY, Buffer.from(bytes).toString());
      const settings = await new SettingsStore(keyValues).load();
      // Unreadable settings are replaced by the defaults.
      return JSON.stringify(settings) === JSON.stringify(DEFAULT_SETTINGS)
        ? null
        : settings;
    },
    checkResult({ themeOverride, defaultPadSettings }: Settings) {
      assert(
        [null, ...MODELS].includes(themeOverride),
        `themeOverride is ${themeOverride}.`,
      );
      const settings = applyDefaultPadSettings({}, defaultPadSettings);
      assertUsableSound(noiseSound(1, { settings }));
    },
  },
  {
    name: 'database rows',
    async createInputs() {
      const storage = await buildStorage();
      return fc.oneof(
        ...[...storage.database.stored.keys()].map(key =>
          mutateRow(storage, key),
        ),
      );
    },
    parse({ createStorage }) {
      const clock = new VirtualClock();
      return clock.run(
        startApp(testServices(clock, new FakeCable(), createStorage())),
      );
    },
    async checkResult({ store, stop }: RunningApp) {
      await store.dispatch(loadStoredProjects());
      const { views, failures } = store.getState().projects;
      for (const [id, view] of Object.entries(views)) {
        assert(
          view!.draft || failures[id]?.code === 'storage',
          `Project ${id} is neither loaded nor refused.`,
        );
      }
      await stop();
    },
    isSlow: true,
  },
];
