import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import type { Option } from '../../../../components/Option';
import { Segmented } from '../../../../components/Segmented';
import { Text } from '../../../../components/Text';
import { usePlayer } from '../../../../hooks/usePlayer';
import { useHost } from '../../../../hooks/useWorkflows';
import { OCTAVE } from '../../../../music/chords/chords';
import { clamp, MAX_PITCH } from '../../../../music/limits';
import {
  findZoneIndex,
  moveSplit,
  setZoneRoot,
} from '../../../../music/sampleEdit/zones';
import { SPACE } from '../../../../theme';
import type { MidiPitch, Seconds } from '../../../../types/units';
import type { SampleEditor } from '../useSampleEditor';
import type { ZoneControls } from './useZones';
import { ZoneKeyboard } from './ZoneKeyboard';

interface Props {
  editor: SampleEditor;
  controls: ZoneControls;
  centerPitch: MidiPitch;
  onScroll: (centerPitch: MidiPitch) => void;
}

type KeyAction = 'play' | 'root' | 'lowKey' | 'highKey';

const KEY_ACTIONS: Option<KeyAction>[] = [
  { value: 'play', label: 'Play' },
  { value: 'root', label: 'Root' },
  { value: 'lowKey', label: 'Low' },
  { value: 'highKey', label: 'High' },
];
const HINTS: Record<KeyAction, string> = {
  play: 'Tap a key to hear it and select its zone.',
  root: 'Tap the note that this zone was recorded at.',
  lowKey: 'Tap the lowest key of this zone.',
  highKey: 'Tap the highest key of this zone.',
};
/** A key far below the root would otherwise play for minutes. */
const MAX_AUDITION_DURATION: Seconds = 5;

export function ZoneKeyEditor({
  editor,
  controls,
  centerPitch,
  onScroll,
}: Props): ReactElement {
  const playerId = useId();
  const player = usePlayer();
  const host = useHost();
  const [action, setAction] = useState<KeyAction>('play');
  const { zones, selectedIndex, setZones } = controls;
  const splitIndex = action === 'highKey' ? selectedIndex + 1 : selectedIndex;
  const isOuterEdge =
    (action === 'lowKey' && splitIndex === 0) || splitIndex === zones.length;

  function playKey(pitch: MidiPitch): void {
    const index = findZoneIndex(zones, pitch);
    const rendered = editor.rendered.current;
    controls.selectZone(index);
    if (rendered) {
      const speed = 2 ** ((pitch - zones[index].root) / OCTAVE);
      const audio = {
        ...rendered.audio,
        sampleRate: Math.round(rendered.audio.sampleRate * speed),
      };
      const { from, to } = rendered.plan.parts[index].outputRange;
      const range = {
        from,
        to: Math.min(to, from + MAX_AUDITION_DURATION * audio.sampleRate),
      };
      player.play(playerId, () => ({
        kind: 'audio',
        audio,
        range,
      }));
    }
  }

  function handleKeyPress(pitch: MidiPitch): void {
    host.haptic();
    if (action === 'play') {
      playKey(pitch);
    } else if (action === 'root') {
      setZones(setZoneRoot(zones, selectedIndex, pitch));
    } else if (!isOuterEdge) {
      setZones(
        moveSplit(zones, splitIndex, action === 'highKey' ? pitch + 1 : pitch),
      );
    }
  }

  const scrollOctaves = (octaves: number): void =>
    onScroll(clamp(centerPitch + octaves * OCTAVE, 0, MAX_PITCH));

  return (
    <View style={styles.container}>
      <ZoneKeyboard
        zones={zones}
        selectedIndex={selectedIndex}
        centerPitch={centerPitch}
        onPress={handleKeyPress}
      />
      <View style={styles.controls}>
        <IconButton
          label="Octave down"
          icon={ChevronLeft}
          variant="secondary"
          disabled={centerPitch === 0}
          onPress={() => scrollOctaves(-1)}
        />
        <Segmented
          label="What a key does"
          role="radio"
          options={KEY_ACTIONS}
          value={action}
          onChange={setAction}
          style={styles.actions}
        />
        <IconButton
          label="Octave up"
          icon={ChevronRight}
          variant="secondary"
          disabled={centerPitch === MAX_PITCH}
          onPress={() => scrollOctaves(1)}
        />
      </View>
      <Text variant="small" tone="soft">
        {isOuterEdge
          ? 'This zone always reaches the end of the keyboard.'
          : HINTS[action]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.s },
  controls: { flexDirection: 'row', gap: SPACE.s },
  actions: { flex: 1 },
});
