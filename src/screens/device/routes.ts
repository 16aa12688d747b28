import type { BounceRoutes } from '../bounce/routes';

export type DeviceRoutes = BounceRoutes & {
  Device: undefined;
  Pads: undefined;
};
