import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { FieldStepper } from '../../../../components/FieldStepper';
import type { Option } from '../../../../components/Option';
import {
  PanelColumns,
  TWO_COLUMN_WIDTH,
} from '../../../../components/PanelColumns';
import { Section } from '../../../../components/Section';
import { Segmented } from '../../../../components/Segmented';
import { Slider } from '../../../../components/Slider';
import { Text } from '../../../../components/Text';
import { useSize } from '../../../../hooks/useSize';
import { useHost } from '../../../../hooks/useWorkflows';
import { MAX_SLICES } from '../../../../music/chop/markers';
import type { ChopMode } from '../../../../music/chop/slices';
import { count } from '../../../../text/quantities';
import type { EditorPlayback } from '../useEditorPlayback';
import type { SampleEditor } from '../useSampleEditor';
import { LazyChopButton } from './LazyChopButton';
import { SliceGrid } from './SliceGrid';
import type { Chop } from './useChop';
import type { SavedChop } from './useSavedChop';

interface Props {
  editor: SampleEditor;
  chop: Chop;
  playback: EditorPlayback;
  savedChop: SavedChop | null;
  onChopAgain: () => void;
}

const MODE_OPTIONS: Option<ChopMode>[] = [
  { value: 'equal', label: 'Equal' },
  { value: 'transient', label: 'Transient' },
  { value: 'lazy', label: 'Lazy' },
];

function getHint({ failure, isDetecting, slices }: Chop): string {
  if (isDetecting) {
    return 'Finding the hits…';
  }
  if (slices.length === 0) {
    return (
      failure?.message ?? 'No slices yet. Tap the waveform to add a marker.'
    );
  }
  return slices.length < MAX_SLICES
    ? 'Drag a marker to move it. Tap the waveform to add one.'
    : 'All 12 pads are used. Drag a marker to move it.';
}

export function ChopPanel({
  editor,
  chop,
  playback,
  savedChop,
  onChopAgain,
}: Props): ReactElement {
  const host = useHost();
  const { width, onLayout } = useSize();
  const isSideBySide = width >= TWO_COLUMN_WIDTH;
  const { settings, slices, selectedIndex, changeSettings } = chop;

  function handleSlicePress(index: number): void {
    host.haptic();
    chop.selectSlice(index);
    playback.playRange(slices[index]);
  }

  // Never above the grid, which would move when a press on a slice adds a button.
  const buttons = (
    <ButtonRow>
      {selectedIndex !== null && (
        <Button
          label={`Remove marker ${selectedIndex + 1}`}
          onPress={() => chop.removeMarker(selectedIndex)}
        />
      )}
      {settings.manualSlices && (
        <Button label="Reset markers" onPress={() => changeSettings({})} />
      )}
      {savedChop?.nextAction && (
        <Button label="Chop again" onPress={onChopAgain} />
      )}
    </ButtonRow>
  );

  return (
    <View onLayout={onLayout}>
      <PanelColumns>
        <Section title="Markers">
          <Segmented
            label="Chop mode"
            role="radio"
            options={MODE_OPTIONS}
            value={settings.mode}
            onChange={mode => changeSettings({ mode })}
          />
          {settings.mode === 'equal' && (
            <FieldStepper
              label="Slices"
              value={slices.length}
              min={1}
              max={MAX_SLICES}
              onChange={sliceCount => changeSettings({ sliceCount })}
            />
          )}
          {settings.mode === 'transient' && (
            <Slider
              label="Sensitivity"
              value={Math.round(settings.sensitivity * 100)}
              min={0}
              max={100}
              format={percentage => `${percentage}%`}
              onCommit={percentage =>
                changeSettings({ sensitivity: percentage / 100 })
              }
            />
          )}
          {settings.mode === 'lazy' && (
            <LazyChopButton chop={chop} playback={playback} />
          )}
          <Text variant="small" tone={savedChop ? 'good' : 'soft'}>
            {savedChop?.message ?? getHint(chop)}
          </Text>
          {isSideBySide && buttons}
        </Section>
        <Section title={count(slices.length, 'slice')}>
          <SliceGrid
            editor={editor}
            slices={slices}
            selectedIndex={selectedIndex}
            onPress={handleSlicePress}
          />
          {!isSideBySide && buttons}
        </Section>
      </PanelColumns>
    </View>
  );
}
