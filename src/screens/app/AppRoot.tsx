import {
  useEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Provider } from 'react-redux';
import { DialogHost } from '../../components/DialogHost';
import { WorkflowsContext } from '../../hooks/useWorkflows';
import { selectHasUnsavedEdits } from '../../state/projects/slice';
import { selectThemeModel } from '../../state/settings';
import type { RunningApp } from '../../state/startApp';
import type { Theme } from '../../theme';
import { BackupFailureDialog } from '../backups/create/BackupFailureDialog';
import { BackupOfferDialog } from '../backups/create/BackupOfferDialog';
import { StopPromptDialog } from '../pads/StopPromptDialog';
import { RestoreConflictDialog } from '../restore/RestoreConflictDialog';
import { LiveLoopsDialog } from '../staging/LiveLoopsDialog';
import { AppFrame } from './AppFrame';
import { RootNavigator } from './RootNavigator';

const APP_DIALOGS = (
  <>
    <BackupFailureDialog />
    <BackupOfferDialog />
    <LiveLoopsDialog />
    <RestoreConflictDialog />
    <StopPromptDialog />
  </>
);

interface Props {
  app: RunningApp;
  onTheme?: (theme: Theme) => void;
  children?: ReactNode;
}

export function AppRoot({ app, onTheme, children }: Props): ReactElement {
  const { store, context } = app;
  const model = useSyncExternalStore(store.subscribe, () =>
    selectThemeModel(store.getState()),
  );
  const hasUnsavedEdits = useSyncExternalStore(store.subscribe, () =>
    selectHasUnsavedEdits(store.getState()),
  );
  const { host } = context.services;
  useEffect(
    () => (hasUnsavedEdits ? host.confirmBeforeClose?.() : undefined),
    [hasUnsavedEdits, host],
  );

  return (
    <Provider store={store}>
      <WorkflowsContext value={context}>
        <AppFrame model={model} onTheme={onTheme}>
          <DialogHost dialogs={APP_DIALOGS}>
            <RootNavigator />
          </DialogHost>
          {children}
        </AppFrame>
      </WorkflowsContext>
    </Provider>
  );
}
