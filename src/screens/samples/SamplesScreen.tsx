import type { ReactElement } from 'react';
import { Screen } from '../navigation/Screen';

export function SamplesScreen(): ReactElement {
  return <Screen title="Samples" />;
}
