import equal from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { useSubmission } from '../../../hooks/useSubmission';
import { formatPadList } from '../../../music/padEdits/padOperation';
import { hasPad, padAt, padName } from '../../../music/pads';
import { formatNames } from '../../../text/sentences';
import type { PadId } from '../../../types/ids';
import { getBankSoundName } from '../describePad';
import { FormFooter } from '../forms/FormFooter';
import type { PadBank } from '../PadBank';
import type { PadEditor } from '../usePadEditor';
import { DestinationPicker } from './DestinationPicker';

interface Props {
  editor: PadEditor;
  from: PadId;
  onClose: () => void;
}

function describeCopy(bank: PadBank, destinations: readonly PadId[]): string {
  const replacedNames = destinations
    .filter(id => padAt(bank.project, id).slot > 0)
    .map(id => `“${getBankSoundName(bank, id)}”`);
  if (destinations.length === 0) {
    return 'Choose one or more pads.';
  }
  const suffix =
    replacedNames.length > 0
      ? `, replacing ${formatNames('sound', replacedNames)}`
      : '';
  return `Goes to ${formatPadList(destinations)}${suffix}.`;
}

export function CopySheet({
  editor: { bank },
  from,
  onClose,
}: Props): ReactElement {
  const submission = useSubmission();
  const [destinations, setDestinations] = useState<PadId[]>([]);

  function toggleDestination(pad: PadId): void {
    const others = destinations.filter(other => !equal(other, pad));
    setDestinations(hasPad(destinations, pad) ? others : [...others, pad]);
  }

  async function copyPad(): Promise<void> {
    await bank.applyOperation({ kind: 'copy', from, to: destinations });
    onClose();
  }

  return (
    <Sheet
      visible
      title={`Copy pad ${padName(from)}`}
      subtitle={`“${getBankSoundName(bank, from)}” with all its settings`}
      onClose={onClose}
      footer={
        <FormFooter
          bank={bank}
          submission={submission}
          summary={describeCopy(bank, destinations)}
          writesProject
          confirmLabel="Copy here"
          canConfirm={destinations.length > 0}
          onConfirm={copyPad}
        />
      }
    >
      <DestinationPicker
        bank={bank}
        from={from}
        destinations={destinations}
        onPress={toggleDestination}
      />
    </Sheet>
  );
}
