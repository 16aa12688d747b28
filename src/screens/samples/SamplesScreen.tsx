import { useState, type ReactElement } from 'react';
import { useRecordings } from '../../hooks/useRecordings';
import { Screen } from '../navigation/Screen';
import { LibraryPane } from './library/LibraryPane';
import { SelectionBar } from './library/SelectionBar';
import { useSampleDeletion } from './library/useSampleDeletion';
import { useSampleLibrary } from './library/useSampleLibrary';
import { useSampleSelection } from './library/useSampleSelection';
import { RecordingsPane } from './recordings/RecordingsPane';
import { RecordSheet } from './recordings/RecordSheet';
import { SamplesToolbar, type SamplesTab } from './SamplesToolbar';
import { UploadSheet } from './upload/UploadSheet';

export function SamplesScreen(): ReactElement {
  const library = useSampleLibrary();
  const recordings = useRecordings();
  const selection = useSampleSelection(library);
  const deletion = useSampleDeletion();
  const [tab, setTab] = useState<SamplesTab>('sounds');
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const openRecorder = (): void => setIsRecorderOpen(true);

  const toolbar = (
    <SamplesToolbar
      tab={tab}
      soundCount={library.entries.length}
      recordingCount={recordings.length}
      onTabChange={setTab}
      onRecord={openRecorder}
    />
  );
  const footer = tab === 'sounds' && selection.slots && library.serial && (
    <SelectionBar
      serial={library.serial}
      slots={selection.slots}
      onDelete={deletion.deleteSlots}
      onDone={() => selection.setSlots(null)}
    />
  );
  return (
    <Screen title="Samples" scrolls={false} footer={footer}>
      {tab === 'sounds' ? (
        <LibraryPane
          library={library}
          selection={selection}
          toolbar={toolbar}
          onDelete={deletion.deleteSlots}
        />
      ) : (
        <RecordingsPane
          recordings={recordings}
          toolbar={toolbar}
          onRecord={openRecorder}
        />
      )}
      {isRecorderOpen && (
        <RecordSheet
          onSaved={() => setTab('recordings')}
          onClose={() => setIsRecorderOpen(false)}
        />
      )}
      <UploadSheet />
      {deletion.dialog}
    </Screen>
  );
}
