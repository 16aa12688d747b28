import equal from 'fast-deep-equal';
import { isJsonObject, type JsonObject } from '../../../formats/jsonObject';
import { isPad } from '../../../formats/sync/editValidators';
import {
  allowNull,
  isBoolean,
  matchOneOf,
} from '../../../formats/sync/validators';
import { BLANK_PAD } from '../../../music/pads';
import { isDefaultPadSettings } from '../../../music/samples/defaultPadSettings';
import {
  DEFAULT_SETTINGS,
  type SettingsStore,
} from '../../../storage/SettingsStore';
import { MODELS } from '../../../types/ids';
import type { SyncAdapter } from './SyncAdapter';

/** An allowlist: every other setting belongs to one install. */
const VALIDATORS = {
  themeOverride: allowNull(matchOneOf(MODELS)),
  largeSceneGrid: isBoolean,
  defaultPadSettings: (value: unknown) =>
    isJsonObject(value) &&
    isDefaultPadSettings(value) &&
    isPad({ ...BLANK_PAD, ...value }),
};

export type SyncedSettingKey = keyof typeof VALIDATORS;

export function isSyncedSettingKey(key: string): key is SyncedSettingKey {
  return Object.keys(VALIDATORS).includes(key);
}

export function isSettingValue(json: JsonObject, key: string): boolean {
  return isSyncedSettingKey(key) && VALIDATORS[key](json.setting);
}

/** Each setting is an item of its own, so changes to different settings never conflict. */
export function createSettingAdapter(
  settings: SettingsStore,
): SyncAdapter<{ setting: unknown }> {
  return {
    listIds: () => Object.keys(VALIDATORS),
    onChange: listener =>
      settings.onUpdate(changes =>
        Object.keys(changes)
          .filter(isSyncedSettingKey)
          .forEach(key => listener(key)),
      ),
    async readItem(key) {
      if (!isSyncedSettingKey(key)) {
        return null;
      }
      const { value: setting, updatedAt } = await settings.loadSetting(key);
      return {
        value: { setting },
        updatedAt,
        isDefault: equal(setting, DEFAULT_SETTINGS[key]),
      };
    },
    parseValue: ({ id }, json) =>
      isSettingValue(json, id) ? { setting: json.setting } : null,
    async replaceItem({ id }, expectedValue, value) {
      if (!isSyncedSettingKey(id) || !expectedValue || !value) {
        return false;
      }
      return settings.replaceValue(id, expectedValue.setting, value.setting);
    },
  };
}
