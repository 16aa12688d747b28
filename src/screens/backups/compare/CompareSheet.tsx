import { FlashList } from '@shopify/flash-list';
import Usb from 'lucide-react-native/icons/usb';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConnectPrompt } from '../../../components/ConnectPrompt';
import { ListCell } from '../../../components/ListCell';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useConnection } from '../../../hooks/useConnection';
import type { BackupSummary } from '../../../storage/BackupStore';
import type { CompareTarget } from '../../../workflows/backups/compareBackup';
import type { LibraryItem } from '../library/LibraryItem';
import { useBackupItems } from '../library/useBackupItems';
import { ComparisonView } from './ComparisonView';

interface Props {
  summary: BackupSummary;
  onClose: () => void;
}

interface CompareOption extends Pick<LibraryItem, 'title' | 'detail' | 'icon'> {
  target: CompareTarget;
}

/** Asks what to compare a backup with, then lists the differences. */
export function CompareSheet({ summary, onClose }: Props): ReactElement {
  const { unit } = useConnection();
  const [chosen, setChosen] = useState<CompareOption | null>(null);
  const options: CompareOption[] = [
    {
      target: { kind: 'unit' },
      title: 'The unit',
      detail: unit
        ? `${unit.product} · as it last saved its projects`
        : 'Connect a device',
      icon: Usb,
    },
    ...useBackupItems('').filter(item => item.target.id !== summary.id),
  ];
  const isUnitChosen = chosen?.target.kind === 'unit';
  const needsUnit = isUnitChosen && !unit;
  const otherName = isUnitChosen ? 'the unit' : `“${chosen?.title}”`;

  return (
    <Sheet
      visible
      wide
      scrolls={false}
      title="Compare"
      subtitle={
        chosen
          ? `“${summary.name}” with ${otherName}`
          : `“${summary.name}” with…`
      }
      onClose={onClose}
      footer={
        chosen && (
          <ButtonRow>
            <Button label="Choose another" onPress={() => setChosen(null)} />
            <Button label="Done" variant="primary" onPress={onClose} />
          </ButtonRow>
        )
      }
    >
      {!chosen && (
        <FlashList
          data={options}
          renderItem={({ item, index }) => (
            <ListCell index={index} rowCount={options.length}>
              <Row
                title={item.title}
                detail={item.detail}
                icon={item.icon}
                onPress={() => setChosen(item)}
              />
            </ListCell>
          )}
        />
      )}
      {needsUnit && (
        <ConnectPrompt message="Comparing only reads the unit. Nothing on it changes." />
      )}
      {chosen && !needsUnit && (
        <ComparisonView backupId={summary.id} target={chosen.target} />
      )}
    </Sheet>
  );
}
