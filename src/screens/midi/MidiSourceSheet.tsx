import FolderOpen from 'lucide-react-native/icons/folder-open';
import Piano from 'lucide-react-native/icons/piano';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useMidiPatterns } from '../../hooks/useMidiPatterns';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { Project } from '../../music/project';
import { toFailure, type Failure } from '../../types/errors';
import { getMidiTitle } from '../../workflows/midi/midiFiles';
import { formatPatternSize } from './formatPatternSize';
import { MidiImportSheet } from './MidiImportSheet';
import { useMidiSong, type MidiSource } from './useMidiSong';

interface Props {
  project: Project;
  onClose: () => void;
}

type NamedSource = MidiSource & { name: string };

interface SourceProps extends Props {
  source: NamedSource;
  onBack: () => void;
}

function ChosenSourceSheet({
  source,
  project,
  onBack,
  onClose,
}: SourceProps): ReactElement {
  const { song, failure } = useMidiSong(source);
  if (song) {
    return (
      <MidiImportSheet
        name={source.name}
        song={song}
        project={project}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title="Import MIDI" subtitle={source.name} onClose={onClose}>
      {failure ? (
        <Notice
          tone="bad"
          title="Nothing was imported"
          message={failure.message}
          actions={[{ label: 'Choose another', onPress: onBack }]}
        />
      ) : (
        <ProgressBar label="Reading the file" value={null} />
      )}
    </Sheet>
  );
}

/** Imports a file or a stored pattern into the editor's scene. Mount it only while it is open. */
export function MidiSourceSheet({ project, onClose }: Props): ReactElement {
  const { documents } = useWorkflows().services;
  const patterns = useMidiPatterns();
  const [source, setSource] = useState<NamedSource | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function pickFile(): Promise<void> {
    try {
      const [file] = await documents.pick();
      setSource(file ? { file, name: getMidiTitle(file) } : null);
    } catch (error) {
      setFailure(toFailure(error));
    }
  }

  if (source) {
    return (
      <ChosenSourceSheet
        source={source}
        project={project}
        onBack={() => setSource(null)}
        onClose={onClose}
      />
    );
  }
  const sortedPatterns = [...patterns].sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  return (
    <Sheet
      visible
      title="Import MIDI"
      subtitle="You see and hear it before anything is staged."
      onClose={onClose}
    >
      {failure && <Notice tone="bad" message={failure.message} />}
      <Button
        label="Choose a MIDI file"
        icon={FolderOpen}
        variant="primary"
        onPress={pickFile}
      />
      {patterns.length > 0 && (
        <Section title="Your patterns">
          <RowGroup>
            {sortedPatterns.map(pattern => (
              <Row
                key={pattern.id}
                icon={Piano}
                title={pattern.name}
                detail={formatPatternSize(pattern)}
                detailVariant="mono"
                onPress={() => setSource(pattern)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
