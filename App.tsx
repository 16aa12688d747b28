import type { ReactElement, ReactNode } from 'react';
import { useStartup } from './src/hooks/useStartup';
import { AppFrame } from './src/screens/app/AppFrame';
import { AppRoot } from './src/screens/app/AppRoot';
import { StartupScreen } from './src/screens/startup/StartupScreen';
import type { Services } from './src/services/Services';
import type { Theme } from './src/theme';

interface Props {
  services: Services;
  /** Lets an entry point colour what lies outside the app, such as a page's scrollbars. */
  onTheme?: (theme: Theme) => void;
  /** Rendered over the navigator, inside the theme and store providers. */
  children?: ReactNode;
}

export default function App({
  services,
  onTheme,
  children,
}: Props): ReactElement {
  const { phase, retry, takeOver } = useStartup(services);
  if (phase.name === 'running') {
    return (
      <AppRoot app={phase.app} onTheme={onTheme}>
        {children}
      </AppRoot>
    );
  }
  return (
    <AppFrame model="ep133" onTheme={onTheme}>
      <StartupScreen phase={phase} onRetry={retry} onTakeOver={takeOver} />
    </AppFrame>
  );
}
