import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { StatusBar } from 'react-native';
import { toastDismissed } from '../../src/state/toastSlice';
import { createCancelledError } from '../../src/types/work';
import { TestApp } from '../support/app/TestApp';
import { startOfflineApp } from '../support/backups/library';
import { pressByRole } from '../support/screens/editorActions';
import { renderApp } from '../support/screens/renderApp';
import { damageRow } from '../support/storage/damagedRows';

async function openSettings(app: TestApp) {
  await renderApp(app);
  await pressByRole(app, 'button', 'Settings');
  return app;
}

test('About says that Padloft collects no data and is independent', async () => {
  await openSettings(await startOfflineApp());
  expect(screen.getByText('Padloft collects no data')).toBeOnTheScreen();
  expect(screen.getByText(/is an independent app/)).toBeOnTheScreen();
});

describe('damaged items', () => {
  async function openSettingsWithDamage() {
    const app = await TestApp.connected();
    damageRow(app.storage, 'projects');
    await app.reload();
    await app.run(dispatch => dispatch(toastDismissed()));
    return openSettings(app);
  }

  test('are counted in Storage', async () => {
    await openSettingsWithDamage();
    expect(screen.getByText(/set aside 1 damaged item/)).toBeOnTheScreen();
  });

  test('cannot be removed after a failed export', async () => {
    const app = await openSettingsWithDamage();
    app.storage.setDiskFull(true);
    await pressByRole(app, 'button', 'Export');
    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });

  test('cannot be removed after a dismissed share sheet', async () => {
    const app = await openSettingsWithDamage();
    jest
      .spyOn(app.services.documents, 'share')
      .mockRejectedValue(createCancelledError());
    await pressByRole(app, 'button', 'Export');
    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });

  test('are removed after an export and a confirmation', async () => {
    const app = await openSettingsWithDamage();
    await pressByRole(app, 'button', 'Export');
    await pressByRole(app, 'button', 'Remove');
    await pressByRole(app, 'button', 'Remove for good');
    expect(screen.queryByText(/set aside/)).not.toBeOnTheScreen();
  });
});

test('cancelling the directory picker leaves sync off', async () => {
  const app = await openSettings(await startOfflineApp());
  const pickDirectory = jest
    .spyOn(app.services.sync.picker, 'pickDirectory')
    .mockResolvedValue(null);
  await pressByRole(app, 'switch', /^Sync across/);
  expect(pickDirectory).toHaveBeenCalled();
  expect(
    screen.getByRole('switch', { name: /^Sync across/ }),
  ).not.toBeChecked();
});

test('the connection log is shared as a text file', async () => {
  const app = await openSettings(await TestApp.connected());
  await pressByRole(app, 'button', /^Connection log/);
  const lastLine = app.context.link.log().at(-1)!;
  await pressByRole(app, 'button', 'Share log');
  const [file] = app.services.documents.shared;
  expect(strFromU8(file.bytes)).toContain(`${lastLine.time} ${lastLine.text}`);
});

test('the selected audio input is stored', async () => {
  const app = await openSettings(await startOfflineApp());
  await pressByRole(app, 'button', /^Audio input/);
  await pressByRole(app, 'switch', /^Choose automatically/);
  const { id } = await app.context.inputMonitor.waitUntilOpen();
  expect(await app.context.settings.load()).toMatchObject({ audioInputId: id });
});

test('restoring the backup copy of a setting applies it', async () => {
  const app = await startOfflineApp();
  await app.context.preferenceCopies.saveRecord({
    id: 'themeOverride~0123456789abcdef',
    setting: 'ep40',
    updatedAt: '2026-01-01T00:00:00.000Z',
  });
  await openSettings(app);
  await pressByRole(app, 'button', 'Restore Theme');
  expect(screen.getByRole('radio', { name: 'EP-40 theme' })).toBeChecked();
});

test.each([
  ['EP-40 theme', 'dark'],
  ['EP-1320 theme', 'light'],
])('the %s sets statusBarStyle to %s', async (themeName, expectedStyle) => {
  const app = await openSettings(await startOfflineApp());
  await pressByRole(app, 'radio', themeName);
  const styles = screen.UNSAFE_root.findAll(
    node => node.props.statusBarStyle !== undefined,
  ).map(node => node.props.statusBarStyle);
  expect(new Set(styles)).toEqual(new Set([expectedStyle]));
});

// Its native module logs an error if UIViewControllerBasedStatusBarAppearance is true.
test('StatusBar is not mounted on iOS', async () => {
  await renderApp(await startOfflineApp());
  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});
