import type { ReactElement } from 'react';
import { Screen } from '../navigation/Screen';

export function BackupsScreen(): ReactElement {
  return <Screen title="Backups" />;
}
