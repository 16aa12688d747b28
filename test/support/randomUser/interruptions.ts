import { connect, disconnect } from '../../../src/state/connection/thunks';
import { cancelJob } from '../../../src/state/jobs';
import { answerStopPrompt } from '../../../src/state/pads/stopPrompt';
import { undoFromToast } from '../../../src/state/toast';
import { RandomUser, type UserAction } from './RandomUser';

export const INTERRUPTIONS: Record<string, UserAction> = {
  undoFromToast: user => user.dispatch(undoFromToast()),
  cancelJob: user =>
    user.dispatch(cancelJob(user.pickItem(user.app.state.jobs).id)),
  async switchApps(user) {
    const { host } = user.app.services;
    host.setInFront(false);
    await user.hesitate(3000);
    host.setInFront(true);
  },
  async breakConnection(user) {
    const { cable, clock, sampler } = user.app;
    if (user.pickBoolean()) {
      cable.unplug(sampler);
      clock.after(user.pickNumber(2000), () => cable.plug(sampler));
    } else {
      await user.dispatch(disconnect());
      await user.dispatch(connect());
    }
  },
};

/** Answers the dialogs and notices that would block the user, as they ask. */
export async function answerPrompts(user: RandomUser) {
  const { app } = user;
  const { connection, stopPrompt } = app.state;
  if (stopPrompt.reason) {
    app.sampler.stop();
    user.dispatch(answerStopPrompt(true));
  }
  if (connection.state === 'none' && app.cable.isPlugged(app.sampler)) {
    user.dispatch(connect());
  } else if (connection.state === 'connected' && connection.restart) {
    await app.reconnect();
  }
}
