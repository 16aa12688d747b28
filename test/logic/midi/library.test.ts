import { measurePeak } from '../../../src/formats/pcm/stereoPcm';
import {
  buildAuditionProject,
  synthesizeAuditionSounds,
} from '../../../src/music/midi/buildAudition';
import { ALL_PADS } from '../../../src/music/pads';
import { startImport } from '../../../src/state/backups/importing';
import {
  deleteMidiPattern,
  shareMidiPattern,
} from '../../../src/state/midiPatterns';
import { undoFromToast } from '../../../src/state/toast';
import { engine } from '../../support/audio/renders';
import { createReadableFile } from '../../support/backups/files';
import { importBytes, startOfflineApp } from '../../support/backups/library';
import { buildGrooveFile, decodeMidi } from '../../support/midiFiles';

async function startAppWithPattern() {
  const app = await startOfflineApp();
  await importBytes(app, buildGrooveFile(), 'Groove.MID');
  return app;
}

const listPatterns = app => app.context.midiPatterns.listRecords();

test('an imported MIDI file is kept as a pattern across a restart', async () => {
  const app = await startAppWithPattern();
  await app.reload();
  expect(listPatterns(app)).toMatchObject([
    { name: 'Groove', barCount: 2, noteCount: 28 },
  ]);
});

test('a MIDI file is recognised without its extension', async () => {
  const app = await startOfflineApp();
  await importBytes(app, buildGrooveFile(), 'download');
  expect(listPatterns(app)).toHaveLength(1);
});

test('a file over 16 MB is refused without being read', async () => {
  const app = await startOfflineApp();
  const file = createReadableFile(
    new Uint8Array(16 * 1024 * 1024 + 1),
    'Huge.mid',
  );
  await app.run(startImport([file]));
  expect(app.state.importProblems[0].failure.message).toMatch(
    /larger than 16 MB/,
  );
  expect(file.bytesRead).toBe(0);
});

test('Undo brings back a deleted pattern with its file', async () => {
  const app = await startAppWithPattern();
  await app.run(deleteMidiPattern(listPatterns(app)[0]));
  await app.run(undoFromToast());
  await app.settle();
  await app.run(shareMidiPattern(listPatterns(app)[0]));
  expect(app.services.documents.shared).toMatchObject([
    { name: 'Groove.mid', bytes: buildGrooveFile() },
  ]);
});

test.each(['Drums', 'Bass'])(
  'the %s track is audible without a project',
  async trackName => {
    const song = decodeMidi(buildGrooveFile());
    const stream = engine.render({
      project: buildAuditionProject(
        song,
        song.tracks.filter(({ name }) => name === trackName),
      ),
      sounds: synthesizeAuditionSounds(),
      pads: ALL_PADS,
      passage: { kind: 'scene', scene: 1 },
      sampleRate: 8000,
      output: 'speaker',
      ending: { kind: 'cut' },
      plainSupertone: true,
    });
    expect(measurePeak(await stream.read(2000))).toBeGreaterThan(0.05);
  },
);
