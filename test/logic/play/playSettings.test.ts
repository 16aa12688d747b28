import { usesKeysChanged } from '../../../src/state/play/slice';
import { changePlaySettings } from '../../../src/state/play/thunks';
import { TestApp } from '../../support/app/TestApp';
import { startOfflineApp } from '../../support/backups/library';
import { createPlayContents } from '../../support/play/playProject';

test('the settings survive a restart', async () => {
  const changes = {
    triad: null,
    zoneCount: 3,
    arpeggio: { mode: 'stack', rate: '1/16T', octaveCount: 2 },
  } as const;
  const app = await startOfflineApp();
  await app.run(changePlaySettings(changes));
  await app.reload();
  expect(app.state.play.settings).toMatchObject(changes);
});

test('a disconnect resets usesKeys', async () => {
  const app = await TestApp.connected({ contents: createPlayContents() });
  app.running.store.dispatch(usesKeysChanged(true));
  app.cable.unplug(app.sampler);
  await app.settle();
  expect(app.state.play.usesKeys).toBe(false);
});
