import type { ReactElement } from 'react';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { Text } from '../../../components/Text';
import type { Project } from '../../../music/project';
import { getSceneName } from '../../../music/scenes';
import type { SceneNumber } from '../../../types/ids';

interface Props {
  project: Project;
  sceneNumber: SceneNumber;
  /** Replaces the scene's name. */
  title?: string;
}

/** The content of the card that follows the pointer while a scene or a position is dragged. */
export function SceneDragPreview({
  project,
  sceneNumber,
  title = getSceneName(project, sceneNumber),
}: Props): ReactElement {
  return (
    <>
      <NoteThumbnail
        project={project}
        passage={{ kind: 'scene', scene: sceneNumber }}
        height={36}
      />
      <Text variant="strong" numberOfLines={1}>
        {title}
      </Text>
    </>
  );
}
