import { planSetTempo } from '../../../src/music/arrange/sceneSettingEdits';
import { BUILT_IN_TEMPLATES } from '../../../src/music/tuning/noteTemplates';
import { startImport } from '../../../src/state/backups/importing';
import { saveNewKit } from '../../../src/state/kits/thunks';
import { changePlaySettings, setUpPad } from '../../../src/state/play/thunks';
import { deleteSamples } from '../../../src/state/samples/library';
import { enableSync } from '../../../src/state/sync';
import type { TableName } from '../../../src/storage/schema';
import { setPadEffect } from '../../../src/workflows/pads/padEffects';
import { timeNow } from '../../../src/workflows/stamps';
import { TestApp } from '../app/TestApp';
import { createReadableFile } from '../backups/files';
import { KICK_PAD, SNARE_PAD } from '../backups/music';
import { noiseSound } from '../backups/sounds';
import { bounceScene } from '../bounce/bounceApp';
import { buildNoteEdit, startStudio } from '../faults/studio';
import { buildGrooveFile } from '../midiFiles';
import { syncInstalls } from '../sync/installs';
import { damageRow } from './damagedRows';

/** An app with a row in every table that is read at start-up or listed. */
export async function startFullApp() {
  const app = await startStudio();
  const { context } = app;
  const { id, home } = app.record;
  const updatedAt = timeNow();
  await app.stage(project => planSetTempo(project, 399));
  await app.commit();
  await app.stage(project => buildNoteEdit(project, 72));
  await bounceScene(app, { target: 'stereo', ending: 'cut', bitDepth: 16 });
  await app.run(
    saveNewKit({ name: 'Kit', origin: { kind: 'project', id }, group: 'A' }),
  );
  await app.run(deleteSamples(home!.serial, [7]));
  await app.run(
    startImport([createReadableFile(buildGrooveFile(), 'Groove.mid')]),
  );
  await app.run(changePlaySettings({ octave: 3 }));
  await app.run(
    setUpPad(home!, SNARE_PAD, { playMode: 'key', midiChannel: 3 }),
  );
  await context.chordPresets.saveRecord({
    id: 'major',
    intervals: [0, 4],
    updatedAt,
  });
  await context.preferenceCopies.saveRecord({
    id: 'major~0123456789abcdef',
    intervals: [0],
    updatedAt,
  });
  await context.noteTemplates.saveRecord({
    ...BUILT_IN_TEMPLATES[0],
    id: 'mine',
    updatedAt,
  });
  await context.recordings.saveRecord({
    id: 'take',
    sound: await context.sounds.put(0, noiseSound(40)),
    createdAt: updatedAt,
  });
  await app.run(enableSync());
  await syncInstalls(app);
  await app.clock.run(
    setPadEffect(context.padOverrides, home!, 'mute', [KICK_PAD], true),
  );
  return app;
}

/** Starts a copy of `template` in which one row of `table` is damaged. Its unit is not plugged in. */
export async function startDamagedCopy(
  template: TestApp,
  table: TableName,
  damage?: Parameters<typeof damageRow>[2],
) {
  const app = new TestApp({ contents: template.sampler.snapshot() });
  app.cable.unplug(app.sampler);
  app.storage.copyFrom(template.storage);
  const row = damageRow(app.storage, table, damage);
  await app.start();
  await app.settle();
  return { app, row };
}
