import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConnectPrompt } from '../../components/ConnectPrompt';
import { Dropdown } from '../../components/Dropdown';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useWorkflows } from '../../hooks/useWorkflows';
import { NEWEST_FIRMWARE } from '../../music/models';
import type { StoredSound } from '../../storage/SoundStore';
import { SPACE } from '../../theme';
import { importSoundFile } from '../../workflows/samples/importSound';
import {
  createStoredCatalog,
  type CatalogSound,
  type SoundCatalog,
} from '../../workflows/sounds/soundCatalogs';
import { SoundList } from './SoundList';
import { useSoundCatalogs } from './useSoundCatalogs';
import { useSoundLoader } from './useSoundLoader';

interface Props {
  title: string;
  /** Limits the length of a sound from a file. Defaults to the newest firmware. */
  firmware?: string;
  /** Further sources, listed last. Each must keep its identity between renders. */
  extraCatalogs?: readonly SoundCatalog[];
  footer?: ReactNode;
  /** The app holds the sound's audio. `slot` is its slot in its source, or 0 for a file. */
  onPick: (sound: StoredSound) => void;
  /** Also called just before `onPick`. */
  onClose: () => void;
}

/** Picks a sound from the unit, a backup, a recording or a file. Mount it only while it is open. */
export function SoundPicker({
  title,
  firmware = NEWEST_FIRMWARE.ep133,
  extraCatalogs = [],
  footer,
  onPick,
  onClose,
}: Props): ReactElement {
  const context = useWorkflows();
  const { progress, failure, loadSound } = useSoundLoader();
  const [query, setQuery] = useState('');
  const [catalogId, setCatalogId] = useState<string | null>(null);
  const [fileCatalog, setFileCatalog] = useState<SoundCatalog | null>(null);
  const catalogs = [
    ...useSoundCatalogs(firmware),
    ...extraCatalogs,
    ...(fileCatalog ? [fileCatalog] : []),
  ];
  const catalog = catalogs.find(({ id }) => id === catalogId) ?? catalogs[0];

  async function openFile(): Promise<void> {
    const sound = await loadSound(async options => {
      const [file] = await context.services.documents.pick();
      return file ? importSoundFile(context, file, firmware, options) : null;
    });
    if (sound) {
      setFileCatalog(
        createStoredCatalog(sound.content, 'Your file', async () => [sound]),
      );
      setCatalogId(sound.content);
      setQuery('');
    }
  }

  async function chooseSound({ load }: CatalogSound): Promise<void> {
    const sound = await loadSound(load);
    if (sound) {
      onClose();
      onPick(sound);
    }
  }

  return (
    <Sheet
      visible
      title={title}
      subtitle={catalog && 'Press a sound’s name to use it.'}
      scrolls={!catalog}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.controls}>
        <View style={styles.sources}>
          {catalog && (
            <Dropdown
              label="Sounds from"
              options={catalogs.map(({ id, label }) => ({ value: id, label }))}
              value={catalog.id}
              onChange={setCatalogId}
              style={styles.fill}
            />
          )}
          <Button
            label="Audio file"
            icon={FolderOpen}
            onPress={openFile}
            style={!catalog && styles.fill}
          />
        </View>
        {catalog && (
          <SearchField
            label="Search sounds"
            value={query}
            onChange={setQuery}
          />
        )}
        {progress !== null && (
          <ProgressBar
            label="Fetching the sound"
            value={progress}
            style={styles.progress}
          />
        )}
        {failure && <Notice tone="bad" message={failure.message} />}
      </View>
      {catalog ? (
        <SoundList
          key={catalog.id}
          catalog={catalog}
          query={query}
          onChoose={chooseSound}
        />
      ) : (
        <ConnectPrompt message="Its sounds are listed here, and so are those of every backup that you import." />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.s },
  // In the gap above the list, so that the rows do not move.
  progress: { position: 'absolute', left: 0, right: 0, bottom: -12 },
  sources: { flexDirection: 'row', gap: SPACE.s },
  fill: { flex: 1 },
});
