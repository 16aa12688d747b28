import fc from 'fast-check';
import { encodeWrite } from '../../../src/formats/backup/restoreFiles';
import { openProject } from '../../../src/formats/project/projectFile';
import {
  mapNumberedValues,
  getNumberedEntries,
} from '../../../src/music/backup';
import { scenesOf } from '../../../src/music/blankProject';
import { compareContents } from '../../../src/music/compare/compareContents';
import { ALL_PADS, padAt, padName } from '../../../src/music/pads';
import { planRestore } from '../../../src/music/restore/planRestore';
import { buildTimeline, placeEvents } from '../../../src/music/timeline';
import {
  anyContents,
  anyParts,
  anyRequest,
} from '../../support/backups/arbitraries';
import { applyWork, createUnit } from '../../support/backups/units';
import { fileOf, TARGETS } from '../../support/projects/builders';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 60);

function assertForAnyRestore(requests, check) {
  const property = fc.property(
    anyContents,
    anyContents,
    requests,
    fc.nat(8),
    (saved, existing, asked, stepCount) => {
      const backup = { ...saved, model: 'ep133' };
      const unit = createUnit(existing);
      const last = scenesOf(saved.projects[1]).length;
      const request = {
        ...asked,
        scenes: asked.scenes?.filter(scene => scene <= last),
      };
      const plan = planRestore(backup, unit, request);
      expect(plan.refusal).toBeNull();
      check({
        backup,
        unit,
        request,
        plan,
        stepCount,
        after: applyWork(plan, unit),
      });
    },
  );
  fc.assert(property, { numRuns: RUNS });
}

const getPadCrc = ({ projects, sounds }, number, pad) =>
  sounds[padAt(projects[number], pad).slot]?.crc;
const getAllWrites = plan => [...plan.writes, ...plan.matching];

/** Uses the playback timeline as an independent oracle. */
function getSceneNotes({ projects }, number, scene) {
  const timeline = buildTimeline(projects[number], { kind: 'scene', scene });
  const notes = placeEvents(timeline, 0, timeline.length).map(
    ({ tick, event, pass }) => ({
      tick,
      group: pass.part.group,
      pad: event.pad,
    }),
  );
  return { length: timeline.length, notes };
}

function getSceneAudio(contents, number, scene) {
  const { length, notes } = getSceneNotes(contents, number, scene);
  const heard = notes
    .filter(pad => getPadCrc(contents, number, pad))
    .map(pad => [
      pad.tick,
      getPadCrc(contents, number, pad),
      padAt(contents.projects[number], pad).pan,
    ]);
  return { length, heard };
}

test('a pad that is not restored plays what it did, or gets its own deleted sound back', () =>
  assertForAnyRestore(anyRequest, ({ backup, unit, plan, after }) => {
    for (const [project] of getNumberedEntries(unit.projects)) {
      const restored =
        getAllWrites(plan).find(({ to }) => to === project)?.pads ?? [];
      const changed = ALL_PADS.filter(
        pad =>
          !restored.includes(pad) &&
          getPadCrc(after, project, pad) !== getPadCrc(unit, project, pad),
      );
      for (const pad of changed) {
        expect(plan.revived).toContainEqual({ project, pad });
        expect(getPadCrc(unit, project, pad)).toBeUndefined();
        expect(getPadCrc(after, project, pad)).toBe(
          getPadCrc(backup, project, pad),
        );
      }
    }
  }));

test("a restored pad plays the backup's sound, or the plan says what it plays", () =>
  assertForAnyRestore(anyRequest, ({ backup, plan, after }) => {
    for (const { from, to, pads } of getAllWrites(plan).filter(
      ({ base }) => base !== 'blank',
    )) {
      const others = pads.filter(
        pad => getPadCrc(after, to, pad) !== getPadCrc(backup, from, pad),
      );
      for (const pad of others) {
        expect(getPadCrc(backup, from, pad)).toBeUndefined();
        expect(plan.messages.warnings).toContainEqual(
          expect.stringMatching(
            `${padName(pad)}.* of project ${to}.* will play the sampler’s`,
          ),
        );
      }
    }
  }));

test("no sound of the unit's is touched unless its contents are replaced", () =>
  assertForAnyRestore(
    anyRequest.filter(({ replace }) => !replace),
    ({ unit, after }) => {
      for (const [slot, sound] of getNumberedEntries(unit.sounds)) {
        expect(after.sounds[slot]).toBe(sound);
      }
    },
  ));

