import { openProject } from '../../../../src/formats/project/projectFile';
import { scene, TARGETS } from '../../../support/projects/builders';
import {
  rawArchive,
  rawNote,
  rawPattern,
  rawScenes,
  withBytes,
} from '../../../support/projects/rawArchives';
import { outcomeOf } from '../../../support/projects/refusals';
import { edit } from './edit';

const first = [1, 1, 1, 1, 4, 4];
const second = [2, 1, 1, 1, 4, 4];
const empty = (bars: number) => rawPattern(bars, []);

test('first scenes get a short member, and empty patterns that keep their length', () => {
  expect(edit({ 'patterns/a01': empty(1) }, { scenes: [scene()] })).toEqual({
    'patterns/a01': empty(1),
    'patterns/b01': empty(1),
    'patterns/c01': empty(1),
    'patterns/d01': empty(1),
    scenes: rawScenes([first]),
  });
});

test("a newly named pattern gets a member, and the unit's own gaps stay", () => {
  const members = { scenes: rawScenes([first]), 'patterns/b01': empty(8) };
  expect(edit(members, { scenes: [scene([2, 1, 1, 1])] })).toEqual({
    ...members,
    scenes: rawScenes([second]),
    'patterns/a02': empty(2),
  });
});

test('a removed pattern leaves an empty one only where a scene names it', () => {
  const scenes = rawScenes([first]);
  const recorded = rawPattern(4, [rawNote(0)]);
  const members = {
    scenes,
    'patterns/a01': recorded,
    'patterns/a02': recorded,
  };
  expect(edit(members, { patterns: {} })).toEqual({
    scenes,
    'patterns/a01': empty(2),
  });
});

test('a silent scene keeps its length though shorter scenes share all its patterns', () => {
  const scenes = [
    scene([1, 2, 2, 2]),
    scene([2, 1, 2, 2]),
    scene([2, 2, 2, 2]),
  ];
  const written = edit(
    { 'patterns/a01': empty(1), 'patterns/b01': empty(1) },
    { scenes },
  );
  expect(openProject(rawArchive(written)).project.scenes[2]).toEqual(
    scene([2, 2, 2, 1]),
  );
  expect(written).toMatchObject({
    'patterns/d01': empty(2),
    'patterns/d02': empty(1),
  });
});

test('any edit gives a group without a pattern an empty one', () => {
  const members = {
    scenes: rawScenes([[0, 1, 1, 1, 4, 4]]),
    'patterns/a01': empty(4),
  };
  expect(edit(members, { tempo: 90 })).toMatchObject({
    scenes: rawScenes([second]),
    'patterns/a02': empty(2),
  });
});

test('the short form counts its scenes and keeps its filler', () => {
  const members = { scenes: rawScenes([first, second], { filler: 1 }) };
  expect(edit(members, { scenes: [scene()] }).scenes).toEqual(
    rawScenes([first], { filler: 1 }),
  );
  expect(edit(members, { scenes: [scene(), scene(), scene()] }).scenes).toEqual(
    rawScenes([first, first, first], { filler: 1 }),
  );
});

test('the long form zeroes its filler once a scene would pass for it', () => {
  const members = {
    scenes: rawScenes([first, first], { filler: 1, song: [1, 2] }),
  };
  expect(edit(members, { song: [2] }).scenes).toEqual(
    rawScenes([first, first], { filler: 1, song: [2] }),
  );
  expect(edit(members, { song: [1] }).scenes).toEqual(
    withBytes(rawScenes([first, first], { song: [1] }), { 1: first }),
  );
});

test('the short form gets a song only on a unit that has songs', () => {
  const members = { scenes: rawScenes([second, first], { filler: 1 }) };
  const song = [1, 1];
  expect(edit(members, { song }, TARGETS.ep1320)).toEqual(members);
  expect(edit(members, { song })).toEqual({
    scenes: withBytes(rawScenes([second, first], { song }), { 1: first }),
  });
});

test('a song alone gives a project its first scene', () => {
  expect(edit({}, { song: [1, 1] }).scenes).toEqual(
    rawScenes([first], { song: [1, 1] }),
  );
});

test('scene 99 is never lost to the old filler', () => {
  const scenes = new Array(99).fill(scene());
  const write = (filler: number) =>
    edit({ scenes: rawScenes([first], { song: [1], filler }) }, { scenes });
  expect(openProject(rawArchive(write(0))).project.scenes).toHaveLength(99);
  expect(outcomeOf(() => write(1))).toMatch(/^limit: .*scene 99/);
});
