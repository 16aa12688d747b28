import type { BounceRoutes } from '../bounce/routes';
import type { SampleEditorRoutes } from '../samples/editor/routes';

export type DeviceRoutes = BounceRoutes &
  SampleEditorRoutes & {
    Device: undefined;
    Pads: undefined;
  };
