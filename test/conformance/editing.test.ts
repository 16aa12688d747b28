import { scenesOf } from '../../src/music/blankProject';
import { patternId } from '../../src/music/patterns';
import { buildStepMatrix, planAddSteps } from '../../src/music/steps/stepEdits';
import { answerLiveLoops } from '../../src/state/projects/planning';
import { chooseProject } from '../../src/state/projects/reading';
import { choiceOfHome } from '../../src/state/projects/slice';
import { TestApp } from '../support/app/TestApp';
import { listChangedMembers } from '../support/projects/listChangedMembers';
import { readFixture } from './fixtures';

test.each([
  ['ep133-system.pak', 1, ['patterns/a01']],
  ['ep133-system.pak', 2, ['patterns/a01']],
  ['ep133-system.pak', 4, ['patterns/a01']],
  ['ep133-system.pak', 5, ['patterns/a01']],
  ['ep133-system.pak', 6, ['patterns/a01']],
  ['ep40-system.pak', 9, ['patterns/a01']],
  ['ep40-system.pak', 1, ['live', 'patterns/a01']],
])(
  'adding a step to %s project %i changes only %j',
  async (fileName, number, expectedPaths) => {
    const app = await TestApp.connected({
      model: fileName.startsWith('ep40') ? 'ep40' : 'ep133',
      backup: readFixture(`synthetic/${fileName}`),
    });
    await app.run(chooseProject(choiceOfHome({ ...app.record.home!, number })));
    const [{ patterns, signature }] = scenesOf(app.draft.staged);
    const target = { patternId: patternId('A', patterns.A), signature };
    const matrix = buildStepMatrix(app.draft.staged, target);
    const address = matrix.findEmptyAddress(
      { pad: 1, step: 0 },
      { pad: 0, step: 1 },
    )!;
    const membersBefore = app.sampler.projectFiles(number);
    const notesBefore = app.sampler.storedNotes(number, 'A', patterns.A);

    await app.stage(project => planAddSteps(project, target, [address]));
    await app.run(answerLiveLoops(true));
    await app.commit();

    // The unit itself fills in missing pads whenever it is sent a project.
    const changedPaths = listChangedMembers(
      membersBefore,
      app.sampler.projectFiles(number),
    ).filter(path => path in membersBefore || !path.startsWith('pads/'));
    const otherNotes = app.sampler
      .storedNotes(number, 'A', patterns.A)
      .filter(
        note => note.pad !== address.pad || note.tick !== address.step * 24,
      );
    expect(app.record.notWritten).toBeNull();
    expect(changedPaths).toEqual(expectedPaths);
    expect(otherNotes).toEqual(notesBefore);
    expect(app.sampler.flaws(number)).toEqual([]);
  },
);
