import {
  planDeleteScene,
  planDuplicateScene,
  planMoveScene,
  planNewScene,
} from '../../../src/music/arrange/sceneEdits';
import {
  planChoosePattern,
  planSetTempo,
} from '../../../src/music/arrange/sceneSettingEdits';
import { planInsertPosition } from '../../../src/music/arrange/songEdits';
import { planBars } from '../../../src/music/bars/planBars';
import { PROJECT_COUNT } from '../../../src/music/limits';
import {
  planClearPattern,
  planCopyPattern,
} from '../../../src/music/notes/patternEdits';
import type { PadOperation } from '../../../src/music/padEdits/padOperation';
import { padName } from '../../../src/music/pads';
import { patternId } from '../../../src/music/patterns';
import type { Pad } from '../../../src/music/project';
import {
  planAddSteps,
  planEraseSteps,
} from '../../../src/music/steps/stepEdits';
import { FOUR_FOUR } from '../../../src/music/time';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import { exportProject } from '../../../src/state/backups/exporting';
import {
  assignLocalPadSound,
  deleteProject,
  duplicateProject,
  startNewProject,
} from '../../../src/state/localProjects/thunks';
import { changeUnitPads } from '../../../src/state/pads/changeUnitPads';
import { setUpPad, undoPadSetup } from '../../../src/state/play/thunks';
import {
  commitProject,
  retryProjectWrite,
} from '../../../src/state/projects/committing';
import { restoreVersion } from '../../../src/state/projects/earlierVersions';
import {
  stagePlanned,
  type EditPlan,
} from '../../../src/state/projects/planning';
import { chooseProject, refresh } from '../../../src/state/projects/reading';
import { choiceOfHome } from '../../../src/state/projects/slice';
import {
  discard,
  drop,
  keepMine,
  redo,
  undo,
} from '../../../src/state/projects/staging';
import { MODELS } from '../../../src/types/ids';
import {
  PAD_EFFECTS,
  setPadEffect,
} from '../../../src/workflows/pads/padEffects';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import { buildCommitSource } from '../../../src/workflows/restore/localCommit';
import { KICK_PAD } from '../backups/music';
import { CLAP } from '../faults/studio';
import { confirmRestore } from './libraryActions';
import { RandomUser, type UserAction } from './RandomUser';

function pickEditPlan(user: RandomUser): EditPlan {
  const scene = user.pickScene();
  const { group, pad } = user.pickPad();
  const id = patternId(group, user.pickNumber(3));
  const target = { patternId: id, signature: FOUR_FOUR };
  const steps = [{ pad, step: user.pickNumber(16) - 1 }];
  return user.pickItem<EditPlan>([
    project => planAddSteps(project, target, steps),
    project => planEraseSteps(project, target, steps),
    project =>
      planCopyPattern(project, patternId(group, 1), id, NO_TUNING_DATA),
    project => planClearPattern(project, id),
    project => planChoosePattern(project, scene, id),
    project => planSetTempo(project, 60 + user.pickNumber(120)),
    project => planBars(project, { scene }, { kind: 'extend', addedBars: 1 }),
    project => planDuplicateScene(project, scene, 'independent'),
    project => planMoveScene(project, scene, 1),
    project => planDeleteScene(project, scene),
    project => planInsertPosition(project, 0, scene),
    planNewScene,
  ]);
}

function pickPadOperation(user: RandomUser): PadOperation {
  const [pad, otherPad] = [user.pickPad(), user.pickPad()];
  user.require(padName(pad) !== padName(otherPad));
  const changes = user.pickItem<Partial<Pad>>([
    { volume: user.pickNumber(200) },
    { playMode: 'key', midiChannel: user.pickNumber(16) },
    { timeMode: 'reverse' },
    { root: 40 + user.pickNumber(40) },
  ]);
  return user.pickItem<PadOperation>([
    { kind: 'settings', updates: [{ pad, changes }] },
    {
      kind: 'settings',
      updates: [pad, otherPad].map(id => ({ pad: id, changes })),
    },
    { kind: 'clear', pads: [pad] },
    { kind: 'copy', from: pad, to: [otherPad] },
    {
      kind: 'move',
      from: pad,
      to: otherPad,
      includesNotes: user.pickBoolean(),
    },
  ]);
}

export const PROJECT_ACTIONS: Record<string, UserAction> = {
  stageEdits(user) {
    for (let editCount = user.pickNumber(4); editCount > 0; editCount--) {
      user.dispatch(stagePlanned(pickEditPlan(user)));
    }
  },
  editAndCommit(user) {
    user.dispatch(stagePlanned(pickEditPlan(user)));
    return user.dispatch(commitProject(user.getHome()));
  },
  retryWrite: user => user.dispatch(retryProjectWrite(user.getHome())),
  changeHistory: user =>
    user.dispatch(user.pickItem([undo(), redo(), discard()])),
  dropEdit: user =>
    user.dispatch(drop(user.pickItem(user.getView().draft.edits).id)),
  keepConflictingEdit: user =>
    user.dispatch(keepMine(user.pickItem(user.getView().draft.conflicts).id)),
  chooseUnitProject: user =>
    user.dispatch(
      chooseProject(
        choiceOfHome({ serial: user.serial, number: user.pickNumber(3) }),
      ),
    ),
  chooseOpenProject: user =>
    user.dispatch(
      chooseProject(
        choiceOfHome({
          serial: user.serial,
          number: user.app.sampler.openProject,
        }),
      ),
    ),
  refreshProject: user => user.dispatch(refresh(user.getHome())),
  async bringBackVersion(user) {
    const version = user.pickItem(await listEarlierVersions(user.context));
    await user.dispatch(restoreVersion(version));
  },
  async makeAndCommitProject(user) {
    await user.dispatch(startNewProject('New', user.pickItem(MODELS)));
    await user.dispatch(
      assignLocalPadSound(
        user.pickPad(),
        await user.context.sounds.put(0, CLAP),
      ),
    );
    user.dispatch(stagePlanned(pickEditPlan(user)));
    const { record } = user.getView();
    user.require(!record.home);
    const source = await buildCommitSource(user.context, record.id);
    await confirmRestore(user, source, {
      kind: 'project',
      from: 1,
      to: user.pickNumber(PROJECT_COUNT),
    });
  },
  duplicateOrDeleteProject(user) {
    const { id, home } = user.getView().record;
    user.require(!home);
    return user.dispatch(
      user.pickItem([duplicateProject(id), deleteProject(id)]),
    );
  },
  changePads: user =>
    user.dispatch(changeUnitPads(user.getHome(), pickPadOperation(user))),
  toggleEffect: user =>
    setPadEffect(
      user.context.padOverrides,
      user.getHome(),
      user.pickItem(PAD_EFFECTS),
      [user.pickPad(), KICK_PAD],
      user.pickBoolean(),
    ),
  setUpPadForPlay: user =>
    user.dispatch(
      setUpPad(user.getHome(), user.pickPad(), {
        playMode: 'key',
        midiChannel: 2,
      }),
    ),
  undoPadSetup: user =>
    user.dispatch(
      undoPadSetup(user.pickItem(user.context.padSetups.listRecords())),
    ),
  exportProject: user => user.dispatch(exportProject(user.getView().record.id)),
};
