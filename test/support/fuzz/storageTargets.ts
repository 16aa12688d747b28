import assert from 'node:assert';
import fc from 'fast-check';
import { FakeCable } from '../../../dev/sampler/FakeCable';
import { applyDefaultPadSettings } from '../../../src/music/samples/defaultPadSettings';
import { loadStoredProjects } from '../../../src/state/projects/catalog';
import { startApp } from '../../../src/state/startApp';
import type { RootState } from '../../../src/state/store';
import {
  DEFAULT_SETTINGS,
  SETTINGS_KEY,
  SettingsStore,
  type Settings,
} from '../../../src/storage/SettingsStore';
import { MODELS } from '../../../src/types/ids';
import { testServices } from '../app/testServices';
import { noiseSound } from '../backups/sounds';
import { MemoryKeyValues } from '../storage/MemoryKeyValues';
import { MemoryStorage } from '../storage/MemoryStorage';
import { startFullApp } from '../storage/startFullApp';
import { VirtualClock } from '../VirtualClock';
import { assertUsableSound } from './audioTargets';
import type { FuzzTarget } from './FuzzTarget';
import { mutateJsonBytes } from './mutations';

const STORED_SETTINGS = {
  ...DEFAULT_SETTINGS,
  themeOverride: 'ep40',
  lastProjectId: 'a',
};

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
      const { storage } = await startFullApp();
      return fc.oneof(
        ...[...storage.database.stored.keys()].map(key =>
          mutateRow(storage, key),
        ),
      );
    },
    // A row is refused by setting it aside, so start-up itself must never fail.
    async parse({ createStorage }) {
      const clock = new VirtualClock();
      const services = testServices(clock, new FakeCable(), createStorage());
      const { context, store, stop } = await clock
        .run(startApp(services))
        .catch(error => assert.fail(`Start-up failed: ${error.detail}`));
      await store.dispatch(loadStoredProjects());
      await stop();
      return context.records.damagedRows.countRows() > 0
        ? null
        : store.getState();
    },
    checkResult({ projects: { views, failures } }: RootState) {
      for (const [id, view] of Object.entries(views)) {
        assert(
          view!.draft || failures[id]?.code === 'storage',
          `Project ${id} is neither loaded nor refused.`,
        );
      }
    },
    isSlow: true,
  },
];
