import { useRef, useState } from 'react';

interface DraftValue {
  /** The draft while there is one, or else the value. */
  shown: number;
  move: (value: number) => void;
  commit: () => void;
  cancel: () => void;
}

/** Holds a value while it is being moved, so that one gesture makes one change. */
export function useDraftValue(
  value: number,
  onCommit: (value: number) => void,
  onChange?: (value: number) => void,
): DraftValue {
  const [draft, setDraft] = useState<number | null>(null);
  // A move and its end can both come before the next render.
  const gesture = useRef<{ from: number; to: number } | null>(null);

  function move(to: number): void {
    gesture.current ??= { from: value, to: value };
    if (to !== gesture.current.to) {
      gesture.current.to = to;
      setDraft(to);
      onChange?.(to);
    }
  }

  function end(report: (from: number, to: number) => void): void {
    const ended = gesture.current;
    gesture.current = null;
    setDraft(null);
    if (ended && ended.to !== ended.from) {
      report(ended.from, ended.to);
    }
  }

  return {
    shown: draft ?? value,
    move,
    commit: () => end((_from, to) => onCommit(to)),
    cancel: () => end(from => onChange?.(from)),
  };
}
