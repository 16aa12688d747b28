import type { Host, KeyPress, PhysicalKeyEvent } from '../../src/services/Host';
import { Listeners } from '../../src/types/Listeners';

type Modifiers = Omit<KeyPress, 'key'>;

const NO_MODIFIERS: Modifiers = { command: false, shift: false, alt: false };
const PRESSING_KEYS = [' ', 'Enter'];
const PRESSABLE =
  'a, button, summary, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=menuitem], [role=option]';
const EVENTS_WITH_MODIFIERS = [
  'keydown',
  'keyup',
  'pointerdown',
  'pointermove',
] as const;

export function modifiersOf(event: KeyboardEvent | MouseEvent): Modifiers {
  return {
    command: event.metaKey || event.ctrlKey,
    shift: event.shiftKey,
    alt: event.altKey,
  };
}

function isFreeForShortcuts(event: KeyboardEvent): boolean {
  const isTyping = document.activeElement?.matches('input, textarea, select');
  const hasDialog = document.querySelector('[aria-modal]') !== null;
  return !event.defaultPrevented && !isTyping && !hasDialog;
}

function watchModifiers(): Host['modifiers'] {
  let held = NO_MODIFIERS;
  for (const type of EVENTS_WITH_MODIFIERS) {
    window.addEventListener(
      type,
      event => {
        held = modifiersOf(event);
      },
      { capture: true },
    );
  }
  // A key let go in another window sends no event.
  window.addEventListener('blur', () => {
    held = NO_MODIFIERS;
  });
  return () => held;
}

/** Tells whether the focus is only left over from a click. `:focus-visible` cannot, once a key is down. */
function watchClickedFocus(): () => boolean {
  let usingPointer = false;
  window.addEventListener(
    'pointerdown',
    () => {
      usingPointer = true;
    },
    { capture: true },
  );
  window.addEventListener('focusin', ({ target }) => {
    usingPointer &&= !(target as Element).matches(':focus-visible');
  });
  return () => usingPointer;
}

function watchPhysicalKeys(): Host['onPhysicalKey'] {
  const events = new Listeners<[PhysicalKeyEvent]>();
  const downCodes = new Set<string>();

  function releaseKey(code: string): void {
    if (downCodes.delete(code)) {
      events.emit({ type: 'up', code });
    }
  }

  window.addEventListener('keydown', event => {
    if (event.metaKey) {
      // macOS sends no keyup for other keys while Command is down.
      downCodes.forEach(releaseKey);
    }
    const { command, alt } = modifiersOf(event);
    if (!event.repeat && !command && !alt && isFreeForShortcuts(event)) {
      downCodes.add(event.code);
      events.emit({ type: 'down', code: event.code });
    }
  });
  window.addEventListener('keyup', ({ code }) => releaseKey(code), {
    capture: true,
  });
  window.addEventListener('blur', () => {
    downCodes.clear();
    events.emit({ type: 'cancel' });
  });
  return events.add;
}

export function createKeys(): Pick<
  Host,
  'onKey' | 'onPhysicalKey' | 'modifiers'
> {
  const listeners = new Set<(press: KeyPress) => boolean>();
  const focusIsFromClick = watchClickedFocus();

  function offer(event: KeyboardEvent): void {
    const press = { key: event.key, ...modifiersOf(event) };
    const newestFirst = [...listeners].reverse();
    if (isFreeForShortcuts(event) && newestFirst.some(take => take(press))) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  // Space and Enter belong to a control that was reached by keyboard. After a
  // click they are shortcuts, or Space would press the clicked button again.
  function beforeControls(event: KeyboardEvent): void {
    const onControl = document.activeElement?.matches(PRESSABLE);
    if (
      PRESSING_KEYS.includes(event.key) &&
      (!onControl || focusIsFromClick())
    ) {
      offer(event);
    }
  }

  // Any other key goes first to the focused control, such as a slider.
  function afterControls(event: KeyboardEvent): void {
    if (!PRESSING_KEYS.includes(event.key)) {
      offer(event);
    }
  }

  window.addEventListener('keydown', beforeControls, { capture: true });
  window.addEventListener('keydown', afterControls);
  return {
    modifiers: watchModifiers(),
    onPhysicalKey: watchPhysicalKeys(),
    onKey: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
