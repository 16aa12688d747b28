import type { ReactElement } from 'react';
import { AppFrame } from './src/screens/navigation/AppFrame';
import { RootNavigator } from './src/screens/navigation/RootNavigator';
import type { Theme } from './src/theme';

interface Props {
  /** Lets an entry point colour what lies outside the app, such as a page's scrollbars. */
  onTheme?: (theme: Theme) => void;
}

export default function App({ onTheme }: Props): ReactElement {
  return (
    <AppFrame model="ep133" onTheme={onTheme}>
      <RootNavigator />
    </AppFrame>
  );
}
