import JSZip from 'jszip';
import { parseMidi } from 'midi-file';
import {
  exportBounceMidi,
  exportDawProject,
  exportMidi,
  shareBounce,
} from '../../../src/state/bounce/thunks';
import type { BounceRecord } from '../../../src/storage/BounceRecord';
import type { ShareFormat } from '../../../src/workflows/bounce/shareStems';
import { getStemFileName } from '../../../src/workflows/bounce/stemNames';
import { writeZipFile } from '../../../src/workflows/files/writeZipFile';
import type { TestApp } from '../../support/app/TestApp';
import { parseStereoWav } from '../../support/audio/parseStereoWav';
import {
  bounceScene,
  createBounceRequest,
  getStem,
  startBounceApp,
} from '../../support/bounce/bounceApp';
import { note, projectWith } from '../../support/projects/builders';
import { add } from '../commit/scenario';

let app: TestApp;
let record: BounceRecord;

beforeAll(async () => {
  app = await startBounceApp();
  record = await bounceScene(app);
});

beforeEach(() => {
  app.services.documents.shared.length = 0;
  app.services.documents.shareAll = null;
});

function getSharedFile() {
  return app.services.documents.shared[0];
}

async function shareStem(label: string, format: ShareFormat) {
  await app.run(
    shareBounce({ record, stems: [getStem(record, label)], format }),
  );
  return getSharedFile();
}

test('a stem is named by pad, sound and tempo', async () => {
  expect(await shareStem('A8', 'wav')).toMatchObject({
    name: 'A8 snare 120bpm.wav',
    mimeType: 'audio/wav',
  });
});

test('a sound name cannot add a directory to a file name', () => {
  const stem = { ...getStem(record, 'A7'), soundName: '../a\\b' };
  expect(getStemFileName(record, stem, 'wav')).toBe('A7 .._a_b 120bpm.wav');
});

test('an unused pad is a tiny file marked silent', async () => {
  const { name, bytes } = await shareStem('D↵', 'wav');
  expect(name).toBe('D-enter silent 120bpm.wav');
  expect(parseStereoWav(bytes).left).toEqual(new Float32Array(1024));
});

test('M4A is encoded from the stem’s WAV file', async () => {
  expect(await shareStem('A7', 'm4a')).toMatchObject({
    name: 'A7 kick 120bpm.m4a',
    mimeType: 'audio/mp4',
  });
  expect(app.services.mediaConverter.calls).toEqual([
    { method: 'encodeM4a', inputPath: getStem(record, 'A7').file!.path },
  ]);
});

test('several files download as one ZIP', async () => {
  await app.run(shareBounce({ record, stems: record.stems, format: 'wav' }));
  const zip = await JSZip.loadAsync(getSharedFile().bytes, {
    checkCRC32: true,
  });
  const storedBass = app.storage.files.stored.get(
    getStem(record, 'B7').file!.path,
  )!;
  expect(Object.keys(zip.files)).toHaveLength(48);
  expect(
    (await zip.file('B7 bass 120bpm.wav')!.async('nodebuffer')).equals(
      storedBass,
    ),
  ).toBe(true);
});

test('a share sheet gets several files without a ZIP', async () => {
  const shareAll = jest.fn();
  app.services.documents.shareAll = shareAll;
  await app.run(shareBounce({ record, stems: record.stems, format: 'wav' }));
  expect(shareAll.mock.calls[0][0]).toHaveLength(48);
  expect(getSharedFile()).toBeUndefined();
});

test('an archive over the ZIP size limit is refused before any read', async () => {
  const entry = { name: 'large.wav', size: 4_300_000_000, read: jest.fn() };
  const result = app.context.jobs.run('test', '', job =>
    writeZipFile(app.storage.files, 'scratch/a', [entry], job),
  );
  await expect(result).rejects.toMatchObject({ code: 'limit' });
  expect(entry.read).not.toHaveBeenCalled();
});

test('a DAWproject archive holds every audio file that it names', async () => {
  await app.run(exportDawProject(record));
  const zip = await JSZip.loadAsync(getSharedFile().bytes, {
    checkCRC32: true,
  });
  const xml = await zip.file('project.xml')!.async('string');
  const audioPaths = [...xml.matchAll(/<File path="(.*?)"/g)].map(
    match => match[1],
  );
  expect(audioPaths).toHaveLength(3);
  expect(Object.keys(zip.files)).toEqual([
    'metadata.xml',
    'project.xml',
    ...audioPaths,
  ]);
});

test('a bounce’s MIDI ignores edits made after it', async () => {
  await app.stage(add(note({ tick: 192, pad: 1 })));
  await app.run(exportBounceMidi(record));
  const events = parseMidi(getSharedFile().bytes).tracks.flat();
  expect(events.filter(event => event.type === 'noteOn')).toHaveLength(3);
});

test('MIDI export of a scene without notes says so', async () => {
  await app.run(
    exportMidi({ ...createBounceRequest(app).score, project: projectWith() }),
  );
  expect(app.state.toast.shown?.message).toBe(
    'This scene has no notes to export yet.',
  );
});
