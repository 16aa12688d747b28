import type { RefCallback } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import type { Point } from '../../../components/drag/gridGeometry';
import { ALL_PADS } from '../../../music/pads';

/** Drop indices from here on stand for the four groups. Lower ones are indices into `ALL_PADS`. */
export const FIRST_GROUP_INDEX = ALL_PADS.length;

/** Hit-tests a drag against the views that have registered as drop targets. */
export class PadDropZone {
  private readonly indicesByView = new Map<View, number>();
  private readonly framesByView = new WeakMap<View, LayoutRectangle>();

  /** Returns a ref that registers its view under `dropIndex`. A view keeps its frame when its index changes. */
  createTargetRef(dropIndex: number): RefCallback<View> {
    let registeredView: View | null = null;
    return view => {
      if (view) {
        this.indicesByView.set(view, dropIndex);
      } else if (registeredView) {
        this.indicesByView.delete(registeredView);
      }
      registeredView = view;
    };
  }

  measure(): void {
    for (const view of this.indicesByView.keys()) {
      view.measureInWindow((x, y, width, height) =>
        this.framesByView.set(view, { x, y, width, height }),
      );
    }
  }

  getDropIndex({ x, y }: Point): number | null {
    for (const [view, dropIndex] of this.indicesByView) {
      const frame = this.framesByView.get(view);
      if (
        frame &&
        x >= frame.x &&
        x < frame.x + frame.width &&
        y >= frame.y &&
        y < frame.y + frame.height
      ) {
        return dropIndex;
      }
    }
    return null;
  }
}
