export type ScenesRoutes = {
  Scenes: undefined;
};
