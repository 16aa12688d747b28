import type { ReactElement } from 'react';
import { Screen } from '../navigation/Screen';

export function PlayScreen(): ReactElement {
  return <Screen title="Play" />;
}
