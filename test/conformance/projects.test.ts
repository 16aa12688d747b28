import { strFromU8, unzipSync } from 'fflate';
import { checkProject } from '../../src/formats/project/checkProject';
import {
  differingMembers,
  holdsSong,
  isEmptyProject,
} from '../../src/formats/project/compareArchives';
import { convertProject } from '../../src/formats/project/convertProject';
import { encodeProject } from '../../src/formats/project/encodeProject';
import {
  blankProjectFile,
  openProject,
} from '../../src/formats/project/projectFile';
import { isKnownToHaveSongs, modelOfSku } from '../../src/music/models';
import { ALL_PADS, padAt } from '../../src/music/pads';
import { isFaderPoint, isNote } from '../../src/music/patterns';
import type { Pattern, Project } from '../../src/music/project';
import { GROUPS, MODELS } from '../../src/types/ids';
import { TARGETS } from '../support/projects/builders';
import { readFixture, readJsonFixture } from './fixtures';

const expected = readJsonFixture('expected.json');

const projects = Object.keys(expected).flatMap(backup => {
  const entries = unzipSync(readFixture(backup));
  const meta = JSON.parse(strFromU8(entries['/meta.json']));
  const unit = {
    model: modelOfSku(meta.device_sku)!,
    firmware: meta.device_version,
  };
  return Object.keys(expected[backup].projects).map(number => ({
    backup,
    number,
    bytes: entries[`/projects/P0${number}.tar`],
    target: { ...unit, hasSongs: isKnownToHaveSongs(unit) },
    facts: expected[backup].projects[number],
  }));
});

function patternFacts({ bars, events }: Pattern) {
  const notes = events.filter(isNote);
  return {
    bars,
    notes: notes.length,
    faderPoints: events.filter(isFaderPoint).length,
    otherRecords: events.filter(({ kind }) => kind === 'kept').length,
    noteTickSum: notes.reduce((sum, { tick }) => sum + tick, 0),
    notePitchSum: notes.reduce((sum, { pitch }) => sum + pitch, 0),
  };
}

function patternsOf(project: Project) {
  return Object.entries(project.patterns) as [string, Pattern][];
}

function factsOf(project: Project) {
  const slots = ALL_PADS.map(id => [
    `${id.group.toLowerCase()}/p${String(id.pad).padStart(2, '0')}`,
    padAt(project, id).slot,
  ]);
  return {
    tempo: project.tempo,
    scenes: project.scenes.map(({ patterns, signature }) => [
      ...GROUPS.map(group => patterns[group]),
      signature.numerator,
      signature.denominator,
    ]),
    song: project.song,
    padSlots: Object.fromEntries(slots.filter(([, slot]) => slot !== 0)),
    patterns: Object.fromEntries(
      patternsOf(project).map(([id, pattern]) => [
        id.toLowerCase(),
        patternFacts(pattern),
      ]),
    ),
  };
}

describe.each(projects)(
  '$backup, project $number',
  ({ bytes, target, facts }) => {
    const file = openProject(bytes);

    test('reads as a separate reader does', () => {
      expect(factsOf(file.project)).toEqual({
        ...facts,
        tempo: facts.tempo ?? 120,
      });
      expect(holdsSong(file)).toBe(facts.song !== null);
      expect(isEmptyProject(file)).toBe(
        Buffer.compare(bytes, blankProjectFile().bytes) === 0,
      );
    });

    test('comes out byte for byte', () => {
      const replayed = JSON.parse(JSON.stringify(file.project));
      expect(Buffer.compare(encodeProject(replayed, file, target), bytes)).toBe(
        0,
      );
      expect(convertProject(file, target).file).toBe(file);
    });

    test('passes the checks', () => {
      expect(checkProject(bytes, { target, original: bytes }).bytes).toBe(
        bytes,
      );
    });

    test.each(MODELS)('converts for an %s', model => {
      const converted = convertProject(file, TARGETS[model]).file;
      for (const original of [bytes, converted.bytes]) {
        checkProject(converted.bytes, { target: TARGETS[model], original });
      }
      expect(converted.project.patterns).toEqual(file.project.patterns);
      expect(converted.project.scenes).toEqual(file.project.scenes);
    });

    for (const [id, pattern] of patternsOf(file.project)) {
      const note = pattern.events.find(isNote);
      if (!note) {
        continue;
      }
      test(`a new pitch in ${id} changes one byte, and changes back`, () => {
        const events = pattern.events.map(event =>
          event === note ? { ...note, pitch: note.pitch + 1 } : event,
        );
        const patterns = {
          ...file.project.patterns,
          [id]: { ...pattern, events },
        };
        const edited = encodeProject(
          { ...file.project, patterns },
          file,
          target,
        );

        checkProject(edited, { target, original: bytes });
        expect(differingMembers(bytes, edited)).toEqual([
          `patterns/${id.toLowerCase()}`,
        ]);
        expect(
          edited.filter((byte, index) => byte !== bytes[index]),
        ).toHaveLength(1);
        const undone = encodeProject(file.project, openProject(edited), target);
        expect(Buffer.compare(undone, bytes)).toBe(0);
      });
    }
  },
);
