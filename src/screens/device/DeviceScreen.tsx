import type { ReactElement } from 'react';
import { Screen } from '../navigation/Screen';

export function DeviceScreen(): ReactElement {
  return <Screen title="Device" />;
}
