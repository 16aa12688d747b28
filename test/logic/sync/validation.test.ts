import fc from 'fast-check';
import {
  encodeChangeFile,
  parseChangeFile,
} from '../../../src/formats/sync/changeFile';
import { isEdit } from '../../../src/formats/sync/editValidators';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { editsBetween } from '../../../src/music/edits/editsBetween';
import { NOTHING_KEPT } from '../../../src/music/keptByApp';
import { anyProject } from '../../support/projects/arbitraries';
import { archiveOf } from '../../support/projects/builders';
import { startInstall } from '../../support/sync/installs';
import { MemorySyncStore } from '../../support/sync/MemorySyncStore';
import {
  buildRecord,
  computeContentId,
  encodeContent,
} from '../../support/sync/records';

const ARCHIVE = archiveOf(BLANK_PROJECT);
const TEXT_FILE = encodeContent('plain text');
const CREATED_AT = '2026-01-01T00:00:00.000Z';
const PROJECT = {
  name: 'Song',
  model: 'ep133',
  firmware: '2.0.0',
  content: computeContentId(ARCHIVE),
  kept: NOTHING_KEPT,
  sounds: [],
  edits: [],
};
const KIT = {
  kind: 'kit',
  name: 'Kit',
  model: 'ep133',
  pads: BLANK_PROJECT.pads,
  sounds: [],
  createdAt: CREATED_AT,
};
const WRONG_CRC_SOUND = {
  slot: 1,
  content: TEXT_FILE.id,
  info: {
    name: '',
    channels: 1,
    sampleRate: 44100,
    size: TEXT_FILE.bytes.length,
    crc: 1,
    settings: {},
  },
};

async function receiveValue(kind: string, id: string, json: unknown) {
  const store = new MemorySyncStore();
  const value = encodeContent(json);
  for (const bytes of [ARCHIVE, TEXT_FILE.bytes, value.bytes]) {
    await store.pushContent(computeContentId(bytes), bytes);
  }
  await store.push([buildRecord({ kind, id, valueId: value.id })]);
  return startInstall(store);
}

test.each([
  ['kit', KIT],
  ['project', PROJECT],
])('accepts a valid %s', async (kind, json) => {
  const app = await receiveValue(kind, 'a', json);
  expect(app.state.sync).toMatchObject({
    invalidCount: 0,
    deferredCount: 0,
    itemFailure: null,
  });
});

test.each([
  ['an unknown kind', 'restore', 'a', {}],
  ['a per-install setting', 'setting', 'connectAtStart', { setting: true }],
  ['an unknown theme', 'setting', 'themeOverride', { setting: 'ep0' }],
  ['an unknown chord button', 'chord', 'constructor', { intervals: [0] }],
  ['a template with one note', 'noteTemplate', 'a', { name: '', notes: [60] }],
  ['a kit without pads', 'kit', 'a', { ...KIT, pads: {} }],
  [
    'a sound with a wrong CRC',
    'kit',
    'a',
    { ...KIT, sounds: [WRONG_CRC_SOUND] },
  ],
  [
    'a content id that is a path',
    'project',
    'a',
    { ...PROJECT, content: '../a' },
  ],
  [
    'a malformed archive',
    'project',
    'a',
    { ...PROJECT, content: TEXT_FILE.id },
  ],
  [
    'a malformed edit',
    'project',
    'a',
    {
      ...PROJECT,
      edits: [{ title: '', detail: '', changes: [{ target: 'pad' }] }],
    },
  ],
  [
    'a malformed MIDI file',
    'midiPattern',
    'a',
    {
      name: '',
      content: TEXT_FILE.id,
      barCount: 1,
      noteCount: 1,
      createdAt: CREATED_AT,
    },
  ],
])('rejects %s', async (_name, kind, id, json) => {
  const app = await receiveValue(kind, id, json);
  expect(app.state.sync).toMatchObject({ invalidCount: 1 });
});

test('ignores the `home` and `pending` fields of an incoming project', async () => {
  const app = await receiveValue('project', 'a', {
    ...PROJECT,
    home: { serial: 'A', number: 1 },
    pending: {},
  });
  expect(app.context.drafts.record('a')).toMatchObject({
    home: null,
    pending: null,
  });
});

test('isEdit accepts the edits between any two projects', () => {
  fc.assert(
    fc.property(anyProject, anyProject, (before, after) => {
      const edits: unknown[] = JSON.parse(
        JSON.stringify(editsBetween(before, after)),
      );
      expect(edits.filter(edit => !isEdit(edit))).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test('a change file round-trips any id', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), id => {
      const records = [buildRecord({ id })];
      expect(parseChangeFile(encodeChangeFile(records))).toEqual(records);
    }),
  );
});

test('parseChangeFile rejects a record with an array in any field', () => {
  const anyField = fc.constantFrom(...Object.keys(buildRecord()));
  fc.assert(
    fc.property(anyField, fc.array(fc.jsonValue()), (field, value) => {
      const record = { ...buildRecord(), [field]: value };
      expect(parseChangeFile(encodeChangeFile([record]))).toBeNull();
    }),
  );
});

test('isEdit rejects a pattern of no bars, whose passes would never end', () => {
  const change = { target: 'bars', pattern: 'A01', before: 1, after: 0 };
  expect(isEdit({ title: '', detail: '', changes: [change] })).toBe(false);
});

test('parseChangeFile rejects an id that cannot key an object', () => {
  const records = [buildRecord({ id: '__proto__' })];
  expect(parseChangeFile(encodeChangeFile(records))).toBeNull();
});
