export type ScenesRoutes = {
  Scenes: undefined;
  /** Shows the editor slice's scene: dispatch `editorMoved` before navigating. */
  Scene: undefined;
  /** `positionIndex` is selected initially. */
  Song: { positionIndex?: number };
};
