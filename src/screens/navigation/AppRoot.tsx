import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { WorkflowsContext } from '../../hooks/useWorkflows';
import { selectThemeModel } from '../../state/settings';
import type { RunningApp } from '../../state/startApp';
import type { Theme } from '../../theme';
import { AppFrame } from './AppFrame';
import { RootNavigator } from './RootNavigator';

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
  return (
    <Provider store={store}>
      <WorkflowsContext value={context}>
        <AppFrame model={model} onTheme={onTheme}>
          <RootNavigator />
          {children}
        </AppFrame>
      </WorkflowsContext>
    </Provider>
  );
}
