import { useMemo } from 'react';
import { useConnection } from '../../hooks/useConnection';
import { useRecordings } from '../../hooks/useRecordings';
import { useAppSelector } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import { selectBackups } from '../../state/backups/slice';
import { createRecordingCatalog } from '../../workflows/samples/recordings';
import {
  createBackupCatalog,
  createStoredCatalog,
  createUnitCatalog,
  listCachedUnitSounds,
  type SoundCatalog,
} from '../../workflows/sounds/soundCatalogs';

/** The picker's sources, in order of preference. Add a source that every caller offers here. */
export function useSoundCatalogs(firmware: string): SoundCatalog[] {
  const context = useWorkflows();
  const { serial, product } = useConnection().unit ?? {};
  const backups = useAppSelector(selectBackups);
  const recordings = useRecordings();

  return useMemo(() => {
    const storedCatalogs = backups
      .filter(summary => summary.soundCount > 0)
      .map(summary => createBackupCatalog(context, summary));
    if (recordings.length > 0) {
      storedCatalogs.push(
        createRecordingCatalog(context, recordings, firmware),
      );
    }
    if (serial) {
      return [
        createUnitCatalog(context, serial, `Your ${product}`),
        ...storedCatalogs,
      ];
    }
    const cachedSounds = listCachedUnitSounds(context);
    const cacheCatalog = createStoredCatalog(
      'cache',
      'Kept from your sampler',
      async () => cachedSounds,
    );
    return cachedSounds.length > 0
      ? [...storedCatalogs, cacheCatalog]
      : storedCatalogs;
  }, [context, serial, product, backups, recordings, firmware]);
}
