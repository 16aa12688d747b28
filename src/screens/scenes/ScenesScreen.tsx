import type { ReactElement } from 'react';
import { Screen } from '../navigation/Screen';

export function ScenesScreen(): ReactElement {
  return <Screen title="Scenes" />;
}
