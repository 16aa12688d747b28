import equal from 'fast-deep-equal';
import { isCount, isIsoTime } from '../formats/sync/validators';
import {
  FACTORY_PAD_SETTINGS,
  isDefaultPadSettings,
  type DefaultPadSettings,
} from '../music/samples/defaultPadSettings';
import type { KeyValueStore } from '../services/KeyValueStore';
import { failingAs } from '../text/storageErrors';
import { MODELS } from '../types/ids';
import type { Model } from '../types/ids';
import { Listeners } from '../types/Listeners';
import { SerialQueue } from '../types/SerialQueue';
import type { IsoTime } from '../types/units';

export interface Settings {
  /** Null follows the connected unit. */
  themeOverride: Model | null;
  lastModel: Model | null;
  largeSceneGrid: boolean;
  defaultPadSettings: DefaultPadSettings;
  playFromApp: boolean;
  /** Null selects the device automatically. */
  audioInputId: string | null;
  /** Null selects the system's output. */
  speakerId: string | null;
  soundCheckDone: boolean;
  connectAtStart: boolean;
  storageNoticeDismissed: boolean;
  /** The most damaged rows that a start has reported. */
  reportedDamageCount: number;
  lastProjectId: string | null;
  isSyncEnabled: boolean;
  /** Null until a sync directory is picked. */
  syncDirectoryName: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  themeOverride: null,
  lastModel: null,
  largeSceneGrid: false,
  defaultPadSettings: FACTORY_PAD_SETTINGS,
  playFromApp: false,
  audioInputId: null,
  speakerId: null,
  soundCheckDone: false,
  connectAtStart: false,
  storageNoticeDismissed: false,
  reportedDamageCount: 0,
  lastProjectId: null,
  isSyncEnabled: false,
  syncDirectoryName: null,
};

type Check = (value: unknown) => boolean;

const isBoolean: Check = value => typeof value === 'boolean';
const isText: Check = value => typeof value === 'string';
const isModel: Check = value => MODELS.some(model => model === value);

/** A stored value that fails its check gives way to the default. */
const CHECKS: Record<keyof Settings, Check> = {
  themeOverride: isModel,
  lastModel: isModel,
  largeSceneGrid: isBoolean,
  defaultPadSettings: isDefaultPadSettings,
  playFromApp: isBoolean,
  audioInputId: isText,
  speakerId: isText,
  soundCheckDone: isBoolean,
  connectAtStart: isBoolean,
  storageNoticeDismissed: isBoolean,
  reportedDamageCount: isCount,
  lastProjectId: isText,
  isSyncEnabled: isBoolean,
  syncDirectoryName: isText,
};

export const SETTINGS_KEY = 'padloft.settings';

/** Each time is stored beside its setting, so that both change in one write. */
function getTimeKey(key: string): string {
  return `${key}.updatedAt`;
}

export class SettingsStore {
  private readonly store: KeyValueStore;
  private readonly queue = new SerialQueue();
  private readonly updates = new Listeners<[Partial<Settings>]>();
  private readonly replacements = new Listeners<[Partial<Settings>]>();

  /** Reports the changes that `update` has stored. */
  readonly onUpdate = this.updates.add;
  /** Reports the changes that `replaceValue` has stored. */
  readonly onReplace = this.replacements.add;

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  load(): Promise<Settings> {
    return this.queue.enqueue(async () => withDefaults(await this.stored()));
  }

  /** `updatedAt` is the time of the last `update` of `key`, or null if none is stored. */
  loadSetting(
    key: keyof Settings,
  ): Promise<{ value: unknown; updatedAt: IsoTime | null }> {
    return this.queue.enqueue(async () => {
      const stored = await this.stored();
      const time = stored[getTimeKey(key)];
      return {
        value: withDefaults(stored)[key],
        updatedAt: isIsoTime(time) ? (time as IsoTime) : null,
      };
    });
  }

  /** Keeps every other key, even those that only a newer Padloft knows. */
  update(changes: Partial<Settings>): Promise<Settings> {
    const now = new Date().toISOString();
    const times = Object.fromEntries(
      Object.keys(changes).map(key => [getTimeKey(key), now]),
    );
    return this.queue.enqueue(async () => {
      const settings = await this.writeChanges({ ...changes, ...times });
      this.updates.emit(changes);
      return settings;
    });
  }

  /** Compare-and-swap: resolves false, and changes nothing, unless `key` still has `expectedValue`. */
  replaceValue(
    key: keyof Settings,
    expectedValue: unknown,
    value: unknown,
  ): Promise<boolean> {
    return this.queue.enqueue(async () => {
      if (!equal(withDefaults(await this.stored())[key], expectedValue)) {
        return false;
      }
      const changes = { [key]: value };
      await this.writeChanges(changes);
      this.replacements.emit(changes);
      return true;
    });
  }

  private async writeChanges(changes: Partial<Settings>): Promise<Settings> {
    const updated = { ...(await this.stored()), ...changes };
    await failingAs('notSaved', () =>
      this.store.setItem(SETTINGS_KEY, JSON.stringify(updated)),
    );
    return withDefaults(updated);
  }

  private async stored(): Promise<Record<string, unknown>> {
    const json = await failingAs('notRead', () =>
      this.store.getItem(SETTINGS_KEY),
    );
    try {
      return { ...JSON.parse(json ?? '{}') };
    } catch {
      // Settings are quickly made again, so damaged ones do not stop the app.
      return {};
    }
  }
}

function withDefaults(stored: Record<string, unknown>): Settings {
  const valid = Object.entries(CHECKS)
    .filter(([key, check]) => check(stored[key]))
    .map(([key]) => [key, stored[key]]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) };
}
