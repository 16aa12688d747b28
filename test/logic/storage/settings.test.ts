import {
  DEFAULT_SETTINGS,
  SETTINGS_KEY,
  SettingsStore,
} from '../../../src/storage/SettingsStore';
import { MemoryKeyValues } from '../../support/storage/MemoryKeyValues';
import { storageFailure } from './storageFailure';

function settingsFrom(json: string) {
  const keyValues = new MemoryKeyValues();
  keyValues.stored.set(SETTINGS_KEY, json);
  return { keyValues, settings: new SettingsStore(keyValues) };
}

test.each(['{"lastMo', 'null', '{"lastModel":"ep9","playFromApp":"yes"}'])(
  '%s gives the defaults',
  async json => {
    expect(await settingsFrom(json).settings.load()).toEqual(DEFAULT_SETTINGS);
  },
);

test('changes made at once are all kept', async () => {
  const keyValues = new MemoryKeyValues();
  const settings = new SettingsStore(keyValues);
  await Promise.all([
    settings.update({ themeOverride: 'ep40' }),
    settings.update({ largeSceneGrid: true }),
  ]);
  expect(await new SettingsStore(keyValues).load()).toEqual({
    ...DEFAULT_SETTINGS,
    themeOverride: 'ep40',
    largeSceneGrid: true,
  });
});

test("a change keeps a newer version's keys and values", async () => {
  const { keyValues, settings } = settingsFrom('{"swing":3,"lastModel":"ep9"}');
  await settings.update({ playFromApp: true });
  expect(JSON.parse(keyValues.stored.get(SETTINGS_KEY)!)).toMatchObject({
    swing: 3,
    lastModel: 'ep9',
    playFromApp: true,
  });
});

test('a failed save is a storage error', async () => {
  const { keyValues, settings } = settingsFrom('{}');
  keyValues.setItem = () =>
    Promise.reject(new Error('database or disk is full'));
  await expect(settings.update({ playFromApp: true })).rejects.toMatchObject(
    storageFailure(/no room/),
  );
});
