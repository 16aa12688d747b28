import { padAt } from '../../../src/music/pads';
import { restoreVersion } from '../../../src/state/projects/earlierVersions';
import { moveSamples } from '../../../src/state/samples/library';
import type { PadId } from '../../../src/types/ids';
import { setPadEffect } from '../../../src/workflows/pads/padEffects';
import { refreshPads } from '../../../src/workflows/pads/storedPads';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import type { TestApp } from '../../support/app/TestApp';
import {
  createProjectUsingSlot,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import { noiseSound } from '../../support/backups/sounds';
import {
  connectPadsApp,
  EMPTY_ID,
  KICK_ID,
  runOperation,
  SNARE_ID,
} from './scenario';

let app: TestApp;

function mutePad(pad: PadId) {
  return app.clock.run(
    setPadEffect(
      app.context.padOverrides,
      app.record.home!,
      'mute',
      [pad],
      true,
    ),
  );
}

function listVolumes(pads: PadId[]) {
  return pads.map(pad => app.sampler.pad(1, pad).volume);
}

beforeEach(async () => {
  app = await connectPadsApp();
  await mutePad(KICK_ID);
});

test('clearing a muted pad unmutes it', async () => {
  await runOperation(app, { kind: 'clear', pads: [KICK_ID] });
  await app.settle();
  expect(listVolumes([KICK_ID])).toEqual([100]);
});

test('swapping a muted pad does not mute the other sound', async () => {
  await runOperation(app, {
    kind: 'move',
    from: KICK_ID,
    to: SNARE_ID,
    includesNotes: false,
  });
  await app.settle();
  expect(listVolumes([KICK_ID, SNARE_ID])).toEqual([100, 80]);
});

test('a restored sound does not inherit the mute of its pad', async () => {
  const source = await storeSource(
    app,
    {
      projects: { 1: createProjectUsingSlot(9) },
      sounds: { 9: noiseSound(9) },
    },
    'ep40',
  );
  await runRestore(app, source, { kind: 'project', from: 1, to: 1 });
  await app.settle();
  expect(listVolumes([KICK_ID])).toEqual([100]);
});

test('the sound of an earlier version does not inherit the mute of its pad', async () => {
  await runOperation(app, { kind: 'copy', from: KICK_ID, to: [SNARE_ID] });
  await mutePad(SNARE_ID);
  const [version] = await listEarlierVersions(app.context);
  await app.run(restoreVersion(version));
  await app.settle();
  expect(listVolumes([KICK_ID, SNARE_ID])).toEqual([0, 100]);
});

test('a pad stays muted when its sound moves to another slot', async () => {
  await app.run(
    moveSamples(app.record.home!.serial, { slots: [1], firstSlot: 300 }),
  );
  await app.settle();
  expect(app.sampler.pad(1, KICK_ID)).toMatchObject({ slot: 300, volume: 0 });
});

test('a copied pad stays muted, and its copy has the true volume', async () => {
  await runOperation(app, { kind: 'copy', from: KICK_ID, to: [EMPTY_ID] });
  await app.settle();
  expect(listVolumes([KICK_ID, EMPTY_ID])).toEqual([0, 80]);
});

test('an effect writes nothing to a pad without a sample', async () => {
  await mutePad(EMPTY_ID);
  expect(listVolumes([EMPTY_ID])).toEqual([100]);
});

test('a refresh skips only the muted pad', async () => {
  const pads = [KICK_ID, SNARE_ID];
  app.sampler.unit.projects.changePad(1, SNARE_ID, { volume: 33 });
  await app.clock.run(refreshPads(app.context, app.record.home!, pads));
  expect(pads.map(pad => padAt(app.draft.stored, pad).volume)).toEqual([
    80, 33,
  ]);
});
