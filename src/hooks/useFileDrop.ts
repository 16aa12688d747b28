import { useEffect, useEffectEvent, useState } from 'react';
import type { ReadableFile } from '../services/FileStore';
import { useWorkflows } from './useWorkflows';

/** Calls `onFiles` when files are dropped on the window. Returns whether any are being dragged over it. */
export function useFileDrop(onFiles: (files: ReadableFile[]) => void): boolean {
  const { drops } = useWorkflows().services.documents;
  const [isHovering, setIsHovering] = useState(false);
  const handleFiles = useEffectEvent(onFiles);
  useEffect(() => drops?.onHover(setIsHovering), [drops]);
  useEffect(() => drops?.onFiles(files => handleFiles(files)), [drops]);
  return isHovering;
}
