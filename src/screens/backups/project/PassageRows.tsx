import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { Row } from '../../../components/Row';
import { spokenName } from '../../../components/spokenName';
import type { ItemSelection } from '../../../hooks/useSelection';
import { scenesOf } from '../../../music/blankProject';
import {
  isNote,
  patternAt,
  patternsOfScene,
  scenesUsing,
} from '../../../music/patterns';
import type { Project } from '../../../music/project';
import { sceneBars, type Passage } from '../../../music/timeline';
import { count } from '../../../text/quantities';
import { formatNames } from '../../../text/sentences';
import type { PatternId, SceneNumber } from '../../../types/ids';
import type { StatusLabel } from '../describeBackup';
import { PassagePlayButton } from './PassagePlayButton';
import type { ProjectSource } from './ProjectSource';

const THUMBNAIL_HEIGHT = 40;

interface PassageProps extends ComponentProps<typeof Row> {
  source: ProjectSource;
  passage: Passage;
  /** Completes "Play …". */
  name: string;
}

function PassageRow({
  source,
  passage,
  name,
  ...rowProps
}: PassageProps): ReactElement {
  return (
    <Row
      {...rowProps}
      trailing={
        <NoteThumbnail
          project={source.project}
          passage={passage}
          height={THUMBNAIL_HEIGHT}
          style={styles.thumbnail}
        />
      }
      actions={
        <PassagePlayButton source={source} passage={passage} name={name} />
      }
    />
  );
}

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
  const figures = `${count(bars, 'bar')} · ${count(events.filter(isNote).length, 'note')}`;
  const detail = status?.text ?? describeUsage(project, id);
  return (
    <PassageRow
      source={source}
      passage={{ kind: 'pattern', pattern: id }}
      name={`pattern ${id}`}
      label={spokenName(`Pattern ${id}`, figures, detail)}
      title={id}
      figures={figures}
      detail={detail}
      detailTone={status?.tone}
      checked={selection.items.includes(id)}
      onPress={() => selection.toggleItem(id)}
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
  const name = project.sceneLabels[sceneNumber]?.name;
  return (
    <PassageRow
      source={source}
      passage={{ kind: 'scene', scene: sceneNumber }}
      name={`scene ${sceneNumber}`}
      title={name ? `Scene ${sceneNumber} · ${name}` : `Scene ${sceneNumber}`}
      figures={count(sceneBars(project, scene), 'bar')}
      detail={patternsOfScene(scene).join(' ')}
      detailVariant="mono"
      checked={selection.items.includes(sceneNumber)}
      onPress={() => selection.toggleItem(sceneNumber)}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '23%' },
});
