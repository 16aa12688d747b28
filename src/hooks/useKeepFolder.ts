import { useCallback, useEffect, useState } from 'react';
import { showFailure } from '../state/toast';
import { useAppDispatch } from './useStore';
import { useWorkflows } from './useWorkflows';

interface KeepFolderState {
  /** Null until a directory is picked. */
  directoryName: string | null;
  pickDirectory(): void;
}

/** Returns null on platforms that have no keep folder. */
export function useKeepFolder(): KeepFolderState | null {
  const dispatch = useAppDispatch();
  const { keepFolder } = useWorkflows().services.documents;
  const [directoryName, setDirectoryName] = useState<string | null>(null);

  const loadName = useCallback(async (): Promise<void> => {
    const directory = await keepFolder?.current();
    if (directory) {
      setDirectoryName(directory.name);
    }
  }, [keepFolder]);

  useEffect(() => {
    loadName().catch(error => dispatch(showFailure(error)));
  }, [dispatch, loadName]);

  if (!keepFolder) {
    return null;
  }
  const pickDirectory = (): void => {
    keepFolder
      .pick()
      .then(loadName)
      .catch(error => dispatch(showFailure(error)));
  };
  return { directoryName, pickDirectory };
}
