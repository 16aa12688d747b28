import type { SampleEditorRoutes } from './editor/routes';

export type SamplesRoutes = SampleEditorRoutes & {
  Samples: undefined;
};
