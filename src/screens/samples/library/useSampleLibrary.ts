import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { getNumberedEntries } from '../../../music/backup';
import { PROJECT_COUNT } from '../../../music/limits';
import {
  buildSampleEntries,
  type SampleEntry,
} from '../../../music/samples/sampleList';
import type { ListedSound } from '../../../services/DeviceLink';
import { selectUnit } from '../../../state/connection/slice';
import { loadStoredProjects } from '../../../state/projects/catalog';
import {
  selectLibraryProjects,
  selectLibrarySerial,
  selectLibrarySounds,
} from '../../../state/samples/selectors';
import type { Failure } from '../../../types/errors';
import type { Serial } from '../../../types/ids';
import { watchLibrary } from '../../../workflows/samples/watchLibrary';

export interface SampleLibrary {
  /** Undefined if no unit has ever been seen. */
  serial: Serial | undefined;
  isConnected: boolean;
  /** True until the connected unit has listed its sounds. `entries` are from the cache meanwhile. */
  isListing: boolean;
  /** A sound without pads counts as unused only once this is true. */
  hasAllProjects: boolean;
  entries: SampleEntry[];
  failure: Failure | null;
  retryListing(): void;
}

export function useSampleLibrary(): SampleLibrary {
  const context = useWorkflows();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const serial = useAppSelector(selectLibrarySerial);
  const isConnected = useAppSelector(state => selectUnit(state) !== null);
  const infos = useAppSelector(selectLibrarySounds);
  const projects = useAppSelector(selectLibraryProjects);
  const [listing, setListing] = useState<ListedSound[] | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    dispatch(loadStoredProjects());
  }, [dispatch]);

  useEffect(() => {
    if (!serial || !isConnected || !isFocused) {
      return;
    }
    const stopWatching = watchLibrary(context, serial, {
      onListing: setListing,
      onFailure: setFailure,
    });
    return () => {
      stopWatching();
      setListing(null);
      setFailure(null);
    };
  }, [attemptCount, context, isConnected, isFocused, serial]);

  const entries = useMemo(() => {
    const sounds =
      listing ??
      getNumberedEntries(infos).map(([slot, { size }]) => ({ slot, size }));
    return buildSampleEntries(sounds, infos, projects);
  }, [infos, listing, projects]);

  return {
    serial,
    isConnected,
    isListing: isConnected && !listing && !failure,
    hasAllProjects: Object.keys(projects).length === PROJECT_COUNT,
    entries,
    failure,
    retryListing: () => setAttemptCount(attemptCount + 1),
  };
}
