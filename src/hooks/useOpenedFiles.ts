import { useEffect, useEffectEvent } from 'react';
import type { ReadableFile } from '../services/FileStore';
import { useWorkflows } from './useWorkflows';

/** Calls `onFiles` with the files that the system or another app opens in this one. */
export function useOpenedFiles(onFiles: (files: ReadableFile[]) => void): void {
  const { documents } = useWorkflows().services;
  const handleFiles = useEffectEvent(onFiles);
  useEffect(() => documents.onOpened(files => handleFiles(files)), [documents]);
}
