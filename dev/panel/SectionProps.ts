import type { DevConfig } from '../rig/config';
import type { DevRig } from '../rig/DevRig';
import type { DevUnit } from '../rig/DevUnit';

export interface SectionProps {
  rig: DevRig;
  config: DevConfig;
  unit: DevUnit;
}
