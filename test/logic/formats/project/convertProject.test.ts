import fc from 'fast-check';
import { checkProject } from '../../../../src/formats/project/checkProject';
import { convertProject } from '../../../../src/formats/project/convertProject';
import { openProject } from '../../../../src/formats/project/projectFile';
import { MODELS } from '../../../../src/types/ids';
import { anyProject } from '../../../support/projects/arbitraries';
import {
  checkedArchiveOf,
  fileOf,
  liveArchive,
  TARGETS,
} from '../../../support/projects/builders';
import {
  membersOf,
  rawArchive,
  rawEffects,
  rawNote,
  rawPad,
  rawPattern,
  rawScenes,
  rawSettings,
  u16,
} from '../../../support/projects/rawArchives';

const rows = [1, 2].map(number => [number, 1, 1, 1, 4, 4]);
const withEverything = openProject(
  rawArchive({
    ...membersOf(liveArchive()),
    fx_settings: rawEffects(7),
    'pads/a/p01': rawPad(29, { 1: 1, 21: 3, 23: 3 }),
    'pads/a/p02': rawPad(26, { 1: 2 }),
    'patterns/a01': rawPattern(3, [rawNote(5, 1, 90, 31)], true),
    scenes: rawScenes(rows, { song: [1, 2, 2], selected: 2 }),
    unknown: [1, 2, 3],
  }),
);

test('with nothing to convert, the file is the same', () => {
  const { file, losses } = convertProject(withEverything, TARGETS.ep40);
  expect(file).toBe(withEverything);
  expect(losses).toEqual([]);
});

test('a loop pad becomes a one-shot that plays to its end', () => {
  const loopPad = rawPad(29, { 1: 1, 20: 15, 23: 3 });
  const original = openProject(rawArchive({ 'pads/a/p01': loopPad }));
  const { project } = convertProject(original, TARGETS.ep133).file;
  expect(project.pads.A[0]).toMatchObject({
    playMode: 'oneshot',
    release: 255,
  });
});

test('what an older unit cannot take is removed and named', () => {
  const { file, losses } = convertProject(withEverything, TARGETS.ep1320);
  expect(losses).toEqual([
    'Supertone needs an EP-40, so pad B1 will be empty.',
    'Loop mode needs an EP-40, so pads A7 and D7 will play once.',
    'Reverse needs OS 2.5 or later, so pad A7 will play forwards.',
    'Loops will not start by themselves, which needs an EP-40.',
    'The phaser needs an EP-40, so the effect will be off.',
    'This sampler has no songs, so the song of 3 positions will be left out. Its scenes are kept.',
  ]);
  expect(membersOf(checkedArchiveOf(file.bytes, 'ep1320').bytes)).toEqual({
    fx_settings: rawEffects(0),
    'pads/a/p01': rawPad(27, { 1: 1 }),
    'pads/a/p02': rawPad(26, { 1: 2 }),
    'pads/b/p07': rawPad(27),
    'pads/d/p01': rawPad(27, { 1: u16(500), 8: u16(9000) }),
    'patterns/a01': rawPattern(3, [rawNote(5, 1, 90, 31)]),
    scenes: rawScenes(rows, { selected: 2 }),
    settings: rawSettings(85),
    unknown: Uint8Array.of(1, 2, 3),
  });
});

test('an EP-40 gets its own pad size and pattern header', () => {
  const archive = (padSize: number, isEp40: boolean) =>
    rawArchive(
      {
        'pads/a/p01': rawPad(padSize, { 1: 9 }),
        'patterns/a01': rawPattern(1, [rawNote(0)], isEp40),
      },
      'oldFirmware',
    );
  const { file } = convertProject(
    openProject(archive(26, false)),
    TARGETS.ep40,
  );
  expect(file.bytes).toEqual(archive(29, true));
});

test('any project keeps its music and passes the checks on any other model', () => {
  const model = fc.constantFrom(...MODELS);
  fc.assert(
    fc.property(anyProject, model, model, (project, from, to) => {
      const source = fileOf(project, from);
      const target = TARGETS[to];
      const { file } = convertProject(source, target);
      const song = target.hasSongs ? project.song : null;
      expect(file.project).toEqual({ ...source.project, song });
      checkProject(file.bytes, { target, original: source.bytes });
      expect(convertProject(file, target).file).toBe(file);
    }),
    { numRuns: 50 },
  );
});

test('an unknown effect of an EP-40 is turned off for another model', () => {
  const source = openProject(rawArchive({ fx_settings: rawEffects(200) }));
  const { file } = convertProject(source, TARGETS.ep133);
  expect(membersOf(file.bytes).fx_settings).toEqual(rawEffects(0));
});
