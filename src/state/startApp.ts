import type { Services } from '../services/Services';
import { failingAs } from '../text/storageErrors';
import type { Unsubscribe } from '../types/work';
import type { Context } from '../workflows/Context';
import { closeContext, openContext } from '../workflows/openContext';
import { backupRemoved, backupsChanged } from './backups/slice';
import { bounceRemoved, bounceSaved } from './bounce/slice';
import { connect } from './connection/thunks';
import { followStatus } from './followStatus';
import { jobsChanged } from './jobsSlice';
import { reportNewDamage } from './maintenance';
import { loadPlaySettings } from './play/thunks';
import { chooseProject } from './projects/reading';
import { projectChanged, projectRemoved } from './projects/slice';
import { loadRestores } from './restore/loadRestores';
import { recoverRecordings } from './samples/recordings';
import { settingsChanged } from './settingsSlice';
import { soundsSeen } from './sounds';
import { createStore, type AppDispatch, type AppStore } from './store';
import { syncStatusChanged } from './syncSlice';

export interface RunningApp {
  store: AppStore;
  context: Context;
  stop(): Promise<void>;
}

/** Keeps the store in step with what the workflows hold. */
function mirror(context: Context, dispatch: AppDispatch): Unsubscribe[] {
  const { backups, drafts, jobs, link, soundCache } = context;
  drafts.views().forEach(view => dispatch(projectChanged(view)));
  dispatch(soundsSeen(soundCache.all()));
  dispatch(backupsChanged(backups.getSummaries()));
  return [
    backups.onChange((id, summary) =>
      dispatch(summary ? backupsChanged([summary]) : backupRemoved(id)),
    ),
    drafts.onChange((id, view) =>
      dispatch(view ? projectChanged(view) : projectRemoved(id)),
    ),
    soundCache.onChange(changes => dispatch(soundsSeen(changes))),
    context.bounces.onChange((id, record) =>
      dispatch(record ? bounceSaved(record) : bounceRemoved(id)),
    ),
    context.settings.onReplace(changes => dispatch(settingsChanged(changes))),
    jobs.onChange(running => dispatch(jobsChanged(running))),
    link.onStatus(status => dispatch(followStatus(status))),
  ];
}

async function openApp(services: Services): Promise<RunningApp> {
  const context = await openContext(services);
  const store = createStore(context);
  const settings = await context.settings.load();
  store.dispatch(settingsChanged(settings));
  await store.dispatch(loadPlaySettings());
  await context.inputMonitor.selectDevice(settings.audioInputId);
  services.audioOutput.speakerSelector?.selectSpeaker(settings.speakerId);
  const subscriptions = mirror(context, store.dispatch);
  subscriptions.push(
    store.subscribe(() => {
      const { shown } = store.getState().toast;
      context.fileReclaimer.setUndoOffered(shown?.canUndo ?? false);
    }),
  );
  await store.dispatch(loadRestores());

  const lastProject =
    settings.lastProjectId && context.drafts.record(settings.lastProjectId);
  if (lastProject) {
    await store.dispatch(chooseProject(lastProject));
  }
  if (settings.connectAtStart) {
    store.dispatch(connect());
  }
  store.dispatch(recoverRecordings());
  store.dispatch(reportNewDamage());
  if (context.sync) {
    subscriptions.push(
      context.sync.onStatus(status =>
        store.dispatch(syncStatusChanged(status)),
      ),
    );
    if (settings.isSyncEnabled) {
      context.sync.startSync();
    }
  }
  // A file that will not go now is tried again at the next start.
  context.content.sweep().catch(() => {});
  context.bounces.removeOrphanFiles().catch(() => {});

  const stop = async (): Promise<void> => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    await closeContext(context);
  };
  return { store, context, stop };
}

/** Opens storage, and picks up where the user left off. Rejects with `storage` if the database is unreadable. */
export function startApp(services: Services): Promise<RunningApp> {
  return failingAs('notRead', () => openApp(services));
}
