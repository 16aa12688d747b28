import type { ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import {
  useTempoAndTonality,
  type PlayTarget,
} from '../../hooks/usePlayTarget';
import { ModePicker, TimingControls } from './arpeggio/ArpeggioControls';
import { ChordEditorSheet } from './chords/ChordEditorSheet';
import { KeyboardSheet } from './keyboard/KeyboardSheet';
import { PadSheet } from './pad/PadSheet';

export type SheetName = 'pad' | 'chords' | 'keyboard' | 'arpeggio';

interface Props {
  name: SheetName;
  target: PlayTarget | null;
  onClose: () => void;
}

export function PlaySheets({ name, target, onClose }: Props): ReactElement {
  const { tempo, tonality } = useTempoAndTonality(target);
  switch (name) {
    case 'pad':
      return <PadSheet target={target} onClose={onClose} />;
    case 'chords':
      return (
        <ChordEditorSheet
          isPadReady={target?.readiness?.isReady ?? false}
          onClose={onClose}
        />
      );
    case 'keyboard':
      return <KeyboardSheet tonality={tonality} onClose={onClose} />;
    case 'arpeggio':
      return (
        <Sheet visible title="Arpeggiator" onClose={onClose}>
          <ModePicker />
          <TimingControls tempo={tempo} />
        </Sheet>
      );
  }
}
