import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useJobs } from '../../hooks/useJobs';
import { useAppDispatch } from '../../hooks/useStore';
import { clearCache } from '../../state/maintenance';
import { formatSize } from '../../text/quantities';
import { DamageNotice } from './DamageNotice';
import { useStorageUsage } from './useStorageUsage';

export function StorageSection(): ReactElement {
  const dispatch = useAppDispatch();
  const isBusy = useJobs().length > 0;
  const { usage, failure, refreshUsage } = useStorageUsage();
  const [isConfirming, setConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    setConfirming(false);
    await dispatch(clearCache());
    await refreshUsage();
  }

  return (
    <>
      <Section title="Storage">
        {failure && (
          <Notice
            tone="bad"
            message={failure.message}
            actions={[{ label: 'Retry', onPress: refreshUsage }]}
          />
        )}
        <DamageNotice onRemoved={refreshUsage} />
        <RowGroup>
          <Row
            icon={HardDrive}
            title="Storage used"
            detail={
              usage
                ? `Backups, kits and projects ${formatSize(usage.libraryBytes)}\nBounces ${formatSize(usage.bounceBytes)} · ${formatSize(usage.freeBytes)} free`
                : 'Measuring…'
            }
            trailing={
              usage && (
                <Text variant="mono">{formatSize(usage.totalBytes)}</Text>
              )
            }
          />
          <Row
            icon={Eraser}
            title="Clear cache"
            detail={
              isBusy
                ? 'Available when the work in progress has finished.'
                : 'Copies of your units’ sounds, for playing them in the app.'
            }
            trailing={
              usage && (
                <Text variant="mono">{formatSize(usage.cacheBytes)}</Text>
              )
            }
            disabled={isBusy || !usage?.cacheBytes}
            onPress={() => setConfirming(true)}
          />
        </RowGroup>
      </Section>
      <ConfirmDialog
        visible={isConfirming}
        title="Clear the cache?"
        message="Backups, kits, recordings and projects made in Padloft keep their sounds. A unit’s projects need the unit again before they can play in the app."
        confirmLabel="Clear cache"
        onConfirm={handleConfirm}
        onCancel={() => setConfirming(false)}
      />
    </>
  );
}