test('a sound referenced only by pads is never uploaded as a duplicate', () =>
  assertForAnyRestore(
    anyRequest.filter(
      ({ kind, sounds }) => kind !== 'everything' && !sounds?.length,
    ),
    ({ plan, after }) => {
      for (const { sound } of plan.uploads) {
        expect(
          Object.values(after.sounds).filter(({ crc }) => crc === sound.crc),
        ).toHaveLength(1);
      }
    },
  ));

test('each selected pattern and scene ends up where the plan says', () =>
  assertForAnyRestore(anyParts, ({ backup, request, plan, after }) => {
    const [{ patterns, scenes }] = getAllWrites(plan);
    expect(new Set([...patterns, ...scenes].map(({ from }) => from))).toEqual(
      new Set([...request.patterns, ...request.scenes]),
    );
    for (const { from, to } of patterns) {
      expect(after.projects[request.to].patterns[to]?.events ?? []).toEqual(
        backup.projects[1].patterns[from]?.events ?? [],
      );
    }
    for (const { from, to } of scenes) {
      expect(getSceneNotes(after, request.to, to)).toEqual(
        getSceneNotes(backup, 1, from),
      );
    }
  }));

test('restoring scenes changes the notes of no other scene', () =>
  assertForAnyRestore(
    anyParts.map(parts => ({ ...parts, patterns: [] })),
    ({ unit, plan, after }) => {
      const [{ to: project, scenes }] = getAllWrites(plan);
      scenesOf(unit.projects[project]).forEach((_, index) => {
        if (!scenes.some(({ to }) => to === index + 1)) {
          expect(getSceneNotes(after, project, index + 1)).toEqual(
            getSceneNotes(unit, project, index + 1),
          );
        }
      });
    },
  ));

test('every scene that sounds different is named', () =>
  assertForAnyRestore(anyParts, ({ unit, plan, after }) => {
    for (const number of [1, 2, 3]) {
      const named = plan.changedScenes.find(
        ({ project }) => project === number,
      )?.scenes;
      scenesOf(unit.projects[number]).forEach((_, index) => {
        if (!named?.includes(index + 1)) {
          expect(getSceneAudio(after, number, index + 1)).toEqual(
            getSceneAudio(unit, number, index + 1),
          );
        }
      });
    }
  }));

test('after an interruption at any point, planning again sends nothing twice and ends the same', () =>
  assertForAnyRestore(
    anyRequest,
    ({ backup, unit, request, plan, after, stepCount }) => {
      const halfway = applyWork(plan, unit, stepCount);
      const rest = planRestore(backup, halfway, request);
      const unsent = plan.uploads.filter(
        ({ to, sound }) => halfway.sounds[to] !== sound,
      );
      expect(rest.uploads).toEqual(unsent);
      expect(applyWork(rest, halfway)).toEqual(after);
      expect(planRestore(backup, after, request).nothingToDo).toBe(true);
    },
  ));

test('each write passes the checks, and nothing is left to do once it is read back', () =>
  assertForAnyRestore(anyRequest, ({ backup, unit, request }) => {
    const files = {
      backup: mapNumberedValues(backup.projects, project => fileOf(project)),
      unit: mapNumberedValues(unit.projects, project => fileOf(project)),
    };
    const stored = {
      ...unit,
      projects: mapNumberedValues(files.unit, file => file.project),
    };
    const saved =
      request.kind === 'parts'
        ? backup
        : {
            ...backup,
            projects: mapNumberedValues(files.backup, file => file.project),
          };
    const plan = planRestore(saved, stored, request);
    const after = applyWork(plan, stored);
    for (const write of plan.writes) {
      after.projects[write.to] = openProject(
        encodeWrite(write, files, TARGETS.ep133).bytes,
      ).project;
    }
    expect(planRestore(saved, after, request).nothingToDo).toBe(true);
  }));

test('everything, on a wiped unit or in place of its contents, gives the backup', () =>
  assertForAnyRestore(
    fc.constant({ kind: 'everything', replace: true }),
    ({ backup, plan, after }) => {
      const wiped = createUnit();
      const refilled = applyWork(
        planRestore(backup, wiped, { kind: 'everything' }),
        wiped,
      );
      plan.absent.forEach(({ slot }) => delete after.sounds[slot]);
      for (const unit of [refilled, after]) {
        const { summary } = compareContents(
          { ...backup, where: '' },
          { ...unit, where: '' },
        );
        expect(summary).toBe('No differences.');
      }
    },
  ));
