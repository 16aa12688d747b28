import type { Host, SecondaryClick, WheelTurn } from '../../src/services/Host';
import type { Unsubscribe } from '../../src/types/work';
import { confirmBeforeClose } from './confirmBeforeClose';
import { createKeys, modifiersOf } from './keys';
import { stayAwake } from './stayAwake';

const TICK_MILLISECONDS = 8;
const LINE_HEIGHT = 16;

function onForeground(listener: (inFront: boolean) => void): Unsubscribe {
  const report = (): void => listener(!document.hidden);
  document.addEventListener('visibilitychange', report);
  return () => document.removeEventListener('visibilitychange', report);
}

function onWheel(
  view: unknown,
  listener: (turn: WheelTurn) => void,
): Unsubscribe {
  // In a browser, a view's ref is its element.
  const element = view as HTMLElement;
  const report = (event: WheelEvent): void => {
    event.preventDefault();
    const box = element.getBoundingClientRect();
    const points = [1, LINE_HEIGHT, box.height][event.deltaMode];
    const { command, shift, alt } = modifiersOf(event);
    listener({
      x: event.clientX - box.left,
      y: event.clientY - box.top,
      deltaX: event.deltaX * points,
      deltaY: event.deltaY * points,
      zoom: command,
      shift,
      alt,
    });
  };
  // React's own wheel listener is passive, and cannot stop the page from zooming.
  element.addEventListener('wheel', report, { passive: false });
  return () => element.removeEventListener('wheel', report);
}

function onSecondaryClick(
  view: unknown,
  listener: (click: SecondaryClick) => void,
): Unsubscribe {
  const element = view as HTMLElement;
  const handleContextMenu = (event: MouseEvent): void => {
    event.preventDefault();
    // A long press also fires this event, and is a gesture of its own.
    if ((event as PointerEvent).pointerType === 'touch') {
      return;
    }
    const { clientX: x, clientY: y } = event;
    const { left, top } = element.getBoundingClientRect();
    listener({
      viewPosition: { x: x - left, y: y - top },
      windowPosition: { x, y },
    });
  };
  element.addEventListener('contextmenu', handleContextMenu);
  return () => element.removeEventListener('contextmenu', handleContextMenu);
}

export function createWebHost(): Host {
  return {
    deviceClass: 'desktop',
    stayAwake,
    confirmBeforeClose,
    onForeground,
    haptic: () => {
      // A browser refuses, loudly, to vibrate before the first touch has ended.
      if (navigator.userActivation.hasBeenActive) {
        navigator.vibrate?.(TICK_MILLISECONDS);
      }
    },
    onWheel,
    onSecondaryClick,
    setCursor: (view, cursor) => {
      (view as HTMLElement).style.cursor = cursor;
    },
    promoteToLayer: view => {
      (view as HTMLElement).style.willChange = 'transform';
    },
    ...createKeys(),
  };
}
