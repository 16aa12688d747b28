import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useHost } from '../../hooks/useWorkflows';

/** A ref for a view that is transformed on every frame. Its pixels are sharp only at a net scale of 1. */
export function useLayerRef(): RefObject<View | null> {
  const host = useHost();
  const ref = useRef<View>(null);
  useLayoutEffect(() => host.promoteToLayer(ref.current), [host]);
  return ref;
}
