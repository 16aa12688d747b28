import { useState, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Switch } from '../../../components/Switch';
import { useSubmission } from '../../../hooks/useSubmission';
import { countPadNotes } from '../../../music/edits/padEvents';
import { listMoveWarnings } from '../../../music/padEdits/listMoveWarnings';
import { padAt, padName } from '../../../music/pads';
import { count } from '../../../text/quantities';
import type { PadId } from '../../../types/ids';
import { getBankSoundName } from '../describePad';
import { FormFooter } from '../forms/FormFooter';
import type { PadBank } from '../PadBank';
import type { PadEditor } from '../usePadEditor';
import { DestinationPicker } from './DestinationPicker';

interface Props {
  editor: PadEditor;
  from: PadId;
  initialDestination?: PadId;
  onClose: () => void;
}

function describeMove(
  bank: PadBank,
  from: PadId,
  to: PadId | undefined,
): string {
  if (!to) {
    return 'Choose where it goes.';
  }
  return padAt(bank.project, to).slot > 0
    ? `Goes to pad ${padName(to)}, and “${getBankSoundName(bank, to)}” goes to ${padName(from)}.`
    : `Goes to pad ${padName(to)}.`;
}

export function MoveSheet({
  editor: { bank, selection, applyOperation },
  from,
  initialDestination,
  onClose,
}: Props): ReactElement {
  const submission = useSubmission();
  const [to, setTo] = useState(initialDestination);
  const [includesNotes, setIncludesNotes] = useState(true);
  const { project } = bank;
  const isSwap = to !== undefined && padAt(project, to).slot > 0;
  const noteCount =
    countPadNotes(project, from) + (to ? countPadNotes(project, to) : 0);
  // A unit may hold a take that the app has not read yet.
  const mayHaveNotes = noteCount > 0 || bank.owner.home !== null;
  const warnings = to ? listMoveWarnings(project, from, to) : [];
  const splitHint =
    to && to.group !== from.group
      ? ' Patterns are copied or lengthened as needed.'
      : '';

  async function movePad(): Promise<void> {
    if (to) {
      await applyOperation({ kind: 'move', from, to, includesNotes }, () => {
        selection.followPad(to);
        onClose();
      });
    }
  }

  return (
    <Sheet
      visible
      title={`Move pad ${padName(from)}`}
      subtitle={`“${getBankSoundName(bank, from)}” with all its settings`}
      onClose={onClose}
      footer={
        <FormFooter
          bank={bank}
          submission={submission}
          summary={describeMove(bank, from, to)}
          writesProject
          confirmLabel={isSwap ? 'Swap' : 'Move'}
          canConfirm={to !== undefined}
          onConfirm={movePad}
        />
      }
    >
      <DestinationPicker
        bank={bank}
        from={from}
        destinations={to ? [to] : []}
        onPress={setTo}
      />
      {mayHaveNotes && (
        <RowGroup>
          <Switch
            label={isSwap ? 'Take their notes along' : 'Take its notes along'}
            detail={
              includesNotes
                ? `${count(noteCount, 'note')} in all patterns.${splitHint}`
                : 'The notes stay, and play whatever lands on their pad.'
            }
            value={includesNotes}
            onChange={setIncludesNotes}
          />
        </RowGroup>
      )}
      {warnings.length > 0 && (
        <Notice tone="warning" message={warnings.join(' ')} />
      )}
    </Sheet>
  );
}
