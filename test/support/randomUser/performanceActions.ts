import {
  ARPEGGIO_MODES,
  ARPEGGIO_RATES,
} from '../../../src/music/arpeggio/arpeggio';
import { mapNote } from '../../../src/music/pads';
import type { Passage } from '../../../src/music/timeline';
import {
  deleteBounce,
  recordTake,
  runBounce,
  TAKE_JOB,
} from '../../../src/state/bounce/thunks';
import { cancelJob } from '../../../src/state/jobs';
import { auditionNote, playPreview } from '../../../src/state/preview';
import { chooseProject } from '../../../src/state/projects/reading';
import { choiceOfHome } from '../../../src/state/projects/slice';
import { recordNotes } from '../../../src/state/recording/thunks';
import { idOfHome } from '../../../src/storage/ProjectStore';
import { listPendingTakes } from '../../../src/workflows/bounce/takes/saveTake';
import { NoteRecorder } from '../../../src/workflows/recording/NoteRecorder';
import { KICK_PAD } from '../backups/music';
import { createBounceRequest } from '../bounce/bounceApp';
import { RandomUser, type UserAction } from './RandomUser';

export const PERFORMANCE_ACTIONS: Record<string, UserAction> = {
  startPreview(user) {
    const { preview } = user.context;
    // Only the project that is open on the unit is played with MIDI notes.
    const home = { serial: user.serial, number: user.app.sampler.openProject };
    user.dispatch(chooseProject(choiceOfHome(home)));
    const passage = user.pickItem<Passage>([
      { kind: 'song' },
      { kind: 'scene', scene: user.pickScene() },
    ]);
    user.hesitate(20_000).then(() => preview.stop());
    return user.dispatch(playPreview({ passage }));
  },
  auditionPad: user => user.dispatch(auditionNote({ pad: user.pickPad() })),
  async playChord(user) {
    const { instrument } = user.context;
    const arpeggio = {
      mode: user.pickItem(ARPEGGIO_MODES),
      rate: user.pickItem(ARPEGGIO_RATES),
      octaveCount: 2,
    };
    instrument.activate();
    instrument.updateSettings({
      intervals: [0, 4, 7],
      channel: user.pickNumber(2),
      arpeggio: user.pickItem([arpeggio, null]),
    });
    instrument.pressKey('finger', {
      root: mapNote(user.pickPad()),
      inversion: 0,
      velocity: 100,
    });
    await user.hesitate(10_000);
    instrument.deactivate();
  },
  async recordPads(user) {
    const recorder = new NoteRecorder(user.context);
    const request = {
      sceneNumber: user.pickScene(),
      group: 'A',
      options: user.app.state.recordingOptions,
    } as const;
    const take = user.dispatch(recordNotes(recorder, request));
    await user.hesitate(8000);
    recorder.pressPad(KICK_PAD, 100, user.app.clock.now());
    await user.hesitate(1000);
    recorder.stopTake();
    await take;
  },
  async bounceScene(user) {
    user.getHome();
    const request = createBounceRequest(user.app, {
      isRealTime: user.pickBoolean(),
      target: 'groups',
      ending: 'cut',
      bitDepth: 16,
    });
    const record = await user.dispatch(runBounce(request));
    const [stem] = listPendingTakes(record.stems);
    if (stem) {
      // The screen asks the user to stop the unit before arming.
      user.app.sampler.stop();
      playUnit(user);
      user.hesitate(20_000).then(() => cancelJobs(user, TAKE_JOB));
      await user.dispatch(recordTake(record, stem));
    }
    await user.dispatch(deleteBounce(record.id));
  },
  playUnit,
  pressUnitPad: user => user.app.sampler.pressPad(user.pickPad()),
  recordOnUnit(user) {
    const { group, pad } = user.pickPad();
    user.app.sampler.record(group, 1, [
      { tick: user.pickNumber(383), pad, velocity: 90 },
    ]);
  },
  openProjectOnUnit(user) {
    const number = user.pickNumber(3);
    // The app says not to open a project while it is being written, or after its write was cut.
    user.require(!user.context.jobs.isBusy());
    user.require(
      !user.context.drafts.record(idOfHome({ serial: user.serial, number }))
        ?.pending,
    );
    user.app.sampler.switchProject(number);
  },
};

async function playUnit(user: RandomUser) {
  const { clock, sampler } = user.app;
  await user.hesitate(2000);
  sampler.play();
  clock.after(user.pickNumber(4000), () => sampler.stop());
}

function cancelJobs({ app }: RandomUser, kind: string) {
  app.state.jobs
    .filter(job => job.kind === kind)
    .forEach(({ id }) => app.dispatch(cancelJob(id)));
}
