export type PlayRoutes = {
  Play: undefined;
};
