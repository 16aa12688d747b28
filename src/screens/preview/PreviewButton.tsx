import { useIsFocused } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useRef, type ReactElement } from 'react';
import { CompactButton } from '../../components/CompactButton';
import { useOnLeave } from '../../hooks/useOnLeave';
import { usePreview } from '../../hooks/usePreview';
import { useAppSelector } from '../../hooks/useStore';
import type { PreviewTarget } from '../../workflows/preview/PreviewState';

/** Starts and stops Preview. A running Preview follows the props, and stops when the screen is left. */
export function PreviewButton({
  passage,
  startTick,
  loopRange,
}: PreviewTarget): ReactElement {
  const { state, start, stop, seek, setLoopRange } = usePreview();
  const projectId = useAppSelector(({ projects }) => projects.chosen?.id);
  const isFocused = useIsFocused();
  const { request } = state;
  const target = { passage, startTick, loopRange };
  const previousTarget = useRef(target);

  useOnLeave(stop);
  useEffect(() => {
    const previous = previousTarget.current;
    previousTarget.current = target;
    if (!request || !isFocused) {
      return;
    }
    if (request.projectId !== projectId) {
      stop();
      return;
    }
    if (!equal(passage, previous.passage)) {
      start(target);
      return;
    }
    if (!equal(loopRange, previous.loopRange)) {
      setLoopRange(loopRange);
    }
    if (startTick !== undefined && startTick !== previous.startTick) {
      seek(startTick);
    }
  });

  return request ? (
    <CompactButton
      label="Stop"
      aria-label="Stop Preview"
      icon={Square}
      onPress={stop}
    />
  ) : (
    <CompactButton label="Preview" icon={Play} onPress={() => start(target)} />
  );
}
