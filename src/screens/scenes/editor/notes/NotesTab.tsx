import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../../../components/Segmented';
import { Text } from '../../../../components/Text';
import type { Viewport } from '../../../../components/timeline/useAxis';
import { ZoomButtons } from '../../../../components/timeline/ZoomButtons';
import {
  useEditorTarget,
  type EditorTarget,
} from '../../../../hooks/useEditorTarget';
import { useLayout } from '../../../../hooks/useLayout';
import { usePlayhead } from '../../../../hooks/usePlayhead';
import { useProjectSounds } from '../../../../hooks/useProject';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { useAppDispatch } from '../../../../hooks/useStore';
import type { Passage } from '../../../../music/timeline';
import { editorMoved } from '../../../../state/editor';
import { SPACE } from '../../../../theme';
import type { OverviewLocation } from '../../overview/overviewRows';
import { PassageOverview } from '../../overview/PassageOverview';
import { EditorColumns } from '../EditorColumns';
import { EmptyHint } from '../tools/EmptyHint';
import { usePlayFromTick } from '../tools/usePlayFromTick';
import { getEffectName } from '../../../../music/effects';
import { MixSummary } from './MixSummary';

interface Props {
  target: EditorTarget;
}

const SCOPES = [
  { value: 'scene', label: 'Scene', name: 'Whole scene' },
  { value: 'pattern', label: 'Pattern', name: 'This pattern' },
] as const;

function NotesView({ target }: Props): ReactElement {
  const { draft, sceneNumber, patternId } = target;
  const { signature } = target.scene;
  const dispatch = useAppDispatch();
  const { size, narrow } = useLayout();
  const sounds = useProjectSounds();
  const viewportRef = useRef<Viewport>(null);
  const [scope, setScope] = useState<'scene' | 'pattern'>('scene');
  const passage = useMemo(
    (): Passage =>
      scope === 'scene'
        ? { kind: 'scene', scene: sceneNumber }
        : { kind: 'pattern', pattern: patternId, signature },
    [scope, sceneNumber, patternId, signature],
  );
  const playhead = usePlayhead(passage);
  const playFromTick = usePlayFromTick(passage);
  useShortcuts([
    {
      section: 'View',
      keys: 'W',
      label: 'Whole scene or one pattern',
      run: () => setScope(scope === 'scene' ? 'pattern' : 'scene'),
    },
  ]);

  function openLocation({
    group,
    pad,
    parameter,
    tick,
  }: OverviewLocation): void {
    dispatch(
      editorMoved({
        tab: pad === null ? 'fader' : 'pitch',
        group,
        pad,
        parameter,
        tick,
      }),
    );
  }

  return (
    <EditorColumns inspector={<MixSummary project={draft.staged} />}>
      <View style={styles.toolbar}>
        <Segmented
          label="Show"
          role="radio"
          options={SCOPES}
          value={scope}
          onChange={setScope}
          style={!narrow && styles.scope}
        />
        <Text
          variant="mono"
          tone="soft"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.effect}
        >
          {size !== 'desktop' && `FX: ${getEffectName(draft.staged) ?? 'Off'}`}
        </Text>
        <ZoomButtons viewportRef={viewportRef} />
      </View>
      <PassageOverview
        project={draft.staged}
        storedProject={draft.stored}
        passage={passage}
        sounds={sounds}
        playhead={playhead}
        onRulerPress={playFromTick}
        onLocationPress={openLocation}
        emptyHint={
          <EmptyHint text="No notes yet. Write some in Steps or Pitch." />
        }
        viewportRef={viewportRef}
      />
    </EditorColumns>
  );
}

export function NotesTab(): ReactElement | null {
  const target = useEditorTarget();
  return target && <NotesView target={target} />;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  scope: { width: 160 },
  effect: { flex: 1, textAlign: 'right' },
});
