import equal from 'fast-deep-equal';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { PanelColumns } from '../../../components/PanelColumns';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import {
  useButtonIntervals,
  usePlaySettings,
} from '../../../hooks/usePlaySettings';
import { useSubmission } from '../../../hooks/useSubmission';
import { useWorkflows } from '../../../hooks/useWorkflows';
import {
  formatChordName,
  formatChordNotes,
} from '../../../music/chords/chordNames';
import {
  buildChord,
  DEFAULT_INTERVALS,
  EXTENSIONS,
  getChordIntervals,
  getOctaveRoot,
  TRIADS,
  type ChordButton,
  type Intervals,
} from '../../../music/chords/chords';
import { SPACE } from '../../../theme';
import { saveButtonIntervals } from '../../../workflows/play/chordPresets';
import { EXTENSION_OPTIONS, TRIAD_OPTIONS } from './chordOptions';
import { IntervalGrid } from './IntervalGrid';
import { useChordAudition } from './useChordAudition';

interface Props {
  /** Whether the chosen pad can play chords. */
  isPadReady: boolean;
  onClose: () => void;
}

export function ChordEditorSheet({ isPadReady, onClose }: Props): ReactElement {
  const { chordPresets } = useWorkflows();
  const [{ triad, octave }] = usePlaySettings();
  const { short, narrow } = useLayout();
  const auditionChord = useChordAudition(isPadReady);
  const storedButtons = useButtonIntervals();
  const [buttons, setButtons] = useState(storedButtons);
  const [button, setButton] = useState<ChordButton>(triad ?? 'major');
  const { failure, submit } = useSubmission();
  const hasChanges = !equal(buttons, storedButtons);
  const root = getOctaveRoot(octave);
  const exampleIntervals = getChordIntervals(
    {
      triad: TRIADS.find(value => value === button) ?? triad ?? 'major',
      extension: EXTENSIONS.find(value => value === button) ?? null,
    },
    buttons,
  );
  const pitches = buildChord(root, exampleIntervals, 0);

  function setIntervals(intervals: Intervals): void {
    setButtons({ ...buttons, [button]: intervals });
  }

  async function saveChords(): Promise<void> {
    await saveButtonIntervals(chordPresets, buttons);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Custom chords"
      subtitle={
        short ? undefined : 'Pick a button, then the notes that it plays.'
      }
      wide={short}
      dismissible={!hasChanges}
      onClose={onClose}
      footer={
        <>
          {failure && <Notice tone="bad" message={failure.message} />}
          <ButtonRow>
            <Button
              label="Audition"
              icon={narrow ? undefined : Play}
              onPress={() => auditionChord(pitches)}
            />
            <Button
              label="Reset"
              icon={narrow ? undefined : RotateCcw}
              disabled={equal(buttons[button], DEFAULT_INTERVALS[button])}
              onPress={() => setIntervals(DEFAULT_INTERVALS[button])}
            />
            <Button
              label="Save"
              variant="primary"
              disabled={!hasChanges}
              onPress={() => submit(saveChords)}
            />
          </ButtonRow>
        </>
      }
    >
      <PanelColumns>
        <View style={styles.buttons}>
          <Segmented<ChordButton>
            label="Chord buttons"
            hasEqualWidths
            options={TRIAD_OPTIONS}
            value={button}
            onChange={setButton}
          />
          <Segmented<ChordButton>
            label="Extension buttons"
            hasEqualWidths
            options={EXTENSION_OPTIONS}
            value={button}
            onChange={setButton}
          />
          <View aria-live="polite" style={styles.example}>
            <Text variant="title" tone="accent">
              {formatChordName(root, exampleIntervals)}
            </Text>
            <Text
              variant="mono"
              tone="soft"
              numberOfLines={2}
              style={styles.notes}
            >
              {formatChordNotes(root, pitches)}
            </Text>
          </View>
        </View>
        <Section title="Octave and semitones from the key">
          <IntervalGrid
            key={button}
            intervals={buttons[button]}
            onChange={setIntervals}
          />
        </Section>
      </PanelColumns>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.s },
  example: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
  },
  notes: { flex: 1, textAlign: 'right' },
});
