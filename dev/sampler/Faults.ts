import type { Slot } from '../../src/types/ids';
import type { RequestKind } from './wire/requestKind';

export type Direction = 'toUnit' | 'fromUnit';

/** `partial` keeps the members that had arrived whole. */
export type CutWriteResult = 'broken' | 'emptied' | 'partial';

type Mishap =
  | { type: 'cut' }
  | { type: 'drop' }
  | { type: 'refuse' }
  | { type: 'stillWorking'; seconds: number };

type Target = RequestKind | 'any';

interface PlannedMishap {
  target: Target;
  countdown: number;
  mishap: Mishap;
}

/** What goes wrong through no fault of the host. Each `nth` counts from now, and strikes once. */
export class Faults {
  /** The unit stays on the cable, but hears and answers nothing. */
  silent = false;
  /** One bit of each project or sound written is stored wrongly. */
  corruptWrites = false;
  /** Opening this sound is refused. */
  unreadableSlot: Slot | null = null;
  /** Refuses what no capture confirms: long metadata, and the words `rev` and `loop`. */
  refuseInferred = false;
  cutWriteLeaves: CutWriteResult = 'broken';

  private planned: PlannedMishap[] = [];
  private cut: { countdown: number; direction?: Direction } | null = null;

  /** That message is lost and the cable is out. Without a direction, both are counted. */
  cutAtMessage(nth: number, direction?: Direction): void {
    this.cut = { countdown: nth, direction };
  }

  /** The unit carries out the request, and the cable is cut on its reply. */
  cutAtRequest(target: Target, nth: number): void {
    this.planned.push({ target, countdown: nth, mishap: { type: 'cut' } });
  }

  /** The unit carries out the request, but its reply is lost. */
  dropReply(target: Target = 'any', nth = 1): void {
    this.planned.push({ target, countdown: nth, mishap: { type: 'drop' } });
  }

  /** A refused page also cuts its stream short. */
  refuse(target: Target = 'any', nth = 1): void {
    this.planned.push({ target, countdown: nth, mishap: { type: 'refuse' } });
  }

  /** The unit says "still working" twice a second before it answers. */
  stillWorking(seconds: number, target: Target = 'any', nth = 1): void {
    const mishap: Mishap = { type: 'stillWorking', seconds };
    this.planned.push({ target, countdown: nth, mishap });
  }

  clear(): void {
    this.silent = false;
    this.corruptWrites = false;
    this.unreadableSlot = null;
    this.refuseInferred = false;
    this.planned = [];
    this.cut = null;
  }

  /** Counts a message, and tells whether the cable comes out on it. */
  countMessage(direction: Direction): boolean {
    if (!this.cut || (this.cut.direction ?? direction) !== direction) {
      return false;
    }
    this.cut.countdown -= 1;
    return this.cut.countdown === 0;
  }

  /** Counts a request, and tells what befalls it. */
  countRequest(kind: RequestKind): Mishap | undefined {
    for (const plan of this.planned) {
      if (plan.target === 'any' || plan.target === kind) {
        plan.countdown -= 1;
      }
    }
    const due = this.planned.find(plan => plan.countdown === 0);
    this.planned = this.planned.filter(plan => plan.countdown > 0);
    if (due?.mishap.type === 'cut') {
      this.cutAtMessage(1);
    }
    return due?.mishap;
  }
}
