import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { usePlayhead } from '../../../../hooks/usePlayhead';
import { TICKS_PER_STEP, ticksPerBar } from '../../../../music/time';
import type { Passage } from '../../../../music/timeline';

/** The index of the pattern's step that is playing, or -1 while the scene is not playing. */
export function usePlayingStep({
  sceneNumber,
  scene,
  pattern,
}: EditorTarget): DerivedValue<number> {
  const passage = useMemo(
    (): Passage => ({ kind: 'scene', scene: sceneNumber }),
    [sceneNumber],
  );
  const sceneTick = usePlayhead(passage);
  const patternLength = pattern.bars * ticksPerBar(scene.signature);
  return useDerivedValue(() =>
    Math.floor((sceneTick.get() % patternLength) / TICKS_PER_STEP),
  );
}
