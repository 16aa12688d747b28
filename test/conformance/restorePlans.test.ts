import {
  convertProjects,
  encodeWrite,
} from '../../src/formats/backup/restoreFiles';
import { differingMembers } from '../../src/formats/project/compareArchives';
import { encodeProject } from '../../src/formats/project/encodeProject';
import { openProject } from '../../src/formats/project/projectFile';
import {
  extractProject,
  getNumberedEntries,
  getNumberedKeys,
} from '../../src/music/backup';
import { scenesOf } from '../../src/music/blankProject';
import { withPattern } from '../../src/music/edits/applyEdit';
import { numbersUpTo } from '../../src/music/limits';
import { planRestore } from '../../src/music/restore/planRestore';
import { MODELS } from '../../src/types/ids';
import { applyWork, createUnit } from '../support/backups/units';
import { note, TARGETS } from '../support/projects/builders';
import {
  EP133,
  EP40,
  importOne,
  INTACT_BACKUPS,
  toHex,
} from './backupFixtures';

describe('restoring', () => {
  test('one pattern of an extracted project changes no other member', async () => {
    const system = await importOne(EP133);
    const original = system.outline.projects[1];
    const edited = ['A02', 'B01'].reduce(
      (project, id) => withPattern(project, id, { bars: 1, events: [note()] }),
      original.project,
    );
    const unitFile = openProject(
      encodeProject(edited, original, TARGETS.ep133),
    );
    const plan = planRestore(
      { ...extractProject(system, 1), model: 'ep133' },
      createUnit({
        projects: { ...system.projects, 1: unitFile.project },
        sounds: system.sounds,
      }),
      { kind: 'parts', from: 1, patterns: ['A02'] },
    );
    expect(plan).toMatchObject({
      uploads: [],
      oldSounds: [],
      writes: [{ to: 1 }],
    });
    expect(plan.changedScenes).toEqual([{ project: 1, scenes: [2, 3] }]);
    const files = { backup: {}, unit: { 1: unitFile } };
    const { bytes } = encodeWrite(plan.writes[0], files, TARGETS.ep133);
    expect(differingMembers(bytes, unitFile.bytes)).toEqual(['patterns/a02']);
    expect(differingMembers(bytes, original.bytes)).toEqual(['patterns/b01']);
  });

  const pairings = INTACT_BACKUPS.flatMap(path =>
    MODELS.map(model => [path, model]),
  );

  test.each(pairings)('all of %s goes to an empty %s', async (path, model) => {
    const imported = await importOne(path);
    const converted = convertProjects(
      imported.outline.projects,
      TARGETS[model],
    );
    const backup = { ...imported, ...converted };
    const unit = createUnit({ model });
    const plan = planRestore(backup, unit, { kind: 'everything' });
    const after = applyWork(plan, unit);
    for (const write of plan.writes) {
      const files = { backup: converted.files, unit: {} };
      const { bytes } = encodeWrite(write, files, TARGETS[model]);
      after.projects[write.to] = openProject(bytes).project;
      if (model === imported.model) {
        expect(toHex(bytes)).toBe(
          toHex(imported.outline.projects[write.to].bytes),
        );
      }
    }
    expect(getNumberedKeys(after.sounds)).toEqual(
      getNumberedKeys(backup.sounds),
    );
    expect(planRestore(backup, after, { kind: 'everything' }).nothingToDo).toBe(
      true,
    );
  });

  test.each([EP133, EP40])(
    'the scenes of each project of %s go into each other, once',
    async path => {
      const backup = await importOne(path);
      const { model, projects, sounds, outline } = backup;
      const unit = createUnit({ model, projects, sounds });
      const files = { backup: outline.projects, unit: outline.projects };
      for (const [from, source] of getNumberedEntries(projects)) {
        for (const to of getNumberedKeys(projects)) {
          const scenes = numbersUpTo(scenesOf(source).length);
          const request = {
            kind: 'parts',
            from,
            to,
            scenes,
            withOldSounds: true,
          };
          const plan = planRestore(backup, unit, request);
          const after = applyWork(plan, unit);
          for (const write of plan.writes) {
            const { bytes } = encodeWrite(write, files, TARGETS[model]);
            after.projects[to] = openProject(bytes).project;
          }
          expect(planRestore(backup, after, request).nothingToDo).toBe(true);
        }
      }
    },
  );
});
