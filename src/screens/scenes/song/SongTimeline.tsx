import {
  memo,
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  scrollIntoView,
  type Viewport,
} from '../../../components/timeline/useAxis';
import { ZoomButtons } from '../../../components/timeline/ZoomButtons';
import { usePlayhead } from '../../../hooks/usePlayhead';
import { usePreview } from '../../../hooks/usePreview';
import { useProjectSounds } from '../../../hooks/useProject';
import { useHost } from '../../../hooks/useWorkflows';
import type { Draft } from '../../../music/edits/draft';
import type { LoopRange } from '../../../music/loopRange';
import type { Timeline } from '../../../music/timeline';
import type { Ticks } from '../../../types/units';
import { useOpenScene } from '../grid/useOpenScene';
import type { OverviewLocation } from '../overview/overviewRows';
import { PassageOverview } from '../overview/PassageOverview';
import { SONG_PASSAGE } from './describeSong';
import type { SelectionActions } from './useSongSelection';

interface Props {
  draft: Draft;
  timeline: Timeline;
  selectedTicks: LoopRange | undefined;
  selectionActions: SelectionActions;
}

/** All four groups across the song. A tap on the ruler selects a position, and one on the notes opens its scene. */
export const SongTimeline = memo(function SongOverview({
  draft,
  timeline,
  selectedTicks,
  selectionActions,
}: Props): ReactElement {
  const host = useHost();
  const sounds = useProjectSounds();
  const preview = usePreview();
  const playhead = usePlayhead(SONG_PASSAGE);
  const openScene = useOpenScene();
  const viewportRef = useRef<Viewport>(null);
  // Repainting every note is slow, so the list shows an edit first.
  const { staged, stored } = useDeferredValue(draft);
  const { from, to } = selectedTicks ?? {};

  useEffect(() => {
    if (viewportRef.current && from !== undefined && to !== undefined) {
      scrollIntoView(viewportRef.current.x, { from, to });
    }
  }, [from, to]);

  function handleRulerPress(tick: Ticks): void {
    const index = timeline.sections.findIndex(
      ({ start, length }) => tick < start + length,
    );
    if (index < 0) {
      return;
    }
    selectionActions.pressPosition(index, host.modifiers().shift);
    selectionActions.reveal({ index });
    if (preview.state.request?.passage.kind === 'song') {
      preview.seek(timeline.sections[index].start);
    }
  }

  function handleLocationPress({ scene, ...location }: OverviewLocation): void {
    if (scene !== null) {
      openScene({
        ...location,
        scene,
        tab: location.parameter === null ? 'steps' : 'fader',
      });
    }
  }

  return (
    <View style={styles.timeline}>
      <PassageOverview
        project={staged}
        storedProject={stored}
        passage={SONG_PASSAGE}
        sounds={sounds}
        playhead={playhead}
        highlight={selectedTicks}
        viewportRef={viewportRef}
        onRulerPress={handleRulerPress}
        onLocationPress={handleLocationPress}
      />
      <View style={styles.zoomButtons}>
        <ZoomButtons viewportRef={viewportRef} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  // The corner between the row labels and the ruler is empty.
  zoomButtons: { position: 'absolute', top: 2, left: 4 },
});
