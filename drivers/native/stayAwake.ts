import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { AppRegistry } from 'react-native';
import type { Host } from '../../src/services/Host';
import type { Spec as Safeguards } from '../../src/specs/NativeSafeguards';

export interface AwakeLibraries {
  keepAwake: typeof KeepAwake;
  safeguards: Safeguards;
  appRegistry: typeof AppRegistry;
}

/** While anything holds it, the screen stays on and the app may finish its work behind another. */
export function createStayAwake({
  keepAwake,
  safeguards,
  appRegistry,
}: AwakeLibraries): Host['stayAwake'] {
  const holds = new Set<symbol>();
  let allReleased = Promise.resolve();
  let reportReleased: () => void;

  // Android's BackgroundWorkService starts this task, and runs until it resolves.
  appRegistry.registerHeadlessTask('BackgroundWork', () => () => allReleased);

  function begin(): void {
    allReleased = new Promise(resolve => {
      reportReleased = resolve;
    });
    keepAwake.activateKeepAwake();
    safeguards.beginBackgroundWork();
  }

  function end(): void {
    keepAwake.deactivateKeepAwake();
    safeguards.endBackgroundWork();
    reportReleased();
  }

  return () => {
    const hold = Symbol();
    if (holds.size === 0) {
      begin();
    }
    holds.add(hold);
    return () => {
      if (holds.delete(hold) && holds.size === 0) {
        end();
      }
    };
  };
}
