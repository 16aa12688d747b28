import { unzipSync } from 'fflate';
import {
  buildSampleEntries,
  buildSampleRows,
} from '../../../src/music/samples/sampleList';
import {
  deleteSamples,
  renameSample,
  shareSamples,
} from '../../../src/state/samples/library';
import { undoFromToast } from '../../../src/state/toast';
import { watchLibrary } from '../../../src/workflows/samples/watchLibrary';
import { readWav } from '../../support/audio/readWav';
import { connectApp, continueLatestRestore } from '../../support/backups/apps';
import { BEAT, KICK, SNARE } from '../../support/backups/music';
import { getSamplerState } from '../../support/backups/samplerState';
import { noiseSound } from '../../support/backups/sounds';

function getSerial(app) {
  return app.state.connection.unit.serial;
}

describe('the list', () => {
  const infos = {
    1: KICK,
    5: noiseSound(9, { name: 'Air', size: 900 }),
    100: SNARE,
    700: { ...KICK, name: 'thud' },
  };
  const listing = Object.entries(infos).map(([slot, { size }]) => ({
    slot: Number(slot),
    size,
  }));
  const entries = buildSampleEntries(listing, infos, { 3: BEAT });
  const listRows = query =>
    buildSampleRows(entries, {
      text: '',
      filter: 'all',
      order: 'slot',
      ...query,
    }).map(row =>
      row.kind === 'empty' ? `${row.slot}-${row.lastSlot}` : row.slot,
    );

  test.each([
    [{}, [1, '2-4', 5, '6-99', 100, '101-699', 700, '701-999']],
    [{ filter: 'unused' }, [5, 700]],
    [{ filter: 'duplicates' }, [1, 700]],
    [{ text: 'SNA' }, [100]],
    [{ text: '005' }, [5]],
    [{ order: 'name' }, [5, 1, 100, 700]],
  ])('for %j has the rows %j', (query, expected) => {
    expect(listRows(query)).toEqual(expected);
  });

  test('names the pads that use a sound', () => {
    expect(entries[0].pads).toEqual([
      { project: 3, pad: { group: 'A', pad: 1 } },
    ]);
  });
});

test('watching the library notices a sound that was renamed elsewhere', async () => {
  const app = await connectApp();
  app.sampler.setSound(1, { ...KICK, name: 'boom' });
  watchLibrary(app.context, getSerial(app), {
    onListing: jest.fn(),
    onFailure: jest.fn(),
  });
  await app.settle();
  expect(app.context.soundCache.lastSeen(getSerial(app), 1).info.name).toBe(
    'boom',
  );
});

test('a rename keeps the first 16 allowed characters', async () => {
  const app = await connectApp();
  await app.run(
    renameSample(
      getSerial(app),
      { slot: 1, size: KICK.size },
      'Café "crème" with sugar',
    ),
  );
  expect(app.sampler.sound(1).name).toBe('Cafe creme with ');
});

test('a delete reports the pads that it silences, without switching projects', async () => {
  const app = await connectApp();
  app.sampler.resetCounters();
  await app.run(deleteSamples(getSerial(app), [1, 7]));
  expect(app.sampler.soundSlots()).toEqual([100, 400]);
  expect(app.state.toast.shown.message).toBe(
    'Deleted 2 sounds. 1 pad is now silent.',
  );
  expect(app.sampler.counters.projectSwitches).toBe(0);
});

test.each([
  ['from the toast', app => app.run(undoFromToast())],
  [
    'after a restart of the app',
    app => app.reload().then(() => continueLatestRestore(app, 'revert')),
  ],
])('a delete is undone %s', async (_case, undo) => {
  const app = await connectApp();
  const expected = getSamplerState(app.sampler);
  await app.run(deleteSamples(getSerial(app), [1, 7]));
  await undo(app);
  expect(getSamplerState(app.sampler)).toEqual(expected);
});

test('a sound that cannot be copied for Undo is not deleted', async () => {
  const app = await connectApp();
  app.sampler.faults.unreadableSlot = 7;
  expect(await app.run(deleteSamples(getSerial(app), [1, 7]))).toEqual([7]);
  expect(app.sampler.soundSlots()).toEqual([7, 100, 400]);
});

test('shared sounds are WAV files with their settings', async () => {
  const app = await connectApp();
  await app.run(shareSamples(getSerial(app), [1, 100]));
  const files = unzipSync(app.services.documents.shared[0].bytes);
  expect(Object.keys(files)).toEqual(['001 kick.wav', '100 snare.wav']);
  expect(readWav(files['001 kick.wav'], 'kick')).toMatchObject(KICK);
});
