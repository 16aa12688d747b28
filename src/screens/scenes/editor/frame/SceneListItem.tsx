import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { isSceneStaged } from '../../../../music/arrange/stagedParts';
import { scenesOf } from '../../../../music/blankProject';
import type { Draft } from '../../../../music/edits/draft';
import { patternsOfScene } from '../../../../music/patterns';
import { editorMoved } from '../../../../state/editor';
import { selectChosenView } from '../../../../state/projects/slice';
import { SPACE } from '../../../../theme';
import type { SceneNumber } from '../../../../types/ids';
import { SceneCard } from '../../grid/SceneCard';

interface Props {
  sceneNumber: SceneNumber;
}

/** The parts of `draft` that a scene's card shows. An edit to another scene leaves them identical. */
function getCardInputs(
  draft: Draft | null | undefined,
  sceneNumber: SceneNumber,
): unknown[] {
  const scene = draft && scenesOf(draft.staged)[sceneNumber - 1];
  if (!scene) {
    return [];
  }
  const { patterns, sceneLabels } = draft.staged;
  return [
    draft.stored,
    scene,
    sceneLabels[sceneNumber],
    ...patternsOfScene(scene).map(id => patterns[id]),
  ];
}

export function SceneListItem({ sceneNumber }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(
    state => state.editor.scene === sceneNumber,
  );
  const draft = useAppSelector(
    state => selectChosenView(state)?.draft,
    (previous, next) =>
      shallowEqual(
        getCardInputs(previous, sceneNumber),
        getCardInputs(next, sceneNumber),
      ),
  );
  if (!draft || sceneNumber > scenesOf(draft.staged).length) {
    return null;
  }
  return (
    <View style={styles.item}>
      <SceneCard
        project={draft.staged}
        sceneNumber={sceneNumber}
        thumbnailHeight={52}
        selected={isSelected}
        isStaged={isSceneStaged(draft, sceneNumber)}
        onPress={() => dispatch(editorMoved({ scene: sceneNumber }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.s },
});
