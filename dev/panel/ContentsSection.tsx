import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../src/components/Notice';
import { Row } from '../../src/components/Row';
import { RowGroup } from '../../src/components/RowGroup';
import { useWorkflows } from '../../src/hooks/useWorkflows';
import { count } from '../../src/text/quantities';
import { hasCode } from '../../src/types/errors';
import { demoContents } from '../demo/demoContents';
import type { SectionProps } from './SectionProps';

const EXPORT_PATH = 'fake-export/backup.pak';

export function ContentsSection({
  rig,
  unit: { sampler },
}: SectionProps): ReactElement {
  const { documents, files } = useWorkflows().services;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveBackup(): Promise<void> {
    const { product, serial } = sampler.profile;
    await files.write(EXPORT_PATH, sampler.toBackup());
    await documents.share(
      EXPORT_PATH,
      `${product}_${serial}.pak`,
      'application/octet-stream',
    );
  }

  async function loadBackup(): Promise<void> {
    const [file] = await documents.pick();
    if (file) {
      const bytes = await file.read(0, file.size);
      await rig.runDisconnected(() => sampler.loadBackup(bytes));
    }
  }

  function resetToDemo(): Promise<void> {
    return rig.runDisconnected(() =>
      sampler.restore(demoContents(sampler.profile.model)),
    );
  }

  function resetToEmpty(): Promise<void> {
    return rig.runDisconnected(() => sampler.wipe());
  }

  function runAction(action: () => Promise<void>): void {
    setErrorMessage(null);
    action().catch(error => {
      if (!hasCode(error, 'cancelled')) {
        setErrorMessage(String(error));
      }
    });
  }

  const rows = [
    {
      icon: Download,
      title: 'Save as a .pak',
      detail: 'A backup to try Import with',
      action: saveBackup,
    },
    {
      icon: Upload,
      title: 'Load a .pak or .ppak',
      detail: 'Replaces all that the fake holds',
      action: loadBackup,
    },
    { icon: RotateCcw, title: 'Reset to demo', action: resetToDemo },
    { icon: Eraser, title: 'Reset to empty', action: resetToEmpty },
  ];
  return (
    <>
      <Notice
        message={`The fake ${sampler.profile.product} holds ${count(sampler.soundSlots().length, 'sound')}. Each model keeps its own contents over a reload.`}
      />
      {errorMessage && <Notice tone="bad" message={errorMessage} />}
      <RowGroup>
        {rows.map(({ action, ...row }) => (
          <Row
            key={row.title}
            trailing={null}
            onPress={() => runAction(action)}
            {...row}
          />
        ))}
      </RowGroup>
    </>
  );
}
