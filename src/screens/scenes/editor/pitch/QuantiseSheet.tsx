import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Sheet } from '../../../../components/Sheet';
import { Slider } from '../../../../components/Slider';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import {
  MAX_SWING_PERCENT,
  MIN_SWING_PERCENT,
} from '../../../../music/notes/quantise';
import { padName } from '../../../../music/pads';
import { count } from '../../../../text/quantities';
import { SnapDropdown } from '../tools/SnapDropdown';
import type { RollEditor } from './RollEditor';
import type { NoteCommands } from './useNoteCommands';

interface Props {
  visible: boolean;
  onClose: () => void;
  editor: RollEditor;
  commands: NoteCommands;
}

function formatPercent(percent: number): string {
  return `${percent}%`;
}

export function QuantiseSheet({
  editor: { selection, padId },
  commands,
  ...sheet
}: Props): ReactElement {
  const [{ snap, strengthPercent }, setTools] = useEditorTools();
  const subject =
    selection.length > 0
      ? count(selection.length, 'selected note')
      : `every note on ${padName(padId)}`;

  function handleQuantise(): void {
    sheet.onClose();
    commands.quantiseSelection();
  }

  return (
    <Sheet
      title="Quantise"
      subtitle={`Moves ${subject} towards the nearest ${snap === 'off' ? '1/16' : snap}.`}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={sheet.onClose} />
          <Button variant="primary" label="Quantise" onPress={handleQuantise} />
        </ButtonRow>
      }
      {...sheet}
    >
      <SnapDropdown />
      <Slider
        label="Strength"
        value={strengthPercent}
        min={5}
        max={100}
        step={5}
        format={formatPercent}
        onCommit={value => setTools({ strengthPercent: value })}
      />
      <Slider
        label="Swing"
        value={commands.swingPercent}
        min={MIN_SWING_PERCENT}
        max={MAX_SWING_PERCENT}
        format={formatPercent}
        onCommit={value => setTools({ swingPercent: value })}
      />
    </Sheet>
  );
}
