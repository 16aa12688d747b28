export type SamplesRoutes = {
  Samples: undefined;
};
