import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { Row } from '../../../components/Row';
import { spokenName } from '../../../components/spokenName';
import { scenesOf } from '../../../music/blankProject';
import {
  isNote,
  patternAt,
  patternsOfScene,
  scenesUsing,
} from '../../../music/patterns';
import type { Project } from '../../../music/project';
import { formatNames } from '../../../music/restore/messages';
import { sceneBars, type Passage } from '../../../music/timeline';
import { count } from '../../../text/quantities';
import type { PatternId, SceneNumber } from '../../../types/ids';
import type { StatusLabel } from '../describeBackup';
import type { ItemSelection } from '../detail/useSelection';
import { PassagePlayButton } from './PassagePlayButton';
import type { ProjectSource } from './ProjectSource';

const THUMBNAIL_HEIGHT = 40;

interface PatternProps {
  source: ProjectSource;
  id: PatternId;
  /** How it compares with the unit. Without one, the row names the scenes that use the pattern. */
  status: StatusLabel | null;
  selection: ItemSelection<PatternId>;
}

function describeUsage(project: Project, id: PatternId): string {
  const scenes = scenesUsing(project, id);
  return scenes.length > 0
    ? `In ${formatNames('scene', scenes)}`
    : 'In no scene';
}

export function PatternRow({
  source,
  id,
  status,
  selection,
}: PatternProps): ReactElement {
  const { project } = source;
  const { bars, events } = patternAt(project, id);
  const passage: Passage = { kind: 'pattern', pattern: id };
  const figures = `${count(bars, 'bar')} · ${count(events.filter(isNote).length, 'note')}`;
  const detail = status?.text ?? describeUsage(project, id);
  return (
    <Row
      label={spokenName(`Pattern ${id}`, figures, detail)}
      title={id}
      figures={figures}
      detail={detail}
      detailTone={status?.tone}
      checked={selection.items.includes(id)}
      onPress={() => selection.toggleItem(id)}
      trailing={
        <NoteThumbnail
          project={project}
          passage={passage}
          height={THUMBNAIL_HEIGHT}
          style={styles.thumbnail}
        />
      }
      actions={
        <PassagePlayButton
          source={source}
          passage={passage}
          name={`pattern ${id}`}
        />
      }
    />
  );
}

interface SceneProps {
  source: ProjectSource;
  sceneNumber: SceneNumber;
  selection: ItemSelection<SceneNumber>;
}

export function SceneRow({
  source,
  sceneNumber,
  selection,
}: SceneProps): ReactElement {
  const { project } = source;
  const scene = scenesOf(project)[sceneNumber - 1];
  const passage: Passage = { kind: 'scene', scene: sceneNumber };
  const name = project.sceneLabels[sceneNumber]?.name;
  return (
    <Row
      title={name ? `Scene ${sceneNumber} · ${name}` : `Scene ${sceneNumber}`}
      figures={count(sceneBars(project, scene), 'bar')}
      detail={patternsOfScene(scene).join(' ')}
      detailVariant="mono"
      checked={selection.items.includes(sceneNumber)}
      onPress={() => selection.toggleItem(sceneNumber)}
      trailing={
        <NoteThumbnail
          project={project}
          passage={passage}
          height={THUMBNAIL_HEIGHT}
          style={styles.thumbnail}
        />
      }
      actions={
        <PassagePlayButton
          source={source}
          passage={passage}
          name={`scene ${sceneNumber}`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '23%' },
});
