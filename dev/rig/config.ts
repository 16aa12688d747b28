import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { Model } from '../../src/types/ids';
import type { ByteCount } from '../../src/types/units';
import type { Timing } from '../sampler/Pace';
import { UNKNOWN_SKU, type ProfileOptions } from '../sampler/profile';

/** A change to one of these replaces the units. */
export interface HardwareConfig {
  usesRealMidi: boolean;
  model: Model | 'unknown';
  /** Null uses the model's default. */
  firmware: string | null;
  /** Null derives it from the stored sounds. */
  freeBytes: ByteCount | null;
  hasSecondUnit: boolean;
}

/** These apply to a running unit. */
export interface RuntimeConfig {
  timing: Timing;
  sendsClock: boolean;
}

export type DevConfig = HardwareConfig & RuntimeConfig;

const CONFIG_KEY = 'padloft.dev';

const DEFAULT_CONFIG: DevConfig = {
  usesRealMidi: false,
  model: 'ep133',
  firmware: null,
  freeBytes: null,
  hasSecondUnit: false,
  timing: 'instant',
  sendsClock: false,
};

export const SECOND_UNIT_PROFILE: ProfileOptions = {
  model: 'ep40',
  serial: 'FAKE0002',
};

export async function loadConfig(store: KeyValueStore): Promise<DevConfig> {
  const json = await store.getItem(CONFIG_KEY);
  return { ...DEFAULT_CONFIG, ...JSON.parse(json ?? '{}') };
}

export async function updateConfig(
  store: KeyValueStore,
  changes: Partial<DevConfig>,
): Promise<DevConfig> {
  const config = { ...(await loadConfig(store)), ...changes };
  await store.setItem(CONFIG_KEY, JSON.stringify(config));
  return config;
}

export function getProfileOptions(config: HardwareConfig): ProfileOptions {
  const firmware = config.firmware ?? undefined;
  return config.model === 'unknown'
    ? { sku: UNKNOWN_SKU, serial: 'FAKE0999', firmware }
    : { model: config.model, firmware };
}
