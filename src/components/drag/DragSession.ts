import type { SharedValue } from 'react-native-reanimated';
import { Listeners } from '../../types/Listeners';
import type { Milliseconds } from '../../types/units';
import type { Point } from './gridGeometry';

export interface DragPayload<Item> {
  item: Item;
  /** The dragged cell's index in the drop zone. Null for an item from outside it. */
  sourceIndex: number | null;
}

interface DragState<Item> extends DragPayload<Item> {
  /** Null while the pointer is outside the drop zone. */
  dropIndex: number | null;
}

/** The view that receives dragged items. Points are in window coordinates. */
interface DropZone {
  /** Called when a drag starts, because the view may have moved since its last layout. */
  measure(): void;
  getDropIndex(point: Point, sourceIndex: number | null): number | null;
  /** Called on each frame for which `getDropIndex` is not null. */
  scrollAtEdge?(point: Point, elapsedMs: Milliseconds): void;
}

/** One screen's drag in progress. It lives outside React state, so a drag re-renders only its subscribers. */
export class DragSession<Item> {
  private readonly changes = new Listeners();
  private state: DragState<Item> | null = null;
  private frameRequest = 0;
  private hasJustEnded = false;

  dropZone: DropZone | null = null;
  readonly subscribe = this.changes.add;

  constructor(
    /** In window coordinates. The gesture writes it on the UI thread. */
    readonly pointer: SharedValue<Point>,
    private readonly onDrop: (item: Item, dropIndex: number) => void,
  ) {}

  readonly getState = (): DragState<Item> | null => this.state;

  /** A mouse drag ends with a click on its source, which press handlers must ignore. */
  shouldIgnorePress(): boolean {
    return this.state !== null || this.hasJustEnded;
  }

  start(payload: DragPayload<Item>): void {
    cancelAnimationFrame(this.frameRequest);
    this.dropZone?.measure();
    this.setState({ ...payload, dropIndex: null });
    this.frameRequest = requestAnimationFrame(time =>
      this.handleFrame(time, time),
    );
  }

  end(point: Point, isCancelled: boolean): void {
    const { state } = this;
    if (!state) {
      return;
    }
    const dropIndex =
      this.dropZone?.getDropIndex(point, state.sourceIndex) ?? null;
    this.cancel();
    this.hasJustEnded = true;
    setTimeout(() => {
      this.hasJustEnded = false;
    }, 0);
    if (!isCancelled && dropIndex !== null) {
      this.onDrop(state.item, dropIndex);
    }
  }

  cancel(): void {
    cancelAnimationFrame(this.frameRequest);
    this.setState(null);
  }

  private handleFrame(time: Milliseconds, previousTime: Milliseconds): void {
    const { state, dropZone } = this;
    if (!state || !dropZone) {
      return;
    }
    const point = this.pointer.get();
    const dropIndex = dropZone.getDropIndex(point, state.sourceIndex);
    if (dropIndex !== null) {
      dropZone.scrollAtEdge?.(point, time - previousTime);
    }
    if (dropIndex !== state.dropIndex) {
      this.setState({ ...state, dropIndex });
    }
    this.frameRequest = requestAnimationFrame(nextTime =>
      this.handleFrame(nextTime, time),
    );
  }

  private setState(state: DragState<Item> | null): void {
    this.state = state;
    this.changes.emit();
  }
}
