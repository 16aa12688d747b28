import { changeSettings } from '../../../src/state/settings';
import { disableSync, enableSync } from '../../../src/state/sync';
import { SETTINGS_KEY } from '../../../src/storage/SettingsStore';
import { startTwoInstalls, syncInstalls } from '../../support/sync/installs';

/** Changes made afterwards have a later `updatedAt`. */
function waitForNextTimestamp() {
  return new Promise(resolve => setTimeout(resolve, 3));
}

async function startWithSyncOffOnPhone() {
  const { phone, tablet } = await startTwoInstalls();
  await phone.run(disableSync());

  async function restartAndSync() {
    await waitForNextTimestamp();
    await phone.reload();
    await phone.run(enableSync());
    await syncInstalls(tablet, phone, tablet);
  }

  return { phone, tablet, restartAndSync };
}

test('a setting changed while sync is off loses to a later change', async () => {
  const { phone, tablet, restartAndSync } = await startWithSyncOffOnPhone();
  await phone.run(changeSettings({ themeOverride: 'ep40' }));
  await waitForNextTimestamp();
  await tablet.run(changeSettings({ themeOverride: 'ep1320' }));
  await restartAndSync();
  expect(phone.state.settings.themeOverride).toBe('ep1320');
});

test('a setting changed while sync is off wins against an earlier change', async () => {
  const { phone, tablet, restartAndSync } = await startWithSyncOffOnPhone();
  await tablet.run(changeSettings({ themeOverride: 'ep1320' }));
  await waitForNextTimestamp();
  await phone.run(changeSettings({ themeOverride: 'ep40' }));
  await restartAndSync();
  expect(tablet.state.settings.themeOverride).toBe('ep40');
});

test('a setting stored without a time loses to a dated change', async () => {
  const { phone, tablet, restartAndSync } = await startWithSyncOffOnPhone();
  await tablet.run(changeSettings({ themeOverride: 'ep1320' }));
  phone.storage.keyValues.stored.set(SETTINGS_KEY, '{"themeOverride":"ep40"}');
  await restartAndSync();
  expect(phone.state.settings.themeOverride).toBe('ep1320');
});
