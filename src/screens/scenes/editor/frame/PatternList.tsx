import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { NoteThumbnail } from '../../../../components/NoteThumbnail';
import { Row } from '../../../../components/Row';
import { Divider } from '../../../../components/RowGroup';
import { spokenName } from '../../../../components/spokenName';
import { MAX_PATTERNS, numbersUpTo } from '../../../../music/limits';
import { isNote, patternId, scenesUsing } from '../../../../music/patterns';
import type { Project } from '../../../../music/project';
import { count } from '../../../../text/quantities';
import { formatSceneNumbers } from '../../../../text/sceneNumbers';
import type { Group, PatternId } from '../../../../types/ids';

interface Props {
  project: Project;
  group: Group;
  selectedId: PatternId;
  onSelect: (id: PatternId) => void;
}

/** Rows left visible above the selected one when the list opens. */
const LEADING_ROW_COUNT = 3;

function describeContent(project: Project, id: PatternId): string {
  const pattern = project.patterns[id];
  if (!pattern?.events.length) {
    return 'empty';
  }
  return `${count(pattern.bars, 'bar')} · ${count(pattern.events.filter(isNote).length, 'note')}`;
}

/** All 99 patterns of a group, with their content and the scenes that play them. */
export function PatternList({
  project,
  group,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const ids = numbersUpTo(MAX_PATTERNS).map(number => patternId(group, number));

  function renderRow(id: PatternId): ReactElement {
    const sceneNumbers = scenesUsing(project, id);
    const content = describeContent(project, id);
    const usage = `In ${sceneNumbers.length > 0 ? formatSceneNumbers(sceneNumbers) : 'no scene'}`;
    return (
      <Row
        title={id}
        figures={content}
        detail={usage}
        label={spokenName(`Pattern ${id}`, content, usage)}
        selected={id === selectedId}
        onPress={() => onSelect(id)}
        trailing={
          <NoteThumbnail
            project={project}
            passage={{ kind: 'pattern', pattern: id }}
            height={40}
            style={styles.thumbnail}
          />
        }
      />
    );
  }

  return (
    <Card padding="none" style={styles.list}>
      <FlashList
        key={group}
        data={ids}
        keyExtractor={id => id}
        initialScrollIndex={Math.max(
          0,
          ids.indexOf(selectedId) - LEADING_ROW_COUNT,
        )}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  thumbnail: { width: '34%' },
});
