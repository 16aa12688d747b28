import type { Target } from '../../../music/models';
import type { Project } from '../../../music/project';
import type { Files } from '../archive';

export interface Contents {
  files: Files;
  /** An archive opens with one zero block at its end, but a unit writes two. */
  hasWholeEndMark: boolean;
  /** Its patterns have no events: the checks read the records themselves. */
  project: Project;
}

/** What every check looks at: the project to be written, and what it was made from. */
export interface Inspection extends Contents {
  original: Contents;
  target: Target;
}
