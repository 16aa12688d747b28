export type PlayRoutes = {
  /** `opensPadSheet` is cleared once the sheet is open. */
  Play: { opensPadSheet: boolean } | undefined;
};
