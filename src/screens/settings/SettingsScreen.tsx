import type { ReactElement } from 'react';
import { Screen } from '../navigation/Screen';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
