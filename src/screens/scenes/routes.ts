import type { BounceRoutes } from '../bounce/routes';

export type ScenesRoutes = BounceRoutes & {
  Scenes: undefined;
  /** Shows the editor slice's scene: dispatch `editorMoved` before navigating. */
  Scene: undefined;
  /** Records into the editor slice's scene. */
  Record: undefined;
  ProjectSounds: undefined;
  /** `positionIndex` is selected initially. */
  Song: { positionIndex?: number };
};
