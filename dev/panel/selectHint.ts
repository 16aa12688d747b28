import { selectChosenView } from '../../src/state/projects/slice';
import type { RootState } from '../../src/state/store';

/** The next step of the main job, for someone who runs the app for the first time. */
export function selectHint(state: RootState): string {
  const { connection } = state;
  if (connection.state !== 'connected') {
    return 'Press Connect on the Device tab';
  }
  if (connection.restart) {
    return 'Power cycle, then press Restarted';
  }
  return selectChosenView(state)?.editCount
    ? 'Preview, Commit, then play it here'
    : 'Open a scene and change a step';
}
