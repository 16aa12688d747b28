import type { Clock } from '../../services/Clock';
import type { DeviceLink } from '../../services/DeviceLink';
import { Listeners } from '../../types/Listeners';
import type { Unsubscribe } from '../../types/work';

/** The longest measured key release is 2.8 s. */
const RELEASE_TIMEOUT_MS = 3000;

/** `unknown`: no Start or Stop has arrived, as when the unit's clock output is off. */
type UnitActivity = 'unknown' | 'playing' | 'releasing' | 'idle';

/** Infers from transport and note messages whether any pad of the unit may be sounding. */
export class IdleDetector {
  activity: UnitActivity = 'unknown';
  private readonly changes = new Listeners();
  private readonly heldNotes = new Set<string>();
  private cancelTimeout: Unsubscribe | null = null;

  readonly onChange = this.changes.add;

  constructor(
    link: DeviceLink,
    private readonly clock: Clock,
  ) {
    link.onStartStop(message => {
      this.heldNotes.clear();
      this.setActivity(message === 'stop' ? 'releasing' : 'playing');
    });
    link.onEvent(event => {
      if (event.kind === 'note') {
        this.handleNote(`${event.channel}/${event.pitch}`, event.velocity > 0);
      }
    });
    link.onStatus(({ state }) => {
      if (state !== 'connected') {
        this.heldNotes.clear();
        this.setActivity('unknown');
      }
    });
  }

  /** `isUnitStopped` is the user's confirmation. It counts only where no message contradicts it. */
  isSilent(isUnitStopped: boolean): boolean {
    const isConfirmed =
      isUnitStopped && this.activity === 'unknown' && this.heldNotes.size === 0;
    return this.activity === 'idle' || isConfirmed;
  }

  /** Resolves once the voices that the last Stop or note released have ended, or at once if there are none. */
  async waitForRelease(): Promise<void> {
    while (this.activity === 'releasing' && this.heldNotes.size === 0) {
      await new Promise<void>(resolve => {
        const unsubscribe = this.onChange(() => {
          unsubscribe();
          resolve();
        });
      });
    }
  }

  private handleNote(key: string, isNoteOn: boolean): void {
    if (isNoteOn) {
      this.heldNotes.add(key);
    } else {
      this.heldNotes.delete(key);
    }
    if (this.activity === 'idle' || this.activity === 'releasing') {
      this.setActivity('releasing');
    }
  }

  private setActivity(activity: UnitActivity): void {
    this.cancelTimeout?.();
    this.activity = activity;
    if (activity === 'releasing' && this.heldNotes.size === 0) {
      this.cancelTimeout = this.clock.after(RELEASE_TIMEOUT_MS, () =>
        this.setActivity('idle'),
      );
    }
    this.changes.emit();
  }
}
