import type { ReactElement } from 'react';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { MidiSourceSheet } from '../../../midi/MidiSourceSheet';
import { BarsSheet } from '../../bars/BarsSheet';
import { ChoosePatternSheet } from './ChoosePatternSheet';
import { CopyPatternSheet } from './CopyPatternSheet';
import { EditorMenu } from './EditorMenu';
import type { EditorSheet } from './EditorSheet';
import { TimingSheet } from './TimingSheet';

interface Props {
  target: EditorTarget;
  sheet: EditorSheet | null;
  onChangeSheet: (sheet: EditorSheet | null) => void;
}

export function EditorSheets({
  target,
  sheet,
  onChangeSheet,
}: Props): ReactElement {
  const closeSheet = (): void => onChangeSheet(null);
  return (
    <>
      <EditorMenu
        target={target}
        visible={sheet === 'menu'}
        onChangeSheet={onChangeSheet}
      />
      {sheet === 'choosePattern' && (
        <ChoosePatternSheet target={target} onClose={closeSheet} />
      )}
      {sheet === 'copyPattern' && (
        <CopyPatternSheet target={target} onClose={closeSheet} />
      )}
      {sheet === 'timing' && (
        <TimingSheet target={target} onClose={closeSheet} />
      )}
      {sheet === 'importMidi' && (
        <MidiSourceSheet project={target.draft.staged} onClose={closeSheet} />
      )}
      {sheet === 'bars' && (
        <BarsSheet
          visible
          scene={target.sceneNumber}
          group={target.group}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
