import fc from 'fast-check';
import { checkProject } from '../../../../src/formats/project/checkProject';
import { differingMembers } from '../../../../src/formats/project/compareArchives';
import { encodeProject } from '../../../../src/formats/project/encodeProject';
import { openProject } from '../../../../src/formats/project/projectFile';
import type { Project } from '../../../../src/music/project';
import { sceneBars } from '../../../../src/music/timeline';
import { patternAt, patternId } from '../../../../src/music/patterns';
import { GROUPS, MODELS } from '../../../../src/types/ids';
import {
  anyArrangement,
  anyNote,
  anyPattern,
  anyPatternId,
  anyPatterns,
  anyProject,
  anyTempo,
} from '../../../support/projects/arbitraries';
import {
  archiveOf,
  fileOf,
  noScenesArchive,
  oldFormArchive,
  TARGETS,
} from '../../../support/projects/builders';
import {
  membersOf,
  rawArchive,
  rawPattern,
} from '../../../support/projects/rawArchives';

const anyModel = fc.constantFrom(...MODELS);
const anyStyle = fc.constantFrom('unit', 'oldFirmware', 'ustar');
const tickOf = (record: number[]) => record[0] + 256 * record[1];
const recordByte = fc.oneof(fc.nat(255), fc.nat(11));
const anyRecords = fc
  .array(fc.array(recordByte, { minLength: 8, maxLength: 8 }), {
    maxLength: 60,
    size: 'max',
  })
  .map(records => [...records].sort((a, b) => tickOf(a) - tickOf(b)));

/** All that can be heard or seen of a project, whichever empty patterns it stores. */
function music(project: Project) {
  return {
    ...project,
    patterns: Object.fromEntries(
      Object.entries(project.patterns).filter(
        ([, each]) => each?.events.length,
      ),
    ),
    scenes: project.scenes.map(scene => ({
      signature: scene.signature,
      bars: sceneBars(project, scene),
      parts: GROUPS.map(group =>
        patternId(group, scene.patterns[group]),
      ).filter(id => patternAt(project, id).events.length > 0),
    })),
  };
}

test('any project reads back as it was written', () => {
  fc.assert(
    fc.property(anyProject, anyModel, (project, model) => {
      const read = fileOf(project, model).project;
      expect(music(read)).toEqual(music(project));
      expect(read.patterns).toMatchObject(project.patterns);
    }),
  );
});

test('a project that went through JSON unchanged gives the same bytes, whatever its headers', () => {
  fc.assert(
    fc.property(anyProject, anyModel, anyStyle, (project, model, style) => {
      const bytes = rawArchive(membersOf(archiveOf(project, model)), style);
      const file = openProject(bytes);
      const replayed = JSON.parse(JSON.stringify(file.project));
      const written = encodeProject(replayed, file, TARGETS[model]);
      expect(Buffer.compare(written, bytes)).toBe(0);
    }),
    { numRuns: 50 },
  );
});

test('any project written over any other reads back and passes the checks', () => {
  fc.assert(
    fc.property(anyProject, anyProject, anyModel, (first, second, model) => {
      const file = fileOf(first, model);
      const target = { ...TARGETS[model], hasSongs: true };
      const bytes = encodeProject(second, file, target);
      const song = second.song ?? (first.song && [1]);
      expect(music(openProject(bytes).project)).toEqual(
        music({ ...second, song }),
      );
      checkProject(bytes, { target, original: file.bytes });
      expect(Buffer.compare(bytes, rawArchive(membersOf(bytes)))).toBe(0);
    }),
  );
});

test('any arrangement fits an empty, an old and a sceneless project, with or without songs', () => {
  const starts = [rawArchive({}), oldFormArchive(), noScenesArchive()];
  fc.assert(
    fc.property(
      fc.nat(starts.length - 1),
      fc.boolean(),
      anyArrangement,
      fc.oneof(anyPatterns, fc.constant({ A01: { bars: 1, events: [] } })),
      anyTempo,
      (start, hasSongs, arrangement, patterns, tempo) => {
        const file = openProject(starts[start]);
        const target = { ...TARGETS.ep133, hasSongs };
        const edited = { ...file.project, ...arrangement, patterns, tempo };
        const bytes = encodeProject(edited, file, target);
        const song = hasSongs ? edited.song : null;
        expect(music(openProject(bytes).project)).toEqual(
          music({ ...edited, song }),
        );
        checkProject(bytes, { target, original: file.bytes });
      },
    ),
    { numRuns: 300 },
  );
});

test('an edit to one pattern touches no other member and leaves the original alone', () => {
  const recorded = anyPattern.filter(({ events }) => events.length > 0);
  fc.assert(
    fc.property(anyProject, anyPatternId, recorded, (project, id, pattern) => {
      const file = fileOf(project);
      const patterns = { ...file.project.patterns, [id]: pattern };
      const bytes = encodeProject(
        { ...file.project, patterns },
        file,
        TARGETS.ep133,
      );
      expect(differingMembers(file.bytes, bytes)).toEqual([
        `patterns/${id.toLowerCase()}`,
      ]);
      expect(Buffer.compare(file.bytes, archiveOf(project))).toBe(0);
    }),
    { numRuns: 50 },
  );
});

test('any eight bytes keep their value and their order when a note is added among them', () => {
  fc.assert(
    fc.property(anyRecords, anyNote, (records, added) => {
      const file = openProject(
        rawArchive({ 'patterns/a01': rawPattern(4, records) }),
      );
      const events = [...patternAt(file.project, 'A01').events];
      const place = records.filter(each => tickOf(each) <= added.tick).length;
      events.splice(place, 0, added);
      const edited = {
        ...file.project,
        patterns: { A01: { bars: 4, events } },
      };
      const bytes = encodeProject(edited, file, TARGETS.ep133);

      const written = [...membersOf(bytes)['patterns/a01'].subarray(4)];
      written.splice(place * 8, 8);
      expect(written).toEqual(records.flat());
      expect(openProject(bytes).project).toEqual(edited);
    }),
    { numRuns: 200 },
  );
});
