import { useMemo } from 'react';
import { useConnection } from '../../hooks/useConnection';
import { useAppSelector } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import { selectBackups } from '../../state/backups/slice';
import {
  createBackupCatalog,
  createStoredCatalog,
  createUnitCatalog,
  listCachedUnitSounds,
  type SoundCatalog,
} from '../../workflows/sounds/soundCatalogs';

/** The picker's sources, in order of preference. Add a source that every caller offers here. */
export function useSoundCatalogs(): SoundCatalog[] {
  const context = useWorkflows();
  const { serial, product } = useConnection().unit ?? {};
  const backups = useAppSelector(selectBackups);

  return useMemo(() => {
    const backupCatalogs = backups
      .filter(summary => summary.soundCount > 0)
      .map(summary => createBackupCatalog(context, summary));
    if (serial) {
      return [
        createUnitCatalog(context, serial, `Your ${product}`),
        ...backupCatalogs,
      ];
    }
    const cachedSounds = listCachedUnitSounds(context);
    const cacheCatalog = createStoredCatalog(
      'cache',
      'Kept from your sampler',
      async () => cachedSounds,
    );
    return cachedSounds.length > 0
      ? [...backupCatalogs, cacheCatalog]
      : backupCatalogs;
  }, [context, serial, product, backups]);
}
