import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EditorTarget } from '../../../hooks/useEditorTarget';
import { useLayout } from '../../../hooks/useLayout';
import { useProjectRecord } from '../../../hooks/useProject';
import { scenesOf } from '../../../music/blankProject';
import { formatProjectTitle } from '../../../text/projectTitle';
import { SPACE } from '../../../theme';
import { Screen } from '../../navigation/Screen';
import { STAGED_BAR_JOB_KINDS, StagedBar } from '../../staging/StagedBar';
import { ActiveTab } from './frame/ActiveTab';
import { EditorPickers } from './frame/EditorPickers';
import type { EditorSheet } from './frame/EditorSheet';
import { EditorSheets } from './frame/EditorSheets';
import { HeaderActions } from './frame/HeaderActions';
import { PatternBar } from './frame/PatternBar';
import { SceneList } from './frame/SceneList';
import { useEditorShortcuts } from './frame/useEditorShortcuts';

interface Props {
  target: EditorTarget;
}

/** The frame around the four editor tabs. In a short window its pickers move into the header. */
export function SceneEditor({ target }: Props): ReactElement {
  const { draft, sceneNumber } = target;
  const { size, short } = useLayout();
  const record = useProjectRecord();
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  useEditorShortcuts(target, setSheet);

  const sceneTitle = `Scene ${sceneNumber}`;
  const sceneName = short
    ? undefined
    : draft.staged.sceneLabels[sceneNumber]?.name;
  const titles =
    size === 'desktop' && record
      ? {
          title: formatProjectTitle(record.home, record.name),
          subtitle: sceneTitle,
        }
      : { title: sceneTitle, subtitle: sceneName };

  return (
    <Screen
      {...titles}
      scrolls={false}
      actions={
        <HeaderActions target={target} onOpenMenu={() => setSheet('menu')} />
      }
      inlineJobKinds={STAGED_BAR_JOB_KINDS}
      hasFixedControls
      footer={<StagedBar passage={{ kind: 'scene', scene: sceneNumber }} />}
    >
      <View style={[styles.columns, short && styles.belowSlimHeader]}>
        {size === 'desktop' && (
          <SceneList
            sceneCount={scenesOf(draft.staged).length}
            selectedScene={sceneNumber}
          />
        )}
        <View style={styles.editor}>
          {!short && <EditorPickers target={target} />}
          {!short && <PatternBar target={target} onOpenSheet={setSheet} />}
          <ActiveTab target={target} />
        </View>
      </View>
      <EditorSheets target={target} sheet={sheet} onChangeSheet={setSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.m,
    paddingBottom: SPACE.s,
  },
  belowSlimHeader: { paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  editor: { flex: 1 },
});
