import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useLayout } from '../../hooks/useLayout';
import { useStageWithToast } from '../../hooks/useStage';
import { useAppDispatch } from '../../hooks/useStore';
import { getSongRange, type MidiSong } from '../../music/midi/midiSong';
import { planMidiImport } from '../../music/midi/planMidiImport';
import type { Project } from '../../music/project';
import { editorMoved } from '../../state/editor';
import { SPACE } from '../../theme';
import { BarSelector } from './BarSelector';
import { ImportDestination } from './ImportDestination';
import { ImportResult } from './ImportResult';
import { MappingEditor } from './MappingEditor';
import { TrackRow } from './TrackRow';
import { useMidiImport } from './useMidiImport';

interface Props {
  name: string;
  song: MidiSong;
  /** The chosen project, with its staged edits. */
  project: Project;
  onStaged?: () => void;
  onClose: () => void;
}

/** Maps tracks and bars of `song` onto one pattern, and stages that as one edit. */
export function MidiImportSheet({
  name,
  song,
  project,
  onStaged,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const stageWithToast = useStageWithToast();
  const isWide = useLayout().size !== 'phone';
  const form = useMidiImport(name, song, project);
  const { request, plan } = form;
  const songRange = getSongRange(song);
  const columnStyle = [styles.stack, isWide && styles.fill];

  function stageImport(): void {
    onClose();
    stageWithToast(
      current => planMidiImport(current, request).edit,
      `Staged “${name}”`,
    );
    dispatch(editorMoved({ scene: request.sceneNumber, group: request.group }));
    onStaged?.();
  }

  const footer = (
    <View style={isWide ? styles.row : styles.stackedFooter}>
      <View style={isWide && styles.fill}>
        <ImportResult project={project} form={form} />
      </View>
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button
          label="Stage"
          variant="primary"
          disabled={!plan?.edit}
          onPress={stageImport}
        />
      </ButtonRow>
    </View>
  );

  return (
    <Sheet
      visible
      wide
      dismissible={false}
      title="Import MIDI"
      subtitle={name}
      footer={footer}
      onClose={onClose}
    >
      <View style={isWide ? styles.row : styles.stack}>
        <View style={columnStyle}>
          <Section
            title={`Tracks · ${request.tracks.length} of ${song.tracks.length}`}
          >
            <RowGroup>
              {song.tracks.map((track, index) => {
                const mappedTrack = request.tracks.find(
                  other => other.track === track,
                );
                return (
                  <View key={index}>
                    <TrackRow
                      track={track}
                      range={songRange}
                      checked={mappedTrack !== undefined}
                      onPress={() => form.toggleTrack(track)}
                    />
                    {mappedTrack && (
                      <MappingEditor form={form} {...mappedTrack} />
                    )}
                  </View>
                );
              })}
            </RowGroup>
          </Section>
        </View>
        <View style={columnStyle}>
          <BarSelector form={form} />
          <ImportDestination project={project} form={form} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.m },
  stack: { gap: SPACE.m },
  stackedFooter: { gap: SPACE.s },
  fill: { flex: 1 },
});
